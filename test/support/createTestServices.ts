import {createFakeSystemServices} from '@/dev/fakes/createFakeSystemServices';
import {FakeVideoView} from '@/test/support/FakeVideoView';
import {createTestEditorServices} from '@/test/support/features/editor';
import {createTestImportServices} from '@/test/support/features/import';
import {createTestLockServices} from '@/test/support/features/lock';
import {createTestMapServices} from '@/test/support/features/map';
import {createTestOrganizeServices} from '@/test/support/features/organize';
import {createTestPreviewServices} from '@/test/support/features/preview';
import {createTestWidgetServices} from '@/test/support/features/widget';

export function createTestServices(device) {
  return {
    ...createFakeSystemServices(device),
    ...createTestPreviewServices(device),
    ...createTestEditorServices(device),
    ...createTestMapServices(device),
    ...createTestLockServices(device),
    ...createTestImportServices(device),
    ...createTestWidgetServices(device),
    ...createTestOrganizeServices(device),
    haptics: {playHaptic: jest.fn()},
    logger: {logError: jest.fn()},
    VideoView: FakeVideoView,
  };
}
