import {createAlbumStore} from '@/store/albumStore';
import {createImportJobStore} from '@/store/import/importJobStore';
import {createLibraryStore} from '@/store/libraryStore';
import {createPermissionStore} from '@/store/permissionStore';
import {createToastStore} from '@/store/toastStore';
import {
  createImportFixture,
  listLibraryContents,
  listSourcePaths,
  loadPlan,
} from '@/test/support/import/importFixture';

async function createStoreFixture(paths) {
  const {device, services} = createImportFixture(paths);
  const toastStore = createToastStore();
  const permissionStore = createPermissionStore(services);
  const libraryStore = createLibraryStore(services, permissionStore);
  const albumStore = createAlbumStore(services, permissionStore, libraryStore);
  const jobStore = createImportJobStore(services, {
    albumStore,
    libraryStore,
    permissionStore,
    toastStore,
  });
  await permissionStore.getState().refreshStatus();
  const plan = await loadPlan(services);
  return {
    device,
    jobStore,
    libraryStore,
    toastStore,
    startJob: () => jobStore.getState().startJob(plan),
  };
}

describe('importJobStore', () => {
  it('ignores a start while a job is running', async () => {
    const {device, startJob} = await createStoreFixture(['a.jpg']);

    await Promise.all([startJob(), startJob()]);

    expect(listLibraryContents(device)).toEqual(['a.jpg']);
  });

  it('holds a wake lock only while the job runs', async () => {
    const {device, startJob} = await createStoreFixture(['a.jpg']);

    const completion = startJob();
    const tagsDuringJob = [...device.wakeLockTags];
    await completion;

    expect(tagsDuringJob).toEqual(['import']);
    expect([...device.wakeLockTags]).toEqual([]);
  });

  it('stops after the current file', async () => {
    const {device, jobStore, startJob} = await createStoreFixture([
      'a.jpg',
      'b.jpg',
    ]);

    const completion = startJob();
    jobStore.getState().stopJob();
    await completion;

    expect(jobStore.getState().job.result.outcome).toBe('stopped');
    expect(listSourcePaths(device)).toEqual(['b.jpg']);
  });

  it.each([
    [250, 3],
    [2_000, 10],
  ])(
    'applies the changes of %d files in %d batches',
    async (fileCount, expectedBatchCount) => {
      const paths = Array.from(
        {length: fileCount},
        (_, index) => `${index}.jpg`,
      );
      const {libraryStore, startJob} = await createStoreFixture(paths);
      const deferralStates = [];
      libraryStore.subscribe(state =>
        deferralStates.push(state.isDeferringChanges),
      );

      await startJob();

      expect(deferralStates.filter(isDeferring => !isDeferring)).toHaveLength(
        expectedBatchCount,
      );
    },
  );

  it('fails with a message when access is revoked', async () => {
    const {device, jobStore, toastStore, startJob} = await createStoreFixture([
      'a.jpg',
    ]);
    jobStore.getState().observeJob();

    const completion = startJob();
    device.state.setState({permissionStatus: 'denied'});
    await completion;

    expect(jobStore.getState().job.status).toBe('failed');
    expect(toastStore.getState().toast.message).toBe(
      'Import stopped because photo access changed',
    );
  });

  it('shows no toast for a result that is on screen', async () => {
    const {jobStore, toastStore, startJob} = await createStoreFixture([
      'a.jpg',
    ]);
    jobStore.getState().observeJob();

    await startJob();

    expect(toastStore.getState().toast).toBeNull();
  });
});
