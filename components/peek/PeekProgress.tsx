import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '@/hooks/useTheme';

export const HOLD_DURATION_MS = 2_000;

/** Fills over the time that a held peek takes to open. */
export function PeekProgress(): ReactNode {
  const {colors} = useTheme();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${(progress.get() - 1) * 100}%`}],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        // The bar is the only indication of the remaining hold time.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  return (
    <View
      role="progressbar"
      aria-label="Keep holding to open"
      style={{backgroundColor: colors.controlBackground}}
    >
      <Animated.View
        style={[styles.fill, {backgroundColor: colors.accent}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {height: 4}});
