import {createBrowserImageEditor} from '@/dev/browser/createBrowserImageEditor';
import {createBrowserVideoView} from '@/dev/browser/createBrowserVideoView';
import {createBrowserMapView} from '@/dev/browser/map/createBrowserMapView';
import {createFakeSystemServices} from '@/dev/fakes/createFakeSystemServices';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {Services} from '@/services/services';

export function createFakeServices(device: FakeDevice): Services {
  const systemServices = createFakeSystemServices(device);

  return {
    ...systemServices,
    imageEditor: createBrowserImageEditor(device),
    // The app has handled these errors; console.error would cover it with LogBox.
    logger: {logError: (message, error) => console.info(message, error)},
    MapView: createBrowserMapView(device),
    VideoView: createBrowserVideoView(device, systemServices.assetReader),
  };
}
