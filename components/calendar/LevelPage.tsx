import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {CALENDAR_LEVELS, type CalendarLevel} from '@/domain/calendarLevel';

type LevelPageProps = {
  level: CalendarLevel;
  selectedLevel: CalendarLevel;
  visibleLevels: readonly CalendarLevel[];
  pageOffset: SharedValue<number>;
  children: ReactNode;
};

/** Moves `children` with the swipe, and unmounts them while out of view. */
export function LevelPage({
  level,
  selectedLevel,
  visibleLevels,
  pageOffset,
  children,
}: LevelPageProps): ReactNode {
  const levelIndex = CALENDAR_LEVELS.indexOf(level);
  const isSelected = level === selectedLevel;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${(levelIndex - pageOffset.get()) * 100}%`}],
  }));

  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[
        StyleSheet.absoluteFill,
        isSelected ? styles.selected : styles.unselected,
        pageStyle,
      ]}
    >
      {visibleLevels.includes(level) && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  selected: {pointerEvents: 'box-none'},
  unselected: {pointerEvents: 'none'},
});
