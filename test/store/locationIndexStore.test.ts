import {createRawAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createRawAssetsAt, MUNICH} from '@/test/support/mapFixtures';
import {
  createAndroidDevice,
  startLocationIndex,
} from '@/test/support/startLocationIndex';
import {
  flushDeviceEvents,
  returnToForeground,
} from '@/test/support/startStores';

jest.useFakeTimers();

describe('location index', () => {
  it('reads no file on iOS', async () => {
    const device = createTestDevice({assets: createRawAssetsAt([MUNICH])});

    const {getReadIds} = await startLocationIndex(device);

    expect(getReadIds()).toEqual([]);
  });

  it('reads the files newest first on Android', async () => {
    const {getReadIds} = await startLocationIndex(createAndroidDevice(3));

    expect(getReadIds()).toEqual(['a0', 'a1', 'a2']);
  });

  it('publishes locations and progress before it has finished', async () => {
    const device = createAndroidDevice(800, {
      parameters: {locationReadDurationMs: '2'},
    });

    const {indexStore, findLocation} = await startLocationIndex(device);

    expect(indexStore.getState()).toMatchObject({
      indexStatus: 'indexing',
      indexProgress: 0.25,
    });
    expect(findLocation('a0')).toMatchObject({latitude: 48.137});
    expect(findLocation('a799')).toBeUndefined();
  });

  it('reads only the new asset after one is added', async () => {
    const device = createAndroidDevice(2);
    const {getReadIds} = await startLocationIndex(device);

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await flushDeviceEvents();

    expect(getReadIds()).toEqual(['a0', 'a1', 'new']);
  });

  it('reads no file twice when the library changes during indexing', async () => {
    const device = createAndroidDevice(600, {
      parameters: {locationReadDurationMs: '2'},
    });
    const {getReadIds} = await startLocationIndex(device);

    device.mediaStore.addRecord(createRawAsset({id: 'new'}));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getReadIds()).toHaveLength(601);
  });

  it('reads a modified file again', async () => {
    const device = createAndroidDevice(1);
    const {cacheFiles} = await startLocationIndex(device);
    device.mediaStore.updateRecord('a0', {latitude: 10, modificationTimeMs: 5});

    const {findLocation} = await startLocationIndex(device, cacheFiles);

    expect(findLocation('a0')).toMatchObject({latitude: 10});
  });

  it('treats (0, 0) in a file as no location', async () => {
    const device = createAndroidDevice(0, {
      assets: createRawAssetsAt([[0, 0]]),
    });

    const {findLocation} = await startLocationIndex(device);

    expect(findLocation('a0')).toMatchObject({latitude: null, longitude: null});
  });

  it('reads one asset ahead of the others on request', async () => {
    const device = createAndroidDevice(800, {
      parameters: {locationReadDurationMs: '100'},
    });
    const {indexStore, getAsset, findLocation} =
      await startLocationIndex(device);

    void indexStore.getState().indexAsset(getAsset('a799'));
    await flushDeviceEvents();

    expect(findLocation('a799')).toMatchObject({latitude: 48.137});
  });

  it('reads the files once access is granted in Settings', async () => {
    const device = createAndroidDevice(1, {
      parameters: {mediaLocationAccess: 'denied'},
    });
    const {getReadIds} = await startLocationIndex(device);

    device.parameters.mediaLocationAccess = 'granted';
    await returnToForeground(device);

    expect(getReadIds()).toEqual(['a0']);
  });

  it('reports a failed read', async () => {
    const device = createAndroidDevice(1, {failingCalls: ['readLocations']});

    const {indexStore} = await startLocationIndex(device);

    expect(indexStore.getState().indexStatus).toBe('error');
  });
});
