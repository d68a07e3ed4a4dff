import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {DayGridCell} from '@/components/calendar/DayGridCell';
import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import {
  buildCell,
  type CalendarCell,
  type CalendarSource,
  listWeeks,
} from '@/domain/calendar/calendarCells';
import {getPeriod, isInPeriod} from '@/domain/calendar/period';
import type {DayKey} from '@/domain/dayKey';
import {useServices} from '@/hooks/useServices';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDay} from '@/utils/dateFormat';

type DayGridProps = {
  source: CalendarSource;
  selectedDayKey: DayKey;
  todayKey: DayKey;
  onOpen: (cell: CalendarCell) => void;
};

/** The days of the month that contains `selectedDayKey`. */
export function DayGrid({
  source,
  selectedDayKey,
  todayKey,
  onOpen,
}: DayGridProps): ReactNode {
  const {firstWeekday, locale} = useServices().deviceInfo;
  const {isWide, isShort} = useWindowLayout();
  const month = getPeriod(selectedDayKey, 'month');
  const weeks = listWeeks(month, firstWeekday);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(dayKey => (
          <AppText
            key={dayKey}
            variant="overline"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
            isCentered
            style={styles.column}
          >
            {formatDay(dayKey, 'shortWeekday', locale)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(dayKey =>
            isInPeriod(dayKey, month) ? (
              <DayGridCell
                key={dayKey}
                cell={buildCell(source, getPeriod(dayKey, 'day'))}
                isToday={dayKey === todayKey}
                isLarge={isWide && !isShort}
                onOpen={onOpen}
              />
            ) : (
              <View key={dayKey} style={styles.column} />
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
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
  weekdays: {flexDirection: 'row', gap: SPACING.xs, paddingBottom: 2},
  week: {flex: 1, flexDirection: 'row', gap: SPACING.xs, minHeight: 33},
  column: {flex: 1},
});
