import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type AssetCollection,
  createDeletions,
  createEmptyCollection,
} from '@/domain/assetCollection';
import type {Services} from '@/services/services';
import {createLibraryReader} from '@/store/libraryReader';
import {startLibrarySync} from '@/store/librarySync';
import type {PermissionStore} from '@/store/permissionStore';

export type LoadStatus = 'loading' | 'complete' | 'error';

export type LibraryState = {
  /** Holds only the newest page while `loadStatus` is `loading`. */
  collection: AssetCollection;
  loadStatus: LoadStatus;
  /** Discards the assets, then publishes the newest page and then all. */
  loadAssets: () => Promise<void>;
  /**
   * Lists everything again, after the running listing if there is one. Loaded
   * assets stay meanwhile, and also after a failure, which is then retried.
   */
  reloadAssets: () => Promise<void>;
  clearAssets: () => void;
  /** Reads the given assets again, without a full listing. */
  refreshAssets: (assetIds: readonly string[]) => Promise<void>;
  removeAssets: (assetIds: readonly string[]) => void;
  /**
   * Defers reading changed assets during a bulk write. The returned function
   * reads them together.
   */
  deferChanges: () => () => void;
  isDeferringChanges: boolean;
  setFavorite: (assetId: string, isFavorite: boolean) => Promise<void>;
  /** Resolves to the deleted ids, none if the user refuses. */
  deleteAssets: (assetIds: readonly string[]) => Promise<string[]>;
  /** Resolves to the new id once the collection holds the asset. */
  createAsset: (fileUri: string) => Promise<string>;
  startSync: () => void;
};

export type LibraryStore = StoreApi<LibraryState>;

export type LibraryServices = Pick<
  Services,
  'photoLibrary' | 'appLifecycle' | 'logger'
>;

export function createLibraryStore(
  services: LibraryServices,
  permissionStore: PermissionStore,
): LibraryStore {
  const {photoLibrary} = services;

  return createStore((set, get, store) => {
    const {applyChanges, ...readActions} = createLibraryReader(services, store);

    return {
      collection: createEmptyCollection(),
      loadStatus: 'loading',
      isDeferringChanges: false,
      ...readActions,
      removeAssets: assetIds => applyChanges(createDeletions(assetIds)),
      deferChanges: () => {
        set({isDeferringChanges: true});
        return () => set({isDeferringChanges: false});
      },
      setFavorite: async (assetId, isFavorite) => {
        const result = await photoLibrary.setFavorite(assetId, isFavorite);
        const asset = get().collection.assetsById.get(assetId);
        if (result === 'updated' && asset) {
          applyChanges(new Map([[assetId, {...asset, isFavorite}]]));
        }
      },
      deleteAssets: async assetIds => {
        const deletedIds = await photoLibrary.deleteAssets(assetIds);
        get().removeAssets(deletedIds);
        return deletedIds;
      },
      createAsset: async fileUri => {
        const assetId = await photoLibrary.createAsset(fileUri);
        await get().refreshAssets([assetId]);
        return assetId;
      },
      startSync: () => startLibrarySync(services, permissionStore, store),
    };
  });
}
