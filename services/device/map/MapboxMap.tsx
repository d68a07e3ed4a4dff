import {
  Camera,
  type CameraStop,
  type MapState,
  MapView,
  MarkerView,
} from '@rnmapbox/maps';
import {
  type ComponentRef,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorScheme} from '@/constants/theme';
import {type MapCamera, MAX_ZOOM} from '@/domain/map/viewport';
import type {MapViewProps} from '@/services/mapView';

const STYLE_URLS: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
/** The width of the Mapbox logo and a gap, in points. */
const LOGO_WIDTH = 92;

function createCameraStop({center, zoom}: MapCamera): CameraStop {
  return {
    centerCoordinate: [center.longitude, center.latitude],
    zoomLevel: zoom,
  };
}

export function MapboxMap({
  initialCamera,
  colorScheme,
  markers,
  isInteractive,
  attributionPosition: {left, bottom},
  ref,
  onLoad,
  onCameraChange,
  onIdle,
}: MapViewProps): ReactNode {
  const [initialStop] = useState(() => createCameraStop(initialCamera));
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const hasLoadedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      cameraRef.current?.setCamera({
        ...createCameraStop(camera),
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
        animationDuration: durationMs,
      }),
  }));

  function reportLoad(): void {
    hasLoadedRef.current = true;
    onLoad();
  }

  function reportCamera(
    {properties: {center, zoom}}: MapState,
    listener: MapViewProps['onIdle'],
  ): void {
    // An earlier event can still carry Mapbox's default camera.
    if (hasLoadedRef.current) {
      listener?.({center: {longitude: center[0], latitude: center[1]}, zoom});
    }
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{left, bottom}}
      attributionPosition={{left: left + LOGO_WIDTH, bottom}}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      onDidFinishLoadingMap={reportLoad}
      onCameraChanged={state => reportCamera(state, onCameraChange)}
      onMapIdle={state => reportCamera(state, onIdle)}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        maxZoomLevel={MAX_ZOOM}
      />
      {markers.map(({key, coordinate, content}) => (
        <MarkerView
          key={key}
          coordinate={[coordinate.longitude, coordinate.latitude]}
          allowOverlap
        >
          {content}
        </MarkerView>
      ))}
    </MapView>
  );
}
