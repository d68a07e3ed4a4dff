import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';

/** An asset array in a form that is cheap to pass as a prop. */
export type AssetList = Pick<readonly Asset[], 'length' | 'slice'> & {
  toArray: () => readonly Asset[];
};

/**
 * Hides the elements of `assets` from React's development build, which diffs a
 * changed array prop in full: for a minute after a deletion from 100,000.
 */
export const createAssetList = weakMapMemoize(
  (assets: readonly Asset[]): AssetList => ({
    length: assets.length,
    slice: (start, end) => assets.slice(start, end),
    toArray: () => assets,
  }),
);

export function getAssetAt(assets: AssetList, index: number): Asset {
  return assets.slice(index, index + 1)[0];
}
