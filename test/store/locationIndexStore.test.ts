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

/** `readDurationMs` is the time to read one file. */
function createSlowDevice({assetCount, readDurationMs}) {
  return createAndroidDevice(assetCount, {
    parameters: {locationReadDurationMs: String(readDurationMs)},
  });
}

/** A device with one located asset and without ACCESS_MEDIA_LOCATION. */
function createDeniedDevice() {
  return createAndroidDevice(1, {parameters: {mediaLocationAccess: 'denied'}});
}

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
    const device = createSlowDevice({assetCount: 800, readDurationMs: 2});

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

  it('reports a failed read', async () => {
    const device = createAndroidDevice(1, {failingCalls: ['readLocations']});

    const {indexStore} = await startLocationIndex(device);

    expect(indexStore.getState().indexStatus).toBe('error');
  });
});

describe('location index persistence', () => {
  it('restores locations after a relaunch without reading a file', async () => {
    const device = createAndroidDevice(1);
    device.mediaStore.addRecord(createRawAsset({id: 'unlocated'}));
    const {cacheFiles} = await startLocationIndex(device);

    const {getReadIds, findLocation} = await startLocationIndex(
      device,
      cacheFiles,
    );

    expect(getReadIds()).toEqual([]);
    expect(findLocation('a0')).toMatchObject({latitude: 48.137});
  });

  it('resumes an interrupted index from its last checkpoint', async () => {
    const {cacheFiles} = await startLocationIndex(
      createSlowDevice({assetCount: 600, readDurationMs: 2}),
    );

    const {getReadIds} = await startLocationIndex(
      createAndroidDevice(600),
      new Map(cacheFiles),
    );

    expect(getReadIds()).toHaveLength(400);
  });

  it('removes a deleted asset', async () => {
    const device = createAndroidDevice(2);
    const {getCachedIds} = await startLocationIndex(device);

    device.mediaStore.removeRecords(['a0']);
    await flushDeviceEvents();

    expect(getCachedIds()).toEqual(['a1']);
  });

  it('removes an asset that is revoked from limited access', async () => {
    const device = createAndroidDevice(150, {permissionStatus: 'limited'});
    const {getCachedIds} = await startLocationIndex(device);

    device.mediaStore.changeLimitedSelection(['a3', 'a4'], ['a0']);
    await returnToForeground(device);

    expect(getCachedIds()).toEqual(['a1', 'a2', 'a3', 'a4']);
  });

  it('removes every cache file when photo access is denied', async () => {
    const {cacheFiles} = await startLocationIndex(createAndroidDevice(2));

    await startLocationIndex(
      createAndroidDevice(2, {permissionStatus: 'denied'}),
      cacheFiles,
    );

    expect(cacheFiles.size).toBe(0);
  });

  it('keeps the cache when the listing fails', async () => {
    const {cacheFiles} = await startLocationIndex(createAndroidDevice(2));

    const {getCachedIds} = await startLocationIndex(
      createAndroidDevice(2, {failingCalls: ['listAssetPage']}),
      cacheFiles,
    );

    expect(getCachedIds()).toEqual(['a0', 'a1']);
  });

  it('stores nothing while media location access is denied', async () => {
    const device = createDeniedDevice();

    const {getCachedIds} = await startLocationIndex(device);

    expect(getCachedIds()).toEqual([]);
  });

  it('does not store an unreadable file as having no location', async () => {
    const device = createAndroidDevice(1);
    const {readLocations, getCachedIds} = await startLocationIndex(device);
    readLocations.mockResolvedValue(new Map());

    device.mediaStore.addRecord(createRawAsset({id: 'unreadable'}));
    await flushDeviceEvents();

    expect(getCachedIds()).toEqual(['a0']);
  });
});
