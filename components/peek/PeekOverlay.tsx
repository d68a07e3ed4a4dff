import {BlurView} from 'expo-blur';
import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {PeekCard, type PeekTarget} from '@/components/peek/PeekCard';
import {DURATION_MS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

const AnimatedBlurView = Animated.createAnimatedComponent(BlurView);

const BLUR_INTENSITY = 70;
const BACKDROP_OPACITY = 0.65;
const INITIAL_SCALE = 0.88;
/** The share of the finger's movement that the card follows. */
const DRAG_RATIO = 0.4;

type PeekOverlayProps = {
  target: PeekTarget;
  isVisible: boolean;
  dragOffset: SharedValue<number>;
};

export function PeekOverlay({
  target,
  isVisible,
  dragOffset,
}: PeekOverlayProps): ReactNode {
  const {colorScheme, colors} = useTheme();
  const visibility = useSharedValue(0);

  useEffect(() => {
    visibility.set(
      withTiming(isVisible ? 1 : 0, {
        duration: isVisible ? DURATION_MS.medium : DURATION_MS.short,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isVisible, visibility]);

  // iOS does not draw a blur whose opacity is below 1.
  const blurProps = useAnimatedProps(() => ({
    intensity: visibility.get() * BLUR_INTENSITY,
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: visibility.get() * BACKDROP_OPACITY,
  }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [
      {translateY: dragOffset.get() * DRAG_RATIO},
      {scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * visibility.get()},
    ],
  }));

  return (
    <View style={styles.overlay}>
      {/* Android only tints: it blurs nothing outside a BlurTargetView. */}
      <AnimatedBlurView
        tint={colorScheme}
        animatedProps={blurProps}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          backdropStyle,
        ]}
      />
      <Animated.View style={cardStyle}>
        <PeekCard target={target} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
