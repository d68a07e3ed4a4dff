import {clampNumber, type Point, type Size} from '@/domain/geometry';

/** `x` and `y` are the offset of the content's center from the viewport's. */
export type Zoom = Point & {scale: number};

/** `contentSize` is the size at scale 1, which fits `viewportSize`. */
export type ZoomLayout = {contentSize: Size; viewportSize: Size};

export const IDENTITY_ZOOM: Zoom = {x: 0, y: 0, scale: 1};

/** A pinch can shrink the content this far; it springs back on release. */
const MIN_PINCH_SCALE = 0.6;
const MIN_ZOOMED_SCALE = 1.01;
const DEFAULT_DOUBLE_TAP_SCALE = 2.5;
const DEFAULT_MAX_SCALE = 6;

export function isZoomedIn(zoom: Zoom): boolean {
  'worklet';
  return zoom.scale >= MIN_ZOOMED_SCALE;
}

/** The scale at which the content covers the viewport. */
export function getCoverScale({contentSize, viewportSize}: ZoomLayout): number {
  'worklet';
  return Math.max(
    viewportSize.width / contentSize.width,
    viewportSize.height / contentSize.height,
  );
}

/** A panorama needs more than the default to fill the viewport. */
export function getMaxScale(layout: ZoomLayout): number {
  'worklet';
  return Math.max(DEFAULT_MAX_SCALE, 2 * getCoverScale(layout));
}

/** The offset at which an edge of the content meets the viewport's edge. */
export function getMaxOffset(
  scale: number,
  {contentSize, viewportSize}: ZoomLayout,
): Point {
  'worklet';
  return {
    x: Math.max(0, (contentSize.width * scale - viewportSize.width) / 2),
    y: Math.max(0, (contentSize.height * scale - viewportSize.height) / 2),
  };
}

export function clampZoom(zoom: Zoom, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale, 1, getMaxScale(layout));
  const maxOffset = getMaxOffset(scale, layout);
  return {
    x: clampNumber(zoom.x, -maxOffset.x, maxOffset.x),
    y: clampNumber(zoom.y, -maxOffset.y, maxOffset.y),
    scale,
  };
}

/** Keeps the content under `focalPoint`, a viewport coordinate, stationary. */
export function scaleZoom(
  zoom: Zoom,
  scaleFactor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = clampNumber(
    zoom.scale * scaleFactor,
    MIN_PINCH_SCALE,
    getMaxScale(layout),
  );
  const appliedFactor = scale / zoom.scale;
  const focalX = focalPoint.x - layout.viewportSize.width / 2;
  const focalY = focalPoint.y - layout.viewportSize.height / 2;
  return {
    x: focalX + (zoom.x - focalX) * appliedFactor,
    y: focalY + (zoom.y - focalY) * appliedFactor,
    scale,
  };
}

export function getDoubleTapZoom(
  zoom: Zoom,
  tapPoint: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  if (isZoomedIn(zoom)) {
    return IDENTITY_ZOOM;
  }
  const scale = Math.max(DEFAULT_DOUBLE_TAP_SCALE, getCoverScale(layout));
  return clampZoom(scaleZoom(IDENTITY_ZOOM, scale, tapPoint, layout), layout);
}
