import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {AssetScope} from '@/domain/assetScope';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatDay} from '@/utils/dateFormat';

/** Keeps the last known title: Android stops listing an album once it is empty. */
function useAlbumTitle(albumId: string | null): string {
  const {albumStore} = useStores();
  const listedAlbum = useStore(albumStore, state =>
    state.albums.find(album => album.id === albumId),
  );
  const [knownAlbum, setKnownAlbum] = useState(listedAlbum);
  if (listedAlbum && listedAlbum !== knownAlbum) {
    setKnownAlbum(listedAlbum);
  }
  return knownAlbum?.id === albumId ? knownAlbum.title : 'Album';
}

export function useScopeTitle(scope: AssetScope): string {
  const {albumStore} = useStores();
  const locale = useLocale();
  const albumTitle = useAlbumTitle(
    scope.kind === 'album' ? scope.albumId : null,
  );
  // Each asset change lists the observed albums again, at several calls each.
  const shouldObserveAlbums = useIsFocused() && scope.kind === 'album';

  useEffect(() => {
    if (shouldObserveAlbums) {
      return albumStore.getState().observeAlbums();
    }
  }, [albumStore, shouldObserveAlbums]);

  switch (scope.kind) {
    case 'library':
      return 'Library';
    case 'latest':
      return 'Latest';
    case 'day':
      return formatDay(scope.dayKey, 'long', locale);
    case 'album':
      return albumTitle;
    case 'ids':
      return scope.title;
  }
}
