import '@/test/support/mediaLibrary/installNativeMocks';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {writeMockFile} from '@/test/support/mediaLibrary/mockFileSystem';
import {addRow, getRowFileUri} from '@/test/support/mediaLibrary/nativeLibrary';

const {assetReader} = createAdapters();

describe('assetReader on Android', () => {
  it.each([
    ['isCloudOnly', false],
    ['getLivePhotoVideoUri', null],
  ])(
    'resolves %s without the iOS-only call',
    async (methodName, expectedValue) => {
      expect(await assetReader[methodName](addRow().id)).toBe(expectedValue);
    },
  );

  it('measures the file of an asset', async () => {
    const row = addRow();
    writeMockFile(getRowFileUri(row), 'twelve bytes');

    expect(await assetReader.getFileSize(row.id)).toBe(12);
  });

  it('reports no size for an unreadable file', async () => {
    expect(await assetReader.getFileSize(addRow().id)).toBeNull();
  });
});
