import {type ReactNode, useState} from 'react';
import {useStore} from 'zustand';

import {MediaStatus} from '@/components/pager/MediaStatus';
import {VideoPlayer} from '@/components/pager/VideoPlayer';
import type {Asset} from '@/domain/asset';
import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useStores} from '@/hooks/useStores';
import type {LoadStatus} from '@/store/libraryStore';

type VideoLayerProps = {asset: Asset; isLocked: boolean};

/** The player, which also downloads a cloud-only video, or why there is none. */
export function VideoLayer({asset, isLocked}: VideoLayerProps): ReactNode {
  const {cloudStateStore, deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const isCloudOnly = useIsCloudOnly(asset.id);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const isDownloadPending = isCloudOnly && loadStatus !== 'complete';

  // A download that failed offline is tried again once the network is back.
  if (loadStatus === 'error' && isCloudOnly && !isOnline) {
    setLoadStatus('loading');
  }

  function completeLoad(): void {
    setLoadStatus('complete');
    if (isCloudOnly) {
      void cloudStateStore.getState().probeAsset(asset.id);
    }
  }

  if (isDownloadPending && !isOnline) {
    return <MediaStatus status="offline" isLocked={isLocked} />;
  }

  if (loadStatus === 'error') {
    return (
      <MediaStatus
        status={isCloudOnly ? 'downloadFailed' : 'playbackFailed'}
        isLocked={isLocked}
        onRetry={() => setLoadStatus('loading')}
      />
    );
  }

  return (
    <>
      <VideoPlayer
        asset={asset}
        isLocked={isLocked}
        hasControls={!isLocked && !isDownloadPending}
        onReady={completeLoad}
        onError={() => setLoadStatus('error')}
      />
      {isDownloadPending && (
        <MediaStatus status="downloading" isLocked={isLocked} />
      )}
    </>
  );
}
