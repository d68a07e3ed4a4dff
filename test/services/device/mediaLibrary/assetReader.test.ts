import '@/test/support/mediaLibrary/installNativeMocks';

import {deleteTemporaryDirectories} from '@/services/device/temporaryDirectory';
import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {
  listMockFiles,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  addRows,
  countCalls,
  getRowFileUri,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

describe('assetReader on iOS', () => {
  let assetReader;

  beforeEach(() => {
    ({assetReader} = createAdapters());
  });

  afterEach(() => jest.useRealTimers());

  it.each([[[]], [['highFrameRate']]])(
    'measures the local file of an asset with subtypes %j',
    async mediaSubtypes => {
      const row = addRow({mediaSubtypes});
      writeMockFile(getRowFileUri(row), 'twelve bytes');

      expect(await assetReader.getFileSize(row.id)).toBe(12);
    },
  );

  it('does not download a cloud-only asset to measure it', async () => {
    const {id} = addRow({isInCloud: true});

    expect(await assetReader.getFileSize(id)).toBeNull();
    expect(nativeLibrary.downloadedIds).toEqual([]);
  });

  it.each(['getFileUri', 'getExif'])(
    'rejects %s when the download stalls',
    async methodName => {
      jest.useFakeTimers();
      nativeLibrary.isDownloadStalled = true;

      const outcome = assetReader[methodName](
        addRow({isInCloud: true}).id,
      ).catch(error => error.message);
      await jest.runAllTimersAsync();

      expect(await outcome).toMatch('timed out');
    },
  );

  it('resolves to no movie for a still photo', async () => {
    expect(await assetReader.getLivePhotoVideoUri(addRow().id)).toBeNull();
  });

  it('exports the movie of a Live Photo once', async () => {
    const {id} = addRow({mediaSubtypes: ['livePhoto']});

    await assetReader.getLivePhotoVideoUri(id);
    await assetReader.getLivePhotoVideoUri(id);

    expect(countCalls('Asset.getLivePhotoVideoUri')).toBe(1);
  });

  it('keeps at most 8 Live Photo movies on disk', async () => {
    for (const assetId of addRows(20, {mediaSubtypes: ['livePhoto']})) {
      await assetReader.getLivePhotoVideoUri(assetId);
    }

    expect(listMockFiles('file:///')).toHaveLength(8);
  });

  it('leaves no slow-motion export after the next launch', async () => {
    await assetReader.getFileUri(addRow({mediaSubtypes: ['highFrameRate']}).id);

    deleteTemporaryDirectories({logError: jest.fn()});

    expect(listMockFiles('file:///')).toEqual([]);
  });
});
