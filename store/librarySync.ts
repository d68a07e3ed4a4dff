import {getUtcOffsetMs} from '@/domain/dayKey';
import type {LibraryChange} from '@/services/photoLibrary';
import {hasPhotoAccess} from '@/services/photoPermission';
import type {LibraryServices, LibraryStore} from '@/store/libraryStore';
import type {PermissionStore} from '@/store/permissionStore';

/** Above this many changed ids, a listing takes fewer device calls. */
const MAX_INCREMENTAL_ID_COUNT = 500;

/** Keeps `libraryStore` current with the permission and the device's library. */
export function startLibrarySync(
  {photoLibrary, appLifecycle}: LibraryServices,
  permissionStore: PermissionStore,
  libraryStore: LibraryStore,
): void {
  const {loadAssets, reloadAssets, clearAssets, refreshAssets, removeAssets} =
    libraryStore.getState();
  const pendingIds = new Set<string>();
  let hasUnspecifiedChange = false;
  let unsubscribeFromChanges: (() => void) | null = null;
  let utcOffsetMs = getUtcOffsetMs(Date.now());

  function clearPendingChanges(): void {
    pendingIds.clear();
    hasUnspecifiedChange = false;
  }

  function readPendingChanges(): void {
    const {isDeferringChanges, loadStatus} = libraryStore.getState();
    if (
      isDeferringChanges ||
      (!hasUnspecifiedChange && pendingIds.size === 0)
    ) {
      return;
    }
    const changedIds = Array.from(pendingIds);
    // After a failed load, the changed assets would appear as the whole library.
    const isListingRequired =
      hasUnspecifiedChange ||
      changedIds.length > MAX_INCREMENTAL_ID_COUNT ||
      loadStatus === 'error';
    clearPendingChanges();
    void (isListingRequired ? reloadAssets() : refreshAssets(changedIds));
  }

  function handleChange(change: LibraryChange): void {
    if (change.kind === 'incremental') {
      removeAssets(change.deletedIds);
      change.changedIds.forEach(assetId => pendingIds.add(assetId));
    } else {
      hasUnspecifiedChange = true;
    }
    readPendingChanges();
  }

  function applyPermissionStatus(): void {
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = null;
    clearPendingChanges();
    if (!hasPhotoAccess(permissionStore.getState().permissionStatus)) {
      clearAssets();
      return;
    }
    unsubscribeFromChanges = photoLibrary.subscribeToChanges(handleChange);
    void loadAssets();
  }

  /** No event reports an Android update or a selection changed in Settings. */
  function reloadUnreportedChanges(): void {
    const {permissionStatus} = permissionStore.getState();
    if (
      permissionStatus === 'limited' ||
      (permissionStatus === 'granted' && !photoLibrary.hasIncrementalChanges)
    ) {
      void reloadAssets();
    }
  }

  /** Day sections are cached per asset array, so a copy invalidates them. */
  function applyTimeZone(): void {
    const previousOffsetMs = utcOffsetMs;
    utcOffsetMs = getUtcOffsetMs(Date.now());
    if (utcOffsetMs !== previousOffsetMs) {
      libraryStore.setState(({collection}) => ({
        collection: {...collection, assets: collection.assets.slice()},
      }));
    }
  }

  applyPermissionStatus();
  libraryStore.subscribe(readPendingChanges);
  permissionStore.subscribe((state, previousState) => {
    if (state.permissionStatus !== previousState.permissionStatus) {
      applyPermissionStatus();
    }
  });
  appLifecycle.subscribeToForeground(isForeground => {
    if (isForeground) {
      applyTimeZone();
      reloadUnreportedChanges();
    }
  });
}
