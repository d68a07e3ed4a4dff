import {createFakeSystemServices} from '@/dev/fakes/createFakeSystemServices';
import {createFakeMap} from '@/test/FakeMap';
import {createTestImageEditor} from '@/test/support/createTestImageEditor';
import {FakeVideoView} from '@/test/support/FakeVideoView';

export function createTestServices(device) {
  return {
    ...createFakeSystemServices(device),
    haptics: {playHaptic: jest.fn()},
    imageEditor: createTestImageEditor(device),
    logger: {logError: jest.fn()},
    MapView: createFakeMap(device),
    VideoView: FakeVideoView,
  };
}
