import type {EditorServices} from '@/services/features/editor';

import {createBrowserImageEditor} from '@/dev/browser/createBrowserImageEditor';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeEditorServices(device: FakeDevice): EditorServices {
  return {imageEditor: createBrowserImageEditor(device)};
}
