import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS} from '@/constants/theme';
import type {DayCellSize} from '@/domain/calendar/dayPageLayout';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatNarrowCellCount} from '@/utils/calendarLabels';
import {formatNumber} from '@/utils/numberFormat';

/** At a font scale of 1. */
const MIN_WIDTHS: Record<DayCellSize, number> = {
  narrow: 16,
  regular: 15,
  large: 21,
};
const MAX_REGULAR_LABEL_LENGTH = 3;

type DayCountBadgeProps = {assetCount: number; cellSize: DayCellSize};

/** The count in the corner of a day cell. */
export function DayCountBadge({
  assetCount,
  cellSize,
}: DayCountBadgeProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const minWidth = MIN_WIDTHS[cellSize] * useFontScale();
  const isNarrow = cellSize === 'narrow';
  const label = isNarrow
    ? formatNarrowCellCount(assetCount, locale)
    : formatNumber(assetCount, locale);
  const isLabelLong =
    cellSize === 'regular' && label.length > MAX_REGULAR_LABEL_LENGTH;

  return (
    <View
      style={[
        styles.badge,
        styles[cellSize],
        {minWidth, backgroundColor: colors.mediaOverlay},
      ]}
    >
      <AppText
        variant={cellSize === 'large' ? 'control' : 'labelStrong'}
        color="textOnMedia"
        style={[
          isNarrow && styles.narrowLabel,
          isLabelLong && styles.longLabel,
        ]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', alignItems: 'center'},
  narrow: {
    right: 0,
    bottom: 0,
    paddingHorizontal: 1,
    borderTopLeftRadius: RADIUS.cell,
  },
  regular: {
    right: 3,
    bottom: 3,
    paddingHorizontal: 4,
    paddingVertical: 0.5,
    borderRadius: RADIUS.round,
  },
  large: {
    right: 7,
    bottom: 7,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
  narrowLabel: {letterSpacing: -0.5},
  longLabel: {fontSize: 9, letterSpacing: -0.3},
});
