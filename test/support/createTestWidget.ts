import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';

/** The widget's publisher and storage on a fake clock, with no store running. */
export function createTestWidget(deviceOptions) {
  jest.useFakeTimers({now: new Date('2026-06-28T12:00:00')});
  const device = createTestDevice(deviceOptions);
  const services = createTestServices(device);
  return {...services.widgetPublisher, device, services};
}
