import '@/test/support/mediaLibrary/installNativeMocks';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {
  addRow,
  addRows,
  nativeLibrary,
} from '@/test/support/mediaLibrary/nativeLibrary';

const {albumLibrary} = createAdapters();

describe('albumLibrary on iOS', () => {
  it('lists every user album, then the smart albums that have assets', async () => {
    const [olderId, newerId] = addRows(2);
    nativeLibrary.albums = [
      {id: 'selfies', title: 'Selfies', isSmart: true, assetIds: [olderId]},
      {id: 'bursts', title: 'Bursts', isSmart: true, assetIds: []},
      {id: 'trip', title: 'Trip', assetIds: [olderId, newerId]},
      {id: 'new', title: 'New', assetIds: []},
    ];

    expect(await albumLibrary.listAlbums()).toEqual([
      {
        id: 'trip',
        title: 'Trip',
        kind: 'user',
        assetCount: 2,
        coverAssetId: newerId,
      },
      {
        id: 'new',
        title: 'New',
        kind: 'user',
        assetCount: 0,
        coverAssetId: null,
      },
      {
        id: 'selfies',
        title: 'Selfies',
        kind: 'smart',
        assetCount: 1,
        coverAssetId: olderId,
      },
    ]);
  });

  it('omits a smart album that has no title', async () => {
    const assetIds = addRows(1);
    nativeLibrary.albums = [
      {id: 'untitled', title: null, isSmart: true, assetIds},
      {id: 'selfies', title: 'Selfies', isSmart: true, assetIds},
    ];

    expect(await albumLibrary.listAlbums()).toMatchObject([{id: 'selfies'}]);
  });

  it('names a user album that has no title', async () => {
    nativeLibrary.albums = [{id: 'untitled', title: null, assetIds: []}];

    expect(await albumLibrary.listAlbums()).toMatchObject([
      {title: 'Untitled'},
    ]);
  });

  it('rejects the listing under limited access', async () => {
    nativeLibrary.permission.accessPrivileges = 'limited';

    await expect(albumLibrary.listAlbums()).rejects.toMatchObject({
      code: 'ERR_FAILED_TO_GRANT_PERMISSIONS',
    });
  });

  it('lists no assets, never the library, for a deleted album', async () => {
    addRow();

    expect(await albumLibrary.listAlbumAssetIds('deleted')).toEqual([]);
  });

  it('normalizes the title of a new album', async () => {
    await albumLibrary.createAlbum(' Cafe\u0301 ');

    expect(nativeLibrary.albums).toMatchObject([{title: 'Caf\u00e9'}]);
  });

  it('adds assets to a new album', async () => {
    const assetIds = addRows(1);
    const album = await albumLibrary.createAlbum('Trip');

    await albumLibrary.addAssetsToAlbum(album.id, assetIds);

    expect(await albumLibrary.listAlbumAssetIds(album.id)).toEqual(assetIds);
  });

  it('rejects an addition that PhotoKit silently ignores', async () => {
    nativeLibrary.albums = [
      {id: 'synced', title: 'Synced', isReadOnly: true, assetIds: []},
    ];

    await expect(
      albumLibrary.addAssetsToAlbum('synced', addRows(1)),
    ).rejects.toThrow('PhotoKit added no asset');
  });
});
