import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type ImportStores = object;

export function createImportStores(
  _services: Services,
  _core: CoreStores,
): ImportStores {
  return {};
}
