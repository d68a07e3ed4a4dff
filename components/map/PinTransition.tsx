import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {DURATION_MS} from '@/constants/theme';
import type {Pin} from '@/domain/map/pinLayout';

const SCALE_AT_PARENT = 0.7;

type PinTransitionProps = Pick<Pin, 'isMerged' | 'parentOffset'> & {
  children: ReactNode;
};

/** Moves a pin out of its parent when it mounts, and back once `isMerged`. */
export function PinTransition({
  isMerged,
  parentOffset: {x, y},
  children,
}: PinTransitionProps): ReactNode {
  /** 0 at the parent, 1 at the pin's own coordinate. */
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isMerged ? 0 : 1, {
        duration: DURATION_MS.long,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isMerged, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 1, 1]),
    transform: [
      {translateX: x * (1 - progress.get())},
      {translateY: y * (1 - progress.get())},
      {scale: interpolate(progress.get(), [0, 1], [SCALE_AT_PARENT, 1])},
    ],
  }));

  return (
    <Animated.View
      aria-hidden={isMerged}
      style={[animatedStyle, isMerged && styles.merged]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({merged: {pointerEvents: 'none'}});
