import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '@/test/support/renderApp';
import {
  createPhoto,
  createVideo,
  getCurrentAssetId,
  loadSlideImages,
  playFor,
  renderSlideshow,
} from '@/test/support/slideshow';

const PHOTOS = [createPhoto('a'), createPhoto('b'), createPhoto('c')];

describe('photos', () => {
  it('shows a photo until the stored interval is over', async () => {
    await renderSlideshow(PHOTOS, {settings: {intervalSec: 7}});

    await playFor(6_999);

    expect(getCurrentAssetId()).toBe('a');
  });

  it('reports the next asset after the interval', async () => {
    const onAssetChange = jest.fn();
    await renderSlideshow(PHOTOS, {initialAssetIndex: 1, onAssetChange});

    await playFor(5_000);

    expect(onAssetChange.mock.calls).toMatchObject([[{id: 'c'}, 2]]);
  });

  it('starts no transition before the next image is decoded', async () => {
    await renderSlideshow(PHOTOS);
    await loadSlideImages(['b']);

    await advanceTime(7_000);

    expect(getCurrentAssetId()).toBe('a');
  });

  it('calls onEnd after the last slide without looping', async () => {
    const onEnd = jest.fn();
    await renderSlideshow(PHOTOS, {
      initialAssetIndex: 2,
      isLooping: false,
      onEnd,
    });

    await playFor(5_000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('pauses in the background', async () => {
    const {device} = await renderSlideshow(PHOTOS);

    await act(() => device.state.setState({isForeground: false}));
    await playFor(60_000);

    expect(getCurrentAssetId()).toBe('a');
  });

  it('continues after a pause', async () => {
    const {updateProps} = await renderSlideshow(PHOTOS, {isPaused: true});
    await playFor(60_000);

    await updateProps({isPaused: false});
    await advanceTime(5_000);

    expect(getCurrentAssetId()).toBe('b');
  });
});

describe('photo, 20 s video, stalled video, photo', () => {
  async function startFirstVideo() {
    const slideshow = await renderSlideshow([
      createPhoto('first'),
      createVideo('video'),
      createVideo('stalled'),
      createPhoto('last'),
    ]);
    await playFor(5_000);
    await playFor(1_000);
    return slideshow;
  }

  async function playVideoFor(durationMs) {
    for (let positionMs = 0; positionMs < durationMs; positionMs += 1_000) {
      await fireEvent(screen.getByTestId('video'), 'progress', positionMs);
      await advanceTime(1_000);
    }
  }

  it('plays the video beyond the interval', async () => {
    await startFirstVideo();

    await playVideoFor(20_000);

    expect(getCurrentAssetId()).toBe('video');
  });

  it('advances when the video ends', async () => {
    await startFirstVideo();

    await fireEvent(screen.getByTestId('video'), 'end');

    expect(getCurrentAssetId()).toBe('stalled');
  });

  it('mounts one player during the transition between two videos', async () => {
    await startFirstVideo();

    await fireEvent(screen.getByTestId('video'), 'end');

    expect(
      screen.getAllByTestId('video', {includeHiddenElements: true}),
    ).toHaveLength(1);
  });

  it('skips the stalled video after 8 s without progress', async () => {
    await startFirstVideo();
    await fireEvent(screen.getByTestId('video'), 'end');
    await playFor(1_000);

    await advanceTime(8_000);

    expect(getCurrentAssetId()).toBe('last');
  });

  it('does not count a pause as a stall', async () => {
    const {updateProps} = await startFirstVideo();

    await updateProps({isPaused: true});
    await advanceTime(60_000);
    await updateProps({isPaused: false});

    expect(getCurrentAssetId()).toBe('video');
  });

  it('skips a video that reports an error', async () => {
    await startFirstVideo();

    await fireEvent(screen.getByTestId('video'), 'error');

    expect(getCurrentAssetId()).toBe('stalled');
  });
});
