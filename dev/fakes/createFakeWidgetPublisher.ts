import {
  createWidgetPublisher,
  type WidgetPublisher,
} from '@/services/widgetPublisher';
import {noop} from 'es-toolkit/function';

import {createFakeAssetReader} from '@/dev/fakes/createFakeAssetReader';
import {createFakeWidgetStorage} from '@/dev/fakes/createFakeWidgetStorage';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

/** The app's own publisher, on a fake app group container. */
export function createFakeWidgetPublisher(
  device: FakeDevice,
): WidgetPublisher | null {
  if (device.info.platform === 'android') {
    return null;
  }
  return createWidgetPublisher(createFakeWidgetStorage(device), {
    assetReader: createFakeAssetReader(device),
    deviceInfo: device.info,
    logger: {logError: noop},
  });
}
