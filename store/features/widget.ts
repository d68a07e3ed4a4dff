import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';

export type WidgetStores = object;

export function createWidgetStores(
  _services: Services,
  _core: CoreStores,
): WidgetStores {
  return {};
}
