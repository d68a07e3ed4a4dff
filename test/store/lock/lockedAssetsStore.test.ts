import {LIBRARY_SCOPE} from '@/domain/assetScope';
import {createRawAsset} from '@/test/support/createAsset';
import {startLockedStores} from '@/test/support/lockStores';
import {
  flushDeviceEvents,
  returnToForeground,
} from '@/test/support/startStores';

describe('at Start', () => {
  it('holds only the assets of the scope', async () => {
    const {getLockedIds} = await startLockedStores();

    expect(getLockedIds()).toEqual(['a', 'b']);
  });

  it('applies the display order', async () => {
    const {getLockedIds} = await startLockedStores({
      settings: {displayOrder: 'filename'},
    });

    expect(getLockedIds()).toEqual(['b', 'a']);
  });

  it('reads the album again without waiting for the first poll', async () => {
    const {getLockedIds} = await startLockedStores({
      beforeStart: ({mediaStore}) => mediaStore.albums[0].assetIds.shift(),
    });

    await flushDeviceEvents();

    expect(getLockedIds()).toEqual(['b']);
  });

  it("shares the library's array instead of copying it", async () => {
    const {lockedAssetsStore, libraryStore} = await startLockedStores({
      scope: LIBRARY_SCOPE,
    });

    expect(lockedAssetsStore.getState().assets).toBe(
      libraryStore.getState().collection.assets,
    );
  });
});

describe.each(['ios', 'android'])('while locked on %s', platform => {
  it('ignores an asset added to the library', async () => {
    const {device, getLockedIds} = await startLockedStores({
      platform,
      scope: LIBRARY_SCOPE,
    });

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await flushDeviceEvents();

    expect(getLockedIds()).toEqual(['z', 'a', 'b']);
  });

  it('ignores an asset added to the album', async () => {
    const {device, getLockedIds} = await startLockedStores({platform});

    device.mediaStore.albums[0].assetIds.push('z');
    await returnToForeground(device);

    expect(getLockedIds()).toEqual(['a', 'b']);
  });

  it('drops a deleted asset', async () => {
    const {device, getLockedIds} = await startLockedStores({
      platform,
      scope: LIBRARY_SCOPE,
    });

    device.mediaStore.removeRecords(['a']);
    await flushDeviceEvents();

    expect(getLockedIds()).toEqual(['z', 'b']);
  });

  it('drops an asset removed from the album without any event', async () => {
    const {device, getLockedIds} = await startLockedStores({platform});

    device.mediaStore.albums[0].assetIds = ['b'];
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getLockedIds()).toEqual(['b']);
  });

  it('does not restore an asset that returns to the album', async () => {
    const {device, getLockedIds} = await startLockedStores({platform});
    device.mediaStore.albums[0].assetIds = ['b'];
    await returnToForeground(device);

    device.mediaStore.albums[0].assetIds = ['a', 'b'];
    await returnToForeground(device);

    expect(getLockedIds()).toEqual(['b']);
  });

  it('becomes empty when the album is deleted', async () => {
    const {device, getLockedIds} = await startLockedStores({platform});

    device.mediaStore.albums.pop();
    await returnToForeground(device);

    expect(getLockedIds()).toEqual([]);
  });

  it('becomes empty when access is denied', async () => {
    const {device, getLockedIds} = await startLockedStores({
      platform,
      scope: LIBRARY_SCOPE,
    });

    device.state.setState({permissionStatus: 'denied'});
    await returnToForeground(device);

    expect(getLockedIds()).toEqual([]);
  });

  it('keeps only the accessible assets when access becomes limited', async () => {
    const {device, getLockedIds} = await startLockedStores({
      platform,
      scope: LIBRARY_SCOPE,
      limitedAssetIds: ['a'],
    });

    device.state.setState({permissionStatus: 'limited'});
    await returnToForeground(device);

    expect(getLockedIds()).toEqual(['a']);
  });
});

describe('after a listing error', () => {
  it('keeps the assets if the album cannot be listed', async () => {
    const {device, getLockedIds} = await startLockedStores();

    device.state.setState({failingCalls: ['listAlbumAssetIds']});
    await returnToForeground(device);

    expect(getLockedIds()).toEqual(['a', 'b']);
  });

  it('keeps the assets if the library cannot be listed', async () => {
    const {device, libraryStore, getLockedIds} = await startLockedStores();

    device.state.setState({failingCalls: ['listAssetPage']});
    await libraryStore.getState().reloadAssets();

    expect(getLockedIds()).toEqual(['a', 'b']);
  });

  it('lists the library again and applies the deletions that it missed', async () => {
    const {device, libraryStore, getLockedIds} = await startLockedStores({
      scope: LIBRARY_SCOPE,
    });
    device.state.setState({failingCalls: ['listAssetPage']});
    await libraryStore.getState().reloadAssets();
    device.mediaStore.removeRecords(['a']);
    await flushDeviceEvents();

    device.state.setState({failingCalls: []});
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getLockedIds()).toEqual(['z', 'b']);
  });
});
