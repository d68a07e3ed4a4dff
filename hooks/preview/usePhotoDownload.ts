import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

type DownloadStatus = 'downloading' | 'downloadFailed' | 'offline';

/** A download cannot be cancelled, so paging past an asset must not start one. */
const DOWNLOAD_DELAY_MS = 400;

/**
 * Downloads a cloud-only original while `isEnabled`, because expo-image reports
 * no error for a failed download. `downloadStatus` is null for a local asset.
 */
export function usePhotoDownload(
  assetId: string,
  isEnabled: boolean,
): {downloadStatus: DownloadStatus | null; retryDownload: () => void} {
  const {assetReader, logger} = useServices();
  const {cloudStateStore, deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const [result, setResult] = useState<'success' | 'failure' | null>(null);
  const isCloudOnly = useIsCloudOnly(assetId) && result !== 'success';
  const shouldDownload = isEnabled && isCloudOnly && isOnline;
  if (result === 'failure' && !shouldDownload) {
    setResult(null);
  }

  useEffect(() => {
    if (!shouldDownload || result !== null) {
      return;
    }
    const timeoutId = setTimeout(async () => {
      try {
        await assetReader.getFileUri(assetId);
        setResult('success');
        await cloudStateStore.getState().probeAsset(assetId);
      } catch (error) {
        logger.logError(`Failed to download assetId=${assetId}`, error);
        setResult('failure');
      }
    }, DOWNLOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldDownload, result, assetId, assetReader, cloudStateStore, logger]);

  function getDownloadStatus(): DownloadStatus | null {
    if (!isCloudOnly) {
      return null;
    }
    if (!isOnline) {
      return 'offline';
    }
    return result === 'failure' ? 'downloadFailed' : 'downloading';
  }

  return {
    downloadStatus: getDownloadStatus(),
    retryDownload: () => setResult(null),
  };
}
