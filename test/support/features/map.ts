import {createFakeLocationReader} from '@/dev/fakes/createFakeLocationReader';
import {createFakeMap} from '@/test/FakeMap';

export function createTestMapServices(device) {
  return {
    locationCacheStorage: device.storage,
    locationReader: createFakeLocationReader(device),
    MapView: createFakeMap(device),
  };
}
