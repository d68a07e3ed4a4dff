import {chunk} from 'es-toolkit/array';
import {once} from 'es-toolkit/function';
import {limitAsync} from 'es-toolkit/promise';

import type {Asset} from '@/domain/asset';
import type {AssetCollection} from '@/domain/assetCollection';
import {
  type AssetLocation,
  type LocationIndex,
  NO_LOCATION,
} from '@/domain/map/assetLocation';
import type {Services} from '@/services/services';
import type {LibraryStore} from '@/store/libraryStore';
import {createLocationCache} from '@/store/locationCache';

/** `denied` means that ACCESS_MEDIA_LOCATION is missing. */
type IndexStatus = 'loading' | 'indexing' | 'complete' | 'denied' | 'error';

export type LocationIndexState = {
  /** Null on iOS. A new object whenever more locations are published. */
  locationIndex: LocationIndex | null;
  indexStatus: IndexStatus;
  /** The indexed fraction of the library, from 0 to 1. */
  indexProgress: number;
};

/** No method rejects. */
export type LocationIndexer = {
  /** Reads the assets that the cache lacks, newest first. */
  updateIndex: () => Promise<void>;
  /** Reads `asset` ahead of the others, unless it is indexed. */
  indexAsset: (asset: Asset) => Promise<void>;
};

export type LocationIndexerServices = Pick<
  Services,
  'locationReader' | 'locationCacheStorage' | 'logger'
>;

const BATCH_ASSET_COUNT = 200;
/** A checkpoint saves the cache and makes the map cluster every asset again. */
const CHECKPOINT_INTERVAL_MS = 2_000;

/** Reads the locations of Android's files into the cache and publishes them. */
export function createLocationIndexer(
  services: LocationIndexerServices,
  libraryStore: LibraryStore,
  publishState: (state: Partial<LocationIndexState>) => void,
): LocationIndexer {
  const {locationReader, logger} = services;
  const cache = createLocationCache(services);
  const restoreCache = once(cache.restoreEntries);
  /** These count as having no location, and the next update reads them again. */
  const unreadableIds = new Set<string>();
  let checkpointTimeMs = 0;

  function findLocation(asset: Asset): AssetLocation | undefined {
    return (
      cache.findLocation(asset) ??
      (unreadableIds.has(asset.id) ? NO_LOCATION : undefined)
    );
  }

  function isCurrentCollection(collection: AssetCollection): boolean {
    const library = libraryStore.getState();
    return (
      library.loadStatus === 'complete' && library.collection === collection
    );
  }

  /** The cached locations and the first batch are published without delay. */
  function isCheckpointDue(readBatchCount: number): boolean {
    return (
      readBatchCount <= 1 ||
      Date.now() - checkpointTimeMs >= CHECKPOINT_INTERVAL_MS
    );
  }

  async function saveCheckpoint(
    state?: Pick<LocationIndexState, 'indexStatus'>,
  ): Promise<void> {
    checkpointTimeMs = Date.now();
    publishState({...state, locationIndex: {findLocation}});
    await cache.saveChanges();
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

  /** Resolves to null if the library replaces `collection` meanwhile. */
  async function indexCollection(
    collection: AssetCollection,
  ): Promise<IndexStatus | null> {
    const {assets, assetsById} = collection;
    const unindexedAssets = assets.filter(asset => !cache.findLocation(asset));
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
      publishState({indexProgress: indexedCount / assets.length});
      // A single batch, such as one new photo, ends too soon to show progress.
      if (batches.length > 1 && isCheckpointDue(batchIndex)) {
        await saveCheckpoint({indexStatus: 'indexing'});
      }
      await readBatch(batch);
      if (!isCurrentCollection(collection)) {
        return null;
      }
      indexedCount += batch.length;
    }
    return 'complete';
  }

  const runUpdate = limitAsync(async (collection: AssetCollection) => {
    await restoreCache();
    if (!isCurrentCollection(collection)) {
      return;
    }
    try {
      const indexStatus = await indexCollection(collection);
      if (indexStatus) {
        await saveCheckpoint({indexStatus});
      }
    } catch (error) {
      logger.logError(
        `Failed to index locations, assetCount=${collection.assets.length}`,
        error,
      );
      await saveCheckpoint({indexStatus: 'error'});
    }
  }, 1);

  return {
    updateIndex: async () => {
      const {collection} = libraryStore.getState();
      if (isCurrentCollection(collection)) {
        await runUpdate(collection);
      }
    },
    indexAsset: async asset => {
      try {
        await restoreCache();
        if (
          !cache.findLocation(asset) &&
          (await locationReader.hasLocationAccess())
        ) {
          await readBatch([asset]);
          await saveCheckpoint();
        }
      } catch (error) {
        logger.logError(
          `Failed to index the location of assetId=${asset.id}`,
          error,
        );
      }
    },
  };
}
