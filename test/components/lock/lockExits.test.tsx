import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {redirectSystemPath} from '@/app/+native-intent';
import {createRawAsset} from '@/test/support/createAsset';
import {
  confirmStart,
  listPageIds,
  renderLocked,
  renderSettings,
  unlockDisplay,
  enterPasscode,
} from '@/test/support/lockScreens';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
} from '@/test/support/renderApp';

const WIDGET_LINK = {path: 'vitrine://preview?assetId=z', initial: false};
const ALL_ELEMENTS = {includeHiddenElements: true};
const VIDEO_AND_PHOTO = [
  createRawAsset({id: 'a', date: '2026-06-26T10:00', mediaType: 'video'}),
  createRawAsset({id: 'b', date: '2026-06-25T10:00'}),
];

function getNativeScreens() {
  return screen.container.queryAll(element => element.type === 'RNSScreen');
}

describe('while locked on assets a and b', () => {
  it("unmounts the owner's screens and leaves no control but unlock", async () => {
    await renderLocked();

    expect(screen.queryByRole('tab', ALL_ELEMENTS)).toBeNull();
    expect(screen.getByRole('button', ALL_ELEMENTS)).toHaveAccessibleName(
      'Unlock display',
    );
  });

  it('drops a widget link', async () => {
    await renderLocked();

    expect(redirectSystemPath(WIDGET_LINK)).toBeNull();
  });

  it.each([
    '/preview?assetId=z',
    '/editor?assetId=a',
    '/settings',
    '/map',
    '/unknown',
    '/locked',
  ])('stays locked after a navigation to %s', async href => {
    await renderLocked();

    await act(() => router.push(href));
    await advanceTime(1_000);

    expect(listPageIds()).toEqual(['a', 'b']);
    expect(getNativeScreens()).toHaveLength(1);
  });

  it("intercepts Android's back button", async () => {
    const {device} = await renderLocked({platform: 'android'});

    expect(await pressSystemBack(device)).toBe(true);
    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it("disables iOS's back swipe and has no screen to go back to", async () => {
    await renderLocked();

    expect(getNativeScreens()[0].props.gestureEnabled).toBe(false);
    expect(router.canGoBack()).toBe(false);
  });

  it('hides the home indicator and the navigation bar', async () => {
    const {services} = await renderLocked();

    expect(getNativeScreens()[0].props.homeIndicatorHidden).toBe(true);
    expect(services.systemBars.isNavigationBarHidden()).toBe(true);
  });

  it('stays locked after a return from the background', async () => {
    const {device} = await renderLocked();

    await act(() => device.state.setState({isForeground: false}));
    await act(() => device.state.setState({isForeground: true}));

    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it('keeps the screen awake', async () => {
    const {device} = await renderLocked();

    expect(device.wakeLockTags).toEqual(new Set(['lock']));
  });

  it('plays a video muted and without controls', async () => {
    await renderLocked({assets: VIDEO_AND_PHOTO});

    expect(screen.getByTestId('video').props.isMuted).toBe(true);
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('resumes a video that the system paused', async () => {
    await renderLocked({assets: VIDEO_AND_PHOTO});
    await fireEvent(screen.getByTestId('video'), 'interruption');
    expect(screen.getByTestId('video').props.isPlaying).toBe(false);

    await advanceTime(1_000);

    expect(screen.getByTestId('video').props.isPlaying).toBe(true);
  });

  it("does not show the owner's toast", async () => {
    await renderSettings();
    await pressButton('Change passcode');
    await enterPasscode('1357', 'Next');
    await enterPasscode('1357', 'Save');
    await screen.findByText('Passcode saved');

    await pressButton('Start Kiosk');
    await confirmStart();

    expect(screen.queryByText('Passcode saved', ALL_ELEMENTS)).toBeNull();
  });
});

describe('after an unlock', () => {
  it('follows links again', async () => {
    await renderLocked();

    await unlockDisplay();

    expect(redirectSystemPath(WIDGET_LINK)).toBe(WIDGET_LINK.path);
  });

  it('releases the wake lock, the back button and the navigation bar', async () => {
    const {device, services} = await renderLocked();

    await unlockDisplay();

    expect(device.wakeLockTags.size).toBe(0);
    expect(device.backListeners).toEqual([]);
    expect(services.systemBars.isNavigationBarHidden()).toBe(false);
  });
});

describe('when every locked asset is deleted elsewhere', () => {
  beforeEach(async () => {
    const {device} = await renderLocked();
    device.mediaStore.removeRecords(['a', 'b']);
    await advanceTime(1_000);
  });

  it('shows a locked empty state instead of the library', () => {
    expect(screen.getByText('Nothing to show')).toBeOnTheScreen();
    expect(listPageIds()).toEqual([]);
  });

  it('still unlocks', async () => {
    await unlockDisplay();

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });
});

describe('after a render error', () => {
  function FailingVideoView() {
    throw new Error('Injected render error');
  }

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    await renderLocked({
      assets: VIDEO_AND_PHOTO,
      services: {VideoView: FailingVideoView},
    });
  });

  afterEach(() => console.error.mockRestore());

  it('stays locked', () => {
    expect(screen.getByText("Couldn't show this item")).toBeOnTheScreen();
    expect(redirectSystemPath(WIDGET_LINK)).toBeNull();
  });

  it('still unlocks', async () => {
    await unlockDisplay();

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeSelected();
  });

  it('continues with the next asset after 5 s', async () => {
    await advanceTime(5_000);

    expect(screen.getByTestId('page-b')).toBeOnTheScreen();
  });
});
