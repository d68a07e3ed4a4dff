import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type LockStores = object;

export function createLockStores(
  _services: Services,
  _core: CoreStores,
): LockStores {
  return {};
}
