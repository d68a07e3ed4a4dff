import {type ReactNode, useState} from 'react';

import {DayPage} from '@/components/calendar/DayPage';
import {LevelPage} from '@/components/calendar/LevelPage';
import {MonthGrid} from '@/components/calendar/MonthGrid';
import {YearList} from '@/components/calendar/YearList';
import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import type {CalendarCell} from '@/domain/calendar/calendarCells';
import type {CalendarLevel} from '@/domain/calendarLevel';
import type {Size} from '@/domain/geometry';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useLevelSwipe} from '@/hooks/calendar/useLevelSwipe';

type LevelPagerProps = {calendar: Calendar; pageSize: Size};

/** The Day, Month and Year pages, side by side. */
export function LevelPager({calendar, pageSize}: LevelPagerProps): ReactNode {
  const {level, selectLevel, selectCell} = calendar;
  const swipe = useLevelSwipe(level, pageSize.width, selectLevel);
  const [openedCellCount, setOpenedCellCount] = useState(0);
  const pageProps = {calendar, pageSize};

  function openCell(cell: CalendarCell, nextLevel: CalendarLevel): void {
    setOpenedCellCount(count => count + 1);
    selectCell(cell, nextLevel);
  }

  return (
    <>
      {swipe.visibleLevels.includes('day') && (
        <DayPage {...pageProps} swipe={swipe} />
      )}
      {swipe.visibleLevels.includes('month') && (
        <LevelPage level="month" swipe={swipe}>
          <MonthGrid {...pageProps} onOpen={cell => openCell(cell, 'day')} />
        </LevelPage>
      )}
      {swipe.visibleLevels.includes('year') && (
        <LevelPage level="year" swipe={swipe}>
          <YearList {...pageProps} onOpen={cell => openCell(cell, 'month')} />
        </LevelPage>
      )}
      {openedCellCount > 0 && <DoubleTapGuard key={openedCellCount} />}
    </>
  );
}
