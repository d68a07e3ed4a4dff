import {limitAsync} from 'es-toolkit/promise';
import {z} from 'zod';

import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';
import {readStoredRecord} from '@/services/storedRecord';

/**
 * The source file names of the assets that the app created on iOS. PhotoKit
 * stores each file under a generated name, the only one that expo-media-library
 * reads. No method rejects: a storage failure leaves that generated name.
 */
type FilenameStorage = {
  loadFilenames: () => Promise<ReadonlyMap<string, string>>;
  saveFilename: (assetId: string, filename: string) => Promise<void>;
};

const VERSION = 1;
/** A save rewrites only the last page, so its cost is constant. */
const PAGE_ROW_COUNT = 200;

const pageSchema = z.object({
  version: z.literal(VERSION),
  /** Asset id, file name. */
  rows: z.array(z.tuple([z.string(), z.string()])),
});

function getStorageKey(pageIndex: number): string {
  return `vitrine.originalFilenames.${pageIndex}`;
}

export function createFilenameStorage(
  keyValueStorage: KeyValueStorage,
  logger: Logger,
): FilenameStorage {
  const filenamesByAssetId = new Map<string, string>();
  /** The first page that is not full. `pageRows` is null until it is read. */
  let pageIndex = 0;
  let pageRows: [string, string][] | null = null;

  async function readPages(): Promise<[string, string][]> {
    while (pageRows === null) {
      const key = getStorageKey(pageIndex);
      const page = await readStoredRecord(keyValueStorage, key, pageSchema);
      setPageRows(page?.rows ?? []);
    }
    return pageRows;
  }

  function setPageRows(rows: [string, string][]): void {
    rows.forEach(([assetId, filename]) =>
      filenamesByAssetId.set(assetId, filename),
    );
    if (rows.length < PAGE_ROW_COUNT) {
      pageRows = rows;
    } else {
      pageIndex++;
      pageRows = null;
    }
  }

  const runExclusively = limitAsync(
    async (operation: () => Promise<unknown>) => {
      try {
        await operation();
      } catch (error) {
        logger.logError(
          `Failed to access storage key=${getStorageKey(pageIndex)}`,
          error,
        );
      }
    },
    1,
  );

  return {
    loadFilenames: async () => {
      await runExclusively(readPages);
      return filenamesByAssetId;
    },
    saveFilename: (assetId, filename) =>
      runExclusively(async () => {
        const rows = await readPages();
        // After a failed write, the next one includes this row.
        rows.push([assetId, filename]);
        await keyValueStorage.setItem(
          getStorageKey(pageIndex),
          JSON.stringify({version: VERSION, rows}),
        );
        setPageRows(rows);
      }),
  };
}
