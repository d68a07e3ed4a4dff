import {useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import type {AssetScope} from '@/domain/assetScope';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatDay} from '@/utils/dateFormat';

export function useScopeTitle(scope: AssetScope): string {
  const {albumStore} = useStores();
  const locale = useLocale();
  const albums = useStore(albumStore, state => state.albums);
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
      return albums.find(album => album.id === scope.albumId)?.title ?? 'Album';
    case 'ids':
      return scope.title;
  }
}
