import type {Asset} from '@/domain/asset';

export type LockedAssets = {
  /** Everything that a visitor may see, in display order. */
  assets: readonly Asset[];
  /** The index of the asset on display; 0 if `assets` is empty. */
  assetIndex: number;
};

export function clampAssetIndex(
  assetIndex: number,
  assets: readonly Asset[],
): number {
  return Math.max(0, Math.min(assetIndex, assets.length - 1));
}

/**
 * Keeps the assets that `findCurrentAsset` finds, in their order. If the asset
 * on display is removed, the next one replaces it.
 */
export function shrinkLockedAssets(
  lockedAssets: LockedAssets,
  findCurrentAsset: (asset: Asset) => Asset | undefined,
): LockedAssets {
  const assets: Asset[] = [];
  let assetIndex = 0;
  let hasChanged = false;

  lockedAssets.assets.forEach((previousAsset, previousIndex) => {
    if (previousIndex === lockedAssets.assetIndex) {
      assetIndex = assets.length;
    }
    const asset = findCurrentAsset(previousAsset);
    hasChanged ||= asset !== previousAsset;
    if (asset) {
      assets.push(asset);
    }
  });

  return hasChanged
    ? {assets, assetIndex: clampAssetIndex(assetIndex, assets)}
    : lockedAssets;
}
