import {useEffect, useRef, useState} from 'react';

import type {Point, Size} from '@/domain/geometry';
import {
  getWorldSize,
  projectCoordinate,
  unprojectPoint,
  wrapDeltaX,
} from '@/domain/map/projection';
import {clampZoom, createCamera, type MapCamera} from '@/domain/map/viewport';
import type {MapViewHandle, MapViewProps} from '@/services/mapView';

export type BrowserCamera = MapViewHandle & {
  camera: MapCamera;
  /** `offset` is in points. */
  panCamera: (offset: Point) => void;
  /** Keeps the location under `focus`, a point in the view, where it is. */
  zoomCamera: (focus: Point, zoomDelta: number) => void;
  emitIdle: () => void;
};

function interpolateCamera(
  start: MapCamera,
  end: MapCamera,
  progress: number,
): MapCamera {
  const easedProgress = 1 - (1 - progress) ** 3;
  const startPoint = projectCoordinate(start.center);
  const endPoint = projectCoordinate(end.center);
  return {
    center: unprojectPoint({
      x: startPoint.x + wrapDeltaX(endPoint.x - startPoint.x) * easedProgress,
      y: startPoint.y + (endPoint.y - startPoint.y) * easedProgress,
    }),
    zoom: start.zoom + (end.zoom - start.zoom) * easedProgress,
  };
}

export function useBrowserCamera(
  {initialCamera, onCameraChange, onIdle}: Omit<MapViewProps, 'ref'>,
  size: Size,
): BrowserCamera {
  const [camera, setCamera] = useState(initialCamera);
  // Several input events can arrive before the next render.
  const cameraRef = useRef(initialCamera);
  const frameIdRef = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

  function updateCamera(nextCamera: MapCamera): void {
    cancelAnimationFrame(frameIdRef.current);
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  function emitIdle(): void {
    onIdle?.(cameraRef.current);
  }

  function shiftCamera(offset: Point, scale: number, zoom: number): void {
    const {x, y} = projectCoordinate(cameraRef.current.center);
    updateCamera(
      createCamera(
        {x: x + offset.x * scale, y: y + offset.y * scale},
        zoom,
        size,
      ),
    );
  }

  function panCamera(offset: Point): void {
    const {zoom} = cameraRef.current;
    shiftCamera(offset, -1 / getWorldSize(zoom), zoom);
  }

  function zoomCamera(focus: Point, zoomDelta: number): void {
    const {zoom} = cameraRef.current;
    const nextZoom = clampZoom(zoom + zoomDelta, size);
    shiftCamera(
      {x: focus.x - size.width / 2, y: focus.y - size.height / 2},
      1 / getWorldSize(zoom) - 1 / getWorldSize(nextZoom),
      nextZoom,
    );
  }

  function moveCamera(target: MapCamera, durationMs: number): void {
    const startCamera = cameraRef.current;
    const startTimeMs = performance.now();

    function drawFrame(): void {
      const elapsedMs = performance.now() - startTimeMs;
      if (elapsedMs >= durationMs) {
        updateCamera(target);
        emitIdle();
      } else {
        updateCamera(
          interpolateCamera(startCamera, target, elapsedMs / durationMs),
        );
        frameIdRef.current = requestAnimationFrame(drawFrame);
      }
    }

    drawFrame();
  }

  return {camera, panCamera, zoomCamera, emitIdle, moveCamera};
}
