import {asyncNoop} from 'es-toolkit/function';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {LocationIndex} from '@/domain/map/assetLocation';
import type {Services} from '@/services/services';
import type {LibraryStore} from '@/store/libraryStore';
import {
  createLocationIndexer,
  type LocationIndexer,
  type LocationIndexerServices,
  type LocationIndexState,
} from '@/store/locationIndexer';

type LocationIndexStoreState = LocationIndexState &
  LocationIndexer & {startSync?: () => void};

export type LocationIndexStore = StoreApi<LocationIndexStoreState>;

const EMPTY_INDEX: LocationIndex = {findLocation: () => undefined};

/** iOS lists each asset with its location, so there is nothing to index. */
const INACTIVE_STATE: LocationIndexStoreState = {
  locationIndex: null,
  indexStatus: 'complete',
  indexProgress: 1,
  updateIndex: asyncNoop,
  indexAsset: asyncNoop,
};

export function createLocationIndexStore(
  services: LocationIndexerServices & Pick<Services, 'appLifecycle'>,
  libraryStore: LibraryStore,
): LocationIndexStore {
  if (!services.locationReader.isRequired) {
    return createStore(() => INACTIVE_STATE);
  }

  return createStore((set, get) => {
    const indexer = createLocationIndexer(services, libraryStore, set);

    function startSync(): void {
      void indexer.updateIndex();
      libraryStore.subscribe((state, previousState) => {
        if (
          state.collection !== previousState.collection ||
          state.loadStatus !== previousState.loadStatus
        ) {
          void indexer.updateIndex();
        }
      });
      // No event reports a permission that is granted in Settings.
      services.appLifecycle.subscribeToForeground(isForeground => {
        if (isForeground && get().indexStatus === 'denied') {
          void indexer.updateIndex();
        }
      });
    }

    return {
      locationIndex: EMPTY_INDEX,
      indexStatus: 'loading',
      indexProgress: 0,
      ...indexer,
      startSync,
    };
  });
}
