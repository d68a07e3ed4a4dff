import type {WidgetServices} from '@/services/features/widget';
import type {CoreServices} from '@/services/services';

export function createDeviceWidgetServices(
  _core: CoreServices,
): WidgetServices {
  return {};
}
