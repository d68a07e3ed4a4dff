import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PeriodCell} from '@/components/calendar/PeriodCell';
import {AppText} from '@/components/common/AppText';
import {RADIUS} from '@/constants/theme';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import {getCalendarDate} from '@/domain/dayKey';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';
import {formatNumber} from '@/utils/numberFormat';

type DayCellProps = {
  cell: CalendarCell;
  isToday: boolean;
  isLarge: boolean;
  onOpen: (cell: CalendarCell) => void;
};

export function DayGridCell({
  cell,
  isToday,
  isLarge,
  onOpen,
}: DayCellProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {firstDayKey: dayKey, assetCount} = cell;

  return (
    <View testID={isToday ? 'today-cell' : undefined} style={styles.container}>
      {isToday && <View style={[styles.ring, {borderColor: colors.accent}]} />}
      <PeriodCell
        cell={cell}
        label={formatDay(dayKey, 'long', locale)}
        peekTitle={formatDay(dayKey, 'weekdayMonthDay', locale)}
        isThumbnailSized={!isLarge}
        onOpen={() => onOpen(cell)}
        style={styles.cell}
      >
        {hasCover(cell) && (
          <View
            style={[
              styles.vignette,
              {
                boxShadow: `0 0 ${isLarge ? '36px 38px' : '22px 27px'} ${colors.mediaOverlay}`,
              },
            ]}
          />
        )}
        <AppText
          variant={isLarge ? 'subheading' : 'control'}
          color={hasCover(cell) ? 'textOnMedia' : 'textSecondary'}
          maxFontSizeMultiplier={isLarge ? 2 : 1.25}
          style={[styles.dayNumber, isLarge && styles.largeDayNumber]}
        >
          {formatNumber(getCalendarDate(dayKey).day, locale)}
        </AppText>
        {assetCount !== null && assetCount > 0 && (
          <View
            style={[
              styles.badge,
              isLarge && styles.largeBadge,
              {backgroundColor: colors.mediaOverlay},
            ]}
          >
            <AppText
              variant={isLarge ? 'control' : 'labelStrong'}
              color="textOnMedia"
              maxFontSizeMultiplier={isLarge ? 2 : 1.15}
              style={!isLarge && assetCount >= 1000 && styles.longCount}
            >
              {formatNumber(assetCount, locale)}
            </AppText>
          </View>
        )}
      </PeriodCell>
    </View>
  );
}

const RING_OFFSET = 3;

const styles = StyleSheet.create({
  container: {flex: 1},
  cell: {borderRadius: RADIUS.cell},
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: RADIUS.cell + RING_OFFSET,
    borderCurve: 'continuous',
  },
  // Only its shadow is inside the cell, and darkens the corner behind the number.
  vignette: {position: 'absolute', top: -1, left: -1, width: 1, height: 1},
  dayNumber: {position: 'absolute', top: 3, left: 6},
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    alignItems: 'center',
    minWidth: 15,
    paddingHorizontal: 4,
    paddingVertical: 0.5,
    borderRadius: RADIUS.round,
  },
  longCount: {fontSize: 9, letterSpacing: -0.3},
  largeDayNumber: {margin: 4},
  largeBadge: {
    minWidth: 21,
    margin: 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
