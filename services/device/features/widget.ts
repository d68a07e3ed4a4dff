import {createDeviceWidgetPublisher} from '@/services/device/createDeviceWidgetPublisher';
import type {WidgetServices} from '@/services/features/widget';
import type {CoreServices} from '@/services/services';

export function createDeviceWidgetServices(core: CoreServices): WidgetServices {
  return {widgetPublisher: createDeviceWidgetPublisher(core)};
}
