import type {EditorServices} from '@/services/features/editor';
import type {CoreServices} from '@/services/services';

export function createDeviceEditorServices(
  _core: CoreServices,
): EditorServices {
  return {};
}
