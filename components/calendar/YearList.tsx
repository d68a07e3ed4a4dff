import {FlashList} from '@shopify/flash-list';
import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardGridProps} from '@/components/calendar/MonthGrid';
import {PeriodCard} from '@/components/calendar/PeriodCard';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {buildYearCells} from '@/domain/calendar/calendarCells';
import {isInPeriod} from '@/domain/calendar/period';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';

const MAX_COLUMN_WIDTH = 520;
const CARD_PADDING = 5;
const MIN_ROW_HEIGHT = 160;
const VISIBLE_ROW_COUNT = 3.3;

/** A card for each year that has assets, newest first. */
export function YearList({
  source,
  selectedDayKey,
  pageSize,
  onOpen,
}: CardGridProps): ReactNode {
  const locale = useLocale();
  const columnCount = Math.ceil(pageSize.width / MAX_COLUMN_WIDTH);
  const rowHeight = Math.max(
    Math.round(pageSize.height / VISIBLE_ROW_COUNT),
    MIN_ROW_HEIGHT,
  );
  const cells = buildYearCells(source);
  const visibleCardCount =
    Math.max(Math.floor(pageSize.height / rowHeight), 1) * columnCount;
  const skeletons = source.isComplete
    ? []
    : range(visibleCardCount).map(() => null);
  const selectedIndex = cells.findIndex(cell =>
    isInPeriod(selectedDayKey, cell),
  );

  return (
    <FlashList
      data={[...cells, ...skeletons]}
      numColumns={columnCount}
      initialScrollIndex={
        selectedIndex >= visibleCardCount ? selectedIndex : undefined
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      renderItem={({item: cell}) => (
        <View style={{height: rowHeight, padding: CARD_PADDING}}>
          {cell ? (
            <PeriodCard
              cell={cell}
              size="large"
              label={formatDay(cell.firstDayKey, 'year', locale)}
              title={formatDay(cell.firstDayKey, 'year', locale)}
              onOpen={() => onOpen(cell)}
            />
          ) : (
            <Skeleton style={styles.skeleton} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN - CARD_PADDING,
    paddingTop: SPACING.sm - CARD_PADDING,
    paddingBottom: SCREEN_MARGIN - CARD_PADDING,
  },
  skeleton: {flex: 1, borderRadius: RADIUS.card},
});
