import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {CALENDAR_LEVELS, type CalendarLevel} from '@/domain/calendarLevel';
import type {LevelSwipe} from '@/hooks/calendar/useLevelSwipe';

type LevelPageProps = {
  level: CalendarLevel;
  swipe: LevelSwipe;
  children: ReactNode;
  /** Moves with the page but starts no swipe, so it can scroll sideways. */
  overlay?: ReactNode;
};

export function LevelPage({
  level,
  swipe: {selectedLevel, pageOffset, swipeConfig},
  children,
  overlay,
}: LevelPageProps): ReactNode {
  const levelIndex = CALENDAR_LEVELS.indexOf(level);
  const isSelected = level === selectedLevel;
  const gesture = usePanGesture(swipeConfig);
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${(levelIndex - pageOffset.get()) * 100}%`}],
  }));

  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
      {overlay}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {overflow: 'hidden'},
  content: {flex: 1},
});
