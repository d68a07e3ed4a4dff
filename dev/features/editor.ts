import type {EditorServices} from '@/services/features/editor';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeEditorServices(_device: FakeDevice): EditorServices {
  return {};
}
