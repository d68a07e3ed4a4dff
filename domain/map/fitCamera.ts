import {groupBy, maxBy} from 'es-toolkit/array';

import type {Size} from '@/domain/geometry';
import type {MapSource} from '@/domain/map/mapSource';
import {
  getWorldBounds,
  getZoomForWorldSize,
  projectCoordinate,
  type WorldPoint,
  wrapDeltaX,
} from '@/domain/map/projection';
import {createCamera, getMinZoom, type MapCamera} from '@/domain/map/viewport';

/** Enough to find where most assets are, without delaying the first pins. */
const COARSE_SAMPLE_COUNT = 200;
/** Enough to include a day trip in one year of a large library. */
export const FINE_SAMPLE_COUNT = 5_000;
/** A town and its surroundings. */
const MAX_FIT_ZOOM = 10;
/** As a fraction of the world's width: about 1,000 km in Europe. */
const REGION_RADIUS = 0.04;
/** The fractions of the map that keep pins clear of its header and controls. */
const FIT_WIDTH_FRACTION = 0.75;
const FIT_HEIGHT_FRACTION = 0.5;

function samplePoints(
  {locations, locatedCount}: MapSource,
  sampleCount: number,
): WorldPoint[] {
  const stride = Math.ceil(locatedCount / sampleCount);
  const points: WorldPoint[] = [];
  let assetIndex = 0;
  while (assetIndex < locations.length) {
    const {latitude, longitude} = locations[assetIndex];
    if (latitude === null || longitude === null) {
      assetIndex++;
    } else {
      points.push(projectCoordinate({latitude, longitude}));
      assetIndex += stride;
    }
  }
  return points;
}

function findDensestPoint(points: WorldPoint[]): WorldPoint | undefined {
  const pointsByCell = groupBy(
    points,
    ({x, y}) =>
      `${Math.floor(x / REGION_RADIUS)},${Math.floor(y / REGION_RADIUS)}`,
  );
  return maxBy(Object.values(pointsByCell), cell => cell.length)?.[0];
}

function fitPoints(
  points: WorldPoint[],
  size: Size,
): {center: WorldPoint; zoom: number} {
  const {left, right, top, bottom} = getWorldBounds(points);
  const worldSize = Math.min(
    (size.width * FIT_WIDTH_FRACTION) / (right - left),
    (size.height * FIT_HEIGHT_FRACTION) / (bottom - top),
  );
  return {
    center: {x: (left + right) / 2, y: (top + bottom) / 2},
    zoom: Math.min(getZoomForWorldSize(worldSize), MAX_FIT_ZOOM),
  };
}

/**
 * The camera that shows the located assets in a map of `size`, or the region
 * with the most of them if no zoom shows all. It considers about `sampleCount`
 * of them.
 */
export function fitCamera(
  source: MapSource,
  size: Size,
  sampleCount = COARSE_SAMPLE_COUNT,
): MapCamera {
  const sampledPoints = samplePoints(source, sampleCount);
  const origin = findDensestPoint(sampledPoints);
  if (!origin) {
    return createCamera({x: 0.5, y: 0.5}, 0, size);
  }

  const points = sampledPoints.map(({x, y}) => ({
    x: origin.x + wrapDeltaX(x - origin.x),
    y,
  }));
  const fullFit = fitPoints(points, size);
  if (fullFit.zoom >= getMinZoom(size)) {
    return createCamera(fullFit.center, fullFit.zoom, size);
  }

  const regionFit = fitPoints(
    points.filter(
      ({x, y}) => Math.hypot(x - origin.x, y - origin.y) <= REGION_RADIUS,
    ),
    size,
  );
  return createCamera(regionFit.center, regionFit.zoom, size);
}
