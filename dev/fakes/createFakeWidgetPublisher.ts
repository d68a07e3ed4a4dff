import {noop} from 'es-toolkit/function';

import {createFakeAssetReader} from '@/dev/fakes/createFakeAssetReader';
import {
  createFakeWidgetStorage,
  type FakeWidgetStorage,
} from '@/dev/fakes/createFakeWidgetStorage';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import {
  createWidgetPublisher,
  type WidgetPublisher,
} from '@/services/widgetPublisher';

/** The app's own publisher, on a fake app group container. */
export function createFakeWidgetPublisher(
  device: FakeDevice,
): (WidgetPublisher & {storage: FakeWidgetStorage}) | null {
  if (device.info.platform === 'android') {
    return null;
  }
  const storage = createFakeWidgetStorage(device);
  const publisher = createWidgetPublisher(storage, {
    assetReader: createFakeAssetReader(device),
    deviceInfo: device.info,
    logger: {logError: noop},
  });
  return {...publisher, storage};
}
