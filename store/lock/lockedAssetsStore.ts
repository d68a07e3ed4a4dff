import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Asset} from '@/domain/asset';
import {type AssetScope, getScopeAssets} from '@/domain/assetScope';
import type {DisplayOrder} from '@/domain/lock/displayOptions';
import {orderAssets} from '@/domain/lock/displayOrder';
import {
  clampAssetIndex,
  type LockedAssets,
  shrinkLockedAssets,
} from '@/domain/lock/lockedAssets';
import type {AlbumStore} from '@/store/albumStore';
import type {LibraryStore} from '@/store/libraryStore';
import {
  observeAlbumRemovals,
  observeLibraryRemovals,
  type RemovalListener,
} from '@/store/lock/removalObservers';

export type LockedAssetsStore = StoreApi<
  LockedAssets & {
    /**
     * Fixes the assets of `scope`, which can only shrink afterwards. Returns
     * false, and does nothing, if the scope is empty or not completely loaded.
     */
    captureAssets: (scope: AssetScope, order: DisplayOrder) => boolean;
    releaseAssets: () => void;
    setAssetIndex: (assetIndex: number) => void;
  }
>;

const NO_LOCKED_ASSETS: LockedAssets = {assets: [], assetIndex: 0};

export function createLockedAssetsStore(
  libraryStore: LibraryStore,
  albumStore: AlbumStore,
): LockedAssetsStore {
  /** Empty unless the library and an album's membership are both loaded. */
  function getLoadedAssets(scope: AssetScope): readonly Asset[] {
    const {collection, loadStatus} = libraryStore.getState();
    if (loadStatus !== 'complete') {
      return [];
    }
    if (scope.kind !== 'album') {
      return getScopeAssets(collection, scope, []);
    }
    const membership =
      albumStore.getState().membershipsByAlbumId[scope.albumId];
    return membership?.loadStatus === 'complete'
      ? getScopeAssets(collection, scope, membership.assetIds)
      : [];
  }

  return createStore((set, get) => {
    const unsubscribers: (() => void)[] = [];

    const shrinkAssets: RemovalListener = findCurrentAsset =>
      set(shrinkLockedAssets(get(), findCurrentAsset));

    return {
      ...NO_LOCKED_ASSETS,
      captureAssets: (scope, order) => {
        // Asset arrays are immutable, so holding one fixes its ids without a copy.
        const assets = getLoadedAssets(scope);
        if (assets.length === 0) {
          return false;
        }
        set({assets: orderAssets(assets, order), assetIndex: 0});
        unsubscribers.push(observeLibraryRemovals(libraryStore, shrinkAssets));
        if (scope.kind === 'album') {
          unsubscribers.push(
            observeAlbumRemovals(albumStore, scope.albumId, shrinkAssets),
          );
        }
        return true;
      },
      releaseAssets: () => {
        unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
        set(NO_LOCKED_ASSETS);
      },
      setAssetIndex: assetIndex =>
        set({assetIndex: clampAssetIndex(assetIndex, get().assets)}),
    };
  });
}
