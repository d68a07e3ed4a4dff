import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  createLocationIndexStore,
  type LocationIndexStore,
} from '@/store/locationIndexStore';

export type MapStores = {locationIndexStore: LocationIndexStore};

export function createMapStores(
  services: Services,
  core: CoreStores,
): MapStores {
  return {
    locationIndexStore: createLocationIndexStore(services, core.libraryStore),
  };
}
