import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

import {type Asset, normalizeAsset} from '@/domain/asset';
import {
  applyAssetChanges,
  type AssetCollection,
  createEmptyCollection,
} from '@/domain/assetCollection';
import type {Services} from '@/services/services';
import {listAllAssets, listNewestAssets} from '@/store/libraryListing';
import {startLibrarySync} from '@/store/librarySync';
import type {PermissionStore} from '@/store/permissionStore';

export type LoadStatus = 'loading' | 'complete' | 'error';

export type LibraryState = {
  /** Holds only the newest page while `loadStatus` is `loading`. */
  collection: AssetCollection;
  loadStatus: LoadStatus;
  /** Discards the assets, then publishes the newest page and then all. */
  loadAssets: () => Promise<void>;
  /** Lists everything again and keeps the current assets meanwhile. */
  reloadAssets: () => Promise<void>;
  clearAssets: () => void;
  /** Reads the given assets again, without a full listing. */
  refreshAssets: (assetIds: readonly string[]) => Promise<void>;
  removeAssets: (assetIds: readonly string[]) => void;
  /**
   * Holds back change events during a bulk write. The returned function applies
   * them together.
   */
  deferChanges: () => () => void;
  isDeferringChanges: boolean;
  setFavorite: (assetId: string, isFavorite: boolean) => Promise<void>;
  /** Resolves to the deleted ids, none if the user refuses. */
  deleteAssets: (assetIds: readonly string[]) => Promise<string[]>;
  /** Resolves to the new id once the collection holds the asset. */
  createAsset: (fileUri: string) => Promise<string>;
  startSync: () => () => void;
};

export type LibraryStore = StoreApi<LibraryState>;

export type LibraryServices = Pick<
  Services,
  'photoLibrary' | 'appLifecycle' | 'logger'
>;

/** A listing fails if its cursor asset is deleted meanwhile. */
const MAX_LISTING_ATTEMPT_COUNT = 3;

export function createLibraryStore(
  services: LibraryServices,
  permissionStore: PermissionStore,
): LibraryStore {
  const {photoLibrary, logger} = services;

  return createStore((set, get, store) => {
    /** The running listing, with the changes that it may have missed. */
    let activeListing: {changes: Map<string, Asset | null>} | null = null;
    /** Incremented when the assets are discarded, to drop late results. */
    let generation = 0;

    function resetAssets(loadStatus: LoadStatus): void {
      activeListing = null;
      generation++;
      set({collection: createEmptyCollection(), loadStatus});
    }

    async function runListing(attemptNumber: number): Promise<void> {
      const listing = {changes: new Map<string, Asset | null>()};
      activeListing = listing;

      function isCancelled(): boolean {
        return activeListing !== listing;
      }

      function publishCollection(
        collection: AssetCollection,
        loadStatus: LoadStatus,
      ): void {
        if (!isCancelled()) {
          activeListing = loadStatus === 'loading' ? listing : null;
          set({
            collection: applyAssetChanges(collection, listing.changes),
            loadStatus,
          });
        }
      }

      try {
        if (get().loadStatus !== 'complete') {
          publishCollection(await listNewestAssets(photoLibrary), 'loading');
        }
        publishCollection(
          await listAllAssets(photoLibrary, isCancelled),
          'complete',
        );
      } catch (error) {
        if (isCancelled()) {
          return;
        }
        if (attemptNumber < MAX_LISTING_ATTEMPT_COUNT) {
          return runListing(attemptNumber + 1);
        }
        logger.logError(
          `Failed to list assets, attemptNumber=${attemptNumber}`,
          error,
        );
        resetAssets('error');
      }
    }

    function applyChanges(changes: Map<string, Asset | null>): void {
      const {collection} = get();
      changes.forEach((asset, assetId) => {
        activeListing?.changes.set(assetId, asset);
        // Each of our own writes is reported again by a change event.
        if (shallow(asset, collection.assetsById.get(assetId) ?? null)) {
          changes.delete(assetId);
        }
      });
      set({collection: applyAssetChanges(collection, changes)});
    }

    function createDeletions(
      assetIds: readonly string[],
    ): Map<string, Asset | null> {
      return new Map(assetIds.map(assetId => [assetId, null]));
    }

    return {
      collection: createEmptyCollection(),
      loadStatus: 'loading',
      isDeferringChanges: false,
      loadAssets: () => {
        resetAssets('loading');
        return runListing(1);
      },
      reloadAssets: () => runListing(1),
      clearAssets: () => resetAssets('complete'),
      refreshAssets: async assetIds => {
        const startGeneration = generation;
        try {
          const changes = createDeletions(assetIds);
          for (const rawAsset of await photoLibrary.getAssets(assetIds)) {
            changes.set(rawAsset.id, normalizeAsset(rawAsset));
          }
          if (generation === startGeneration) {
            applyChanges(changes);
          }
        } catch (error) {
          logger.logError(
            `Failed to read assets, assetCount=${assetIds.length}`,
            error,
          );
          if (generation === startGeneration) {
            await runListing(1);
          }
        }
      },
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
