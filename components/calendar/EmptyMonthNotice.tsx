import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {RADIUS, SHADOW, SPACING} from '@/constants/theme';
import {buildCell} from '@/domain/calendar/calendarCells';
import {getPeriod} from '@/domain/calendar/period';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';

/**
 * Links from a month without assets to an adjacent one. It overlays the grid,
 * or precedes it if large text makes the grid scroll.
 */
export function EmptyMonthNotice({calendar}: {calendar: Calendar}): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const locale = useLocale();
  const month = getPeriod(calendar.selectedDayKey, 'month');
  const isEmpty = buildCell(calendar.source, month).assetCount === 0;
  const targetDayKey = calendar.previousDayKey ?? calendar.nextDayKey;

  if (!isEmpty || calendar.level !== 'day' || targetDayKey === null) {
    return null;
  }

  return (
    <View style={hasLargeText ? styles.inline : styles.overlay}>
      <View style={[styles.card, {backgroundColor: colors.cardBackground}]}>
        <AppText variant="bodyStrong" isCentered>
          Nothing from this month
        </AppText>
        <Button
          label={`Go to ${formatDay(targetDayKey, 'monthYear', locale)}`}
          variant="tinted"
          size="small"
          onPress={() => calendar.selectPeriod(targetDayKey)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {padding: SPACING.md, paddingTop: 0},
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
});
