import {delay} from 'es-toolkit/promise';

import {createRawAsset} from '@/test/support/createAsset';
import {
  flushDeviceEvents,
  returnToForeground,
  startStores,
} from '@/test/support/startStores';

async function startAlbums(options) {
  const {albumStore, ...context} = await startStores({
    assets: ['a', 'b', 'c'].map(id => createRawAsset({id})),
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
    ...options,
  });
  albumStore.getState().observeAlbums();
  albumStore.getState().observeMembership('trip');
  await flushDeviceEvents();
  return {...context, getState: albumStore.getState};
}

describe('albumStore', () => {
  it('skips assets that are already members', async () => {
    const {getState} = await startAlbums();

    const addition = await getState().addAssets('trip', ['a', 'b', 'c']);

    expect(addition).toEqual({addedCount: 2, skippedCount: 1});
  });

  it('updates the membership after an addition', async () => {
    const {getState} = await startAlbums();

    await getState().addAssets('trip', ['b', 'c']);

    expect(getState().membershipsByAlbumId.trip.assetIds).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('sends no empty request when every asset is a member', async () => {
    const {getState} = await startAlbums();

    expect(await getState().addAssets('trip', ['a'])).toEqual({
      addedCount: 0,
      skippedCount: 1,
    });
  });

  it('reports no addition when the move is refused', async () => {
    const {device, getState} = await startAlbums({platform: 'android'});
    device.showPrompt.mockResolvedValue('Deny');

    expect(await getState().addAssets('trip', ['b'])).toBeNull();
  });

  it('lists a created album whose directory limited access hides on Android', async () => {
    const {getState} = await startAlbums({
      platform: 'android',
      permissionStatus: 'limited',
      limitedAssetIds: ['b'],
    });

    await getState().createAlbum('Trip');

    expect(getState().albums).toMatchObject([{title: 'Trip', assetCount: 0}]);
  });

  it('counts the assets that a failed addition has already moved', async () => {
    const {device, getState, services} = await startAlbums();
    jest
      .spyOn(services.albumLibrary, 'addAssetsToAlbum')
      .mockImplementation(async () => {
        device.mediaStore.albums[0].assetIds.push('b');
        throw new Error('Failed to move assetId=c');
      });

    await expect(getState().addAssets('trip', ['b', 'c'])).rejects.toThrow();

    expect(getState().albums[0].assetCount).toBe(2);
  });

  it.each(['listAlbums', 'listAlbumAssetIds'])(
    'ignores a %s result that arrives after a newer one',
    async methodName => {
      const {getState, services} = await startAlbums();
      jest
        .spyOn(services.albumLibrary, methodName)
        .mockReturnValueOnce(delay(100).then(() => []));

      void getState().refreshAlbums();
      void getState().refreshAlbums();
      await flushDeviceEvents();

      expect(getState()).toMatchObject({
        albums: [{id: 'trip'}],
        membershipsByAlbumId: {trip: {assetIds: ['a']}},
      });
    },
  );

  it('keeps a membership until its last observer is removed', async () => {
    const {getState} = await startAlbums();
    const removeObserver = getState().observeMembership('trip');

    removeObserver();

    expect(getState().membershipsByAlbumId.trip.assetIds).toEqual(['a']);
  });

  it('updates a count when a member is deleted elsewhere', async () => {
    const {device, getState} = await startAlbums();

    device.mediaStore.removeRecords(['a']);
    await flushDeviceEvents();

    expect(getState().albums[0].assetCount).toBe(0);
  });

  it('keeps the members of an open album when a refresh fails', async () => {
    const {device, getState} = await startAlbums();
    device.state.setState({failingCalls: ['listAlbumAssetIds']});

    await getState().refreshAlbums();

    expect(getState().membershipsByAlbumId.trip).toEqual({
      assetIds: ['a'],
      loadStatus: 'complete',
    });
  });

  it('keeps the membership object when a refresh finds no change', async () => {
    const {getState} = await startAlbums();
    const membership = getState().membershipsByAlbumId.trip;

    await getState().refreshAlbums();

    expect(getState().membershipsByAlbumId.trip).toBe(membership);
  });

  it('reads no members of a user album after a favorite', async () => {
    const {getState, libraryStore, services} = await startAlbums();
    getState().observeMembership('smart-Favorites');
    const listAssetIds = jest.spyOn(services.albumLibrary, 'listAlbumAssetIds');

    await libraryStore.getState().setFavorite('b', true);
    await flushDeviceEvents();

    expect(listAssetIds.mock.calls).toEqual([['smart-Favorites']]);
  });

  it('follows a new asset that another app adds to an album', async () => {
    const {device, getState} = await startAlbums();

    device.mediaStore.albums[0].assetIds.push('new');
    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await flushDeviceEvents();

    expect(getState().membershipsByAlbumId.trip.assetIds).toEqual(['a', 'new']);
  });

  it('empties the membership of an album that was deleted elsewhere', async () => {
    const {device, getState} = await startAlbums();

    device.mediaStore.albums.length = 0;
    await returnToForeground(device);

    expect(getState().membershipsByAlbumId.trip.assetIds).toEqual([]);
  });
});
