import {
  createImportFiles,
  listLibraryContents,
  listSourcePaths,
  loadPlan,
} from '@/test/support/import/importFixture';
import {flushDeviceEvents, startStores} from '@/test/support/startStores';

async function createStoreFixture(paths) {
  const stores = await startStores({importFiles: createImportFiles(paths)});
  const plan = await loadPlan(stores.services);
  return {
    ...stores,
    startJob: () => stores.importJobStore.getState().startJob(plan),
  };
}

async function revokeAccessDuringJob() {
  const fixture = await createStoreFixture(['a.jpg']);
  fixture.importJobStore.getState().observeJob();
  const completion = fixture.startJob();
  fixture.device.state.setState({permissionStatus: 'denied'});
  await completion;
  return fixture;
}

describe('importJobStore', () => {
  it('ignores a start while a job is running', async () => {
    const {device, startJob} = await createStoreFixture(['a.jpg']);

    await Promise.all([startJob(), startJob()]);

    expect(listLibraryContents(device)).toEqual(['a.jpg']);
  });

  it('holds a wake lock while the job runs', async () => {
    const {device, startJob} = await createStoreFixture(['a.jpg']);
    device.state.setState({stalledCalls: ['stageFile']});

    void startJob();

    expect([...device.wakeLockTags]).toEqual(['import']);
  });

  it('releases the wake lock after the job', async () => {
    const {device, startJob} = await createStoreFixture(['a.jpg']);

    await startJob();

    expect([...device.wakeLockTags]).toEqual([]);
  });

  it('stops after the current file', async () => {
    const {device, importJobStore, startJob} = await createStoreFixture([
      'a.jpg',
      'b.jpg',
    ]);

    const completion = startJob();
    importJobStore.getState().stopJob();
    await completion;

    expect(importJobStore.getState().job.result.outcome).toBe('stopped');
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

  it('publishes the imported assets to the library store', async () => {
    const {libraryStore, startJob} = await createStoreFixture(['a.jpg']);

    await startJob();
    await flushDeviceEvents();

    expect(libraryStore.getState().collection.assets).toMatchObject([
      {filename: 'a.jpg'},
    ]);
  });

  it('fails when access is revoked', async () => {
    const {importJobStore} = await revokeAccessDuringJob();

    expect(importJobStore.getState().job.status).toBe('failed');
  });

  it('shows a toast when revoked access replaces its screen', async () => {
    const {toastStore} = await revokeAccessDuringJob();

    expect(toastStore.getState().toast.message).toBe(
      'Import stopped because photo access changed',
    );
  });

  it('shows no toast for a result that is on screen', async () => {
    const {importJobStore, toastStore, startJob} = await createStoreFixture([
      'a.jpg',
    ]);
    importJobStore.getState().observeJob();

    await startJob();

    expect(toastStore.getState().toast).toBeNull();
  });
});
