import type {MapServices} from '@/services/features/map';

import {createBrowserMapView} from '@/dev/browser/map/createBrowserMapView';
import {createFakeLocationReader} from '@/dev/fakes/createFakeLocationReader';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeMapServices(device: FakeDevice): MapServices {
  return {
    locationCacheStorage: device.storage,
    locationReader: createFakeLocationReader(device),
    MapView: createBrowserMapView(device),
  };
}
