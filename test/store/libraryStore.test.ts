import {startLibrary} from '@/test/support/startLibrary';
import {flushDeviceEvents} from '@/test/support/startStores';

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
