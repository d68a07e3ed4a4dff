import type {AssetLocation} from '@/domain/map/assetLocation';

/** In degrees, with `west` at most `east`. */
export type Bounds = {north: number; south: number; west: number; east: number};

/**
 * Consecutive assets and the bounds of their locations. Consecutive photos are
 * mostly taken close together, so clustering can skip or assign a whole run.
 */
export type LocationRun = Bounds & {
  /** Inclusive, and the index of a located asset. */
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  locatedCount: number;
};

/** About 50 km. */
const MAX_RUN_SPAN_DEGREES = 0.5;
/** Limits the run count of a library whose locations are scattered. */
const MIN_RUN_LOCATED_COUNT = 32;

function readRun(
  locations: readonly AssetLocation[],
  startIndex: number,
): LocationRun {
  const assetCount = locations.length;
  let north = -Infinity;
  let south = Infinity;
  let west = Infinity;
  let east = -Infinity;
  let locatedCount = 0;
  let endIndex = startIndex;

  for (; endIndex < assetCount; endIndex++) {
    const {latitude, longitude} = locations[endIndex];
    if (latitude === null || longitude === null) {
      continue;
    }
    if (
      locatedCount >= MIN_RUN_LOCATED_COUNT &&
      (latitude - south > MAX_RUN_SPAN_DEGREES ||
        north - latitude > MAX_RUN_SPAN_DEGREES ||
        longitude - west > MAX_RUN_SPAN_DEGREES ||
        east - longitude > MAX_RUN_SPAN_DEGREES)
    ) {
      break;
    }
    // On Hermes, Math.max and Math.min are calls and cost more than the rest.
    north = latitude > north ? latitude : north;
    south = latitude < south ? latitude : south;
    west = longitude < west ? longitude : west;
    east = longitude > east ? longitude : east;
    locatedCount++;
  }
  return {north, south, west, east, startIndex, endIndex, locatedCount};
}

/** Each located asset is in exactly one run. */
export function buildLocationRuns(
  locations: readonly AssetLocation[],
): LocationRun[] {
  const runs: LocationRun[] = [];
  let startIndex = locations.findIndex(({latitude}) => latitude !== null);
  while (startIndex >= 0 && startIndex < locations.length) {
    const run = readRun(locations, startIndex);
    runs.push(run);
    startIndex = run.endIndex;
  }
  return runs;
}
