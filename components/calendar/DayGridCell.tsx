import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {DayCountBadge} from '@/components/calendar/DayCountBadge';
import {PeriodCell} from '@/components/calendar/PeriodCell';
import {AppText} from '@/components/common/AppText';
import {RADIUS} from '@/constants/theme';
import {type CalendarCell, hasCover} from '@/domain/calendar/calendarCells';
import type {DayCellSize} from '@/domain/calendar/dayPageLayout';
import {getCalendarDate} from '@/domain/dayKey';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';
import {formatNumber} from '@/utils/numberFormat';

const RING_OFFSET = 3;
/** `spread` is for a font scale of 1. */
const VIGNETTE_SHADOWS = {
  narrow: {blur: 14, spread: 19},
  regular: {blur: 22, spread: 27},
  large: {blur: 36, spread: 38},
};

type DayGridCellProps = {
  cell: CalendarCell;
  size: DayCellSize;
  isToday: boolean;
  onOpen: () => void;
};

export function DayGridCell({
  cell,
  size,
  isToday,
  onOpen,
}: DayGridCellProps): ReactNode {
  const {colors} = useTheme();
  const fontScale = useFontScale();
  const locale = useLocale();
  const {firstDayKey: dayKey, assetCount} = cell;
  const {blur, spread} = VIGNETTE_SHADOWS[size];
  const boxShadow = `0 0 ${blur}px ${spread * fontScale}px ${colors.mediaOverlay}`;

  return (
    <View
      testID={isToday ? 'today-cell' : undefined}
      style={[styles.container, isToday && styles.today]}
    >
      {isToday && <View style={[styles.ring, {borderColor: colors.accent}]} />}
      <PeriodCell
        cell={cell}
        label={formatDay(dayKey, 'long', locale)}
        peekTitle={formatDay(dayKey, 'weekdayMonthDay', locale)}
        isThumbnailSized={size !== 'large'}
        onOpen={onOpen}
        style={styles.cell}
      >
        {hasCover(cell) && (
          <View
            style={[
              styles.vignette,
              size === 'narrow' && styles.narrowVignette,
              {boxShadow},
            ]}
          />
        )}
        <AppText
          variant={size === 'large' ? 'subheading' : 'control'}
          color={hasCover(cell) ? 'textOnMedia' : 'textSecondary'}
          style={dayNumberStyles[size]}
        >
          {formatNumber(getCalendarDate(dayKey).day, locale)}
        </AppText>
        {assetCount !== null && assetCount > 0 && (
          <DayCountBadge assetCount={assetCount} cellSize={size} />
        )}
      </PeriodCell>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  // The ring overlaps the adjacent cells of a narrow grid.
  today: {zIndex: 1},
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
  narrowVignette: {width: '100%'},
});

const dayNumberStyles = StyleSheet.create({
  narrow: {marginTop: 1, textAlign: 'center'},
  regular: {marginTop: 3, marginLeft: 6},
  large: {marginTop: 7, marginLeft: 10},
});
