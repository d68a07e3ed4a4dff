import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** Tests read its props and fire `ready`, `progress`, `end` and `error` on it. */
export function FakeVideoView({ref, ...props}) {
  useImperativeHandle(ref, () => ({
    seekTo: positionMs => props.onProgress?.(positionMs),
  }));

  return <View testID="video" {...props} />;
}
