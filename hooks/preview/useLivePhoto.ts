import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';

import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

export type LivePhotoPlayback = {
  isPlaying: boolean;
  /** The paired movie while it should play; null while it loads. */
  videoUri: string | null;
  startPlayback: () => void;
  stopPlayback: () => void;
  reportFailure: () => void;
};

/**
 * Playback stops when `assetId` changes, `isActive` becomes false or the app
 * leaves the foreground.
 */
export function useLivePhoto(
  assetId: string,
  isActive: boolean,
): LivePhotoPlayback {
  const {assetReader, haptics, logger} = useServices();
  const {deviceStore, toastStore} = useStores();
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const [playingAssetId, setPlayingAssetId] = useState<string | null>(null);
  const [videoUri, setVideoUri] = useState<string | null>(null);
  const isPlaying = playingAssetId === assetId && isActive && isForeground;

  function startPlayback(): void {
    haptics.playHaptic('longPress');
    setPlayingAssetId(assetId);
  }

  function stopPlayback(): void {
    setPlayingAssetId(null);
    setVideoUri(null);
  }

  function reportFailure(): void {
    stopPlayback();
    toastStore.getState().showToast("Couldn't play Live Photo", 'error');
  }

  if (playingAssetId !== null && !isPlaying) {
    stopPlayback();
  }

  const applyVideoUri = useEffectEvent(
    (loadedAssetId: string, uri: string | null) => {
      if (loadedAssetId !== playingAssetId) {
        return;
      }
      if (uri === null) {
        reportFailure();
      } else {
        setVideoUri(uri);
      }
    },
  );

  useEffect(() => {
    if (isPlaying) {
      assetReader.getLivePhotoVideoUri(assetId).then(
        uri => applyVideoUri(assetId, uri),
        (error: unknown) => {
          logger.logError(
            `Failed to read the movie of assetId=${assetId}`,
            error,
          );
          applyVideoUri(assetId, null);
        },
      );
    }
  }, [isPlaying, assetId, assetReader, logger]);

  return {isPlaying, videoUri, startPlayback, stopPlayback, reportFailure};
}
