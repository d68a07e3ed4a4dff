import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';

/** False until a probe finds that the asset has no local original. */
export function useIsCloudOnly(assetId: string): boolean {
  const {cloudStateStore} = useStores();

  useEffect(
    () => cloudStateStore.getState().observeAsset(assetId),
    [cloudStateStore, assetId],
  );

  return useStore(cloudStateStore, state => state.cloudOnlyIds.has(assetId));
}
