import type {Coordinate} from '@/domain/coordinate';
import {clampNumber, type Point} from '@/domain/geometry';

/** Web Mercator: `x` runs from 0 to 1 eastwards, `y` from 0 to 1 southwards. */
export type WorldPoint = Point;

export type WorldBounds = {
  left: number;
  right: number;
  top: number;
  bottom: number;
};

/** Mapbox's world width in points at zoom 0. */
const TILE_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The width and height of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE);
}

export function projectLongitude(longitude: number): number {
  return longitude / 360 + 0.5;
}

/** A latitude beyond ±85.05° maps to the edge of the world. */
export function projectLatitude(latitude: number): number {
  const mercatorY = Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE));
  return clampNumber(0.5 - mercatorY / (2 * Math.PI), 0, 1);
}

export function projectCoordinate({
  latitude,
  longitude,
}: Coordinate): WorldPoint {
  return {x: projectLongitude(longitude), y: projectLatitude(latitude)};
}

/** Wraps `x`, so that the longitude is at least -180 and less than 180. */
export function unprojectPoint({x, y}: WorldPoint): Coordinate {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return {
    latitude: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    longitude: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The shorter way around the world, which may cross the antimeridian. */
export function wrapDeltaX(deltaX: number): number {
  return deltaX - Math.round(deltaX);
}

/** The offset in points from `origin` to `target` at `zoom`. */
export function getScreenOffset(
  origin: WorldPoint,
  target: WorldPoint,
  zoom: number,
): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: wrapDeltaX(target.x - origin.x) * worldSize,
    y: (target.y - origin.y) * worldSize,
  };
}

export function getWorldBounds(points: readonly WorldPoint[]): WorldBounds {
  // Spreading a long array into Math.min would overflow the stack.
  return points.reduce(
    ({left, right, top, bottom}, {x, y}) => ({
      left: Math.min(left, x),
      right: Math.max(right, x),
      top: Math.min(top, y),
      bottom: Math.max(bottom, y),
    }),
    {left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity},
  );
}
