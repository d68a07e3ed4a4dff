import {isEqual} from 'es-toolkit/predicate';
import {type RefObject, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {DURATION_MS} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import {FINE_SAMPLE_COUNT, fitCamera} from '@/domain/map/fitCamera';
import type {MapSource} from '@/domain/map/mapSource';
import {projectCoordinate} from '@/domain/map/projection';
import {createCamera, type MapCamera} from '@/domain/map/viewport';
import type {MapViewHandle} from '@/services/mapView';

type MapCameraControl = {
  /** The camera at the last idle event. Null until `size` is known. */
  camera: MapCamera | null;
  trackCamera: (camera: MapCamera) => void;
  commitCamera: (camera: MapCamera) => void;
  changeZoom: (zoomDelta: number) => void;
  fitSource: (source: MapSource) => void;
};

/** Mapbox may omit the idle event, so a pause in camera changes counts too. */
const IDLE_TIMEOUT_MS = 200;

/** The first camera fits `initialSource`. */
export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  initialSource: MapSource,
  size: Size | null,
): MapCameraControl {
  const durationMs = useReducedMotion() ? 0 : DURATION_MS.long;
  const [camera, setCamera] = useState<MapCamera | null>(null);
  /** The movement in progress: where it is, and the zoom that a button set. */
  const movementRef = useRef<{camera?: MapCamera; targetZoom?: number}>({});
  const idleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (!camera && size) {
    setCamera(fitCamera(initialSource, size));
  }

  useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

  function commitCamera(nextCamera: MapCamera): void {
    clearTimeout(idleTimeoutRef.current);
    movementRef.current = {};
    setCamera(current => (isEqual(current, nextCamera) ? current : nextCamera));
  }

  function trackCamera(nextCamera: MapCamera): void {
    clearTimeout(idleTimeoutRef.current);
    movementRef.current.camera = nextCamera;
    idleTimeoutRef.current = setTimeout(
      () => commitCamera(nextCamera),
      IDLE_TIMEOUT_MS,
    );
  }

  function changeZoom(zoomDelta: number): void {
    const movement = movementRef.current;
    const startCamera = movement.camera ?? camera;
    if (startCamera && size) {
      const targetCamera = createCamera(
        projectCoordinate(startCamera.center),
        (movement.targetZoom ?? startCamera.zoom) + zoomDelta,
        size,
      );
      movement.targetZoom = targetCamera.zoom;
      mapRef.current?.moveCamera(targetCamera, durationMs);
    }
  }

  function fitSource(source: MapSource): void {
    if (size) {
      const targetCamera = fitCamera(source, size, FINE_SAMPLE_COUNT);
      // No map is mounted to report this camera while the device is offline.
      commitCamera(targetCamera);
      mapRef.current?.moveCamera(targetCamera, durationMs);
    }
  }

  return {camera, trackCamera, commitCamera, changeZoom, fitSource};
}
