import '@/test/support/mediaLibrary/installNativeMocks';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {writeMockFile} from '@/test/support/mediaLibrary/mockFileSystem';

function createNamedAsset({photoLibrary}, filename) {
  const fileUri = `file:///cache/${encodeURIComponent(filename)}`;
  writeMockFile(fileUri, 'photo');
  return photoLibrary.createAsset(fileUri);
}

async function listFilenames({photoLibrary}) {
  const {assets} = await photoLibrary.listAssetPage(null);
  return assets.map(asset => asset.filename).sort();
}

describe('the file name of an asset that the app created on iOS', () => {
  it.each([
    ['the newest page', photoLibrary => photoLibrary.listNewestAssets()],
    ['a read by id', (photoLibrary, id) => photoLibrary.getAssets([id])],
  ])('is the source name in %s', async (_description, readAssets) => {
    const adapters = createAdapters();
    const assetId = await createNamedAsset(adapters, "50% off #2 it's.jpg");

    const assets = await readAssets(adapters.photoLibrary, assetId);

    expect(assets).toMatchObject([{filename: "50% off #2 it's.jpg"}]);
  });

  it.each([1, 200, 201])(
    'is kept with %d names from an earlier launch',
    async nameCount => {
      const adapters = createAdapters();
      const filenames = Array.from(
        {length: nameCount},
        (_, index) => `${index}.jpg`,
      );
      await Promise.all(
        filenames.map(name => createNamedAsset(adapters, name)),
      );

      await createNamedAsset(createAdapters(adapters.storage), 'vase.jpg');

      expect(await listFilenames(createAdapters(adapters.storage))).toEqual([
        ...filenames.sort(),
        'vase.jpg',
      ]);
    },
  );

  it('is saved with the next name after a failed write', async () => {
    const adapters = createAdapters();
    jest
      .spyOn(adapters.storage, 'setItem')
      .mockRejectedValueOnce(new Error('No space left'));
    await createNamedAsset(adapters, 'bowl.jpg');

    await createNamedAsset(adapters, 'vase.jpg');

    expect(await listFilenames(createAdapters(adapters.storage))).toEqual([
      'bowl.jpg',
      'vase.jpg',
    ]);
  });

  it('is the generated name while storage cannot be read', async () => {
    const adapters = createAdapters();
    await createNamedAsset(adapters, 'vase.jpg');

    jest
      .spyOn(adapters.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));

    expect(await listFilenames(createAdapters(adapters.storage))).toEqual([
      'IMG_1.JPG',
    ]);
  });
});
