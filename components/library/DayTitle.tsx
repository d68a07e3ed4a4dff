import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import type {DayKey} from '@/domain/dayKey';
import {DAY_HEADER_HEIGHT} from '@/domain/grid/gridLayout';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatDay} from '@/utils/dateFormat';
import {formatDayTitle} from '@/utils/gridLabels';

/** The largest text that fits the fixed height of a day header. */
export const MAX_HEADER_FONT_SCALE = 1.6;

export function DayTitle({dayKey}: {dayKey: DayKey}): ReactNode {
  const {deviceStore} = useStores();
  const locale = useLocale();
  const todayKey = useStore(deviceStore, state => state.todayKey);

  return (
    <View style={styles.container}>
      <View style={styles.date}>
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {formatDayTitle(dayKey, todayKey, locale)}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.weekday}
      >
        {formatDay(dayKey, 'weekday', locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A weekday that does not fit wraps out of view instead of being truncated.
  container: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    height: DAY_HEADER_HEIGHT,
    overflow: 'hidden',
  },
  date: {maxWidth: '100%', height: DAY_HEADER_HEIGHT, justifyContent: 'center'},
  // The top margin aligns the baseline with the date's.
  weekday: {marginTop: 1},
});
