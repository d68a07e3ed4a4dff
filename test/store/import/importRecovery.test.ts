import {createRawAsset} from '@/test/support/createAsset';
import {
  createImportFixture,
  listAlbumContents,
  listLibraryContents,
  listSourcePaths,
  runImport,
  runKilledImport,
} from '@/test/support/import/importFixture';

const JOURNAL_KEY = 'vitrine.importJournal.a.jpg';

describe('importing after an interruption', () => {
  it('adds the existing asset to its album after a failed addition', async () => {
    const {device, services} = createImportFixture(['Shop/a.jpg'], {
      failingCalls: ['addAssetsToAlbum'],
    });
    await runImport(services);
    device.state.setState({failingCalls: []});

    await runImport(services);

    expect(listLibraryContents(device)).toEqual(['Shop/a.jpg']);
    expect(listAlbumContents(device)).toEqual([['Shop', ['Shop/a.jpg']]]);
  });

  it('finds an unrecorded asset that the system renamed', async () => {
    const {device, services} = createImportFixture(['a.jpg'], {
      platform: 'android',
    });
    await runKilledImport(services, 'createAsset', {hasEffect: true});
    const [{id}] = device.mediaStore.listRecords();
    device.mediaStore.updateRecord(id, {filename: 'a (1).jpg'});

    await runImport(services);

    expect(listLibraryContents(device)).toEqual(['a.jpg']);
    expect(listSourcePaths(device)).toEqual([]);
  });

  it('does not mistake another asset with the same name for the file', async () => {
    const {device, services} = createImportFixture(['a.jpg']);
    await runKilledImport(services, 'createAsset', {hasEffect: false});
    device.mediaStore.addRecord(
      createRawAsset({
        filename: 'a.jpg',
        uri: 'other content',
        modificationTimeMs: Date.now(),
      }),
    );

    await runImport(services);

    expect(listLibraryContents(device)).toEqual(['a.jpg', 'other content']);
  });

  it('imports a source that was replaced since', async () => {
    const {device, services} = createImportFixture(['a.jpg']);
    await runKilledImport(services, 'deleteFile', {hasEffect: false});
    device.importFiles = [{path: 'a.jpg', uri: 'new content'}];

    await runImport(services);

    expect(listLibraryContents(device)).toEqual(['a.jpg', 'new content']);
  });

  it('creates the asset again if it was deleted since', async () => {
    const {device, services} = createImportFixture(['a.jpg']);
    await runKilledImport(services, 'deleteFile', {hasEffect: false});
    device.mediaStore.removeRecords([device.mediaStore.listRecords()[0].id]);

    await runImport(services);

    expect(listLibraryContents(device)).toEqual(['a.jpg']);
  });

  it('does not move an equal asset out of another Android album', async () => {
    const {device, services} = createImportFixture(['Shop/a.jpg'], {
      platform: 'android',
    });
    await runKilledImport(services, 'createAssetInAlbum', {hasEffect: false});
    device.importFiles.push({path: 'Art/a.jpg', uri: 'Shop/a.jpg'});

    await runImport(services);

    expect(listAlbumContents(device)).toEqual([
      ['Shop', ['Shop/a.jpg']],
      ['Art', ['Shop/a.jpg']],
    ]);
  });

  it.each(['{', '{"version":2}'])(
    'imports a file whose journal entry is %s',
    async storedValue => {
      const {device, services} = createImportFixture(['a.jpg'], {
        storedItems: {[JOURNAL_KEY]: storedValue},
      });

      await runImport(services);

      expect(listLibraryContents(device)).toEqual(['a.jpg']);
    },
  );

  it.each([
    ['an imported file', []],
    ['a file that the library rejected', ['createAsset']],
  ])('leaves no journal entry for %s', async (_description, failingCalls) => {
    const {device, services} = createImportFixture(['a.jpg'], {failingCalls});

    await runImport(services);

    expect(await device.storage.getItem(JOURNAL_KEY)).toBeNull();
  });
});
