import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import {useFakeMapLoad} from '@/dev/fakes/useFakeMapLoad';

/**
 * Emits an idle event for its fixed camera once it has loaded, and one for each
 * `moveCamera`. Tests fire `cameraChange` and `idle` on it for a gesture.
 */
function FakeMap({device, ref, markers, ...props}) {
  useFakeMapLoad(device, () => {
    props.onLoad();
    props.onIdle?.(props.initialCamera);
  });
  useImperativeHandle(ref, () => ({
    moveCamera: camera => props.onIdle?.(camera),
  }));

  return (
    <View testID="map" {...props}>
      {markers.map(({key, content}) => (
        <View key={key}>{content}</View>
      ))}
    </View>
  );
}

export function createFakeMap(device) {
  return function DeviceFakeMap(props) {
    return <FakeMap device={device} {...props} />;
  };
}
