import {act, render, screen} from '@testing-library/react-native';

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

export async function renderVideo(props = {}) {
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

export function getNativeProps() {
  return screen.getByTestId('native-video').props;
}

export async function emitPlayerEvent(eventName, payload) {
  await act(async () => getNativeProps().player.emit(eventName, payload));
}
