import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {createWidgetStore, type WidgetStore} from '@/store/widgetStore';

export type WidgetStores = {widgetStore: WidgetStore};

export function createWidgetStores(
  services: Services,
  core: CoreStores,
): WidgetStores {
  return {widgetStore: createWidgetStore(services, core.libraryStore)};
}
