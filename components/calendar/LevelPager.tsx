import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {DayGrid} from '@/components/calendar/DayGrid';
import {EmptyMonthNotice} from '@/components/calendar/EmptyMonthNotice';
import {LevelPage} from '@/components/calendar/LevelPage';
import {MonthGrid} from '@/components/calendar/MonthGrid';
import {OnThisDayPanel} from '@/components/calendar/OnThisDayPanel';
import {OnThisDaySheet} from '@/components/calendar/OnThisDaySheet';
import {YearList} from '@/components/calendar/YearList';
import {getDayPageLayout} from '@/domain/calendar/calendarLayout';
import type {Size} from '@/domain/geometry';
import type {Calendar} from '@/hooks/calendar/useCalendar';
import {useLevelSwipe} from '@/hooks/calendar/useLevelSwipe';
import {useOnThisDay} from '@/hooks/calendar/useOnThisDay';

type LevelPagerProps = {calendar: Calendar; pageSize: Size};

/** The Day, Month and Year pages, side by side. */
export function LevelPager({calendar, pageSize}: LevelPagerProps): ReactNode {
  const {source, level, selectedDayKey, todayKey, selectLevel, openCell} =
    calendar;
  const swipe = useLevelSwipe(level, pageSize.width, selectLevel);
  const onThisDay = useOnThisDay(source, todayKey);
  const {panelWidth, sheetHeight} = getDayPageLayout(pageSize);
  const gridProps = {source, selectedDayKey, pageSize};

  return (
    <>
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
          />
          <EmptyMonthNotice calendar={calendar} />
        </View>
      </LevelPage>
      <LevelPage level="month" swipe={swipe}>
        <MonthGrid {...gridProps} onOpen={cell => openCell(cell, 'day')} />
      </LevelPage>
      <LevelPage level="year" swipe={swipe}>
        <YearList {...gridProps} onOpen={cell => openCell(cell, 'month')} />
      </LevelPage>
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
