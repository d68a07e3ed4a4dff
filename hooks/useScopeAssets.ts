import {useEffect} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {type AssetScope, getScopeAssets} from '@/domain/assetScope';
import {useStores} from '@/hooks/useStores';
import type {LoadStatus} from '@/store/libraryStore';

export type ScopeAssets = {
  /** Newest first; a subset while `loadStatus` is `loading`. */
  assets: readonly Asset[];
  loadStatus: LoadStatus;
};

const NO_ASSET_IDS: readonly string[] = [];

export function useScopeAssets(scope: AssetScope): ScopeAssets {
  const {albumStore, libraryStore} = useStores();
  const albumId = scope.kind === 'album' ? scope.albumId : null;
  const collection = useStore(libraryStore, state => state.collection);
  const libraryLoadStatus = useStore(libraryStore, state => state.loadStatus);
  const membership = useStore(albumStore, state =>
    albumId === null ? undefined : state.membershipsByAlbumId[albumId],
  );

  useEffect(() => {
    if (albumId !== null) {
      return albumStore.getState().observeMembership(albumId);
    }
  }, [albumStore, albumId]);

  const assets = getScopeAssets(
    collection,
    scope,
    membership?.assetIds ?? NO_ASSET_IDS,
  );
  if (albumId === null || libraryLoadStatus !== 'complete') {
    return {assets, loadStatus: libraryLoadStatus};
  }
  return {assets, loadStatus: membership?.loadStatus ?? 'loading'};
}
