import Clock from 'lucide-react-native/icons/clock';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {IconButton} from '@/components/common/IconButton';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {SegmentedControl} from '@/components/common/SegmentedControl';
import {MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {CALENDAR_LEVELS} from '@/domain/calendarLevel';
import type {DayKey} from '@/domain/dayKey';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useFontScale} from '@/hooks/useFontScale';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useIsWiderThanWindow} from '@/hooks/useIsWiderThanWindow';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDay} from '@/utils/dateFormat';

const LEVEL_LABELS = {day: 'Day', month: 'Month', year: 'Year'};
/** The parts of the level control's width, when it is beside the title. */
const CONTROL_TEXT_WIDTH = 100;
const CONTROL_PADDING_WIDTH = 150;
/** Fits "September 2026" beside Latest, at a font scale of 1. */
const MIN_FULL_MONTH_WINDOW_WIDTH = 310;

type HeaderProps = ComponentProps<typeof ScreenHeader>;

function getHeaderProps(
  calendar: Calendar,
  monthStyle: 'monthYear' | 'shortMonthYear',
  locale: string,
): HeaderProps {
  if (calendar.level === 'year') {
    return {title: 'All years'};
  }
  const isDayLevel = calendar.level === 'day';

  function createChevron(
    directionLabel: string,
    dayKey: DayKey | null,
  ): HeaderProps['leftChevron'] {
    return {
      label: `${directionLabel} ${isDayLevel ? 'month' : 'year'}`,
      isDisabled: dayKey === null,
      onPress: () => calendar.selectPeriod(dayKey ?? calendar.selectedDayKey),
    };
  }

  return {
    title: formatDay(
      calendar.selectedDayKey,
      isDayLevel ? monthStyle : 'year',
      locale,
    ),
    leftChevron: createChevron('Previous', calendar.previousDayKey),
    rightChevron: createChevron('Next', calendar.nextDayKey),
  };
}

export function CalendarHeader({calendar}: {calendar: Calendar}): ReactNode {
  const {viewPrefsStore} = useStores();
  const {openGrid} = useAssetNavigation();
  const {isWide} = useWindowLayout();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const controlWidth = CONTROL_PADDING_WIDTH + CONTROL_TEXT_WIDTH * fontScale;
  const isFullMonthTooWide = useIsWiderThanWindow(MIN_FULL_MONTH_WINDOW_WIDTH);
  const headerProps = getHeaderProps(
    calendar,
    hasLargeText || isFullMonthTooWide ? 'shortMonthYear' : 'monthYear',
    useLocale(),
  );

  function openLatest(): void {
    const {mediaFilter} = viewPrefsStore.getState().values;
    openGrid({kind: 'latest', mediaFilter});
  }

  const latestProps = {label: 'Latest', icon: Clock, onPress: openLatest};
  const levelControl = (
    <SegmentedControl
      label="Calendar view"
      values={CALENDAR_LEVELS}
      valueLabels={LEVEL_LABELS}
      selectedValue={calendar.level}
      onChange={calendar.selectLevel}
    />
  );

  // The actions are outside ScreenHeader, which at large text would move them
  // to a second row at the Day and Month levels only.
  return (
    <>
      <View style={styles.row}>
        <View style={styles.title}>
          <ScreenHeader {...headerProps} />
        </View>
        <View style={styles.actions}>
          {isWide && <View style={{width: controlWidth}}>{levelControl}</View>}
          {hasLargeText ? (
            <IconButton
              {...latestProps}
              variant="primary"
              diameter={MIN_TOUCH_TARGET}
            />
          ) : (
            <Button {...latestProps} size="small" />
          )}
        </View>
      </View>
      {!isWide && <View style={styles.controlRow}>{levelControl}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  title: {flex: 1, marginRight: SPACING.xs - SCREEN_MARGIN},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    marginRight: SCREEN_MARGIN,
  },
  controlRow: {paddingHorizontal: SCREEN_MARGIN},
});
