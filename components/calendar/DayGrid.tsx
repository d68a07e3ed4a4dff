import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {DayGridCell} from '@/components/calendar/DayGridCell';
import {EmptyMonthNotice} from '@/components/calendar/EmptyMonthNotice';
import {AppText} from '@/components/common/AppText';
import {GRID_GAP, SPACING} from '@/constants/theme';
import {buildCell, listWeeks} from '@/domain/calendar/calendarCells';
import type {DayCellSize} from '@/domain/calendar/dayPageLayout';
import {getPeriod, isInPeriod} from '@/domain/calendar/period';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useFontScale} from '@/hooks/useFontScale';
import {useServices} from '@/hooks/useServices';
import {formatDay} from '@/utils/dateFormat';

/** A day number above a count, at a font scale of 1. */
const MIN_WEEK_HEIGHTS: Record<DayCellSize, number> = {
  narrow: 36,
  regular: 33,
  large: 46,
};
const REGULAR_SPACING = {gap: SPACING.xs, paddingHorizontal: SPACING.md};
const NARROW_SPACING = {gap: GRID_GAP, paddingHorizontal: SPACING.xs};

type DayGridProps = {calendar: Calendar; cellSize: DayCellSize};

/** The days of the selected month. */
export function DayGrid({calendar, cellSize}: DayGridProps): ReactNode {
  const {source, selectedDayKey, todayKey} = calendar;
  const {firstWeekday, locale} = useServices().deviceInfo;
  const {openDay} = useAssetNavigation();
  const minHeight = MIN_WEEK_HEIGHTS[cellSize] * useFontScale();
  const isNarrow = cellSize === 'narrow';
  const spacing = isNarrow ? NARROW_SPACING : REGULAR_SPACING;
  const month = getPeriod(selectedDayKey, 'month');
  const weeks = listWeeks(month, firstWeekday);

  return (
    <>
      <View aria-hidden style={[styles.weekdays, spacing]}>
        {weeks[0].map(dayKey => (
          <AppText
            key={dayKey}
            variant="overline"
            color="textSecondary"
            numberOfLines={1}
            isCentered
            style={styles.column}
          >
            {formatDay(
              dayKey,
              isNarrow ? 'narrowWeekday' : 'shortWeekday',
              locale,
            )}
          </AppText>
        ))}
      </View>
      <ScrollView
        key={month.firstDayKey}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.weeks, spacing]}
      >
        <EmptyMonthNotice calendar={calendar} />
        {weeks.map(week => (
          <View
            key={week[0]}
            style={[styles.week, {gap: spacing.gap, minHeight}]}
          >
            {week.map(dayKey =>
              isInPeriod(dayKey, month) ? (
                <DayGridCell
                  key={dayKey}
                  cell={buildCell(source, getPeriod(dayKey, 'day'))}
                  size={cellSize}
                  isToday={dayKey === todayKey}
                  onOpen={() => openDay(dayKey)}
                />
              ) : (
                <View key={dayKey} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingTop: SPACING.sm, paddingBottom: 2},
  weeks: {flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  week: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
});
