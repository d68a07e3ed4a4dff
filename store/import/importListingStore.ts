import {createStore, type StoreApi} from 'zustand/vanilla';

import {scanDirectory, type ScanLimit} from '@/domain/import/directoryScan';
import {buildImportPlan, type ImportPlan} from '@/domain/import/importPlan';
import type {Services} from '@/services/services';

export type ImportListing =
  | {status: 'loading'}
  | {status: 'complete'; plan: ImportPlan}
  | {status: 'refused'; exceededLimit: ScanLimit}
  | {status: 'error'};

export type ImportListingStore = StoreApi<{
  listing: ImportListing;
  /** Keeps the current listing until the new one is complete. */
  loadListing: (directoryUri: string) => Promise<void>;
  /** Also discards the result of a running `loadListing`. */
  clearListing: () => void;
}>;

export function createImportListingStore({
  importDirectory,
  logger,
}: Pick<Services, 'importDirectory' | 'logger'>): ImportListingStore {
  async function readListing(directoryUri: string): Promise<ImportListing> {
    try {
      const scan = await scanDirectory(
        directoryUri,
        importDirectory.listEntries,
      );
      return scan.status === 'complete'
        ? {status: 'complete', plan: buildImportPlan(scan.files)}
        : scan;
    } catch (error) {
      logger.logError(`Failed to scan directoryUri=${directoryUri}`, error);
      return {status: 'error'};
    }
  }

  return createStore(set => {
    let latestRequestId = 0;

    return {
      listing: {status: 'loading'},
      loadListing: async directoryUri => {
        const requestId = ++latestRequestId;
        const listing = await readListing(directoryUri);
        if (requestId === latestRequestId) {
          set({listing});
        }
      },
      clearListing: () => {
        latestRequestId++;
        set({listing: {status: 'loading'}});
      },
    };
  });
}
