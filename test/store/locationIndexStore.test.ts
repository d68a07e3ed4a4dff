import {createRawAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createRawAssetsAt, MUNICH} from '@/test/support/mapFixtures';
import {
  createAndroidDevice,
  createDeniedDevice,
  createSlowDevice,
  startLocationIndex,
} from '@/test/support/startLocationIndex';
import {
  flushDeviceEvents,
  returnToForeground,
} from '@/test/support/startStores';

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

  it('publishes its progress', async () => {
    const device = createSlowDevice({assetCount: 800, readDurationMs: 2});

    const {indexStore} = await startLocationIndex(device);

    expect(indexStore.getState()).toMatchObject({
      indexStatus: 'indexing',
      indexProgress: 0.25,
    });
  });

  it('publishes the first locations before it has read the last', async () => {
    const device = createSlowDevice({assetCount: 800, readDurationMs: 2});

    const {findLocation} = await startLocationIndex(device);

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
    const device = createSlowDevice({assetCount: 600, readDurationMs: 2});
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

  it('reads one asset ahead of the others on request', async () => {
    const device = createSlowDevice({assetCount: 800, readDurationMs: 100});
    const {indexStore, getAsset, findLocation} =
      await startLocationIndex(device);

    void indexStore.getState().indexAsset(getAsset('a799'));
    await flushDeviceEvents();

    expect(findLocation('a799')).toMatchObject({latitude: 48.137});
  });

  it('reads the files once access is granted in Settings', async () => {
    const device = createDeniedDevice();
    const {getReadIds} = await startLocationIndex(device);

    device.parameters.mediaLocationAccess = 'granted';
    await returnToForeground(device);

    expect(getReadIds()).toEqual(['a0']);
  });

  it('counts an unreadable file as having no location', async () => {
    const device = createAndroidDevice(0);
    const {readLocations, findLocation} = await startLocationIndex(device);
    readLocations.mockResolvedValue(new Map());

    device.mediaStore.addRecord(createRawAsset({id: 'unreadable'}));
    await flushDeviceEvents();

    expect(findLocation('unreadable')).toEqual({
      latitude: null,
      longitude: null,
    });
  });

  it('reports a failed read', async () => {
    const device = createAndroidDevice(1, {failingCalls: ['readLocations']});

    const {indexStore} = await startLocationIndex(device);

    expect(indexStore.getState().indexStatus).toBe('error');
  });
});
