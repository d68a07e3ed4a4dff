import {fireEvent, screen} from 'expo-router/testing-library';

import {createViewport, MAP_SIZE} from '@/test/support/mapFixtures';
import {advanceTime, renderApp} from '@/test/support/renderApp';

export async function layOutMap() {
  await fireEvent(await screen.findByTestId('map-area'), 'layout', {
    nativeEvent: {layout: MAP_SIZE},
  });
  await advanceTime(0);
}

/** Opens the Map tab of a library that has a located asset. */
export async function renderMap(options) {
  const result = await renderApp({url: '/map', ...options});
  await layOutMap();
  return result;
}

/** `eventName` is `cameraChange` or `idle`. */
export async function emitCameraEvent(eventName, coordinate, zoom) {
  await fireEvent(
    screen.getByTestId('map'),
    eventName,
    createViewport(coordinate, zoom).camera,
  );
}

export function getPinLabels() {
  return screen
    .queryAllByTestId('cluster-pin')
    .map(pin => pin.props.accessibilityLabel);
}
