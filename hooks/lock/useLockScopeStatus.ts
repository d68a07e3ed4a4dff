import type {AssetScope} from '@/domain/assetScope';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useServices} from '@/hooks/useServices';
import {hasAlbumAccess} from '@/services/albumLibrary';

export type LockScopeStatus =
  'loading' | 'error' | 'inaccessible' | 'empty' | 'ready';

/** Neither waiting nor a retry makes such a scope `ready`. */
export function isStartDisabled(status: LockScopeStatus): boolean {
  return status === 'empty' || status === 'inaccessible';
}

/** A lock can start only on a `ready` scope. */
export function useLockScopeStatus(scope: AssetScope): LockScopeStatus {
  const {albumLibrary} = useServices();
  const {permissionStatus} = usePhotoAccess();
  const {assets, loadStatus} = useScopeAssets(scope);

  if (
    scope.kind === 'album' &&
    !hasAlbumAccess(albumLibrary, permissionStatus)
  ) {
    return 'inaccessible';
  }
  if (loadStatus !== 'complete') {
    return loadStatus;
  }
  return assets.length === 0 ? 'empty' : 'ready';
}
