import '@/test/support/mediaLibrary/installNativeMocks';

import {createDeviceImportFixture} from '@/test/support/import/createDeviceImportFixture';
import {runImport, runKilledImport} from '@/test/support/import/importFixture';
import {
  listMockFiles,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  addRows,
  getRowFileUri,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const DIRECTORY_URI = 'file:///Documents/';

describe('an import through the iOS adapters', () => {
  let services;

  beforeEach(() => {
    services = createDeviceImportFixture(DIRECTORY_URI);
    writeMockFile(`${DIRECTORY_URI}Shop/vase.jpg`, 'vase');
  });

  it('moves the file into its album and leaves no copy', async () => {
    await runImport(services);

    expect(nativeLibrary.albums).toMatchObject([
      {title: 'Shop', assetIds: ['ph://ID-1/L0/001']},
    ]);
    expect(listMockFiles('file:///')).toEqual([
      'var/mobile/Media/DCIM/IMG_1.JPG',
    ]);
  });

  it('lists the asset under the name of its file', async () => {
    await runImport(services);

    const {assets} = await services.photoLibrary.listAssetPage(null);

    expect(assets).toMatchObject([{filename: 'vase.jpg'}]);
  });

  it('finds by content an asset whose id was not recorded', async () => {
    await runKilledImport(services, 'createAsset', {hasEffect: true});

    const {importedCount} = await runImport(services);

    expect(importedCount).toBe(1);
    expect(nativeLibrary.rows).toHaveLength(1);
  });

  it('finds an unrecorded asset that has the date of its file', async () => {
    await runKilledImport(services, 'createAsset', {hasEffect: true});
    nativeLibrary.rows[0].modificationTime = 1000;

    await runImport(services);

    expect(nativeLibrary.rows).toHaveLength(1);
  });

  it('finds an unrecorded, backdated asset in a large library', async () => {
    addRows(100);
    await runKilledImport(services, 'createAsset', {hasEffect: true});
    nativeLibrary.rows[100].modificationTime = 1000;

    await runImport(services);

    expect(nativeLibrary.rows).toHaveLength(101);
  });

  it('does not reuse an asset of the same name and size', async () => {
    await runKilledImport(services, 'createAsset', {hasEffect: false});
    const row = addRow({filename: 'vase.jpg', modificationTime: Date.now()});
    writeMockFile(getRowFileUri(row), 'bowl');

    await runImport(services);

    expect(nativeLibrary.rows).toHaveLength(2);
  });

  it('downloads no cloud asset to compare it', async () => {
    await runKilledImport(services, 'createAsset', {hasEffect: false});
    addRow({isInCloud: true, modificationTime: Date.now()});

    await runImport(services);

    expect(nativeLibrary.downloadedIds).toEqual([]);
  });
});
