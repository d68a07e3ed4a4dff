import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {useIsWiderThanWindow} from '@/hooks/useIsWiderThanWindow';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatNumber} from '@/utils/numberFormat';

type CountTile = {label: string; count: number; isError?: boolean};

/** A longer number does not fit a third of a narrow window at title size. */
const MAX_TITLE_SIZE_COUNT = 999;
/** The window width that three tiles in a row need at a font scale of 1. */
const MIN_ROW_WINDOW_WIDTH = 300;

/** Tiles in a row, or stacked where large text needs the width. */
export function CountTiles({tiles}: {tiles: readonly CountTile[]}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const isStacked = useIsWiderThanWindow(MIN_ROW_WINDOW_WIDTH);
  const hasLongCount = tiles.some(tile => tile.count > MAX_TITLE_SIZE_COUNT);

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {tiles.map(({label, count, isError}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatNumber(count, locale)}`}
          style={[
            styles.tile,
            isStacked ? styles.stackedTile : styles.rowTile,
            {backgroundColor: colors.cardBackground},
          ]}
        >
          <AppText
            variant={hasLongCount || isStacked ? 'heading' : 'title'}
            color={isError && count > 0 ? 'destructive' : 'textPrimary'}
            style={styles.count}
          >
            {formatNumber(count, locale)}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  stack: {gap: SPACING.sm},
  tile: {alignItems: 'center', borderRadius: RADIUS.card},
  rowTile: {flex: 1, paddingVertical: 10},
  stackedTile: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  count: {fontVariant: ['tabular-nums']},
});
