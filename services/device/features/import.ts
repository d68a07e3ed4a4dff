import type {ImportServices} from '@/services/features/import';
import type {CoreServices} from '@/services/services';

export function createDeviceImportServices(
  _core: CoreServices,
): ImportServices {
  return {};
}
