import {isEqual} from 'es-toolkit/predicate';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Asset} from '@/domain/asset';
import {selectWidgetAssets} from '@/domain/widget/widgetAssets';
import type {Services} from '@/services/services';
import type {LibraryStore} from '@/store/libraryStore';

export type WidgetStore = StoreApi<{
  /** The assets last sent to the widget; null until the library has loaded. */
  widgetAssets: readonly Asset[] | null;
  /** Publishes even unchanged assets, which retries a failed thumbnail. */
  refreshWidget: () => void;
  startSync: () => void;
}>;

export function createWidgetStore(
  {
    widgetPublisher,
    appLifecycle,
    logger,
  }: Pick<Services, 'widgetPublisher' | 'appLifecycle' | 'logger'>,
  libraryStore: LibraryStore,
): WidgetStore {
  return createStore((set, get) => {
    function selectCurrentAssets(): readonly Asset[] {
      const {collection} = libraryStore.getState();
      return selectWidgetAssets(collection.assets, Date.now());
    }

    function refreshWidget(): void {
      // An incomplete collection would clear the widget at every launch.
      if (libraryStore.getState().loadStatus === 'loading') {
        return;
      }
      const widgetAssets = selectCurrentAssets();
      set({widgetAssets});
      widgetPublisher
        ?.publishAssets(widgetAssets)
        .catch((error: unknown) =>
          logger.logError(
            `Failed to refresh the widget, assetCount=${widgetAssets.length}`,
            error,
          ),
        );
    }

    return {
      widgetAssets: null,
      refreshWidget,
      startSync: () => {
        refreshWidget();
        libraryStore.subscribe(() => {
          if (!isEqual(selectCurrentAssets(), get().widgetAssets)) {
            refreshWidget();
          }
        });
        appLifecycle.subscribeToForeground(isForeground => {
          if (isForeground) {
            refreshWidget();
          }
        });
      },
    };
  });
}
