import '@/test/support/mediaLibrary/installNativeMocks';

import {listAllAssets} from '@/store/libraryListing';
import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {
  addRow,
  addRows,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const {photoLibrary} = createAdapters();

describe('photoLibrary listing on iOS', () => {
  it('lists the 200 newest assets first', async () => {
    addRows(201);

    const assets = await photoLibrary.listNewestAssets();

    expect(assets).toHaveLength(200);
    expect(assets[0].id).toBe('ph://ID-201/L0/001');
  });

  it('lists 10,001 cloud assets in four calls, none per asset', async () => {
    addRows(10_001, {isInCloud: true});

    const {assets} = await listAllAssets(photoLibrary, {
      knownAssetsById: new Map(),
      isCancelled: () => false,
    });

    expect(assets.length).toBe(10_001);
    expect(nativeLibrary.callNames).toEqual([
      'Query.exeForMetadata',
      'getAssetsAsync',
      'getAssetsAsync',
      'getAssetsAsync',
    ]);
  });

  it('converts a legacy row to class ids and milliseconds', async () => {
    addRow({
      mediaType: 'video',
      duration: 2.5,
      creationTime: 1000.6,
      isFavorite: true,
      location: {latitude: -33.9, longitude: 18.4},
    });

    const {assets} = await photoLibrary.listAssetPage(null);

    expect(assets).toMatchObject([
      {
        id: 'ph://ID-1/L0/001',
        mediaType: 'video',
        durationMs: 2500,
        creationTimeMs: 1001,
        isFavorite: true,
        latitude: -33.9,
        longitude: 18.4,
      },
    ]);
  });

  it('keeps a missing creation time and location null', async () => {
    addRow({creationTime: null});

    const {assets} = await photoLibrary.listAssetPage(null);

    expect(assets).toMatchObject([
      {creationTimeMs: null, latitude: null, longitude: null},
    ]);
  });

  it('rejects a cursor whose asset was deleted', async () => {
    await expect(
      photoLibrary.listAssetPage('ID-9/L0/001'),
    ).rejects.toMatchObject({code: 'ERR_CURSOR'});
  });
});

describe('photoLibrary.getAssets on iOS', () => {
  it('describes assets exactly as the listing does', async () => {
    addRow({
      creationTime: 5000.4,
      modificationTime: 6000.7,
      mediaSubtypes: ['livePhoto'],
      location: {latitude: 1, longitude: 2},
    });
    addRow({
      mediaType: 'video',
      duration: 1.2345,
      creationTime: null,
      isFavorite: true,
    });
    const {assets: listedAssets} = await photoLibrary.listAssetPage(null);

    const assets = await photoLibrary.getAssets(
      listedAssets.map(asset => asset.id),
    );

    expect(assets).toEqual(listedAssets);
  });

  it('omits deleted and hidden assets', async () => {
    const {id: hiddenId} = addRow({isHidden: true});

    expect(await photoLibrary.getAssets([hiddenId, 'ph://deleted'])).toEqual(
      [],
    );
  });

  it('downloads no original', async () => {
    await photoLibrary.getAssets(addRows(3, {isInCloud: true}));

    expect(nativeLibrary.downloadedIds).toEqual([]);
  });

  it('runs at most 8 native calls at a time', async () => {
    await photoLibrary.getAssets(addRows(100));

    expect(nativeLibrary.maxActiveCallCount).toBe(8);
  });
});

describe('photoLibrary writes on iOS', () => {
  it('resolves to the deleted ids', async () => {
    const assetIds = addRows(2);

    expect(await photoLibrary.deleteAssets(assetIds)).toEqual(assetIds);
  });

  it('resolves to no ids when the confirmation is refused', async () => {
    nativeLibrary.promptAnswers = ['refuse'];

    expect(await photoLibrary.deleteAssets(addRows(2))).toEqual([]);
  });

  it('does not mistake 3072 in an asset id for a refusal', async () => {
    await expect(
      photoLibrary.setFavorite('ph://A1-3072-B2/L0/001', true),
    ).rejects.toThrow('Asset not found');
  });

  it('rejects a source that is not a file URI', async () => {
    await expect(photoLibrary.createAsset('/cache/a.jpg')).rejects.toThrow(
      'Expected a file:// URI',
    );
  });
});
