import type {ReactNode} from 'react';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';

import type {DaySection} from '@/domain/daySections';
import {findAdjacentSectionIndex} from '@/domain/grid/indexEntries';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';

type DateSliderProps = {
  sections: readonly DaySection[];
  sectionIndex: number;
  onJump: (sectionIndex: number) => void;
  children: ReactNode;
};

const STEPS = [
  {name: 'increment', label: 'Next month', level: 'month', direction: 'newer'},
  {
    name: 'decrement',
    label: 'Previous month',
    level: 'month',
    direction: 'older',
  },
  {name: 'nextYear', label: 'Next year', level: 'year', direction: 'newer'},
  {
    name: 'previousYear',
    label: 'Previous year',
    level: 'year',
    direction: 'older',
  },
  {name: 'nextDay', label: 'Next day', level: 'day', direction: 'newer'},
  {
    name: 'previousDay',
    label: 'Previous day',
    level: 'day',
    direction: 'older',
  },
] as const;

const ACCESSIBILITY_ACTIONS = STEPS.map(({name, label}) => ({name, label}));

/** The year column, which a screen reader presents as one adjustable control. */
export function DateSlider({
  sections,
  sectionIndex,
  onJump,
  children,
}: DateSliderProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {yearColumnWidth} = useGridMetrics();

  function stepDate(event: AccessibilityActionEvent): void {
    const step = STEPS.find(({name}) => name === event.nativeEvent.actionName);
    if (!step) {
      return;
    }
    const nextIndex = findAdjacentSectionIndex(
      sections,
      sectionIndex,
      step.level,
      step.direction,
    );
    if (nextIndex !== null) {
      onJump(nextIndex);
    }
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label="Date index"
      aria-valuetext={formatDay(sections[sectionIndex].dayKey, 'long', locale)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepDate}
      // On Android, gestures pass through a view that has no background.
      style={[
        styles.slider,
        {width: yearColumnWidth, backgroundColor: colors.screenBackground},
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({slider: {flex: 1}});
