import {createTestImageEditor} from '@/test/support/createTestImageEditor';

export function createTestEditorServices(device) {
  return {imageEditor: createTestImageEditor(device)};
}
