import type {Asset} from '@/domain/asset';
import {
  findAssetIndex,
  findInsertionIndex,
  insertAssets,
} from '@/domain/assetOrder';

/**
 * The shown asset stays until the user pages away, also when it leaves the
 * scope: it was unfavorited in Favorites, or a new photo displaced it in Latest.
 */
export function includeAsset(
  assets: readonly Asset[],
  asset: Asset,
): readonly Asset[] {
  return findAssetIndex(assets, asset) === -1
    ? insertAssets(assets, [asset])
    : assets;
}

/** The next older asset, or else the oldest; undefined if none remains. */
export function findReplacementAsset(
  assets: readonly Asset[],
  deletedAsset: Asset,
): Asset | undefined {
  const index = findInsertionIndex(assets, deletedAsset);
  return assets[Math.min(index, assets.length - 1)];
}
