import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {LocationReader} from '@/services/locationReader';
import type {MapView} from '@/services/mapView';

export type MapServices = {
  locationCacheStorage: KeyValueStorage;
  locationReader: LocationReader;
  /** Null if the build has no Mapbox token. */
  MapView: MapView | null;
};
