import '@/test/support/mediaLibrary/installNativeMocks';

import {createDeviceImportFixture} from '@/test/support/import/createDeviceImportFixture';
import {runImport, runKilledImport} from '@/test/support/import/importFixture';
import {
  listMockFiles,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  getRowFileUri,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const STORAGE_URI = 'file:///storage/emulated/0/';

function addIndexedFile(directory, content) {
  const row = addRow({directory, filename: 'vase.jpg'});
  writeMockFile(getRowFileUri(row), content);
  return row;
}

describe('an import through the Android adapters', () => {
  let services;
  let sourceRow;

  beforeEach(() => {
    services = createDeviceImportFixture(`${STORAGE_URI}Import/`);
    // MediaStore also indexes the picked directory.
    sourceRow = addIndexedFile('Import/Shop', 'vase');
  });

  it('moves the file under Pictures', async () => {
    await runImport(services);

    expect(listMockFiles(STORAGE_URI)).toEqual(['Pictures/Shop/vase.jpg']);
  });

  it('does not mistake the indexed source for its own copy', async () => {
    await runKilledImport(services, 'createAssetInAlbum', {hasEffect: false});
    sourceRow.modificationTime = Date.now();

    await runImport(services);

    expect(listMockFiles(STORAGE_URI)).toEqual(['Pictures/Shop/vase.jpg']);
  });

  it('finds an unrecorded copy that a name collision renamed', async () => {
    addIndexedFile('Pictures/Shop', 'bowl');
    await runKilledImport(services, 'createAssetInAlbum', {hasEffect: true});

    await runImport(services);

    expect(listMockFiles(STORAGE_URI)).toEqual([
      'Pictures/Shop/vase.jpg',
      'Pictures/Shop/vase (1).jpg',
    ]);
  });

  it('does not reuse a recorded id that now has other content', async () => {
    await runKilledImport(services, 'deleteFile', {hasEffect: false});
    writeMockFile(getRowFileUri(nativeLibrary.rows[1]), 'bowl');

    await runImport(services);

    expect(listMockFiles(STORAGE_URI)).toEqual([
      'Pictures/Shop/vase.jpg',
      'Pictures/Shop/vase (1).jpg',
    ]);
  });
});
