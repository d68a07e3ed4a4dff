import {act} from '@testing-library/react-native';
import {createRef} from 'react';

import {
  emitPlayerEvent,
  getNativeProps,
  renderVideo,
} from '@/test/support/mediaLibrary/renderVideo';

describe('exits from a lock', () => {
  it('shows no native controls', async () => {
    await renderVideo();

    expect(getNativeProps().nativeControls).toBe(false);
  });

  it('allows no frame analysis', async () => {
    await renderVideo();

    expect(getNativeProps().allowsVideoFrameAnalysis).toBe(false);
  });

  it('allows no external playback', async () => {
    await renderVideo();

    expect(getNativeProps().player.allowsExternalPlayback).toBe(false);
  });
});

describe('playback', () => {
  it('applies its props to the player', async () => {
    await renderVideo({isMuted: true, isLooping: true});

    expect(getNativeProps().player).toMatchObject({
      playing: true,
      muted: true,
      loop: true,
    });
  });

  it('reports that the player is ready', async () => {
    const onReady = jest.fn();
    await renderVideo({onReady});

    await emitPlayerEvent('statusChange', {status: 'readyToPlay'});

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('reports an error that preceded its subscription', async () => {
    const onError = jest.fn();

    await renderVideo({uri: 'content://media/missing', onError});

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('seeks in seconds', async () => {
    const ref = createRef();
    await renderVideo({ref});

    ref.current.seekTo(1_500);

    expect(getNativeProps().player.currentTime).toBe(1.5);
  });

  it('reports the duration in milliseconds', async () => {
    const onDurationLoad = jest.fn();
    await renderVideo({onDurationLoad});

    await emitPlayerEvent('sourceLoad', {duration: 24});

    expect(onDurationLoad).toHaveBeenCalledWith(24_000);
  });

  it('reports progress only while the position advances', async () => {
    const onProgress = jest.fn();
    await renderVideo({onProgress});

    await emitPlayerEvent('timeUpdate', {currentTime: 2});
    await emitPlayerEvent('timeUpdate', {currentTime: 2});

    expect(onProgress.mock.calls).toEqual([[2_000]]);
  });
});

describe('a player that stops', () => {
  beforeEach(() => jest.useFakeTimers());

  async function stopPlayer(status) {
    getNativeProps().player.status = status;
    await emitPlayerEvent('playingChange', {isPlaying: false});
  }

  it.each([
    ['is interrupted if the system paused it', true, 'readyToPlay', 1],
    ['is not interrupted while it buffers', true, 'loading', 0],
    ['is not interrupted if the app paused it', false, 'readyToPlay', 0],
  ])('%s', async (_description, isPlaying, status, expectedCallCount) => {
    const onInterruption = jest.fn();
    await renderVideo({isPlaying, onInterruption});

    await stopPlayer(status);
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(onInterruption).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('is not interrupted if it resumes after a seek', async () => {
    const onInterruption = jest.fn();
    await renderVideo({onInterruption});

    await stopPlayer('readyToPlay');
    await emitPlayerEvent('playingChange', {isPlaying: true});
    await act(() => jest.advanceTimersByTimeAsync(1_000));

    expect(onInterruption).not.toHaveBeenCalled();
  });
});
