import type {OrganizeServices} from '@/services/features/organize';
import type {CoreServices} from '@/services/services';

export function createDeviceOrganizeServices(
  _core: CoreServices,
): OrganizeServices {
  return {};
}
