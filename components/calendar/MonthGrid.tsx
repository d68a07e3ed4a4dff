import {chunk} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {PeriodCard} from '@/components/calendar/PeriodCard';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {
  buildMonthCells,
  type CalendarCell,
} from '@/domain/calendar/calendarCells';
import {CARD_GAP, getMonthGridLayout} from '@/domain/calendar/cardLayout';
import type {Size} from '@/domain/geometry';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';

export type CardGridProps = {
  calendar: Calendar;
  pageSize: Size;
  onOpen: (cell: CalendarCell) => void;
};

/** At a font scale of 1. */
const MIN_ROW_HEIGHT = 84;

/** The months of the year that contains `selectedDayKey`. */
export function MonthGrid({
  calendar: {source, selectedDayKey},
  pageSize,
  onOpen,
}: CardGridProps): ReactNode {
  const locale = useLocale();
  const fontScale = useFontScale();
  const {columnCount, cardSize} = getMonthGridLayout(pageSize, fontScale);
  const rows = chunk(buildMonthCells(source, selectedDayKey), columnCount);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {rows.map(cells => (
        <View
          key={cells[0].firstDayKey}
          style={[styles.row, {minHeight: MIN_ROW_HEIGHT * fontScale}]}
        >
          {cells.map(cell => (
            <PeriodCard
              key={cell.firstDayKey}
              cell={cell}
              size={cardSize}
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
    gap: CARD_GAP,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  row: {flex: 1, flexDirection: 'row', gap: CARD_GAP},
});
