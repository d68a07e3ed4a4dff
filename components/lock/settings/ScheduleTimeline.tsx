import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {
  type DisplaySchedule,
  isMinuteScheduled,
  MINUTES_PER_DAY,
  SCHEDULE_STEP_MINUTES,
} from '@/domain/lock/displaySchedule';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatSchedule, formatScheduleMinute} from '@/utils/lockLabels';

const BAR_MINUTES = range(0, MINUTES_PER_DAY, SCHEDULE_STEP_MINUTES);
const AXIS_MINUTES = [0, MINUTES_PER_DAY / 2, MINUTES_PER_DAY];
const LARGE_TEXT_AXIS_MINUTES = [0, MINUTES_PER_DAY];

/** One day, with the half hours in which Exhibition plays highlighted. */
export function ScheduleTimeline({
  schedule,
}: {
  schedule: DisplaySchedule;
}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const axisMinutes = useHasLargeText()
    ? LARGE_TEXT_AXIS_MINUTES
    : AXIS_MINUTES;
  const scheduleLabel = formatSchedule(schedule, locale);

  return (
    <View
      accessible
      role="img"
      aria-label={`Exhibition plays ${scheduleLabel}`}
      style={[styles.card, {backgroundColor: colors.sheetBackground}]}
    >
      <AppText variant="overline" color="textSecondary">
        Exhibition plays
      </AppText>
      <AppText variant="heading">{scheduleLabel}</AppText>
      <View style={styles.bars}>
        {BAR_MINUTES.map(minute => (
          <View
            key={minute}
            style={[
              styles.bar,
              isMinuteScheduled(schedule, minute)
                ? {height: '100%', backgroundColor: colors.accent}
                : {height: '25%', backgroundColor: colors.sheetHandle},
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {axisMinutes.map(minute => (
          <AppText key={minute} variant="label" color="textSecondary">
            {formatScheduleMinute(minute, locale)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, padding: 14, borderRadius: RADIUS.card},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: 36,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  bar: {flex: 1, borderRadius: 2},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
});
