import {createLocationCacheStorage} from '@/services/device/map/createLocationCacheStorage';
import {createLocationReader} from '@/services/device/map/createLocationReader';
import {createMapboxView} from '@/services/device/map/createMapboxView';
import type {MapServices} from '@/services/features/map';
import type {CoreServices} from '@/services/services';

export function createDeviceMapServices(core: CoreServices): MapServices {
  return {
    locationCacheStorage: createLocationCacheStorage(),
    locationReader: createLocationReader(core.logger),
    MapView: createMapboxView(
      process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      core.logger,
    ),
  };
}
