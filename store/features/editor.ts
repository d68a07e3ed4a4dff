import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type EditorStores = object;

export function createEditorStores(
  _services: Services,
  _core: CoreStores,
): EditorStores {
  return {};
}
