import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import type {DayKey} from '@/domain/dayKey';
import {useIsGridCompact} from '@/hooks/library/useIsGridCompact';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatDay} from '@/utils/dateFormat';
import {formatDayTitle} from '@/utils/gridLabels';

type DayTitleProps = {dayKey: DayKey; height: number};

export function DayTitle({dayKey, height}: DayTitleProps): ReactNode {
  const {deviceStore} = useStores();
  const locale = useLocale();
  const isCompact = useIsGridCompact();
  const todayKey = useStore(deviceStore, state => state.todayKey);

  return (
    <View style={[styles.container, {height}]}>
      <View style={[styles.date, {height}]}>
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDayTitle(dayKey, todayKey, locale, {isCompact})}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.weekday}>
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
    overflow: 'hidden',
  },
  date: {maxWidth: '100%', justifyContent: 'center'},
  // The top margin aligns the baseline with the date's.
  weekday: {marginTop: 1, marginRight: SPACING.md},
});
