import {weakMapMemoize} from 'reselect';

import {areAssetsEqual, type Asset} from '@/domain/asset';
import {
  compareAssets,
  findAssetIndex,
  findInsertionIndex,
  insertAssets,
  sortAssets,
} from '@/domain/assetOrder';

export type AssetCollection = {
  /** Newest first. */
  readonly assets: readonly Asset[];
  /**
   * Copying this index would cost more than the rest of a change, so
   * `applyAssetChanges` updates it and passes it on to the next collection.
   */
  readonly assetsById: Map<string, Asset>;
};

/** The new value per asset id; null for a deleted asset. */
export type AssetChanges = ReadonlyMap<string, Asset | null>;

/** Above this many changes, one pass over all assets is faster than splices. */
const MAX_SPLICE_COUNT = 4;

export function createEmptyCollection(): AssetCollection {
  return {assets: [], assetsById: new Map()};
}

export function createDeletions(
  assetIds: readonly string[],
): Map<string, Asset | null> {
  return new Map(assetIds.map(assetId => [assetId, null]));
}

/** Whether `areEqual` holds for the two assets at every index. */
export function areCollectionsEqual(
  first: AssetCollection,
  second: AssetCollection,
  areEqual: (firstAsset: Asset, secondAsset: Asset) => boolean,
): boolean {
  return (
    first.assets.length === second.assets.length &&
    first.assets.every((asset, index) => areEqual(asset, second.assets[index]))
  );
}

/** A change event repeats each of the app's own writes. */
function omitAppliedChanges(
  {assetsById}: AssetCollection,
  changes: AssetChanges,
): AssetChanges {
  return new Map(
    Array.from(changes).filter(([assetId, asset]) => {
      const currentAsset = assetsById.get(assetId) ?? null;
      return asset && currentAsset
        ? !areAssetsEqual(asset, currentAsset)
        : asset !== currentAsset;
    }),
  );
}

function spliceChanges(
  {assets, assetsById}: AssetCollection,
  changes: AssetChanges,
): Asset[] {
  const nextAssets = assets.slice();
  changes.forEach((asset, assetId) => {
    const previousAsset = assetsById.get(assetId);
    if (asset && previousAsset?.timeMs === asset.timeMs) {
      nextAssets[findAssetIndex(nextAssets, asset)] = asset;
      return;
    }
    if (previousAsset) {
      nextAssets.splice(findAssetIndex(nextAssets, previousAsset), 1);
    }
    if (asset) {
      nextAssets.splice(findInsertionIndex(nextAssets, asset), 0, asset);
    }
  });
  return nextAssets;
}

function mergeChanges(
  {assets}: AssetCollection,
  changes: AssetChanges,
): Asset[] {
  return insertAssets(
    assets.filter(asset => !changes.has(asset.id)),
    Array.from(changes.values()).filter(asset => asset !== null),
  );
}

/**
 * Returns `collection` itself if nothing differs. Any other result replaces
 * `collection`, whose index is then no longer valid.
 */
export function applyAssetChanges(
  collection: AssetCollection,
  reportedChanges: AssetChanges,
): AssetCollection {
  const changes = omitAppliedChanges(collection, reportedChanges);
  if (changes.size === 0) {
    return collection;
  }
  const assets =
    changes.size <= MAX_SPLICE_COUNT
      ? spliceChanges(collection, changes)
      : mergeChanges(collection, changes);
  const {assetsById} = collection;
  changes.forEach((asset, assetId) => {
    if (asset) {
      assetsById.set(assetId, asset);
    } else {
      assetsById.delete(assetId);
    }
  });
  return {assets, assetsById};
}

type CollectionBuilder = {
  /** Ignores an id that was added before. */
  addAsset: (asset: Asset) => void;
  buildCollection: () => AssetCollection;
};

/**
 * A listing arrives newest first except for ties and assets without a creation
 * time, so only those are sorted.
 */
export function createCollectionBuilder(): CollectionBuilder {
  const assetsById = new Map<string, Asset>();
  const orderedAssets: Asset[] = [];
  const unorderedAssets: Asset[] = [];
  let oldestAsset: Asset | null = null;

  return {
    addAsset: asset => {
      if (assetsById.has(asset.id)) {
        return;
      }
      assetsById.set(asset.id, asset);
      if (oldestAsset === null || compareAssets(oldestAsset, asset) < 0) {
        orderedAssets.push(asset);
        oldestAsset = asset;
      } else {
        unorderedAssets.push(asset);
      }
    },
    buildCollection: () => ({
      assets: insertAssets(orderedAssets, unorderedAssets),
      assetsById,
    }),
  };
}

/** The existing assets among the distinct `assetIds`, newest first. */
export const getAssetsByIds: (
  collection: AssetCollection,
  assetIds: readonly string[],
) => readonly Asset[] = weakMapMemoize(
  ({assetsById}: AssetCollection, assetIds: readonly string[]) =>
    sortAssets(
      assetIds
        .map(assetId => assetsById.get(assetId))
        .filter(asset => asset !== undefined),
    ),
);
