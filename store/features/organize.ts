import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type OrganizeStores = object;

export function createOrganizeStores(
  _services: Services,
  _core: CoreStores,
): OrganizeStores {
  return {};
}
