import {difference} from 'es-toolkit/array';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type Album,
  type AlbumAddition,
  normalizeAlbumTitle,
} from '@/domain/album';
import {hasAlbumAccess} from '@/services/albumLibrary';
import type {Services} from '@/services/services';
import type {LibraryStore, LoadStatus} from '@/store/libraryStore';
import type {PermissionStore} from '@/store/permissionStore';

export type AlbumMembership = {
  assetIds: readonly string[];
  loadStatus: LoadStatus;
};

export type AlbumStore = StoreApi<{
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
  startSync: () => () => void;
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
  return createStore((set, get) => {
    const listObservation = {observerCount: 0, requestId: 0};
    const membershipObservations = new Map<string, typeof listObservation>();

    function hasAccess(): boolean {
      return hasAlbumAccess(
        albumLibrary,
        permissionStore.getState().permissionStatus,
      );
    }

    async function loadAlbums(): Promise<void> {
      const requestId = ++listObservation.requestId;
      let result: {albums: Album[]; loadStatus: LoadStatus};
      try {
        const albums = hasAccess() ? await albumLibrary.listAlbums() : [];
        result = {albums, loadStatus: 'complete'};
      } catch (error) {
        logger.logError('Failed to list albums', error);
        result = {albums: [], loadStatus: 'error'};
      }
      if (requestId === listObservation.requestId) {
        set(result);
      }
    }

    function setMembership(
      albumId: string,
      membership?: AlbumMembership,
    ): void {
      set({
        membershipsByAlbumId: {
          ...get().membershipsByAlbumId,
          [albumId]: membership,
        },
      });
    }

    async function loadMembership(
      albumId: string,
      observation: typeof listObservation,
    ): Promise<void> {
      const requestId = ++observation.requestId;
      let membership: AlbumMembership;
      try {
        const assetIds = hasAccess()
          ? await albumLibrary.listAlbumAssetIds(albumId)
          : [];
        membership = {assetIds, loadStatus: 'complete'};
      } catch (error) {
        logger.logError(`Failed to list assets of albumId=${albumId}`, error);
        membership = {assetIds: [], loadStatus: 'error'};
      }
      if (
        requestId === observation.requestId &&
        observation.observerCount > 0
      ) {
        setMembership(albumId, membership);
      }
    }

    async function refreshAlbums(): Promise<void> {
      const requests = Array.from(
        membershipObservations,
        ([albumId, observation]) => loadMembership(albumId, observation),
      );
      if (listObservation.observerCount > 0) {
        requests.push(loadAlbums());
      }
      await Promise.all(requests);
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
        if (++listObservation.observerCount === 1) {
          void loadAlbums();
        }
        return () => {
          listObservation.observerCount--;
        };
      },
      observeMembership: albumId => {
        const observation = membershipObservations.get(albumId) ?? {
          observerCount: 0,
          requestId: 0,
        };
        membershipObservations.set(albumId, observation);
        if (++observation.observerCount === 1) {
          void loadMembership(albumId, observation);
        }
        return () => {
          if (--observation.observerCount === 0) {
            membershipObservations.delete(albumId);
            setMembership(albumId);
          }
        };
      },
      startSync: () => {
        const unsubscribeFromLibrary = libraryStore.subscribe(
          (state, previousState) => {
            if (state.collection !== previousState.collection) {
              void refreshAlbums();
            }
          },
        );
        const unsubscribeFromLifecycle = appLifecycle.subscribeToForeground(
          isForeground => {
            if (isForeground) {
              void refreshAlbums();
            }
          },
        );
        return () => {
          unsubscribeFromLibrary();
          unsubscribeFromLifecycle();
        };
      },
    };
  });
}
