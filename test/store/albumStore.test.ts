import {createRawAsset} from '@/test/support/createAsset';
import {
  flushDeviceEvents,
  returnToForeground,
  startStores,
} from '@/test/support/startStores';

async function startAlbums(options) {
  const {albumStore, device} = await startStores({
    assets: ['a', 'b', 'c'].map(id => createRawAsset({id})),
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
    ...options,
  });
  albumStore.getState().observeAlbums();
  albumStore.getState().observeMembership('trip');
  await flushDeviceEvents();
  return {device, getState: albumStore.getState};
}

describe('albumStore', () => {
  it('skips assets that are already members', async () => {
    const {getState} = await startAlbums();

    const addition = await getState().addAssets('trip', ['a', 'b', 'c']);

    expect(addition).toEqual({addedCount: 2, skippedCount: 1});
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

  it('updates a count when a member is deleted elsewhere', async () => {
    const {device, getState} = await startAlbums();

    device.mediaStore.removeRecords(['a']);
    await flushDeviceEvents();

    expect(getState().albums[0].assetCount).toBe(0);
  });

  it('empties the membership of an album that was deleted elsewhere', async () => {
    const {device, getState} = await startAlbums();

    device.mediaStore.albums.length = 0;
    await returnToForeground(device);

    expect(getState().membershipsByAlbumId.trip.assetIds).toEqual([]);
  });
});
