import type {MapServices} from '@/services/features/map';
import type {CoreServices} from '@/services/services';

export function createDeviceMapServices(_core: CoreServices): MapServices {
  return {};
}
