import '@/test/support/mediaLibrary/installNativeMocks';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {writeMockFile} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  addRows,
  countCalls,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const FILE_URI = 'file:///cache/vase.jpg';

let albumLibrary;
let storage;

async function listSummaries(library = albumLibrary) {
  const albums = await library.listAlbums();
  return albums.map(album => [album.title, album.kind, album.assetCount]);
}

beforeEach(() => {
  ({albumLibrary, storage} = createAdapters());
  writeMockFile(FILE_URI, 'photo');
});

describe('album listing on Android', () => {
  it('derives Favorites, Videos and Screenshots', async () => {
    addRow({isFavorite: true});
    addRow({mediaType: 'video'});
    addRow({directory: 'Pictures/Screenshots'});

    expect(await listSummaries()).toEqual([
      ['Camera', 'user', 2],
      ['Favorites', 'smart', 1],
      ['Videos', 'smart', 1],
      ['Screenshots', 'smart', 1],
    ]);
  });

  it('ignores audio files', async () => {
    addRow({directory: 'Download'});
    addRow({directory: 'Download', mediaType: 'audio'});
    addRow({directory: 'Music', mediaType: 'audio'});

    expect(await listSummaries()).toEqual([['Download', 'user', 1]]);
  });

  it('shows directories of one name as one album', async () => {
    addRow({directory: 'DCIM/Shop'});
    addRow({directory: 'Pictures/Shop'});

    expect(await listSummaries()).toEqual([['Shop', 'user', 2]]);
  });

  it.each(['directory:Deleted', 'unknown'])(
    'lists no assets for albumId=%s',
    async albumId => {
      addRow();

      expect(await albumLibrary.listAlbumAssetIds(albumId)).toEqual([]);
    },
  );
});

describe('pending albums on Android', () => {
  it('persist across a relaunch, also when created concurrently', async () => {
    await Promise.all(['Shop', 'Art'].map(albumLibrary.createAlbum));

    expect(await listSummaries(createAdapters(storage).albumLibrary)).toEqual([
      ['Art', 'user', 0],
      ['Shop', 'user', 0],
    ]);
  });

  it('keep their id after the first asset', async () => {
    const {id} = await albumLibrary.createAlbum('Shop');

    await albumLibrary.addAssetsToAlbum(id, addRows(1));

    expect(await albumLibrary.listAlbums()).toMatchObject([
      {id, assetCount: 1},
    ]);
  });

  it('stay pending when the move is refused', async () => {
    const {id} = await albumLibrary.createAlbum('Shop');
    nativeLibrary.promptAnswers = ['refuse'];

    const result = await albumLibrary.addAssetsToAlbum(id, addRows(1));

    expect(result).toBe('cancelled');
    expect(await listSummaries()).toContainEqual(['Shop', 'user', 0]);
  });

  it('are not created beside an album that differs only in case', async () => {
    addRow({directory: 'Pictures/Shop'});

    await albumLibrary.createAlbum('shop');

    expect(await listSummaries()).toEqual([['Shop', 'user', 1]]);
  });

  it.each(['.hidden', 'a/b', 'what?', 'é'.repeat(128)])(
    'reject an invalid title (%#)',
    async title => {
      await expect(albumLibrary.createAlbum(title)).rejects.toThrow(
        'Invalid album title',
      );
    },
  );

  it.each([
    '{',
    '{"version":2,"titles":["Shop"]}',
    '{"version":1,"titles":["a/b"]}',
  ])('ignore the stored value %s', async storedValue => {
    await storage.setItem('vitrine.pendingAlbums', storedValue);

    expect(await listSummaries()).toEqual([]);
  });
});

describe('album writes on Android', () => {
  it('moves more assets than one request accepts', async () => {
    await albumLibrary.addAssetsToAlbum('directory:Shop', addRows(2_001));

    expect(await listSummaries()).toEqual([['Shop', 'user', 2_001]]);
  });

  it('rejects an addition to a smart album', async () => {
    await expect(
      albumLibrary.addAssetsToAlbum('smart:videos', addRows(1)),
    ).rejects.toThrow('Expected a directory album');
  });

  it.each([
    ['DCIM/Shop', 'DCIM/Shop'],
    ['Documents/Vitrine/Shop', 'Pictures/Shop'],
  ])(
    'creates an asset for the album of %s in %s',
    async (directory, expectedDirectory) => {
      addRow({directory});

      const assetId = await albumLibrary.createAssetInAlbum(
        FILE_URI,
        'directory:Shop',
      );

      expect(nativeLibrary.rows[1]).toMatchObject({
        id: assetId,
        directory: expectedDirectory,
      });
    },
  );

  it('does not list all directories for each created asset', async () => {
    for (let index = 0; index < 20; index++) {
      await albumLibrary.createAssetInAlbum(FILE_URI, 'directory:Shop');
    }

    expect(countCalls('getAlbumsAsync')).toBe(2);
  });

  it('creates a directory again after it was emptied', async () => {
    addRow({directory: 'Pictures/Shop'});
    await albumLibrary.createAssetInAlbum(FILE_URI, 'directory:Shop');
    nativeLibrary.rows = [];

    await albumLibrary.createAssetInAlbum(FILE_URI, 'directory:Shop');

    expect(await listSummaries()).toEqual([['Shop', 'user', 1]]);
  });
});
