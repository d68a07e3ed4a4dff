import type {Services} from '@/services/services';

import {createBrowserVideoView} from '@/dev/browser/createBrowserVideoView';
import {createFakeSystemServices} from '@/dev/fakes/createFakeSystemServices';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import {createFakeEditorServices} from '@/dev/features/editor';
import {createFakeImportServices} from '@/dev/features/import';
import {createFakeLockServices} from '@/dev/features/lock';
import {createFakeMapServices} from '@/dev/features/map';
import {createFakeOrganizeServices} from '@/dev/features/organize';
import {createFakePreviewServices} from '@/dev/features/preview';
import {createFakeWidgetServices} from '@/dev/features/widget';

export function createFakeServices(device: FakeDevice): Services {
  return {
    ...createFakeSystemServices(device),
    ...createFakePreviewServices(device),
    ...createFakeEditorServices(device),
    ...createFakeMapServices(device),
    ...createFakeLockServices(device),
    ...createFakeImportServices(device),
    ...createFakeWidgetServices(device),
    ...createFakeOrganizeServices(device),
    // The app has handled these errors; console.error would cover it with LogBox.
    logger: {logError: (message, error) => console.info(message, error)},
    VideoView: createBrowserVideoView(device),
  };
}
