import {createLibraryStore} from '@/store/libraryStore';
import {createLocationIndexStore} from '@/store/locationIndexStore';
import {createPermissionStore} from '@/store/permissionStore';
import {restoreStores, startStoreSync} from '@/store/storeLifecycle';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';
import {createRawAssetsAt, MUNICH} from '@/test/support/mapFixtures';
import {flushDeviceEvents} from '@/test/support/startStores';

export function createAndroidDevice(locatedCount, options = {}) {
  const assets = createRawAssetsAt(Array(locatedCount).fill(MUNICH));
  return createTestDevice({platform: 'android', assets, ...options});
}

/** `readDurationMs` is the time to read one file. */
export function createSlowDevice({assetCount, readDurationMs}) {
  return createAndroidDevice(assetCount, {
    parameters: {locationReadDurationMs: String(readDurationMs)},
  });
}

/** A device with one located asset and without ACCESS_MEDIA_LOCATION. */
export function createDeniedDevice() {
  return createAndroidDevice(1, {parameters: {mediaLocationAccess: 'denied'}});
}

/** Launches the stores on `device`. Pass an earlier `cacheFiles` to relaunch. */
export async function startLocationIndex(device, cacheFiles = new Map()) {
  jest.useFakeTimers();
  const services = {
    ...createTestServices(device),
    locationCacheStorage: {
      getItem: async key => cacheFiles.get(key) ?? null,
      setItem: async (key, value) => void cacheFiles.set(key, value),
      removeItem: async key => void cacheFiles.delete(key),
    },
  };
  const readLocations = jest.spyOn(services.locationReader, 'readLocations');
  const permissionStore = createPermissionStore(services);
  const libraryStore = createLibraryStore(services, permissionStore);
  const indexStore = createLocationIndexStore(services, libraryStore);
  await restoreStores({permissionStore});
  startStoreSync({permissionStore, libraryStore, indexStore});
  await flushDeviceEvents();

  function getAsset(assetId) {
    return libraryStore.getState().collection.assetsById.get(assetId);
  }

  return {
    indexStore,
    cacheFiles,
    readLocations,
    getAsset,
    findLocation: assetId =>
      indexStore.getState().locationIndex.findLocation(getAsset(assetId)),
    getReadIds: () =>
      readLocations.mock.calls.flatMap(([assets]) => assets.map(({id}) => id)),
    getCachedIds: () =>
      Array.from(cacheFiles.values())
        .flatMap(text => JSON.parse(text).rows.map(([assetId]) => assetId))
        .sort(),
  };
}
