import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatNumber} from '@/utils/numberFormat';

type CountTile = {label: string; count: number; isError?: boolean};

/** A longer number does not fit a third of a narrow window at title size. */
const MAX_TITLE_SIZE_COUNT = 999;

export function CountTiles({tiles}: {tiles: readonly CountTile[]}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const hasLongCount = tiles.some(tile => tile.count > MAX_TITLE_SIZE_COUNT);

  return (
    <View style={styles.row}>
      {tiles.map(({label, count, isError}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatNumber(count, locale)}`}
          style={[styles.tile, {backgroundColor: colors.cardBackground}]}
        >
          <AppText
            variant={hasLongCount ? 'heading' : 'title'}
            color={isError && count > 0 ? 'destructive' : 'textPrimary'}
            maxFontSizeMultiplier={1.2}
            style={styles.count}
          >
            {formatNumber(count, locale)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  count: {fontVariant: ['tabular-nums']},
});
