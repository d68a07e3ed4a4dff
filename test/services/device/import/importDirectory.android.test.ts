import '@/test/support/mediaLibrary/installNativeMocks';

import {Directory} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';

import {createImportDirectory} from '@/services/device/import/createImportDirectory';
import {writeMockFile} from '@/test/support/mediaLibrary/mockFileSystem';
import {createNativeError} from '@/test/support/mediaLibrary/nativeLibrary';

const TREE_URI =
  'content://com.android.externalstorage.documents/tree/primary%3AImport/';

const importDirectory = createImportDirectory({logError: jest.fn()});

function stageFile(name, content) {
  const uri = `${TREE_URI}document/${encodeURIComponent(`primary:Import/${name}`)}`;
  writeMockFile(uri, content);
  return importDirectory.stageFile({path: name, name, uri});
}

describe('importDirectory on Android', () => {
  it('resolves to null when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      createNativeError('ERR_PICKER_CANCELLED'),
    );

    expect(await importDirectory.pickDirectory()).toBeNull();
  });

  it('rejects a directory that is no longer accessible', async () => {
    await expect(importDirectory.listEntries(TREE_URI)).rejects.toThrow(
      'No accessible directory',
    );
  });

  it('stages a document as a cache file with a fully encoded name', async () => {
    const {uri} = await stageFile("it's [1] #2.mp4", 'video');

    expect(uri).toMatch(/^file:\/\/\/cache\/.+\/it%27s%20%5B1%5D%20%232\.mp4$/);
  });

  it('reports a photo that does not decode', async () => {
    ImageManipulator.manipulate.mockReturnValueOnce({
      renderAsync: () =>
        Promise.reject(createNativeError('ERR_IMAGE_LOADING_FAILED')),
      release: jest.fn(),
    });

    expect((await stageFile('a.jpg', 'text')).defect).toBe('undecodable');
  });

  it.each([
    ['\0\0\0\u0018ftypmp42', null],
    ['\0\0\0\u0008wide', null],
    ['not a video', 'undecodable'],
    ['abc', 'undecodable'],
  ])(
    'maps the video content %j to defect=%s',
    async (content, expectedDefect) => {
      expect((await stageFile('a.mov', content)).defect).toBe(expectedDefect);
    },
  );
});
