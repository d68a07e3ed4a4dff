import {createRawAsset} from '@/test/support/createAsset';
import {
  flushDeviceEvents,
  returnToForeground,
  startStores,
} from '@/test/support/startStores';

function createRawAssets(assetCount) {
  return Array.from({length: assetCount}, (_, index) =>
    createRawAsset({id: `a${index}`, creationTimeMs: 1e12 - index}),
  );
}

async function startLibrary(options) {
  const context = await startStores({assets: createRawAssets(3), ...options});
  return {
    ...context,
    getState: context.libraryStore.getState,
    getAssetIds: () =>
      context.libraryStore.getState().collection.assets.map(asset => asset.id),
  };
}

describe('loading', () => {
  it('publishes the newest page before the full listing', async () => {
    const {getState, getAssetIds} = await startLibrary({
      assets: createRawAssets(300),
      stalledCalls: ['listAssetPage'],
    });

    expect([getState().loadStatus, getAssetIds().length]).toEqual([
      'loading',
      200,
    ]);
  });

  it.each(['ios', 'android'])(
    'completes with every page on %s',
    async platform => {
      const {getState, getAssetIds} = await startLibrary({
        assets: createRawAssets(10_001),
        platform,
      });

      expect([getState().loadStatus, getAssetIds().length]).toEqual([
        'complete',
        10_001,
      ]);
    },
  );

  it('reports an error when the listing keeps failing', async () => {
    const {getState} = await startLibrary({failingCalls: ['listAssetPage']});

    expect(getState().loadStatus).toBe('error');
  });

  it('restarts a listing whose cursor was deleted', async () => {
    const {getState, services} = await startLibrary();
    jest
      .spyOn(services.photoLibrary, 'listAssetPage')
      .mockRejectedValueOnce(new Error('ERR_CURSOR'));

    await getState().loadAssets();

    expect(getState().loadStatus).toBe('complete');
  });

  it('does not restore an asset that was deleted during a listing', async () => {
    const {getState, getAssetIds} = await startLibrary();

    const listing = getState().reloadAssets();
    getState().removeAssets(['a1']);
    await listing;

    expect(getAssetIds()).toEqual(['a0', 'a2']);
  });
});

describe('changes made by other apps', () => {
  it.each(['ios', 'android'])(
    'follows an addition and a deletion on %s',
    async platform => {
      const {device, getAssetIds} = await startLibrary({platform});

      device.mediaStore.addRecord(createRawAsset({id: 'new'}));
      device.mediaStore.removeRecords(['a1']);
      await flushDeviceEvents();

      expect(getAssetIds()).toEqual(['new', 'a0', 'a2']);
    },
  );

  it('makes no full listing when the platform names the ids', async () => {
    const {device, services} = await startLibrary();
    const listAssetPage = jest.spyOn(services.photoLibrary, 'listAssetPage');

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await flushDeviceEvents();

    expect(listAssetPage).not.toHaveBeenCalled();
  });

  it('detects an unreported Android update on foreground', async () => {
    const {device, getState} = await startLibrary({platform: 'android'});

    device.mediaStore.updateRecord('a0', {isFavorite: true});
    await returnToForeground(device);

    expect(getState().collection.assets[0].isFavorite).toBe(true);
  });

  it('applies deferred changes together', async () => {
    const {device, getState, services} = await startLibrary();
    const getAssets = jest.spyOn(services.photoLibrary, 'getAssets');
    const applyChanges = getState().deferChanges();

    for (const id of ['first', 'second']) {
      device.mediaStore.addRecord(createRawAsset({id}));
      await flushDeviceEvents();
    }
    applyChanges();

    expect(getAssets.mock.calls).toEqual([[['first', 'second']]]);
  });
});

describe('photo access', () => {
  it('discards every asset when access is revoked', async () => {
    const {device, getAssetIds} = await startLibrary();

    device.state.setState({permissionStatus: 'denied'});
    await returnToForeground(device);

    expect(getAssetIds()).toEqual([]);
  });

  it('keeps only the selection when access becomes limited', async () => {
    const {device, getAssetIds} = await startLibrary({limitedAssetIds: ['a2']});

    device.state.setState({permissionStatus: 'limited'});
    await returnToForeground(device);

    expect(getAssetIds()).toEqual(['a2']);
  });

  it('drops a read that resolves after the assets were discarded', async () => {
    const {getState, getAssetIds} = await startLibrary();

    const refresh = getState().refreshAssets(['a0']);
    getState().clearAssets();
    await refresh;

    expect(getAssetIds()).toEqual([]);
  });
});

describe('writes', () => {
  it('changes nothing when a deletion is refused', async () => {
    const {device, getState, getAssetIds} = await startLibrary();
    device.showPrompt.mockResolvedValue("Don't Allow");

    await getState().deleteAssets(['a0']);

    expect(getAssetIds()).toEqual(['a0', 'a1', 'a2']);
  });

  it('changes nothing when a favorite is refused', async () => {
    const {device, getState} = await startLibrary({platform: 'android'});
    device.showPrompt.mockResolvedValue('Deny');

    await getState().setFavorite('a0', true);

    expect(getState().collection.assets[0].isFavorite).toBe(false);
  });

  it('ignores the change event that repeats its own write', async () => {
    const {getState} = await startLibrary();
    await getState().setFavorite('a0', true);
    const {collection} = getState();

    await flushDeviceEvents();

    expect(getState().collection).toBe(collection);
  });
});
