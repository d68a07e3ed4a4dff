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
  const isAlbumScope = scope.kind === 'album';

  useEffect(() => {
    if (isAlbumScope) {
      return albumStore.getState().observeAlbums();
    }
  }, [albumStore, isAlbumScope]);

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
