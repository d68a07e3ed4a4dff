import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';

/** The part of an array's interface that the pager and the filmstrip use. */
export type AssetList = Pick<readonly Asset[], 'length' | 'slice'>;

/**
 * Hides the elements of `assets` from React's development build, which diffs a
 * changed array prop in full: for a minute after a deletion from 100,000.
 */
export const createAssetList = weakMapMemoize(
  (assets: readonly Asset[]): AssetList => ({
    length: assets.length,
    slice: (start, end) => assets.slice(start, end),
  }),
);

export function getAssetAt(assets: AssetList, index: number): Asset {
  return assets.slice(index, index + 1)[0];
}
