import {type ReactNode, useImperativeHandle} from 'react';
import {StyleSheet, View} from 'react-native';

import {MapGestureArea} from '@/dev/browser/map/MapGestureArea';
import {OutlineCanvas} from '@/dev/browser/map/OutlineCanvas';
import {useBrowserCamera} from '@/dev/browser/map/useBrowserCamera';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import {useFakeMapLoad} from '@/dev/fakes/useFakeMapLoad';
import type {Size} from '@/domain/geometry';
import {getScreenOffset, projectCoordinate} from '@/domain/map/projection';
import type {MapCamera} from '@/domain/map/viewport';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {MapMarker, MapView, MapViewProps} from '@/services/mapView';

const EMPTY_SIZE: Size = {width: 0, height: 0};

function renderMarker(
  {key, coordinate, content}: MapMarker,
  {center, zoom}: MapCamera,
): ReactNode {
  const {x, y} = getScreenOffset(
    projectCoordinate(center),
    projectCoordinate(coordinate),
    zoom,
  );

  return (
    <div
      key={key}
      style={{
        position: 'absolute',
        top: '50%',
        left: '50%',
        transform: `translate(-50%, -50%) translate(${x}px, ${y}px)`,
      }}
    >
      {content}
    </div>
  );
}

function BrowserMap({
  device,
  ref,
  ...props
}: MapViewProps & {device: FakeDevice}): ReactNode {
  const {colorScheme, markers, isInteractive, onLoad} = props;
  const {size, onLayout} = useLayoutSize();
  const browserCamera = useBrowserCamera(props, size ?? EMPTY_SIZE);
  const {camera, moveCamera} = browserCamera;
  useFakeMapLoad(device, onLoad);
  useImperativeHandle(ref, () => ({moveCamera}));

  // Unlike `hidden`, `clip` does not scroll to a marker that gets the focus.
  const content = (
    <div style={{position: 'absolute', inset: 0, overflow: 'clip'}}>
      {size && (
        <OutlineCanvas camera={camera} size={size} colorScheme={colorScheme} />
      )}
      {markers.map(marker => renderMarker(marker, camera))}
    </div>
  );

  return (
    <View testID="map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {isInteractive ? (
        <MapGestureArea browserCamera={browserCamera}>{content}</MapGestureArea>
      ) : (
        content
      )}
    </View>
  );
}

export function createBrowserMapView(device: FakeDevice): MapView {
  return function BrowserMapView(props) {
    return <BrowserMap {...props} device={device} />;
  };
}
