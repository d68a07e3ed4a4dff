import {act, fireEvent, screen} from 'expo-router/testing-library';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createRawAsset} from '@/test/support/createAsset';
import {
  listPageIds,
  renderLocked,
  unlockDisplay,
} from '@/test/support/lockScreens';
import {advanceTime, pressButton} from '@/test/support/renderApp';
import {
  createStoredSettings,
  getCurrentAssetId,
  playFor,
} from '@/test/support/slideshow';

const IDLE_TIMEOUT_MS = 10_000;
const FADE_DURATION_MS = 300;

function renderExhibition(options) {
  return renderLocked({buttonName: 'Start Exhibition', ...options});
}

async function waitForIdleTimeout() {
  await advanceTime(IDLE_TIMEOUT_MS);
  await advanceTime(FADE_DURATION_MS);
}

async function touchScreen() {
  await fireEvent(screen.getByTestId('locked-screen'), 'touchEnd');
  await advanceTime(FADE_DURATION_MS);
}

describe('slideshow', () => {
  it('pauses on the asset that it shows', async () => {
    await renderExhibition();
    await waitForIdleTimeout();
    await playFor(5_000);

    await touchScreen();

    expect(screen.getByTestId('page-b')).toBeOnTheScreen();
    expect(screen.queryByTestId('slideshow')).toBeNull();
  });

  it('pauses for a screen reader', async () => {
    await renderExhibition();
    await waitForIdleTimeout();

    await pressButton('Pause the slideshow');

    expect(screen.getByText('Paused · swipe to browse')).toBeOnTheScreen();
  });

  it('resumes from the asset that the visitor paged to', async () => {
    await renderExhibition();
    await fireEvent(screen.getByTestId('page-a'), 'accessibilityAction', {
      nativeEvent: {actionName: 'Next'},
    });

    await waitForIdleTimeout();

    expect(getCurrentAssetId()).toBe('b');
  });

  it('does not start while the visitor is dragging', async () => {
    await renderExhibition();
    await advanceTime(IDLE_TIMEOUT_MS / 2);

    await act(() =>
      fireGestureHandler(getByGestureTestId('pager-drag'), [
        {translationX: 0},
        {translationX: 1},
        {translationX: 2},
      ]),
    );
    await advanceTime(IDLE_TIMEOUT_MS - 1);

    expect(screen.queryByTestId('slideshow')).toBeNull();
  });

  it('plays a video muted', async () => {
    await renderExhibition({
      assets: [createRawAsset({id: 'a', mediaType: 'video'})],
    });

    await waitForIdleTimeout();

    expect(screen.getByTestId('video').props.isMuted).toBe(true);
  });

  it('loops although the Loop setting is off', async () => {
    await renderExhibition({
      storedItems: createStoredSettings({isLooping: false}),
    });
    await waitForIdleTimeout();

    await playFor(5_000);
    await playFor(1_000);
    await playFor(4_000);

    expect(getCurrentAssetId()).toBe('a');
  });

  it('gives each slide its caption and background', async () => {
    await renderExhibition({
      settings: {captionKind: 'filename', backgroundKind: 'blurred'},
    });
    await waitForIdleTimeout();

    await playFor(5_000);

    expect(screen.getByText('Vase 2')).toBeOnTheScreen();
    expect(screen.getByTestId('blurred-background')).toBeOnTheScreen();
  });
});

describe('outside the schedule', () => {
  beforeEach(async () => {
    await renderExhibition({
      now: '2026-06-28T20:00:00',
      settings: {isScheduleEnabled: true},
    });
    await waitForIdleTimeout();
  });

  it('shows no asset', () => {
    expect(listPageIds()).toEqual([]);
    expect(screen.queryByTestId('slideshow')).toBeNull();
  });

  it('wakes on a touch', async () => {
    await touchScreen();

    expect(screen.getByTestId('page-a')).toBeOnTheScreen();
  });

  it('wakes for a screen reader', async () => {
    await pressButton('Wake the display');

    expect(screen.getByTestId('page-a')).toBeOnTheScreen();
  });

  it('still unlocks', async () => {
    await unlockDisplay();

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});

it('runs for 12 hours, with a visitor each hour, on constant resources', async () => {
  const {device, services} = await renderExhibition({
    settings: {captionKind: 'filename', backgroundKind: 'blurred'},
    storedItems: createStoredSettings({intervalSec: 60, transition: 'none'}),
  });

  async function runForOneHour() {
    await touchScreen();
    await waitForIdleTimeout();
    let slideChangeCount = 0;
    for (let minute = 0; minute < 60; minute++) {
      const previousAssetId = getCurrentAssetId();
      await advanceTime(0);
      await playFor(60_000);
      slideChangeCount += Number(getCurrentAssetId() !== previousAssetId);
    }
    await advanceTime(1_000);
    return {
      slideChangeCount,
      viewCount: screen.container.queryAll(() => true).length,
      timerCount: jest.getTimerCount(),
      backListenerCount: device.backListeners.length,
      wakeLockCount: device.wakeLockTags.size,
    };
  }

  const firstHourCounts = await runForOneHour();
  expect(firstHourCounts).toMatchObject({
    slideChangeCount: 60,
    wakeLockCount: 1,
  });
  for (let hour = 2; hour <= 12; hour++) {
    expect(await runForOneHour()).toEqual(firstHourCounts);
  }
  expect(services.logger.logError).not.toHaveBeenCalled();
});
