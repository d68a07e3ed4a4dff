import type {LibraryChange} from '@/services/photoLibrary';
import {hasPhotoAccess} from '@/services/photoPermission';
import type {LibraryServices, LibraryStore} from '@/store/libraryStore';
import type {PermissionStore} from '@/store/permissionStore';

/** Above this many changed ids, a listing takes fewer device calls. */
const MAX_INCREMENTAL_ID_COUNT = 500;

/**
 * Keeps `libraryStore` current with the permission and the device's library.
 * Returns the function that unsubscribes.
 */
export function startLibrarySync(
  {photoLibrary, appLifecycle}: LibraryServices,
  permissionStore: PermissionStore,
  libraryStore: LibraryStore,
): () => void {
  const {loadAssets, reloadAssets, clearAssets, refreshAssets, removeAssets} =
    libraryStore.getState();
  const pendingChanges: LibraryChange[] = [];
  let unsubscribeFromChanges: (() => void) | null = null;

  function flushChanges(): void {
    if (
      pendingChanges.length === 0 ||
      libraryStore.getState().isDeferringChanges
    ) {
      return;
    }
    const changes = pendingChanges.splice(0);
    const incrementalChanges = changes.filter(
      change => change.kind === 'incremental',
    );
    const changedIds = incrementalChanges.flatMap(change => change.changedIds);

    removeAssets(incrementalChanges.flatMap(change => change.deletedIds));
    if (
      incrementalChanges.length < changes.length ||
      changedIds.length > MAX_INCREMENTAL_ID_COUNT
    ) {
      void reloadAssets();
    } else if (changedIds.length > 0) {
      void refreshAssets(changedIds);
    }
  }

  function applyPermissionStatus(): void {
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = null;
    pendingChanges.length = 0;
    if (!hasPhotoAccess(permissionStore.getState().permissionStatus)) {
      clearAssets();
      return;
    }
    unsubscribeFromChanges = photoLibrary.subscribeToChanges(change => {
      pendingChanges.push(change);
      flushChanges();
    });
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

  applyPermissionStatus();
  const unsubscribers = [
    libraryStore.subscribe(flushChanges),
    permissionStore.subscribe((state, previousState) => {
      if (state.permissionStatus !== previousState.permissionStatus) {
        applyPermissionStatus();
      }
    }),
    appLifecycle.subscribeToForeground(isForeground => {
      if (isForeground) {
        reloadUnreportedChanges();
      }
    }),
  ];

  return () => {
    unsubscribeFromChanges?.();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
