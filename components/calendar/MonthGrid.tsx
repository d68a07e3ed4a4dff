import {chunk} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  PeriodCard,
  type PeriodCardSize,
} from '@/components/calendar/PeriodCard';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {
  buildMonthCells,
  type CalendarCell,
  type CalendarSource,
} from '@/domain/calendar/calendarCells';
import {getMonthColumnCount} from '@/domain/calendar/calendarLayout';
import type {DayKey} from '@/domain/dayKey';
import type {Size} from '@/domain/geometry';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';

export type CardGridProps = {
  source: CalendarSource;
  selectedDayKey: DayKey;
  pageSize: Size;
  onOpen: (cell: CalendarCell) => void;
};

const MIN_SMALL_COLUMN_WIDTH = 116;
const MIN_MEDIUM_COLUMN_WIDTH = 180;

function getCardSize(columnWidth: number): PeriodCardSize {
  if (columnWidth >= MIN_MEDIUM_COLUMN_WIDTH) {
    return 'medium';
  }
  return columnWidth >= MIN_SMALL_COLUMN_WIDTH ? 'small' : 'compact';
}

/** The months of the year that contains `selectedDayKey`. */
export function MonthGrid({
  source,
  selectedDayKey,
  pageSize,
  onOpen,
}: CardGridProps): ReactNode {
  const locale = useLocale();
  const columnCount = getMonthColumnCount(pageSize);
  const rows = chunk(buildMonthCells(source, selectedDayKey), columnCount);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {rows.map(cells => (
        <View key={cells[0].firstDayKey} style={styles.row}>
          {cells.map(cell => (
            <PeriodCard
              key={cell.firstDayKey}
              cell={cell}
              size={getCardSize(pageSize.width / columnCount)}
              label={formatDay(cell.firstDayKey, 'monthYear', locale)}
              title={formatDay(cell.firstDayKey, 'month', locale)}
              onOpen={() => onOpen(cell)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  row: {flex: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 84},
});
