import type {Asset} from '@/domain/asset';
import type {AssetReader} from '@/services/assetReader';
import type {SharedFile} from '@/services/fileSharing';

export type SharePreparation = {readyCount: number; totalCount: number};

type PreparationOptions = {
  signal: AbortSignal;
  onProgress: (preparation: SharePreparation) => void;
};

/** Local files are ready sooner than this, and need no progress. */
const PROGRESS_INTERVAL_MS = 250;

/** Reads or downloads the originals. Resolves to null once `signal` aborts. */
export async function prepareSharedFiles(
  assetReader: AssetReader,
  assets: readonly Asset[],
  {signal, onProgress}: PreparationOptions,
): Promise<SharedFile[] | null> {
  const files: SharedFile[] = [];
  // A download cannot be cancelled, only abandoned.
  const cancellation = new Promise<null>(resolve =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  const intervalId = setInterval(
    () => onProgress({readyCount: files.length, totalCount: assets.length}),
    PROGRESS_INTERVAL_MS,
  );

  try {
    for (const {id, filename} of assets) {
      const fileUri = await Promise.race([
        cancellation,
        assetReader.getFileUri(id),
      ]);
      if (fileUri === null) {
        return null;
      }
      files.push({fileUri, filename});
    }
    return files;
  } finally {
    clearInterval(intervalId);
  }
}
