import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  type ImportProgress,
  type ImportResult,
  isJobAborted,
} from '@/domain/import/importJob';
import type {ImportPlan} from '@/domain/import/importPlan';
import type {Services} from '@/services/services';
import type {Stores} from '@/store/createStores';
import type {ImportJobServices} from '@/store/import/importJobServices';
import {runImportJob} from '@/store/import/runImportJob';
import {formatImportSummary} from '@/utils/importLabels';

type ImportJob =
  | {status: 'idle'}
  | {status: 'running'; plan: ImportPlan; progress: ImportProgress}
  | {status: 'done' | 'failed'; result: ImportResult};

export type ImportJobState = {
  job: ImportJob;
  isStopRequested: boolean;
  /** Does nothing while a job is running. */
  startJob: (plan: ImportPlan) => Promise<void>;
  /** Ends the job after the current file. */
  stopJob: () => void;
  dismissResult: () => void;
  /** Until the returned function is called, a result needs no toast. */
  observeJob: () => () => void;
};

/** The job belongs to the store, so it continues when its screen closes. */
export type ImportJobStore = StoreApi<ImportJobState>;

/** A refresh can list the whole library, so a job causes a bounded number. */
const MAX_BATCH_COUNT = 10;
const MIN_BATCH_FILE_COUNT = 100;

export function createImportJobStore(
  services: ImportJobServices &
    Pick<Services, 'deviceInfo' | 'haptics' | 'keepAwake'>,
  {
    albumStore,
    libraryStore,
    permissionStore,
    toastStore,
  }: Pick<
    Stores,
    'albumStore' | 'libraryStore' | 'permissionStore' | 'toastStore'
  >,
): ImportJobStore {
  return createStore((set, get) => {
    let observerCount = 0;

    async function runJob(plan: ImportPlan): Promise<ImportResult> {
      const {deferChanges} = libraryStore.getState();
      const batchFileCount = Math.max(
        MIN_BATCH_FILE_COUNT,
        Math.ceil(plan.mediaFileCount / MAX_BATCH_COUNT),
      );
      const releaseWakeLock = services.keepAwake.acquireWakeLock('import');
      let applyChanges = deferChanges();

      function publishProgress(progress: ImportProgress): void {
        set({job: {status: 'running', plan, progress}});
        const processedCount = progress.importedCount + progress.failedCount;
        if (processedCount > 0 && processedCount % batchFileCount === 0) {
          applyChanges();
          applyChanges = deferChanges();
        }
      }

      try {
        return await runImportJob(services, plan, {
          permissionStatus: permissionStore.getState().permissionStatus,
          isStopRequested: () => get().isStopRequested,
          onProgress: publishProgress,
        });
      } finally {
        applyChanges();
        releaseWakeLock();
      }
    }

    function publishResult(result: ImportResult): void {
      const isFailed = isJobAborted(result);
      const hasProblem = isFailed || result.failures.length > 0;
      set({job: {status: isFailed ? 'failed' : 'done', result}});
      services.haptics.playHaptic(hasProblem ? 'error' : 'success');
      // Denied access replaces the screen that would show the result.
      const isDenied = permissionStore.getState().permissionStatus === 'denied';
      if (observerCount === 0 || isDenied) {
        toastStore
          .getState()
          .showToast(
            formatImportSummary(result, services.deviceInfo.locale),
            hasProblem ? 'error' : 'confirmation',
          );
      }
    }

    return {
      job: {status: 'idle'},
      isStopRequested: false,
      startJob: async plan => {
        if (get().job.status === 'running') {
          return;
        }
        set({isStopRequested: false});
        const result = await runJob(plan);
        await permissionStore.getState().refreshStatus();
        publishResult(result);
        // No event reports an existing asset that joined an album.
        await albumStore.getState().refreshAlbums();
      },
      stopJob: () => set({isStopRequested: true}),
      dismissResult: () => {
        if (get().job.status !== 'running') {
          set({job: {status: 'idle'}});
        }
      },
      observeJob: () => {
        observerCount++;
        return () => {
          observerCount--;
        };
      },
    };
  });
}
