import type {Asset} from '@/domain/asset';
import {
  type AssetLocation,
  type LocationIndex,
  NO_LOCATION,
} from '@/domain/map/assetLocation';
import {buildLocationRuns, type LocationRun} from '@/domain/map/locationRuns';

/** The assets that a map is built from, with or without a location. */
export type MapSource = {
  /** Newest first. */
  assets: readonly Asset[];
  locationIndex: LocationIndex | null;
  /** The location of the asset at the same index. */
  locations: readonly AssetLocation[];
  runs: readonly LocationRun[];
  locatedCount: number;
  /** Excludes the assets that are not indexed yet. */
  unlocatedCount: number;
};

/** `locationIndex` is null where the assets are listed with their locations. */
export function createMapSource(
  assets: readonly Asset[],
  locationIndex: LocationIndex | null,
): MapSource {
  let unindexedCount = 0;
  const locations = locationIndex
    ? assets.map(asset => {
        const location = locationIndex.findLocation(asset);
        if (!location) {
          unindexedCount++;
        }
        return location ?? NO_LOCATION;
      })
    : assets;
  const runs = buildLocationRuns(locations);
  const locatedCount = runs.reduce((sum, run) => sum + run.locatedCount, 0);

  return {
    assets,
    locationIndex,
    locations,
    runs,
    locatedCount,
    unlocatedCount: assets.length - locatedCount - unindexedCount,
  };
}
