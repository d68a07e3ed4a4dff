import {delay} from 'es-toolkit/promise';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {DURATION_MS} from '@/constants/theme';
import {scanDirectory, type ScanLimit} from '@/domain/import/directoryScan';
import {buildImportPlan, type ImportPlan} from '@/domain/import/importPlan';
import type {Services} from '@/services/services';

export type ImportListing =
  | {status: 'loading'}
  | {status: 'complete'; plan: ImportPlan}
  | {status: 'refused'; exceededLimit: ScanLimit}
  | {status: 'error'};

export type ImportListingState = {
  listing: ImportListing;
  /** Keeps the current listing until the new one is complete. */
  loadListing: (directoryUri: string) => Promise<void>;
  /** Shows `loading` long enough that an unchanged listing reads as a response. */
  reloadListing: (directoryUri: string) => Promise<void>;
  /** Also discards the result of a running scan. */
  clearListing: () => void;
};

export type ImportListingStore = StoreApi<ImportListingState>;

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

    async function publishListing(
      request: Promise<ImportListing>,
    ): Promise<void> {
      const requestId = ++latestRequestId;
      const listing = await request;
      if (requestId === latestRequestId) {
        set({listing});
      }
    }

    return {
      listing: {status: 'loading'},
      loadListing: directoryUri => publishListing(readListing(directoryUri)),
      reloadListing: directoryUri => {
        set({listing: {status: 'loading'}});
        return publishListing(
          delay(DURATION_MS.long).then(() => readListing(directoryUri)),
        );
      },
      clearListing: () => {
        latestRequestId++;
        set({listing: {status: 'loading'}});
      },
    };
  });
}
