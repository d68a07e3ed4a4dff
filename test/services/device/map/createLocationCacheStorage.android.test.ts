import {createLocationCacheStorage} from '@/services/device/map/createLocationCacheStorage';

const storage = createLocationCacheStorage();

describe('location cache storage', () => {
  it('reads null for a key that has no file', async () => {
    expect(await storage.getItem('absent')).toBeNull();
  });

  it('replaces the content of an existing file', async () => {
    await storage.setItem('replaced', 'a longer value');

    await storage.setItem('replaced', 'short');

    expect(await storage.getItem('replaced')).toBe('short');
  });

  it('removes a file', async () => {
    await storage.setItem('removed', 'value');

    await storage.removeItem('removed');

    expect(await storage.getItem('removed')).toBeNull();
  });

  it('ignores the removal of a key that has no file', async () => {
    await expect(storage.removeItem('absent')).resolves.toBeUndefined();
  });
});
