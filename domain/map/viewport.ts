import type {Coordinate} from '@/domain/coordinate';
import {clampNumber, type Size} from '@/domain/geometry';
import {
  getWorldSize,
  getZoomForWorldSize,
  projectCoordinate,
  unprojectPoint,
  type WorldPoint,
  wrapDeltaX,
} from '@/domain/map/projection';

export type MapCamera = {center: Coordinate; zoom: number};

/** Mapbox's own bounds are misleading across the antimeridian. */
export type Viewport = {camera: MapCamera; size: Size};

/** In degrees. It extends eastwards from `west`, past 180 if necessary. */
type Region = {
  north: number;
  south: number;
  west: number;
  longitudeSpan: number;
};

export const MAX_ZOOM = 20;

/** Below this zoom the world would not fill a map of `size`. */
export function getMinZoom({width, height}: Size): number {
  return Math.max(0, getZoomForWorldSize(Math.max(width, height)));
}

export function clampZoom(zoom: number, size: Size): number {
  return clampNumber(zoom, getMinZoom(size), MAX_ZOOM);
}

/** The nearest camera at which the world fills a map of `size`. */
export function createCamera(
  center: WorldPoint,
  requestedZoom: number,
  size: Size,
): MapCamera {
  const zoom = clampZoom(requestedZoom, size);
  const halfHeight = size.height / 2 / getWorldSize(zoom);
  const y = clampNumber(center.y, halfHeight, 1 - halfHeight);
  return {center: unprojectPoint({x: center.x, y}), zoom};
}

/** Adds `margin` points on each side. */
export function expandViewport(
  {camera, size}: Viewport,
  margin: number,
): Viewport {
  return {
    camera,
    size: {width: size.width + 2 * margin, height: size.height + 2 * margin},
  };
}

function getWorldRect({camera, size}: Viewport): {
  center: WorldPoint;
  halfWidth: number;
  halfHeight: number;
} {
  const worldSize = getWorldSize(camera.zoom);
  return {
    center: projectCoordinate(camera.center),
    halfWidth: size.width / 2 / worldSize,
    halfHeight: size.height / 2 / worldSize,
  };
}

export function getViewportRegion(viewport: Viewport): Region {
  const {center, halfWidth, halfHeight} = getWorldRect(viewport);
  const top = center.y - halfHeight;
  const bottom = center.y + halfHeight;
  const northWest = unprojectPoint({x: center.x - halfWidth, y: top});

  return {
    north: top <= 0 ? 90 : northWest.latitude,
    south: bottom >= 1 ? -90 : unprojectPoint({x: 0, y: bottom}).latitude,
    west: northWest.longitude,
    longitudeSpan: Math.min(2 * halfWidth, 1) * 360,
  };
}

export function filterByViewport<Element extends {point: WorldPoint}>(
  elements: readonly Element[],
  viewport: Viewport,
): Element[] {
  const {center, halfWidth, halfHeight} = getWorldRect(viewport);
  return elements.filter(
    ({point}) =>
      Math.abs(point.y - center.y) <= halfHeight &&
      Math.abs(wrapDeltaX(point.x - center.x)) <= halfWidth,
  );
}
