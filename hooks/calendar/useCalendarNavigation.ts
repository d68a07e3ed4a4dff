import {useScrollToTop} from 'expo-router';
import {useRef, useState} from 'react';
import {useStore} from 'zustand';

import {LIBRARY_SCOPE} from '@/domain/assetScope';
import type {
  CalendarCell,
  CalendarSource,
} from '@/domain/calendar/calendarCells';
import {
  type AdjacentDays,
  findAdjacentDays,
  getPeriod,
  isInPeriod,
} from '@/domain/calendar/period';
import type {CalendarLevel} from '@/domain/calendarLevel';
import {type DayKey, getDayKey} from '@/domain/dayKey';
import {getDaySections} from '@/domain/daySections';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import type {LoadStatus} from '@/store/libraryStore';

export type Calendar = AdjacentDays & {
  source: CalendarSource;
  loadStatus: LoadStatus;
  level: CalendarLevel;
  todayKey: DayKey;
  /** The Day level shows the month of this day, and the Month level its year. */
  selectedDayKey: DayKey;
  selectLevel: (level: CalendarLevel) => void;
  /** Moves to the period of `dayKey` at the current level. */
  selectPeriod: (dayKey: DayKey) => void;
  /** Shows the period of `cell`, which has assets, at the finer `level`. */
  selectCell: (cell: CalendarCell, level: CalendarLevel) => void;
};

export function useCalendarNavigation(): Calendar {
  const {haptics} = useServices();
  const {deviceStore, viewPrefsStore} = useStores();
  const {assets, loadStatus} = useScopeAssets(LIBRARY_SCOPE);
  const todayKey = useStore(deviceStore, state => state.todayKey);
  const level = useStore(viewPrefsStore, state => state.values.calendarLevel);
  // Null follows todayKey past midnight.
  const [fixedDayKey, setFixedDayKey] = useState<DayKey | null>(null);
  const selectedDayKey = fixedDayKey ?? todayKey;
  const periodUnit = level === 'day' ? 'month' : 'year';

  // Pressing the selected tab returns to today.
  const tabPressTargetRef = useRef({scrollToTop: () => setFixedDayKey(null)});
  useScrollToTop(tabPressTargetRef);

  function selectLevel(calendarLevel: CalendarLevel): void {
    if (calendarLevel !== level) {
      haptics.playHaptic('selection');
      viewPrefsStore.getState().updateValues({calendarLevel});
    }
  }

  return {
    ...findAdjacentDays(
      getDaySections(assets),
      getPeriod(selectedDayKey, periodUnit),
      todayKey,
    ),
    source: {assets, isComplete: loadStatus === 'complete'},
    loadStatus,
    level,
    todayKey,
    selectedDayKey,
    selectLevel,
    selectPeriod: dayKey => {
      const isCurrent = isInPeriod(todayKey, getPeriod(dayKey, periodUnit));
      haptics.playHaptic('selection');
      setFixedDayKey(isCurrent ? null : dayKey);
    },
    selectCell: (cell, nextLevel) => {
      setFixedDayKey(getDayKey(cell.newestAssets[0].timeMs));
      selectLevel(nextLevel);
    },
  };
}
