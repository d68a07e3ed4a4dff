import {NO_LOCATION} from '@/domain/map/assetLocation';
import {createLocationCache} from '@/store/locationCache';
import {createAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';

const LOCATION = {latitude: 48.137, longitude: 11.575};
const ASSET = createAsset({
  id: 'a0',
  date: '2026-06-26T12:00:00Z',
  modificationTimeMs: 5_000,
});
const SHARD_KEY = 'locations-47';
const SHARD_TEXT = '{"version":1,"rows":[["a0",5000,48.137,11.575]]}';

async function restoreCache(shardText) {
  const {storage} = createTestDevice({storedItems: {[SHARD_KEY]: shardText}});
  const cache = createLocationCache({
    locationCacheStorage: storage,
    logger: {logError: jest.fn()},
  });
  await cache.restoreEntries();
  return {cache, storage};
}

describe('location cache', () => {
  it('reads a version 1 shard', async () => {
    const {cache} = await restoreCache(SHARD_TEXT);

    expect(cache.findLocation(ASSET)).toMatchObject(LOCATION);
  });

  it('writes a version 1 shard', async () => {
    const {cache, storage} = await restoreCache(null);
    cache.setLocation(ASSET, LOCATION);

    await cache.saveChanges();

    expect(await storage.getItem(SHARD_KEY)).toBe(SHARD_TEXT);
  });

  it.each([
    ['is truncated', SHARD_TEXT.slice(0, -5)],
    ['has another version', SHARD_TEXT.replace('"version":1', '"version":2')],
    ['has an invalid latitude', SHARD_TEXT.replace('48.137', '"north"')],
    ['has an invalid longitude', SHARD_TEXT.replace('11.575', '"east"')],
    ['has an incomplete row', SHARD_TEXT.replace(',11.575', '')],
  ])('ignores a shard that %s', async (_description, shardText) => {
    const {cache} = await restoreCache(shardText);

    expect(cache.findLocation(ASSET)).toBeUndefined();
  });

  it('has no entry for an asset with another modification time', async () => {
    const {cache} = await restoreCache(SHARD_TEXT);

    const location = cache.findLocation({...ASSET, modificationTimeMs: 6_000});

    expect(location).toBeUndefined();
  });

  it('stores (0, 0) as no location', async () => {
    const {cache} = await restoreCache(null);

    cache.setLocation(ASSET, {latitude: 0, longitude: 0});

    expect(cache.findLocation(ASSET)).toMatchObject(NO_LOCATION);
  });

  it('does not rewrite an unchanged shard', async () => {
    const {cache, storage} = await restoreCache(SHARD_TEXT);
    const setItem = jest.spyOn(storage, 'setItem');

    await cache.saveChanges();

    expect(setItem).not.toHaveBeenCalled();
  });

  it('writes a shard again after a failed write', async () => {
    const {cache, storage} = await restoreCache(null);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    cache.setLocation(ASSET, LOCATION);
    await cache.saveChanges();

    await cache.saveChanges();

    expect(await storage.getItem(SHARD_KEY)).toBe(SHARD_TEXT);
  });

  it('deletes a shard whose last entry is stale', async () => {
    const {cache, storage} = await restoreCache(SHARD_TEXT);
    cache.removeStaleEntries(new Map());

    await cache.saveChanges();

    expect(await storage.getItem(SHARD_KEY)).toBeNull();
  });
});
