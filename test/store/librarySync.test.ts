/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {getDaySections} from '@/domain/daySections';
import {createRawAsset} from '@/test/support/createAsset';
import {createRawAssets, startLibrary} from '@/test/support/startLibrary';
import {
  flushDeviceEvents,
  returnToForeground,
} from '@/test/support/startStores';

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

  it('lists everything instead of reading 501 changed assets', async () => {
    const {device, services} = await startLibrary({assets: []});
    const listAssetPage = jest.spyOn(services.photoLibrary, 'listAssetPage');

    createRawAssets(501).forEach(rawAsset =>
      device.mediaStore.addRecord(rawAsset),
    );
    await flushDeviceEvents();

    expect(listAssetPage).toHaveBeenCalledTimes(1);
  });

  it('detects an unreported Android update on foreground', async () => {
    const {device, getState} = await startLibrary({platform: 'android'});

    device.mediaStore.updateRecord('a0', {isFavorite: true});
    await returnToForeground(device);

    expect(getState().collection.assets[0].isFavorite).toBe(true);
  });

  it('lists everything when an asset changes after a failed load', async () => {
    const {device, getAssetIds} = await startLibrary({
      failingCalls: ['listAssetPage'],
    });
    device.state.setState({failingCalls: []});

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await flushDeviceEvents();

    expect(getAssetIds()).toEqual(['new', 'a0', 'a1', 'a2']);
  });

  it('does not defer a deletion', async () => {
    const {device, getState, getAssetIds} = await startLibrary();
    getState().deferChanges();

    device.mediaStore.removeRecords(['a1']);
    await flushDeviceEvents();

    expect(getAssetIds()).toEqual(['a0', 'a2']);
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

  it('drops an asset that was deselected without a change event', async () => {
    const {device, getAssetIds} = await startLibrary({
      permissionStatus: 'limited',
    });
    jest
      .spyOn(device.mediaStore, 'isInLimitedSelection')
      .mockImplementation(assetId => assetId !== 'a1');

    await returnToForeground(device);

    expect(getAssetIds()).toEqual(['a0', 'a2']);
  });

  it('drops a read that resolves after the assets were discarded', async () => {
    const {getState, getAssetIds} = await startLibrary();

    const refresh = getState().refreshAssets(['a0']);
    getState().clearAssets();
    await refresh;

    expect(getAssetIds()).toEqual([]);
  });
});

describe('a time zone change in the background', () => {
  it('groups the assets by the new local days', async () => {
    setTimeZone('America/Los_Angeles');
    const {device, getState} = await startLibrary({
      assets: ['2023-11-23T23:52Z', '2023-11-24T00:09Z'].map(date =>
        createRawAsset({id: date, date}),
      ),
    });
    getDaySections(getState().collection.assets);

    setTimeZone('Europe/London');
    await returnToForeground(device);

    expect(getDaySections(getState().collection.assets)).toHaveLength(2);
  });
});
