import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {useStores} from '@/hooks/useStores';

/** Undefined means missing only once the library's `loadStatus` is complete. */
export function useAsset(
  assetId: string | null | undefined,
): Asset | undefined {
  const {libraryStore} = useStores();
  return useStore(libraryStore, state =>
    assetId ? state.collection.assetsById.get(assetId) : undefined,
  );
}
