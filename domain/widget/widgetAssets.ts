import type {Asset} from '@/domain/asset';
import {findFirstIndex} from '@/domain/binarySearch';
import {MS_PER_DAY} from '@/domain/dayKey';

export const MAX_WIDGET_ASSET_COUNT = 6;
export const MAX_WIDGET_AGE_DAYS = 3;

export function getExpiryTimeMs(asset: Asset): number {
  return asset.timeMs + MAX_WIDGET_AGE_DAYS * MS_PER_DAY;
}

/** The newest of the sorted `assets` that are neither expired nor in the future. */
export function selectWidgetAssets(
  assets: readonly Asset[],
  nowMs: number,
): readonly Asset[] {
  const startIndex = findFirstIndex(assets, asset => asset.timeMs <= nowMs);
  return assets
    .slice(startIndex, startIndex + MAX_WIDGET_ASSET_COUNT)
    .filter(asset => getExpiryTimeMs(asset) > nowMs);
}
