import Clock from 'lucide-react-native/icons/clock';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {SegmentedControl} from '@/components/common/SegmentedControl';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {CALENDAR_LEVELS} from '@/domain/calendarLevel';
import type {DayKey} from '@/domain/dayKey';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDay} from '@/utils/dateFormat';

const LEVEL_LABELS = {day: 'Day', month: 'Month', year: 'Year'};

type HeaderProps = ComponentProps<typeof ScreenHeader>;

function getHeaderProps(calendar: Calendar, locale: string): HeaderProps {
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
      isDayLevel ? 'monthYear' : 'year',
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
  const locale = useLocale();

  function openLatest(): void {
    const {mediaFilter} = viewPrefsStore.getState().values;
    openGrid({kind: 'latest', mediaFilter});
  }

  const levelControl = (
    <SegmentedControl
      label="Calendar view"
      values={CALENDAR_LEVELS}
      valueLabels={LEVEL_LABELS}
      selectedValue={calendar.level}
      onChange={calendar.selectLevel}
    />
  );

  return (
    <>
      <ScreenHeader {...getHeaderProps(calendar, locale)}>
        {isWide && <View style={styles.inlineControl}>{levelControl}</View>}
        <Button label="Latest" icon={Clock} size="small" onPress={openLatest} />
      </ScreenHeader>
      {!isWide && <View style={styles.controlRow}>{levelControl}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  inlineControl: {width: '36%', maxWidth: 280, marginRight: SPACING.sm},
  controlRow: {paddingHorizontal: SCREEN_MARGIN},
});
