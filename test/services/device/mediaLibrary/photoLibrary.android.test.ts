import '@/test/support/mediaLibrary/installNativeMocks';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {writeMockFile} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  addRows,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const {photoLibrary} = createAdapters();

describe('photoLibrary on Android', () => {
  it('includes a recent asset without a creation time in the newest page', async () => {
    addRows(200);
    const {id} = addRow({creationTime: null});

    const assets = await photoLibrary.listNewestAssets();

    expect(assets).toHaveLength(201);
    expect(assets.at(-1).id).toBe(id);
  });

  it('lists 10,000 assets in one page, with no call per asset', async () => {
    addRows(10_000);

    const page = await photoLibrary.listAssetPage(null);

    expect([page.assets.length, page.nextCursor]).toEqual([10_000, null]);
    expect(nativeLibrary.callNames).toEqual([
      'Query.exeForMetadata',
      'getAlbumsAsync',
    ]);
  });

  it('lists no audio files', async () => {
    addRow({mediaType: 'audio'});

    expect((await photoLibrary.listAssetPage(null)).assets).toEqual([]);
  });

  it('marks the assets of every Screenshots directory', async () => {
    addRow({directory: 'DCIM/Screenshots'});
    addRow({directory: 'Pictures/Screenshots'});
    addRow({directory: 'DCIM/Camera'});

    const {assets} = await photoLibrary.listAssetPage(null);

    expect(assets.map(asset => asset.subtypes)).toEqual([
      [],
      ['screenshot'],
      ['screenshot'],
    ]);
  });

  it('reads an asset of unknown size exactly as the listing does', async () => {
    const {id} = addRow({
      directory: 'Pictures/Screenshots',
      creationTime: null,
      width: null,
      height: null,
    });
    const {assets: listedAssets} = await photoLibrary.listAssetPage(null);

    expect(await photoLibrary.getAssets([id])).toEqual(listedAssets);
  });

  it('omits a deleted asset', async () => {
    expect(
      await photoLibrary.getAssets(['content://media/external/images/media/9']),
    ).toEqual([]);
  });

  it('deletes in batches of 2,000 until one is refused', async () => {
    const assetIds = addRows(4_001);
    nativeLibrary.promptAnswers = ['accept', 'refuse'];

    const deletedIds = await photoLibrary.deleteAssets(assetIds);

    expect(deletedIds).toEqual(assetIds.slice(0, 2_000));
    expect(nativeLibrary.rows.length).toBe(2_001);
  });

  it('reports a refused favorite prompt as cancelled', async () => {
    nativeLibrary.promptAnswers = ['refuse'];

    expect(await photoLibrary.setFavorite(addRow().id, true)).toBe('cancelled');
  });

  it('encodes a file name exactly once', async () => {
    const fileUri = "file:///cache/it's%2050%25%20%232!.jpg";
    writeMockFile(fileUri, 'photo');

    await photoLibrary.createAsset(fileUri);

    expect(nativeLibrary.rows[0].filename).toBe("it's 50% #2!.jpg");
  });
});
