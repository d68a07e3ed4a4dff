import type {Asset} from '@/domain/asset';
import type {Services} from '@/services/services';

export type SharePreparation = {readyCount: number; totalCount: number};

type PreparationOptions = {
  signal: AbortSignal;
  onProgress: (preparation: SharePreparation) => void;
};

/** Local files are ready sooner than this, and need no progress. */
const PROGRESS_INTERVAL_MS = 250;

/**
 * Downloads and copies the originals, and resolves to the URIs of the copies, or
 * to none once `signal` aborts.
 */
export async function prepareSharedFiles(
  {assetReader, fileSharing}: Pick<Services, 'assetReader' | 'fileSharing'>,
  assets: readonly Asset[],
  {signal, onProgress}: PreparationOptions,
): Promise<string[]> {
  const copyUris: string[] = [];
  // A download cannot be cancelled, so its result is ignored.
  const cancellation = new Promise<null>(resolve =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  const intervalId = setInterval(
    () => onProgress({readyCount: copyUris.length, totalCount: assets.length}),
    PROGRESS_INTERVAL_MS,
  );

  try {
    for (const {id, filename} of assets) {
      const copyUri = await Promise.race([
        cancellation,
        assetReader
          .getFileUri(id)
          .then(fileUri =>
            signal.aborted
              ? null
              : fileSharing.createSharedCopy(fileUri, filename),
          ),
      ]);
      if (copyUri === null) {
        return [];
      }
      copyUris.push(copyUri);
    }
    return copyUris;
  } finally {
    clearInterval(intervalId);
  }
}
