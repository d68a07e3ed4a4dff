import {createRawAsset} from '@/test/support/createAsset';
import {
  flushDeviceEvents,
  returnToForeground,
  startStores,
} from '@/test/support/startStores';

const RECORDS = [
  createRawAsset({id: 'a', date: '2026-06-28T09:00'}),
  createRawAsset({id: 'b', date: '2026-06-26T09:00'}),
  createRawAsset({id: 'old', date: '2026-05-01T09:00'}),
];

async function startWidgetStore(deviceOptions) {
  const {device, services} = await startStores({
    assets: RECORDS,
    ...deviceOptions,
  });
  return {device, storage: services.widgetPublisher.storage};
}

describe('widget store', () => {
  it('publishes the recent assets at launch', async () => {
    const {storage} = await startWidgetStore();

    expect(storage.getSnapshot().assetIds).toEqual(['a', 'b']);
  });

  it('writes nothing while the library loads', async () => {
    const {storage} = await startWidgetStore({
      stalledCalls: ['listNewestAssets'],
    });

    expect(storage.getSnapshot()).toBeNull();
  });

  it('clears the widget at a launch without access', async () => {
    const {storage} = await startWidgetStore({permissionStatus: 'denied'});

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('adds a new photo', async () => {
    const {storage, device} = await startWidgetStore();

    device.mediaStore.addRecord(
      createRawAsset({id: 'new', date: '2026-06-28T11:59'}),
    );
    await flushDeviceEvents();

    expect(storage.getSnapshot().assetIds).toEqual(['new', 'a', 'b']);
  });

  it('removes a deleted photo', async () => {
    const {storage, device} = await startWidgetStore();

    device.mediaStore.removeRecords(['a']);
    await flushDeviceEvents();

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('removes a photo that left the limited selection', async () => {
    const {storage, device} = await startWidgetStore({
      permissionStatus: 'limited',
    });

    device.mediaStore.changeLimitedSelection([], ['a']);
    await flushDeviceEvents();

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('clears the widget when access is revoked', async () => {
    const {storage, device} = await startWidgetStore();

    device.state.setState({permissionStatus: 'denied'});
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('does not reload the widget when an old photo changes', async () => {
    const {storage, device} = await startWidgetStore();
    jest.spyOn(storage, 'writeSnapshot');

    device.mediaStore.updateRecord('old', {isFavorite: true});
    await flushDeviceEvents();

    expect(storage.writeSnapshot).not.toHaveBeenCalled();
  });

  it('drops an expired asset on foreground', async () => {
    const {storage, device} = await startWidgetStore();

    jest.setSystemTime(new Date('2026-06-30T12:00'));
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual(['a']);
  });

  it('retries failed thumbnails on foreground', async () => {
    const {storage, device} = await startWidgetStore({
      failingCalls: ['writeThumbnail'],
    });

    device.state.setState({failingCalls: []});
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual(['a', 'b']);
  });
});
