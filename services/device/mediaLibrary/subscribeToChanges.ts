import debounce from 'es-toolkit/compat/debounce';
import {
  addListener,
  type MediaLibraryAssetsChangeEvent,
} from 'expo-media-library';

import type {LibraryChange} from '@/services/photoLibrary';

const CHANGE_DEBOUNCE_MS = 100;
/** A cloud sync can emit events without a pause for minutes. */
const MAX_CHANGE_DELAY_MS = 3_000;

/** The last event that names an asset decides whether it exists. */
function mergeEvents(
  events: readonly MediaLibraryAssetsChangeEvent[],
): LibraryChange {
  if (events.some(event => !event.hasIncrementalChanges)) {
    return {kind: 'unspecified'};
  }
  const changedIds = new Set<string>();
  const deletedIds = new Set<string>();
  for (const event of events) {
    const {insertedAssets = [], updatedAssets = [], deletedAssets = []} = event;
    for (const assetId of insertedAssets.concat(updatedAssets)) {
      changedIds.add(assetId);
      deletedIds.delete(assetId);
    }
    for (const assetId of deletedAssets) {
      deletedIds.add(assetId);
      changedIds.delete(assetId);
    }
  }
  return {
    kind: 'incremental',
    changedIds: Array.from(changedIds),
    deletedIds: Array.from(deletedIds),
  };
}

export function subscribeToChanges(
  listener: (change: LibraryChange) => void,
): () => void {
  const pendingEvents: MediaLibraryAssetsChangeEvent[] = [];
  const flushEvents = debounce(
    () => listener(mergeEvents(pendingEvents.splice(0))),
    CHANGE_DEBOUNCE_MS,
    {maxWait: MAX_CHANGE_DELAY_MS},
  );
  const subscription = addListener(event => {
    pendingEvents.push(event);
    flushEvents();
  });
  return () => {
    subscription.remove();
    flushEvents.cancel();
  };
}
