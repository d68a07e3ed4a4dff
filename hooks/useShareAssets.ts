import {useEffect, useRef, useState} from 'react';

import {getAssetsByIds} from '@/domain/assetCollection';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {
  prepareSharedFiles,
  type SharePreparation,
} from '@/store/sharePreparation';

type AssetSharing = {
  shareAssets: (assetIds: readonly string[]) => void;
  /** Null unless preparing the files takes long enough to be shown. */
  preparation: SharePreparation | null;
  cancelPreparation: () => void;
};

export function useShareAssets(): AssetSharing {
  const services = useServices();
  const {libraryStore} = useStores();
  const [preparation, setPreparation] = useState<SharePreparation | null>(null);
  const controllerRef = useRef<AbortController>(null);

  // The share sheet must not open over another screen, least of all a lock.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareAssets(assetIds: readonly string[]): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const assets = getAssetsByIds(libraryStore.getState().collection, assetIds);
    const copyUris = await prepareSharedFiles(services, assets, {
      signal: controller.signal,
      onProgress: setPreparation,
    }).finally(() => setPreparation(null));
    if (copyUris.length > 0) {
      await services.fileSharing.shareFiles(copyUris);
    }
  }

  return {
    shareAssets: useAsyncAction(
      shareAssets,
      "Couldn't share. Check your connection and free space.",
    ).runAction,
    preparation,
    cancelPreparation: () => controllerRef.current?.abort(),
  };
}
