import {fireEvent, screen} from 'expo-router/testing-library';

import {redirectSystemPath} from '@/app/+native-intent';
import {createRawAsset} from '@/test/support/createAsset';
import {
  listPageIds,
  renderLocked,
  unlockDisplay,
} from '@/test/support/lockScreens';
import {advanceTime} from '@/test/support/renderApp';

const VIDEO_AND_PHOTO = [
  createRawAsset({id: 'a', date: '2026-06-26T10:00', mediaType: 'video'}),
  createRawAsset({id: 'b', date: '2026-06-25T10:00'}),
];

describe('captions', () => {
  it.each([
    ['filename', 'Vase 10'],
    ['date', 'June 26, 2026'],
  ])('shows captionKind=%s in Kiosk', async (captionKind, expectedCaption) => {
    await renderLocked({settings: {captionKind}});

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it('shows no caption by default', async () => {
    await renderLocked();

    expect(screen.queryByText(/Vase|June/)).toBeNull();
  });
});

describe('videos', () => {
  it('plays a video muted', async () => {
    await renderLocked({assets: VIDEO_AND_PHOTO});

    expect(screen.getByTestId('video').props.isMuted).toBe(true);
  });

  it('resumes a video that the system paused', async () => {
    await renderLocked({assets: VIDEO_AND_PHOTO});
    await fireEvent(screen.getByTestId('video'), 'interruption');
    expect(screen.getByTestId('video').props.isPlaying).toBe(false);

    await advanceTime(1_000);

    expect(screen.getByTestId('video').props.isPlaying).toBe(true);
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

  it('shows a locked error state', () => {
    expect(screen.getByText("Couldn't show this item")).toBeOnTheScreen();
  });

  it('still drops links', () => {
    expect(redirectSystemPath({path: 'vitrine://settings'})).toBeNull();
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
