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

/** Overlays a month without assets and links to an adjacent one. */
export function EmptyMonthNotice({calendar}: {calendar: Calendar}): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const monthStyle = hasLargeText ? 'shortMonthYear' : 'monthYear';
  const locale = useLocale();
  const month = getPeriod(calendar.selectedDayKey, 'month');
  const isEmpty = buildCell(calendar.source, month).assetCount === 0;
  const targetDayKey = calendar.previousDayKey ?? calendar.nextDayKey;

  if (!isEmpty || calendar.level !== 'day' || targetDayKey === null) {
    return null;
  }

  return (
    <View style={[styles.overlay, hasLargeText && styles.largeTextOverlay]}>
      <View style={[styles.card, {backgroundColor: colors.cardBackground}]}>
        <AppText variant="bodyStrong" isCentered>
          Nothing from this month
        </AppText>
        <Button
          label={`Go to ${formatDay(targetDayKey, monthStyle, locale)}`}
          variant="tinted"
          size="small"
          onPress={() => calendar.selectPeriod(targetDayKey)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    // Above today's cell, which view flattening makes a sibling on a phone.
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  // The middle of the grid may be outside the viewport.
  largeTextOverlay: {
    justifyContent: 'flex-start',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
});
