import {createWidgetStorage} from '@/services/device/createWidgetStorage';
import {
  createWidgetPublisher,
  type WidgetPublisher,
  type WidgetPublisherServices,
} from '@/services/widgetPublisher';

export function createDeviceWidgetPublisher(
  services: WidgetPublisherServices,
): WidgetPublisher | null {
  const storage = createWidgetStorage();
  return storage && createWidgetPublisher(storage, services);
}
