import {createStore, type StoreApi} from 'zustand/vanilla';

import type {DayKey} from '@/domain/dayKey';

export type DateIndexStore = StoreApi<{
  /**
   * `idle` shows the years, `scrolling` adds the current month and day, and
   * `expanded` adds a column of months and one of days.
   */
  mode: 'idle' | 'scrolling' | 'expanded';
  /** The day that the index marks; null for the newest. */
  dayKey: DayKey | null;
  reportScroll: (dayKey: DayKey | null) => void;
  /** Expands the index on `dayKey` until it is released or collapsed. */
  expandIndex: (dayKey: DayKey) => void;
  /** Leaves the columns open for long enough to tap a month or a day. */
  releaseIndex: () => void;
  collapseIndex: () => void;
}>;

const SCROLLING_TIMEOUT_MS = 1_200;
const EXPANDED_TIMEOUT_MS = 3_000;

/** Each grid creates its own, so that scrolling renders only its date index. */
export function createDateIndexStore(): DateIndexStore {
  return createStore((set, get) => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function collapseIndex(): void {
      clearTimeout(timeoutId);
      set({mode: 'idle'});
    }

    function scheduleCollapse(timeoutMs: number): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(collapseIndex, timeoutMs);
    }

    return {
      mode: 'idle',
      dayKey: null,
      reportScroll: dayKey => {
        // Scroll events lag behind a jump, and the last days never reach the top.
        if (get().mode !== 'expanded') {
          set({mode: 'scrolling', dayKey});
          scheduleCollapse(SCROLLING_TIMEOUT_MS);
        }
      },
      expandIndex: dayKey => {
        clearTimeout(timeoutId);
        set({mode: 'expanded', dayKey});
      },
      releaseIndex: () => scheduleCollapse(EXPANDED_TIMEOUT_MS),
      collapseIndex,
    };
  });
}
