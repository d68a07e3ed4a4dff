import {FlashList} from '@shopify/flash-list';
import {range} from 'es-toolkit/math';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CardGridProps} from '@/components/calendar/MonthGrid';
import {PeriodCard} from '@/components/calendar/PeriodCard';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {buildYearCells} from '@/domain/calendar/calendarCells';
import {getMaxTopIndex, getYearListLayout} from '@/domain/calendar/cardLayout';
import {isInPeriod} from '@/domain/calendar/period';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';

const CARD_PADDING = 5;

/** A card for each year that has assets, newest first. */
export function YearList({
  calendar: {source, selectedDayKey},
  pageSize,
  onOpen,
}: CardGridProps): ReactNode {
  const locale = useLocale();
  const layout = getYearListLayout(pageSize, useFontScale());
  const {columnCount, rowHeight, visibleCardCount} = layout;
  const cells = buildYearCells(source);
  const skeletons = source.isComplete
    ? []
    : range(visibleCardCount + columnCount).map(() => null);
  const selectedIndex = cells.findIndex(cell =>
    isInPeriod(selectedDayKey, cell),
  );
  // The card that stays in the top row when the layout changes.
  const [anchorIndex, setAnchorIndex] = useState(
    selectedIndex >= visibleCardCount ? selectedIndex : 0,
  );
  // FlashList throws past the last index, and omits the rows above an index
  // that it cannot scroll to.
  const initialIndex = Math.min(
    anchorIndex,
    getMaxTopIndex(cells.length, layout),
  );

  function updateAnchor(scrollOffset: number): void {
    const rowIndex = Math.round(scrollOffset / rowHeight);
    if (rowIndex !== Math.floor(anchorIndex / columnCount)) {
      setAnchorIndex(rowIndex * columnCount);
    }
  }

  return (
    <FlashList
      // FlashList keeps stale row heights, so each layout gets a new list.
      key={`${columnCount}x${rowHeight}`}
      data={[...cells, ...skeletons]}
      numColumns={columnCount}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      maintainVisibleContentPosition={{disabled: true}}
      onScroll={event => updateAnchor(event.nativeEvent.contentOffset.y)}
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
