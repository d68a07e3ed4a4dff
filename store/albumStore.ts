import {difference} from 'es-toolkit/array';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type Album,
  type AlbumAddition,
  normalizeAlbumTitle,
} from '@/domain/album';
import {
  areCollectionsEqual,
  type AssetCollection,
} from '@/domain/assetCollection';
import {hasAlbumAccess} from '@/services/albumLibrary';
import type {Services} from '@/services/services';
import {createMembershipLoader} from '@/store/albumMembershipLoader';
import type {LibraryStore, LoadStatus} from '@/store/libraryStore';
import type {PermissionStore} from '@/store/permissionStore';

export type AlbumMembership = {
  assetIds: readonly string[];
  loadStatus: LoadStatus;
};

export type AlbumStore = StoreApi<{
  /** The last complete listing, whatever `loadStatus` is. */
  albums: readonly Album[];
  loadStatus: LoadStatus;
  membershipsByAlbumId: Partial<Record<string, AlbumMembership>>;
  /** Keeps `albums` current until the returned function is called. */
  observeAlbums: () => () => void;
  /** Keeps one membership current until the returned function is called. */
  observeMembership: (albumId: string) => () => void;
  /** Reads everything that is observed again. */
  refreshAlbums: () => Promise<void>;
  createAlbum: (title: string) => Promise<Album>;
  /** Skips members. Resolves to null if the user refuses the system prompt. */
  addAssets: (
    albumId: string,
    assetIds: readonly string[],
  ) => Promise<AlbumAddition | null>;
  startSync: () => void;
}>;

/**
 * Neither platform reports album changes, so observed albums are read again
 * after each asset change and on foreground.
 */
export function createAlbumStore(
  {
    albumLibrary,
    appLifecycle,
    logger,
  }: Pick<Services, 'albumLibrary' | 'appLifecycle' | 'logger'>,
  permissionStore: PermissionStore,
  libraryStore: LibraryStore,
): AlbumStore {
  function hasAccess(): boolean {
    const {permissionStatus} = permissionStore.getState();
    return hasAlbumAccess(albumLibrary, permissionStatus);
  }

  return createStore((set, get, store) => {
    const {observeMembership, refreshMemberships} = createMembershipLoader(
      store,
      async albumId =>
        hasAccess() ? albumLibrary.listAlbumAssetIds(albumId) : [],
      logger,
    );
    let listObserverCount = 0;
    let latestRequestId = 0;

    async function loadObservedList(): Promise<void> {
      if (listObserverCount === 0) {
        return;
      }
      const requestId = ++latestRequestId;
      let albums: Album[] | null = null;
      try {
        albums = hasAccess() ? await albumLibrary.listAlbums() : [];
      } catch (error) {
        logger.logError('Failed to list albums', error);
      }
      if (requestId === latestRequestId) {
        set(albums ? {albums, loadStatus: 'complete'} : {loadStatus: 'error'});
      }
    }

    async function refreshAlbums(): Promise<void> {
      await Promise.all([loadObservedList(), refreshMemberships(() => true)]);
    }

    function isUserAlbum(albumId: string): boolean {
      return get().albums.some(
        ({id, kind}) => id === albumId && kind === 'user',
      );
    }

    /** Updating an asset, as a favorite does, changes only smart albums. */
    function handleCollectionChange(
      collection: AssetCollection,
      previousCollection: AssetCollection,
    ): void {
      void loadObservedList();
      void refreshMemberships(
        albumId =>
          !isUserAlbum(albumId) ||
          !areCollectionsEqual(
            collection,
            previousCollection,
            (first, second) => first.id === second.id,
          ),
      );
    }

    return {
      albums: [],
      loadStatus: 'loading',
      membershipsByAlbumId: {},
      refreshAlbums,
      createAlbum: async title => {
        const album = await albumLibrary.createAlbum(
          normalizeAlbumTitle(title),
        );
        await refreshAlbums();
        return album;
      },
      addAssets: async (albumId, assetIds) => {
        const newIds = difference(
          assetIds,
          await albumLibrary.listAlbumAssetIds(albumId),
        );
        const addition = {
          addedCount: newIds.length,
          skippedCount: assetIds.length - newIds.length,
        };
        if (newIds.length === 0) {
          return addition;
        }
        // A failed or refused request may have moved some of its batches.
        const result = await albumLibrary
          .addAssetsToAlbum(albumId, newIds)
          .finally(refreshAlbums);
        return result === 'added' ? addition : null;
      },
      observeAlbums: () => {
        if (++listObserverCount === 1) {
          void loadObservedList();
        }
        return () => {
          listObserverCount--;
        };
      },
      observeMembership,
      startSync: () => {
        libraryStore.subscribe((state, previousState) => {
          if (state.collection !== previousState.collection) {
            handleCollectionChange(state.collection, previousState.collection);
          }
        });
        appLifecycle.subscribeToForeground(isForeground => {
          if (isForeground) {
            void refreshAlbums();
          }
        });
      },
    };
  });
}
