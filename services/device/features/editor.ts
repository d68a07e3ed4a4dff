import {createImageEditor} from '@/services/device/createImageEditor';
import {renameTemporaryFile} from '@/services/device/renameTemporaryFile';
import type {EditorServices} from '@/services/features/editor';
import type {CoreServices} from '@/services/services';

export function createDeviceEditorServices(
  _core: CoreServices,
): EditorServices {
  return {imageEditor: createImageEditor(renameTemporaryFile)};
}
