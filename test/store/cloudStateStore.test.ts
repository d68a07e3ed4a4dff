import {createRawAsset} from '@/test/support/createAsset';
import {flushDeviceEvents, startStores} from '@/test/support/startStores';

const ASSET_IDS = Array.from({length: 30}, (_, index) => `a${index}`);

async function observeAllAssets(options) {
  const {cloudStateStore, services, device} = await startStores({
    assets: ASSET_IDS.map(id =>
      createRawAsset({id, date: '2020-01-01', isCloudOnly: id === 'a7'}),
    ),
    ...options,
  });
  const isCloudOnly = jest.spyOn(services.assetReader, 'isCloudOnly');
  const unsubscribers = ASSET_IDS.map(cloudStateStore.getState().observeAsset);
  await flushDeviceEvents();
  return {cloudStateStore, device, isCloudOnly, unsubscribers};
}

describe('cloudStateStore', () => {
  it('finds the cloud-only assets among those observed', async () => {
    const {cloudStateStore} = await observeAllAssets();

    expect([...cloudStateStore.getState().cloudOnlyIds]).toEqual(['a7']);
  });

  it('runs at most four probes at a time', async () => {
    const {isCloudOnly} = await observeAllAssets({
      stalledCalls: ['isCloudOnly'],
    });

    expect(isCloudOnly).toHaveBeenCalledTimes(4);
  });

  it('skips the queued probes of assets that left the screen', async () => {
    const {device, isCloudOnly, unsubscribers} = await observeAllAssets({
      stalledCalls: ['isCloudOnly'],
    });

    unsubscribers.forEach(unsubscribe => unsubscribe());
    device.state.setState({stalledCalls: []});
    await flushDeviceEvents();

    expect(isCloudOnly).toHaveBeenCalledTimes(4);
  });
});
