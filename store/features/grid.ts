import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type GridStores = object;

export function createGridStores(
  _services: Services,
  _core: CoreStores,
): GridStores {
  return {};
}
