import {createLibraryStore} from '@/store/libraryStore';
import {createPermissionStore} from '@/store/permissionStore';
import {restoreStores, startStoreSync} from '@/store/storeLifecycle';
import {createWidgetStore} from '@/store/widgetStore';
import {createRawAsset} from '@/test/support/createAsset';
import {createTestWidget} from '@/test/support/createTestWidget';

const RECORDS = [
  createRawAsset({id: 'a', date: '2026-06-28T09:00'}),
  createRawAsset({id: 'b', date: '2026-06-26T09:00'}),
  createRawAsset({id: 'old', date: '2026-05-01T09:00'}),
];

async function startStores(deviceOptions) {
  const widget = createTestWidget({assets: RECORDS, ...deviceOptions});
  const permissionStore = createPermissionStore(widget.services);
  const libraryStore = createLibraryStore(widget.services, permissionStore);
  const widgetStore = createWidgetStore(widget.services, libraryStore);
  const stores = {permissionStore, libraryStore, widgetStore};
  await restoreStores(stores);
  startStoreSync(stores);
  await jest.runAllTimersAsync();
  return widget;
}

async function returnToForeground(device) {
  device.state.setState({isForeground: false});
  device.state.setState({isForeground: true});
  await jest.runAllTimersAsync();
}

describe('widget store', () => {
  it('publishes the recent assets at launch', async () => {
    const {storage} = await startStores();

    expect(storage.getSnapshot().assetIds).toEqual(['a', 'b']);
  });

  it('writes nothing while the library loads', async () => {
    const {storage} = await startStores({stalledCalls: ['listNewestAssets']});

    expect(storage.getSnapshot()).toBeNull();
  });

  it('clears the widget at a launch without access', async () => {
    const {storage} = await startStores({permissionStatus: 'denied'});

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('adds a new photo', async () => {
    const {storage, device} = await startStores();

    device.mediaStore.addRecord(
      createRawAsset({id: 'new', date: '2026-06-28T11:59'}),
    );
    await jest.runAllTimersAsync();

    expect(storage.getSnapshot().assetIds).toEqual(['new', 'a', 'b']);
  });

  it('removes a deleted photo', async () => {
    const {storage, device} = await startStores();

    device.mediaStore.removeRecords(['a']);
    await jest.runAllTimersAsync();

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('removes a photo that left the limited selection', async () => {
    const {storage, device} = await startStores({permissionStatus: 'limited'});

    device.mediaStore.changeLimitedSelection([], ['a']);
    await jest.runAllTimersAsync();

    expect(storage.getSnapshot().assetIds).toEqual(['b']);
  });

  it('clears the widget when access is revoked', async () => {
    const {storage, device} = await startStores();

    device.state.setState({permissionStatus: 'denied'});
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual([]);
  });

  it('does not reload the widget when an old photo changes', async () => {
    const {storage, device} = await startStores();
    jest.spyOn(storage, 'writeSnapshot');

    device.mediaStore.updateRecord('old', {isFavorite: true});
    await jest.runAllTimersAsync();

    expect(storage.writeSnapshot).not.toHaveBeenCalled();
  });

  it('drops an expired asset on foreground', async () => {
    const {storage, device} = await startStores();

    jest.setSystemTime(new Date('2026-06-30T12:00'));
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual(['a']);
  });

  it('retries failed thumbnails on foreground', async () => {
    const {storage, device} = await startStores({
      failingCalls: ['writeThumbnail'],
    });

    device.state.setState({failingCalls: []});
    await returnToForeground(device);

    expect(storage.getSnapshot().assetIds).toEqual(['a', 'b']);
  });
});
