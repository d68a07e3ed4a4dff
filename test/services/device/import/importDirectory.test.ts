import '@/test/support/mediaLibrary/installNativeMocks';

import {scanDirectory} from '@/domain/import/directoryScan';
import {createImportDirectory} from '@/services/device/import/createImportDirectory';
import {
  listMockFiles,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';

const FILE = {path: 'a.jpg', name: 'a.jpg', uri: 'file:///Documents/a.jpg'};

const importDirectory = createImportDirectory({logError: jest.fn()});

describe('importDirectory on iOS', () => {
  it('lists the Documents directory with decoded names', async () => {
    writeMockFile(
      "file:///Documents/50%25%20off%20%232/it's%20here.jpg",
      'photo',
    );

    const {files} = await scanDirectory(
      importDirectory.sharedDirectoryUri,
      importDirectory.listEntries,
    );

    expect(files).toMatchObject([{path: "50% off #2/it's here.jpg"}]);
  });

  it('reports an empty file', async () => {
    writeMockFile(FILE.uri, '');

    expect((await importDirectory.stageFile(FILE)).defect).toBe('empty');
  });

  it('deletes a staged copy without its source', async () => {
    writeMockFile(FILE.uri, 'photo');
    const stagedFile = await importDirectory.stageFile(FILE);

    stagedFile.deleteCopy();

    expect(listMockFiles('file:///')).toEqual(['Documents/a.jpg']);
  });

  it('does not delete a source that changed after it was staged', async () => {
    writeMockFile(FILE.uri, 'first half');
    const {digest} = await importDirectory.stageFile(FILE);
    writeMockFile(FILE.uri, 'first half, second half');

    expect(await importDirectory.deleteFile(FILE, digest)).toBe('changed');
    expect(listMockFiles('file:///Documents/')).toEqual(['a.jpg']);
  });
});
