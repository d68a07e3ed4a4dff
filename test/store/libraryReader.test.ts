import {delay} from 'es-toolkit/promise';

import {createRawAsset} from '@/test/support/createAsset';
import {createRawAssets, startLibrary} from '@/test/support/startLibrary';

/** The next call reads the library at once and resolves after `delayMs`. */
function delayNextResult({photoLibrary}, methodName, delayMs) {
  const method = photoLibrary[methodName];
  photoLibrary[methodName] = async argument => {
    photoLibrary[methodName] = method;
    const result = await method(argument);
    await delay(delayMs);
    return result;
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

describe('reloading', () => {
  it('keeps the collection when nothing changed', async () => {
    const {getState} = await startLibrary();
    const {collection} = getState();

    await getState().reloadAssets();

    expect(getState().collection).toBe(collection);
  });

  it('keeps the object of an unchanged asset', async () => {
    const {device, getState} = await startLibrary({platform: 'android'});
    const [asset] = getState().collection.assets;
    device.mediaStore.updateRecord('a1', {isFavorite: true});

    await getState().reloadAssets();

    expect(getState().collection.assets[0]).toBe(asset);
  });

  it('keeps the assets after a failure', async () => {
    const {device, getState, getAssetIds} = await startLibrary();
    device.state.setState({failingCalls: ['listAssetPage']});

    await getState().reloadAssets();

    expect(getAssetIds()).toEqual(['a0', 'a1', 'a2']);
  });

  it('retries 10 s after a failure', async () => {
    const {device, getState} = await startLibrary({platform: 'android'});
    device.state.setState({failingCalls: ['listAssetPage']});
    device.mediaStore.updateRecord('a0', {isFavorite: true});
    await getState().reloadAssets();

    device.state.setState({failingCalls: []});
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState().collection.assets[0].isFavorite).toBe(true);
  });

  it('completes a listing during which a reload is requested', async () => {
    const {device, getState, services} = await startLibrary();
    delayNextResult(services, 'listAssetPage', 1_000);
    void getState().loadAssets();
    await jest.advanceTimersByTimeAsync(500);

    device.state.setState({stalledCalls: ['listAssetPage']});
    void getState().reloadAssets();
    await jest.advanceTimersByTimeAsync(500);

    expect(getState().loadStatus).toBe('complete');
  });

  it('lists again for a change that a running listing missed', async () => {
    const {device, getState, getAssetIds, services} = await startLibrary({
      platform: 'android',
    });
    delayNextResult(services, 'listAssetPage', 1_000);
    void getState().reloadAssets();
    await jest.advanceTimersByTimeAsync(500);

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await jest.advanceTimersByTimeAsync(500);

    expect(getAssetIds()).toEqual(['new', 'a0', 'a1', 'a2']);
  });
});

describe('overlapping reads of one asset', () => {
  async function startSlowRead() {
    const library = await startLibrary();
    delayNextResult(library.services, 'getAssets', 1_000);
    void library.getState().refreshAssets(['a0']);
    await jest.advanceTimersByTimeAsync(0);
    return library;
  }

  it('does not restore an asset that was deleted meanwhile', async () => {
    const {device, getAssetIds} = await startSlowRead();

    device.mediaStore.removeRecords(['a0']);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getAssetIds()).toEqual(['a1', 'a2']);
  });

  it.each([0, 2_000])('keeps a newer read that takes %d ms', async delayMs => {
    const {device, getState, services} = await startSlowRead();
    delayNextResult(services, 'getAssets', delayMs);

    device.mediaStore.updateRecord('a0', {isFavorite: true});
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getState().collection.assets[0].isFavorite).toBe(true);
  });
});
