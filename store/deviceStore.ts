import {createStore, type StoreApi} from 'zustand/vanilla';

import {type DayKey, getDayKey} from '@/domain/dayKey';
import type {Services} from '@/services/services';

export type DeviceStore = StoreApi<{
  isOnline: boolean;
  isForeground: boolean;
  fontScale: number;
  todayKey: DayKey;
  refreshNetworkState: () => Promise<void>;
  restoreState: () => Promise<void>;
  startSync: () => void;
}>;

/** Polling also follows a clock that is changed while the app is open. */
const DATE_POLL_INTERVAL_MS = 15_000;

export function createDeviceStore({
  accessibility,
  network,
  appLifecycle,
  logger,
}: Pick<
  Services,
  'accessibility' | 'network' | 'appLifecycle' | 'logger'
>): DeviceStore {
  return createStore(set => {
    async function refreshNetworkState(): Promise<void> {
      try {
        set({isOnline: await network.isOnline()});
      } catch (error) {
        logger.logError('Failed to read the network state', error);
      }
    }

    function refreshToday(): void {
      set({todayKey: getDayKey(Date.now())});
    }

    function setForeground(isForeground: boolean): void {
      set({isForeground});
      if (isForeground) {
        refreshToday();
        // Android reports a backgrounded app as offline.
        void refreshNetworkState();
      }
    }

    return {
      isOnline: true,
      isForeground: true,
      fontScale: accessibility.getFontScale(),
      todayKey: getDayKey(Date.now()),
      refreshNetworkState,
      restoreState: refreshNetworkState,
      startSync: () => {
        setInterval(refreshToday, DATE_POLL_INTERVAL_MS);
        network.subscribeToState(isOnline => set({isOnline}));
        appLifecycle.subscribeToForeground(setForeground);
        accessibility.subscribeToFontScale(fontScale => set({fontScale}));
      },
    };
  });
}
