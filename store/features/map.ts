import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type MapStores = object;

export function createMapStores(
  _services: Services,
  _core: CoreStores,
): MapStores {
  return {};
}
