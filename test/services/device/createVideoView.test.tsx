import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {createVideoView} from '@/services/device/createVideoView';

jest.mock('expo-video', () => {
  const {useState} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');

  /** Has the defaults of the native player. */
  function createPlayer(uri, setup) {
    const subscriptions = new Set();
    const player = {
      uri,
      status: uri.includes('missing') ? 'error' : 'loading',
      allowsExternalPlayback: true,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      addListener: (eventName, listener) => {
        const subscription = {eventName, listener};
        subscriptions.add(subscription);
        return {remove: () => subscriptions.delete(subscription)};
      },
      emit: (eventName, payload) =>
        [...subscriptions]
          .filter(subscription => subscription.eventName === eventName)
          .forEach(subscription => subscription.listener(payload)),
    };
    setup(player);
    return player;
  }

  return {
    useVideoPlayer: (uri, setup) => useState(() => createPlayer(uri, setup))[0],
    VideoView: props => <View testID="native-video" {...props} />,
  };
});

async function renderVideo(props = {}) {
  const getFileUri = jest.fn(async () => 'file:///export.mov');
  const VideoView = createVideoView({getFileUri});
  const allProps = {
    uri: 'ph://A/L0/001',
    isPlaying: true,
    isMuted: false,
    ...props,
  };
  await render(<VideoView {...allProps} />);
  return {
    getFileUri,
    remountVideo: nextProps =>
      screen.rerender(<VideoView key="next" {...allProps} {...nextProps} />),
  };
}

function getNativeProps() {
  return screen.getByTestId('native-video').props;
}

async function emitPlayerEvent(eventName, payload) {
  await act(async () => getNativeProps().player.emit(eventName, payload));
}

function failSource() {
  return emitPlayerEvent('statusChange', {status: 'error'});
}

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

describe('load failure', () => {
  it('plays slow motion from its exported file', async () => {
    const onError = jest.fn();
    await renderVideo({onError});

    await failSource();

    expect(getNativeProps().player).toMatchObject({
      uri: 'file:///export.mov',
      playing: true,
    });
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports an error if the exported file fails too', async () => {
    const onError = jest.fn();
    await renderVideo({onError});

    await failSource();
    await failSource();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error if the export fails', async () => {
    const onError = jest.fn();
    const {getFileUri} = await renderVideo({onError});
    getFileUri.mockRejectedValue(new Error('ERR_FAILED_TO_EXTRACT_URI'));

    await failSource();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error that preceded its subscription', async () => {
    const onError = jest.fn();

    await renderVideo({uri: 'content://media/missing', onError});

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('the export of a slow-motion video', () => {
  it('is reused by the next player', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    await failSource();

    await remountVideo();
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(1);
  });

  it('is repeated after the asset was modified', async () => {
    const {getFileUri, remountVideo} = await renderVideo({
      modificationTimeMs: 1_000,
    });
    await failSource();

    await remountVideo({modificationTimeMs: 2_000});
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(2);
  });

  it('is repeated after it failed', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    getFileUri.mockRejectedValueOnce(new Error('ERR_FAILED_TO_EXTRACT_URI'));
    await failSource();

    await remountVideo();
    await failSource();

    expect(getNativeProps().player.uri).toBe('file:///export.mov');
  });

  it('is repeated after its file failed to play', async () => {
    const {getFileUri, remountVideo} = await renderVideo();
    await failSource();
    await failSource();

    await remountVideo();
    await failSource();

    expect(getFileUri).toHaveBeenCalledTimes(2);
  });
});
