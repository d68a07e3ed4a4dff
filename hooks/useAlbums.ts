import {useFocusEffect} from 'expo-router';
import {useStore} from 'zustand';

import type {Album} from '@/domain/album';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {hasAlbumAccess} from '@/services/albumLibrary';
import type {LoadStatus} from '@/store/libraryStore';

/** The albums, kept current while the calling screen is focused. */
export function useAlbums(): {
  albums: readonly Album[];
  loadStatus: LoadStatus;
  hasAccess: boolean;
} {
  const {albumLibrary} = useServices();
  const {albumStore, permissionStore} = useStores();

  useFocusEffect(useStore(albumStore, state => state.observeAlbums));

  return {
    albums: useStore(albumStore, state => state.albums),
    loadStatus: useStore(albumStore, state => state.loadStatus),
    hasAccess: useStore(permissionStore, state =>
      hasAlbumAccess(albumLibrary, state.permissionStatus),
    ),
  };
}
