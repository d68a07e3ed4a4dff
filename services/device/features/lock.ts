import type {LockServices} from '@/services/features/lock';
import type {CoreServices} from '@/services/services';

export function createDeviceLockServices(_core: CoreServices): LockServices {
  return {};
}
