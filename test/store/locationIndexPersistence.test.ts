import {createAsset, createRawAsset} from '@/test/support/createAsset';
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

  it('stores no requested asset while media location access is denied', async () => {
    const {indexStore, getAsset, getCachedIds} =
      await startLocationIndex(createDeniedDevice());

    await indexStore.getState().indexAsset(getAsset('a0'));

    expect(getCachedIds()).toEqual([]);
  });

  it('does not store a requested asset that has left the library', async () => {
    const {indexStore, readLocations, getCachedIds} = await startLocationIndex(
      createAndroidDevice(0),
    );
    readLocations.mockResolvedValue(
      new Map([['revoked', {latitude: 48, longitude: 11}]]),
    );

    await indexStore.getState().indexAsset(createAsset({id: 'revoked'}));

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
