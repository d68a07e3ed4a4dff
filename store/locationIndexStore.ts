import {chunk} from 'es-toolkit/array';
import {once} from 'es-toolkit/function';
import {limitAsync} from 'es-toolkit/promise';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Asset} from '@/domain/asset';
import type {AssetCollection} from '@/domain/assetCollection';
import {type LocationIndex, NO_LOCATION} from '@/domain/map/assetLocation';
import type {Services} from '@/services/services';
import type {LibraryStore} from '@/store/libraryStore';
import {createLocationCache} from '@/store/locationCache';

/** `denied` means that ACCESS_MEDIA_LOCATION is missing. */
export type IndexStatus =
  'loading' | 'indexing' | 'complete' | 'denied' | 'error';

export type LocationIndexStore = StoreApi<{
  /** Null on iOS. A new object whenever more locations are published. */
  locationIndex: LocationIndex | null;
  indexStatus: IndexStatus;
  /** The indexed fraction of the library, from 0 to 1. */
  indexProgress: number;
  /** Reads the assets that the cache lacks, newest first. */
  updateIndex: () => Promise<void>;
  /** Reads `asset` ahead of the others, unless it is indexed. */
  indexAsset: (asset: Asset) => Promise<void>;
  startSync: () => void;
}>;

const BATCH_ASSET_COUNT = 200;
/** A checkpoint saves the cache and makes the map cluster every asset again. */
const CHECKPOINT_INTERVAL_MS = 2_000;

export function createLocationIndexStore(
  services: Pick<
    Services,
    'appLifecycle' | 'locationReader' | 'locationCacheStorage' | 'logger'
  >,
  libraryStore: LibraryStore,
): LocationIndexStore {
  const {appLifecycle, locationReader, logger} = services;
  const cache = createLocationCache(services);
  const restoreCache = once(cache.restoreEntries);
  /** These count as having no location, and the next update reads them again. */
  const unreadableIds = new Set<string>();

  function createLocationIndex(): LocationIndex {
    return {
      findLocation: asset =>
        cache.findLocation(asset) ??
        (unreadableIds.has(asset.id) ? NO_LOCATION : undefined),
    };
  }

  async function readBatch(assets: readonly Asset[]): Promise<void> {
    const locations = await locationReader.readLocations(assets);
    // An asset can be deleted or revoked during the read.
    const {assetsById} = libraryStore.getState().collection;
    for (const asset of assets.filter(({id}) => assetsById.has(id))) {
      if (locations.has(asset.id)) {
        cache.setLocation(asset, locations.get(asset.id) ?? NO_LOCATION);
      } else {
        unreadableIds.add(asset.id);
      }
    }
  }

  function isCurrent(collection: AssetCollection): boolean {
    const library = libraryStore.getState();
    return (
      library.loadStatus === 'complete' && library.collection === collection
    );
  }

  return createStore((set, get) => {
    let checkpointTimeMs = 0;

    /** The cached locations and the first batch are published without delay. */
    function isCheckpointDue(readBatchCount: number): boolean {
      return (
        readBatchCount <= 1 ||
        Date.now() - checkpointTimeMs >= CHECKPOINT_INTERVAL_MS
      );
    }

    async function saveCheckpoint(indexStatus: IndexStatus): Promise<void> {
      checkpointTimeMs = Date.now();
      set({indexStatus, locationIndex: createLocationIndex()});
      await cache.saveChanges();
    }

    /** Resolves to null if the library replaces `collection` meanwhile. */
    async function indexCollection(
      collection: AssetCollection,
    ): Promise<IndexStatus | null> {
      const {assets, assetsById} = collection;
      const unindexedAssets = assets.filter(
        asset => !cache.findLocation(asset),
      );
      let indexedCount = assets.length - unindexedAssets.length;
      if (cache.getEntryCount() > indexedCount) {
        cache.removeStaleEntries(assetsById);
        await cache.saveChanges();
      }
      if (unindexedAssets.length === 0) {
        return 'complete';
      }
      if (!(await locationReader.hasLocationAccess())) {
        return 'denied';
      }

      const batches = chunk(unindexedAssets, BATCH_ASSET_COUNT);
      for (const [batchIndex, batch] of batches.entries()) {
        set({indexProgress: indexedCount / assets.length});
        // A single batch, such as one new photo, ends too soon to show progress.
        if (batches.length > 1 && isCheckpointDue(batchIndex)) {
          await saveCheckpoint('indexing');
        }
        await readBatch(batch);
        if (!isCurrent(collection)) {
          return null;
        }
        indexedCount += batch.length;
      }
      return 'complete';
    }

    const runUpdate = limitAsync(async (collection: AssetCollection) => {
      await restoreCache();
      if (!isCurrent(collection)) {
        return;
      }
      try {
        const indexStatus = await indexCollection(collection);
        if (indexStatus) {
          await saveCheckpoint(indexStatus);
        }
      } catch (error) {
        logger.logError(
          `Failed to index locations, assetCount=${collection.assets.length}`,
          error,
        );
        await saveCheckpoint('error');
      }
    }, 1);

    async function updateIndex(): Promise<void> {
      const {collection} = libraryStore.getState();
      if (isCurrent(collection)) {
        await runUpdate(collection);
      }
    }

    async function indexAsset(asset: Asset): Promise<void> {
      if (!locationReader.isRequired) {
        return;
      }
      try {
        await restoreCache();
        if (
          !cache.findLocation(asset) &&
          (await locationReader.hasLocationAccess())
        ) {
          await readBatch([asset]);
          await saveCheckpoint(get().indexStatus);
        }
      } catch (error) {
        logger.logError(
          `Failed to index the location of assetId=${asset.id}`,
          error,
        );
      }
    }

    function startSync(): void {
      if (!locationReader.isRequired) {
        return;
      }
      void updateIndex();
      libraryStore.subscribe((state, previousState) => {
        if (
          state.collection !== previousState.collection ||
          state.loadStatus !== previousState.loadStatus
        ) {
          void updateIndex();
        }
      });
      // No event reports a permission that is granted in Settings.
      appLifecycle.subscribeToForeground(isForeground => {
        if (isForeground && get().indexStatus === 'denied') {
          void updateIndex();
        }
      });
    }

    return {
      locationIndex: locationReader.isRequired ? createLocationIndex() : null,
      indexStatus: locationReader.isRequired ? 'loading' : 'complete',
      indexProgress: 0,
      updateIndex,
      indexAsset,
      startSync,
    };
  });
}
