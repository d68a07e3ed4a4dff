import {createRawAsset} from '@/test/support/createAsset';
import {
  createAndroidDevice,
  startLocationIndex,
} from '@/test/support/startLocationIndex';
import {
  flushDeviceEvents,
  returnToForeground,
} from '@/test/support/startStores';

jest.useFakeTimers();

describe('location cache', () => {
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
      createAndroidDevice(600, {parameters: {locationReadDurationMs: '2'}}),
    );

    const {getReadIds} = await startLocationIndex(
      createAndroidDevice(600),
      new Map(cacheFiles),
    );

    expect(getReadIds()).toHaveLength(400);
  });

  it.each([
    ['is truncated', text => text.slice(0, -5)],
    ['has another version', text => text.replace('"version":1', '"version":2')],
    ['has an invalid row', text => text.replace('48.137', '"north"')],
  ])('rebuilds a shard that %s', async (_description, corruptText) => {
    const device = createAndroidDevice(1);
    const {cacheFiles} = await startLocationIndex(device);
    cacheFiles.forEach((text, key) => cacheFiles.set(key, corruptText(text)));

    const {getReadIds} = await startLocationIndex(device, cacheFiles);

    expect(getReadIds()).toEqual(['a0']);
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

  it('removes every file when photo access is denied', async () => {
    const {cacheFiles} = await startLocationIndex(createAndroidDevice(2));

    await startLocationIndex(
      createAndroidDevice(2, {permissionStatus: 'denied'}),
      cacheFiles,
    );

    expect(cacheFiles.size).toBe(0);
  });

  it('keeps its entries when the listing fails', async () => {
    const {cacheFiles} = await startLocationIndex(createAndroidDevice(2));

    const {getCachedIds} = await startLocationIndex(
      createAndroidDevice(2, {failingCalls: ['listAssetPage']}),
      cacheFiles,
    );

    expect(getCachedIds()).toEqual(['a0', 'a1']);
  });

  it('stores nothing while media location access is denied', async () => {
    const device = createAndroidDevice(2, {
      parameters: {mediaLocationAccess: 'denied'},
    });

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
