import '@/test/support/mediaLibrary/installNativeMocks';

import {deleteTemporaryDirectories} from '@/services/device/temporaryDirectory';
import {
  Directory,
  listMockFiles,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';

describe('deleteTemporaryDirectories', () => {
  it('continues after a directory that cannot be deleted', () => {
    writeMockFile('file:///cache/temporary/a.jpg', 'photo');
    writeMockFile('file:///cache/ImageManipulator/b.jpg', 'photo');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Resource busy');
    });

    deleteTemporaryDirectories({logError: jest.fn()});

    expect(listMockFiles('file:///cache/')).toEqual(['temporary/a.jpg']);
  });
});
