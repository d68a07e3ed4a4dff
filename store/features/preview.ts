import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type PreviewStores = object;

export function createPreviewStores(
  _services: Services,
  _core: CoreStores,
): PreviewStores {
  return {};
}
