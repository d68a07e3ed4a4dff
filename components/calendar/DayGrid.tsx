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
  narrow: 40,
  regular: 33,
  large: 46,
};

type DayGridProps = {calendar: Calendar; cellSize: DayCellSize};

/** The days of the selected month. */
export function DayGrid({calendar, cellSize}: DayGridProps): ReactNode {
  const {source, selectedDayKey, todayKey} = calendar;
  const {firstWeekday, locale} = useServices().deviceInfo;
  const {openDay} = useAssetNavigation();
  const minHeight = MIN_WEEK_HEIGHTS[cellSize] * useFontScale();
  const isNarrow = cellSize === 'narrow';
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];
  const month = getPeriod(selectedDayKey, 'month');
  const weeks = listWeeks(month, firstWeekday);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      <EmptyMonthNotice calendar={calendar} />
      <View aria-hidden style={[rowStyle, styles.weekdays]}>
        {weeks[0].map(dayKey => (
          <AppText
            key={dayKey}
            variant="overline"
            color="textSecondary"
            numberOfLines={1}
            isCentered
            style={styles.fill}
          >
            {formatDay(
              dayKey,
              isNarrow ? 'narrowWeekday' : 'shortWeekday',
              locale,
            )}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={[rowStyle, styles.fill, {minHeight}]}>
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
              <View key={dayKey} style={styles.fill} />
            ),
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  narrowContent: {gap: GRID_GAP, paddingHorizontal: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.xs},
  narrowRow: {gap: GRID_GAP},
  weekdays: {paddingBottom: 2},
  fill: {flex: 1},
});
