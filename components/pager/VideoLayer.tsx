import {type ReactNode, useState} from 'react';
import {useStore} from 'zustand';

import {MediaStatus} from '@/components/pager/MediaStatus';
import {VideoPlayer} from '@/components/pager/VideoPlayer';
import type {Asset} from '@/domain/asset';
import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

type VideoLayerProps = {asset: Asset; isLocked: boolean};

type LoadStatus = 'idle' | 'loading' | 'complete' | 'error';

/** Scrubbing past a video must not create a player, which starts a download. */
const LOAD_DELAY_MS = 200;
/** A local video loads sooner, unless slow motion has to be exported first. */
const SLOW_LOAD_DURATION_MS = 700;
/** A download or a slow-motion export reports no progress and may never end. */
const LOAD_TIMEOUT_MS = 120_000;

/** The player, which also downloads a cloud-only video, or why there is none. */
export function VideoLayer({asset, isLocked}: VideoLayerProps): ReactNode {
  const {cloudStateStore, deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const isCloudOnly = useIsCloudOnly(asset.id);
  // A locked display has no filmstrip to scrub.
  const [loadStatus, setLoadStatus] = useState<LoadStatus>(
    isLocked ? 'loading' : 'idle',
  );
  const [isLoadSlow, setIsLoadSlow] = useState(false);
  const isDownloadPending = isCloudOnly && loadStatus !== 'complete';

  function startLoad(): void {
    setLoadStatus('loading');
  }

  function failLoad(): void {
    setLoadStatus('error');
  }

  function completeLoad(): void {
    setLoadStatus('complete');
    if (isCloudOnly) {
      void cloudStateStore.getState().probeAsset(asset.id);
    }
  }

  // A download that failed offline is retried when the network returns.
  if (loadStatus === 'error' && isCloudOnly && !isOnline) {
    startLoad();
  }

  const isAwaitingNetwork = isDownloadPending && !isOnline;
  const isLoading = loadStatus === 'loading' && !isAwaitingNetwork;
  useTimeout(startLoad, loadStatus === 'idle' ? LOAD_DELAY_MS : null);
  useTimeout(
    () => setIsLoadSlow(true),
    isLoading ? SLOW_LOAD_DURATION_MS : null,
  );
  useTimeout(failLoad, isLoading && isForeground ? LOAD_TIMEOUT_MS : null);

  if (loadStatus === 'idle') {
    return null;
  }

  if (isAwaitingNetwork) {
    return <MediaStatus status="offline" isLocked={isLocked} />;
  }

  if (loadStatus === 'error') {
    return (
      <MediaStatus
        status={isCloudOnly ? 'downloadFailed' : 'playbackFailed'}
        isLocked={isLocked}
        onRetry={startLoad}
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
        onError={failLoad}
      />
      {isLoading && (isCloudOnly || isLoadSlow) && (
        <MediaStatus
          status={isCloudOnly ? 'downloading' : 'preparing'}
          isLocked={isLocked}
        />
      )}
    </>
  );
}
