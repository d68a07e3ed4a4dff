import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStore} from 'zustand';

import {DateCallout} from '@/components/library/DateCallout';
import {DateSlider} from '@/components/library/DateSlider';
import {IndexLabels} from '@/components/library/IndexLabels';
import {IndexPanel} from '@/components/library/IndexPanel';
import {YearTracks} from '@/components/library/YearTracks';
import type {DayKey} from '@/domain/dayKey';
import {type DaySection, findSectionIndex} from '@/domain/daySections';
import type {Point} from '@/domain/geometry';
import {
  buildIndexColumns,
  findSectionIndexAt,
} from '@/domain/grid/indexColumns';
import {useDateIndexGesture} from '@/hooks/library/useDateIndexGesture';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useIsGridCompact} from '@/hooks/library/useIsGridCompact';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useServices} from '@/hooks/useServices';
import type {DateIndexStore} from '@/store/dateIndexStore';

type DateIndexProps = {
  sections: readonly DaySection[];
  dateIndexStore: DateIndexStore;
  bottomInset: number;
  onJump: (sectionIndex: number) => void;
};

function findActiveSectionIndex(
  sections: readonly DaySection[],
  dayKey: DayKey | null,
): number {
  return dayKey === null
    ? 0
    : Math.min(findSectionIndex(sections, dayKey), sections.length - 1);
}

/**
 * The years along the left edge of a grid. A touch opens the months of a year
 * and the days of a month beside them, to tap or to drag across.
 */
export function DateIndex({
  sections,
  dateIndexStore,
  bottomInset,
  onJump,
}: DateIndexProps): ReactNode {
  const {haptics} = useServices();
  const metrics = useGridMetrics();
  const isCompact = useIsGridCompact();
  const {size, onLayout} = useLayoutSize();
  const mode = useStore(dateIndexStore, state => state.mode);
  const sectionIndex = useStore(dateIndexStore, state =>
    findActiveSectionIndex(sections, state.dayKey),
  );
  const {expandIndex, releaseIndex, collapseIndex} = dateIndexStore.getState();
  const {dayKey} = sections[sectionIndex];
  const columns =
    size && buildIndexColumns(sections, sectionIndex, size.height, metrics);
  const isExpanded = mode === 'expanded';
  // A compact grid has no room beside the days; its sticky header has the date.
  const hasCallout = mode === 'scrolling' || (isExpanded && !isCompact);

  useEffect(() => collapseIndex, [collapseIndex]);

  function jumpToSection(nextIndex: number): void {
    haptics.playHaptic('selection');
    expandIndex(sections[nextIndex].dayKey);
    onJump(nextIndex);
  }

  function stepToSection(nextIndex: number): void {
    jumpToSection(nextIndex);
    releaseIndex();
  }

  function pickSection(point: Point): void {
    if (!size) {
      return;
    }
    // Several pointer events can arrive between two renders.
    const state = dateIndexStore.getState();
    const activeIndex = findActiveSectionIndex(sections, state.dayKey);
    const pickedIndex = findSectionIndexAt(
      buildIndexColumns(sections, activeIndex, size.height, metrics),
      point,
    );
    if (pickedIndex !== activeIndex || state.mode !== 'expanded') {
      jumpToSection(pickedIndex);
    }
  }

  function showColumns(): void {
    expandIndex(dayKey);
    releaseIndex();
  }

  const gesture = useDateIndexGesture(pickSection, releaseIndex);

  return (
    <View
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, styles.layer, {bottom: bottomInset}]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.layer}>
          <DateSlider
            sections={sections}
            sectionIndex={sectionIndex}
            onJump={stepToSection}
          >
            {columns && (
              <>
                <YearTracks column={columns.year} sectionIndex={sectionIndex} />
                <IndexLabels column={columns.year} sections={sections} />
              </>
            )}
          </DateSlider>
          {columns && isExpanded && (
            <IndexPanel columns={columns} sections={sections} />
          )}
        </View>
      </GestureDetector>
      {columns && hasCallout && (
        <DateCallout
          dayKey={dayKey}
          column={isExpanded ? columns.day : columns.year}
          indexHeight={size.height}
          onPress={showColumns}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({layer: {flex: 1, pointerEvents: 'box-none'}});
