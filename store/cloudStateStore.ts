import {limitAsync} from 'es-toolkit/promise';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Services} from '@/services/services';

export type CloudStateStore = StoreApi<{
  /** The observed assets that are known to have no local original. */
  cloudOnlyIds: ReadonlySet<string>;
  /** Probes the asset, unless the returned function is called first. */
  observeAsset: (assetId: string) => () => void;
  /** Probes an observed asset again, for example after a download. */
  probeAsset: (assetId: string) => Promise<void>;
}>;

const MAX_CONCURRENT_PROBE_COUNT = 4;

/** No listing includes the cloud state: it takes one device call per asset. */
export function createCloudStateStore({
  assetReader,
  logger,
}: Pick<Services, 'assetReader' | 'logger'>): CloudStateStore {
  return createStore((set, get) => {
    const observerCounts = new Map<string, number>();

    function setCloudOnly(assetId: string, isCloudOnly: boolean): void {
      if (get().cloudOnlyIds.has(assetId) === isCloudOnly) {
        return;
      }
      const cloudOnlyIds = new Set(get().cloudOnlyIds);
      if (isCloudOnly) {
        cloudOnlyIds.add(assetId);
      } else {
        cloudOnlyIds.delete(assetId);
      }
      set({cloudOnlyIds});
    }

    const probeAsset = limitAsync(async (assetId: string): Promise<void> => {
      // A thumbnail can scroll out of view while its probe is queued.
      if (!observerCounts.has(assetId)) {
        return;
      }
      try {
        const isCloudOnly = await assetReader.isCloudOnly(assetId);
        setCloudOnly(assetId, isCloudOnly && observerCounts.has(assetId));
      } catch (error) {
        logger.logError(
          `Failed to read the cloud state of assetId=${assetId}`,
          error,
        );
      }
    }, MAX_CONCURRENT_PROBE_COUNT);

    function removeObserver(assetId: string): void {
      const observerCount = (observerCounts.get(assetId) ?? 0) - 1;
      if (observerCount > 0) {
        observerCounts.set(assetId, observerCount);
      } else {
        observerCounts.delete(assetId);
        setCloudOnly(assetId, false);
      }
    }

    return {
      cloudOnlyIds: new Set(),
      probeAsset,
      observeAsset: assetId => {
        const observerCount = (observerCounts.get(assetId) ?? 0) + 1;
        observerCounts.set(assetId, observerCount);
        if (observerCount === 1) {
          void probeAsset(assetId);
        }
        return () => removeObserver(assetId);
      },
    };
  });
}
