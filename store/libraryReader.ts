import {debounce} from 'es-toolkit/function';
import type {StoreApi} from 'zustand/vanilla';

import type {Asset} from '@/domain/asset';
import {
  applyAssetChanges,
  areCollectionsEqual,
  type AssetChanges,
  type AssetCollection,
  createEmptyCollection,
} from '@/domain/assetCollection';
import type {Services} from '@/services/services';
import {
  listAllAssets,
  listNewestAssets,
  readAssetChanges,
} from '@/store/libraryListing';
import type {LibraryState, LoadStatus} from '@/store/libraryStore';

type LibraryReader = Pick<
  LibraryState,
  'loadAssets' | 'reloadAssets' | 'clearAssets' | 'refreshAssets'
> & {applyChanges: (changes: AssetChanges) => void};

/** `laterChanges` are newer than the result of the read, and override it. */
type DeviceRead = {laterChanges: Map<string, Asset | null>};

/** A listing fails if its cursor asset is deleted meanwhile. */
const MAX_LISTING_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 10_000;

/** Publishes overlapping device reads to `store`, so that the newest wins. */
export function createLibraryReader(
  {photoLibrary, logger}: Pick<Services, 'photoLibrary' | 'logger'>,
  store: StoreApi<LibraryState>,
): LibraryReader {
  /** Oldest first. The result of any other read is discarded. */
  let activeReads: DeviceRead[] = [];
  let activeListing: DeviceRead | null = null;
  let isReloadRequested = false;
  const scheduleRetry = debounce(() => void reloadAssets(), RETRY_DELAY_MS);

  function beginRead(): DeviceRead {
    const read: DeviceRead = {laterChanges: new Map()};
    activeReads.push(read);
    return read;
  }

  function endRead(read: DeviceRead): void {
    activeReads = activeReads.filter(other => other !== read);
  }

  function resetAssets(loadStatus: LoadStatus): void {
    activeReads = [];
    activeListing = null;
    scheduleRetry.cancel();
    store.setState({collection: createEmptyCollection(), loadStatus});
  }

  function applyChanges(changes: AssetChanges, olderReads = activeReads): void {
    for (const {laterChanges} of olderReads) {
      changes.forEach((asset, assetId) => laterChanges.set(assetId, asset));
    }
    const {collection} = store.getState();
    const nextCollection = applyAssetChanges(collection, changes);
    if (nextCollection !== collection) {
      store.setState({collection: nextCollection});
    }
  }

  async function publishListing(listing: DeviceRead): Promise<void> {
    const isReload = store.getState().loadStatus === 'complete';

    function publishCollection(
      listedCollection: AssetCollection,
      loadStatus: LoadStatus,
    ): void {
      if (activeListing !== listing) {
        return;
      }
      const collection = applyAssetChanges(
        listedCollection,
        listing.laterChanges,
      );
      const isUnchanged =
        isReload &&
        areCollectionsEqual(collection, store.getState().collection, Object.is);
      if (!isUnchanged) {
        store.setState({collection, loadStatus});
      }
    }

    if (!isReload) {
      publishCollection(await listNewestAssets(photoLibrary), 'loading');
    }
    const completeCollection = await listAllAssets(photoLibrary, {
      knownAssetsById: store.getState().collection.assetsById,
      isCancelled: () => activeListing !== listing,
    });
    publishCollection(completeCollection, 'complete');
  }

  function handleListingFailure(): void {
    if (store.getState().loadStatus === 'complete') {
      scheduleRetry();
    } else {
      resetAssets('error');
    }
  }

  async function runListing(attemptNumber: number): Promise<void> {
    const listing = beginRead();
    activeListing = listing;
    isReloadRequested = false;
    scheduleRetry.cancel();
    try {
      await publishListing(listing);
    } catch (error) {
      if (activeListing !== listing) {
        return;
      }
      if (attemptNumber < MAX_LISTING_ATTEMPT_COUNT) {
        return runListing(attemptNumber + 1);
      }
      logger.logError(
        `Failed to list assets, attemptNumber=${attemptNumber}`,
        error,
      );
      handleListingFailure();
    } finally {
      endRead(listing);
    }
    if (activeListing === listing) {
      activeListing = null;
      if (isReloadRequested) {
        await runListing(1);
      }
    }
  }

  /** Restarting instead would complete no listing during a long cloud sync. */
  async function reloadAssets(): Promise<void> {
    if (activeListing) {
      isReloadRequested = true;
    } else {
      await runListing(1);
    }
  }

  async function refreshAssets(assetIds: readonly string[]): Promise<void> {
    const read = beginRead();
    try {
      const changes = await readAssetChanges(photoLibrary, assetIds);
      if (activeReads.includes(read)) {
        applyChanges(
          new Map([...changes, ...read.laterChanges]),
          activeReads.slice(0, activeReads.indexOf(read)),
        );
      }
    } catch (error) {
      logger.logError(
        `Failed to read assets, assetCount=${assetIds.length}`,
        error,
      );
      if (activeReads.includes(read)) {
        await reloadAssets();
      }
    } finally {
      endRead(read);
    }
  }

  return {
    loadAssets: () => {
      resetAssets('loading');
      return runListing(1);
    },
    reloadAssets,
    clearAssets: () => resetAssets('complete'),
    refreshAssets,
    applyChanges,
  };
}
