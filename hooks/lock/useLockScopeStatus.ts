import type {AssetScope} from '@/domain/assetScope';
import {useScopeAssets} from '@/hooks/useScopeAssets';

export type LockScopeStatus = 'loading' | 'error' | 'empty' | 'ready';

/** A lock can start only on a `ready` scope. */
export function useLockScopeStatus(scope: AssetScope): LockScopeStatus {
  const {assets, loadStatus} = useScopeAssets(scope);

  if (loadStatus !== 'complete') {
    return loadStatus;
  }
  return assets.length === 0 ? 'empty' : 'ready';
}
