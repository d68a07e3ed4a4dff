import {useState} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

export type OriginalFailure = 'offline' | 'downloadFailed' | 'readFailed';

export type OriginalRead<Value> =
  | {status: 'loading'}
  | {status: 'downloading'}
  | {status: 'failed'; failure: OriginalFailure}
  | {status: 'complete'; value: Value};

/** Compared by identity: each retry and each change of asset creates one. */
type Attempt = {assetId: string};
type ReadState<Value> = {attempt: Attempt; read: OriginalRead<Value>};

function createInitialState<Value>(assetId: string): ReadState<Value> {
  return {attempt: {assetId}, read: {status: 'loading'}};
}

/**
 * Calls `readValue` once the original of a photo is on the device, downloading
 * it if necessary. A video is never downloaded. An `offline` failure is retried
 * when the connection returns.
 */
export function useOriginalRead<Value>(
  asset: Asset,
  readValue: () => Promise<Value>,
  startDelayMs = 0,
): {read: OriginalRead<Value>; retryRead: () => void} {
  const {assetReader, logger} = useServices();
  const {cloudStateStore, deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const [{attempt, read}, setState] = useState(
    createInitialState<Value>(asset.id),
  );

  function retryRead(): void {
    setState(createInitialState(asset.id));
  }

  const hasReconnected =
    isOnline && read.status === 'failed' && read.failure === 'offline';
  if (attempt.assetId !== asset.id || hasReconnected) {
    retryRead();
  }

  /** Does nothing once a later attempt has replaced this one. */
  function publishRead(nextRead: OriginalRead<Value>): void {
    setState(state =>
      state.attempt === attempt ? {attempt, read: nextRead} : state,
    );
  }

  function reportFailure(failure: OriginalFailure, error: unknown): void {
    logger.logError(
      `Failed to read the original of assetId=${asset.id}, failure=${failure}`,
      error,
    );
    publishRead({status: 'failed', failure});
  }

  async function runRead(): Promise<void> {
    const isDownloadRequired =
      asset.mediaType !== 'video' && (await assetReader.isCloudOnly(asset.id));
    if (isDownloadRequired && !isOnline) {
      publishRead({status: 'failed', failure: 'offline'});
      return;
    }
    if (isDownloadRequired) {
      publishRead({status: 'downloading'});
      try {
        await assetReader.getFileUri(asset.id);
      } catch (error) {
        reportFailure('downloadFailed', error);
        return;
      }
      void cloudStateStore.getState().probeAsset(asset.id);
    }
    publishRead({status: 'complete', value: await readValue()});
  }

  function startRead(): void {
    runRead().catch((error: unknown) => reportFailure('readFailed', error));
  }

  useTimeout(startRead, startDelayMs, attempt);

  return {read, retryRead};
}
