import {useEffect, useEffectEvent, useState} from 'react';
import type {PanGestureConfig} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import {CALENDAR_LEVELS, type CalendarLevel} from '@/domain/calendarLevel';
import {clampNumber} from '@/domain/geometry';
import {getSwipeSign} from '@/domain/swipe';

export type LevelSwipe = {
  selectedLevel: CalendarLevel;
  swipeConfig: PanGestureConfig;
  /** The fractional index of the level in view. */
  pageOffset: SharedValue<number>;
  /** One level at rest; during a transition, each that can come into view. */
  visibleLevels: readonly CalendarLevel[];
};

const LAST_LEVEL_INDEX = CALENDAR_LEVELS.length - 1;
const MIN_SWIPE_DISTANCE = 56;
const ACTIVATION_DISTANCE = 14;
const MAX_VERTICAL_DISTANCE = 20;

export function useLevelSwipe(
  level: CalendarLevel,
  pageWidth: number,
  onLevelChange: (level: CalendarLevel) => void,
): LevelSwipe {
  const levelIndex = CALENDAR_LEVELS.indexOf(level);
  const pageOffset = useSharedValue(levelIndex);
  // Null from the start of a drag until its animation ends.
  const [settledIndex, setSettledIndex] = useState<number | null>(levelIndex);

  function animateToIndex(index: number): void {
    'worklet';
    pageOffset.set(
      withSpring(index, SPRING_CONFIG, isFinished => {
        if (isFinished) {
          scheduleOnRN(setSettledIndex, index);
        }
      }),
    );
  }

  const showLevel = useEffectEvent(animateToIndex);
  useEffect(() => showLevel(levelIndex), [levelIndex]);

  const swipeConfig: PanGestureConfig = {
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onActivate: () => {
      'worklet';
      cancelAnimation(pageOffset);
      scheduleOnRN(setSettledIndex, null);
    },
    onUpdate: event => {
      'worklet';
      const offset = pageOffset.get() - event.changeX / pageWidth;
      pageOffset.set(clampNumber(offset, 0, LAST_LEVEL_INDEX));
    },
    onDeactivate: event => {
      'worklet';
      const swipeSign = event.canceled
        ? 0
        : getSwipeSign(event.translationX, event.velocityX, MIN_SWIPE_DISTANCE);
      const index = clampNumber(levelIndex - swipeSign, 0, LAST_LEVEL_INDEX);
      animateToIndex(index);
      scheduleOnRN(onLevelChange, CALENDAR_LEVELS[index]);
    },
  };

  return {
    selectedLevel: level,
    swipeConfig,
    pageOffset,
    visibleLevels:
      settledIndex === null
        ? CALENDAR_LEVELS
        : CALENDAR_LEVELS.slice(
            Math.min(settledIndex, levelIndex),
            Math.max(settledIndex, levelIndex) + 1,
          ),
  };
}
