import {createWidgetPublisher} from '@/services/widgetPublisher';

import {createFakeWidgetStorage} from '@/dev/fakes/createFakeWidgetStorage';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';

/** Services whose widget storage a test can read, on a fake clock. */
export function createTestWidget(deviceOptions) {
  jest.useFakeTimers({now: new Date('2026-06-28T12:00:00')});
  const device = createTestDevice(deviceOptions);
  const storage = createFakeWidgetStorage(device);
  const services = createTestServices(device);
  services.widgetPublisher = createWidgetPublisher(storage, services);
  return {
    device,
    storage,
    services,
    publishAssets: services.widgetPublisher.publishAssets,
  };
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}
