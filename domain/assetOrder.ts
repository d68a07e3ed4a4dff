import type {Asset} from '@/domain/asset';
import {findFirstIndex} from '@/domain/binarySearch';

/** Newest first. Ties order by id, so that each asset has exactly one index. */
export function compareAssets(first: Asset, second: Asset): number {
  if (first.timeMs !== second.timeMs) {
    return second.timeMs - first.timeMs;
  }
  if (first.id === second.id) {
    return 0;
  }
  return first.id < second.id ? 1 : -1;
}

export function sortAssets(assets: readonly Asset[]): readonly Asset[] {
  const isSorted = assets.every(
    (asset, index) =>
      index === 0 || compareAssets(assets[index - 1], asset) <= 0,
  );
  return isSorted ? assets : assets.slice().sort(compareAssets);
}

/** The index that `asset` has, or would have, in the sorted `assets`. */
export function findInsertionIndex(
  assets: readonly Asset[],
  asset: Asset,
): number {
  return findFirstIndex(assets, other => compareAssets(other, asset) >= 0);
}

/** The index of `asset` in the sorted `assets`, or -1. */
export function findAssetIndex(assets: readonly Asset[], asset: Asset): number {
  const index = findInsertionIndex(assets, asset);
  return index < assets.length && assets[index].id === asset.id ? index : -1;
}

/** A copy of the sorted `assets` with `addedAssets` inserted in order. */
export function insertAssets(
  assets: readonly Asset[],
  addedAssets: readonly Asset[],
): Asset[] {
  const mergedAssets: Asset[] = [];
  let index = 0;
  for (const addedAsset of sortAssets(addedAssets)) {
    const insertionIndex = findInsertionIndex(assets, addedAsset);
    while (index < insertionIndex) {
      mergedAssets.push(assets[index++]);
    }
    mergedAssets.push(addedAsset);
  }
  return mergedAssets.concat(assets.slice(index));
}
