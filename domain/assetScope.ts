import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';
import {type AssetCollection, getAssetsByIds} from '@/domain/assetCollection';
import type {DayKey} from '@/domain/dayKey';
import {findAssetRange, getDaySections} from '@/domain/daySections';
import {filterAssets, type MediaFilter} from '@/domain/mediaFilter';

/** A set of assets that a grid, the pager, a slideshow or a lock can show. */
export type AssetScope = {mediaFilter: MediaFilter} & (
  | {kind: 'library'}
  | {kind: 'latest'}
  | {kind: 'day'; dayKey: DayKey}
  | {kind: 'album'; albumId: string}
  | {kind: 'ids'; title: string; assetIds: readonly string[]}
);

export const LIBRARY_SCOPE: AssetScope = {kind: 'library', mediaFilter: 'all'};

const LATEST_ASSET_COUNT = 100;

const getFilteredAssets = weakMapMemoize(filterAssets);

const getAssetSlice = weakMapMemoize(
  (
    assets: readonly Asset[],
    startIndex: number,
    endIndex: number,
  ): readonly Asset[] => assets.slice(startIndex, endIndex),
);

/**
 * The assets of `scope`, newest first. Equal scopes share one array until the
 * collection changes. `albumAssetIds` holds the members of an album scope.
 */
export function getScopeAssets(
  collection: AssetCollection,
  scope: AssetScope,
  albumAssetIds: readonly string[],
): readonly Asset[] {
  const {assets} = collection;
  const {mediaFilter} = scope;

  switch (scope.kind) {
    case 'library':
      return getFilteredAssets(assets, mediaFilter);
    case 'latest':
      return getAssetSlice(
        getFilteredAssets(assets, mediaFilter),
        0,
        LATEST_ASSET_COUNT,
      );
    case 'day': {
      const {startIndex, endIndex} = findAssetRange(
        getDaySections(assets),
        scope.dayKey,
        scope.dayKey,
      );
      return getFilteredAssets(
        getAssetSlice(assets, startIndex, endIndex),
        mediaFilter,
      );
    }
    case 'album':
      return getFilteredAssets(
        getAssetsByIds(collection, albumAssetIds),
        mediaFilter,
      );
    case 'ids':
      return getFilteredAssets(
        getAssetsByIds(collection, scope.assetIds),
        mediaFilter,
      );
  }
}
