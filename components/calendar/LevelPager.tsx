import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {DayGrid} from '@/components/calendar/DayGrid';
import {EmptyMonthNotice} from '@/components/calendar/EmptyMonthNotice';
import {LevelPage} from '@/components/calendar/LevelPage';
import {MonthGrid} from '@/components/calendar/MonthGrid';
import {OnThisDayPanel} from '@/components/calendar/OnThisDayPanel';
import {OnThisDaySheet} from '@/components/calendar/OnThisDaySheet';
import {YearList} from '@/components/calendar/YearList';
import type {CalendarCell} from '@/domain/calendar/calendarCells';
import {getDayPageLayout} from '@/domain/calendar/calendarLayout';
import {CALENDAR_LEVELS, type CalendarLevel} from '@/domain/calendarLevel';
import type {Size} from '@/domain/geometry';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useLevelSwipe} from '@/hooks/calendar/useLevelSwipe';
import {useOnThisDay} from '@/hooks/calendar/useOnThisDay';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';

/** In pages. The rest of the spring is too slow to see. */
const MAX_SETTLED_OFFSET = 0.02;

type LevelPagerProps = {calendar: Calendar; pageSize: Size};

/** The Day, Month and Year pages, side by side. */
export function LevelPager({calendar, pageSize}: LevelPagerProps): ReactNode {
  const {source, level, selectedDayKey, todayKey, selectLevel, openCell} =
    calendar;
  const swipe = useLevelSwipe(level, pageSize.width, selectLevel);
  const {pageOffset, visibleLevels} = swipe;
  const {openDay} = useAssetNavigation();
  const onThisDay = useOnThisDay(source, todayKey);
  const {panelWidth, sheetHeight} = getDayPageLayout(pageSize);
  const gridProps = {source, selectedDayKey, pageSize};

  function drillDown(cell: CalendarCell, cellLevel: CalendarLevel): void {
    const levelIndex = CALENDAR_LEVELS.indexOf(cellLevel);
    // The second tap of a double tap lands on the page that is moving in.
    if (Math.abs(pageOffset.get() - levelIndex) > MAX_SETTLED_OFFSET) {
      return;
    }
    if (cellLevel === 'day') {
      openDay(cell.firstDayKey);
    } else {
      openCell(cell, CALENDAR_LEVELS[levelIndex - 1]);
    }
  }

  return (
    <>
      {visibleLevels.includes('day') && (
        <LevelPage
          level="day"
          swipe={swipe}
          overlay={
            panelWidth > 0 ? (
              <OnThisDayPanel content={onThisDay} width={panelWidth} />
            ) : (
              <OnThisDaySheet
                content={onThisDay}
                pageSize={pageSize}
                collapsedHeight={sheetHeight}
              />
            )
          }
        >
          <View
            style={[
              styles.fill,
              {marginRight: panelWidth, marginBottom: sheetHeight},
            ]}
          >
            <DayGrid
              source={source}
              selectedDayKey={selectedDayKey}
              todayKey={todayKey}
              onOpen={cell => drillDown(cell, 'day')}
            />
            <EmptyMonthNotice calendar={calendar} />
          </View>
        </LevelPage>
      )}
      {visibleLevels.includes('month') && (
        <LevelPage level="month" swipe={swipe}>
          <MonthGrid {...gridProps} onOpen={cell => drillDown(cell, 'month')} />
        </LevelPage>
      )}
      {visibleLevels.includes('year') && (
        <LevelPage level="year" swipe={swipe}>
          <YearList {...gridProps} onOpen={cell => drillDown(cell, 'year')} />
        </LevelPage>
      )}
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
