import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type {SlideRole} from '@/domain/slideshow/slide';
import type {SlideTransition} from '@/domain/slideshow/slideshowSettings';

/** Longer than `DURATION_MS`, because no input waits for a transition. */
export const TRANSITION_DURATION_MS: Record<SlideTransition, number> = {
  none: 0,
  fade: 700,
  slide: 550,
  zoom: 700,
};

const POSITIONS: Record<SlideRole, number> = {
  previous: -1,
  current: 0,
  next: 1,
};
const ZOOM_SCALE_CHANGE = 0.2;

type SlideTransitionViewProps = {
  slideRole: SlideRole;
  transition: SlideTransition;
  children: ReactNode;
};

/** Fills its parent and animates `children` in and out as the role changes. */
export function SlideTransitionView({
  slideRole,
  transition,
  children,
}: SlideTransitionViewProps): ReactNode {
  const targetPosition = POSITIONS[slideRole];
  const duration = TRANSITION_DURATION_MS[transition];
  const position = useDerivedValue(() =>
    withTiming(targetPosition, {duration, easing: Easing.inOut(Easing.cubic)}),
  );
  const transitionStyle = useAnimatedStyle(() => {
    const offset = position.get();
    const isSliding = transition === 'slide' && Math.abs(offset) < 1;
    return {
      opacity: isSliding ? 1 : 1 - Math.abs(offset),
      transform: [
        {translateX: `${isSliding ? offset * 100 : 0}%`},
        {scale: transition === 'zoom' ? 1 - offset * ZOOM_SCALE_CHANGE : 1},
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={slideRole !== 'current'}
      style={[styles.slide, transitionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {position: 'absolute', inset: 0, overflow: 'hidden'},
});
