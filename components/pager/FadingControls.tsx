import type {ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {DURATION_MS} from '@/constants/theme';

type FadingControlsProps = Pick<
  ViewProps,
  'style' | 'onLayout' | 'children'
> & {isVisible: boolean};

/** Hidden controls keep their layout and state but take no input or focus. */
export function FadingControls({
  isVisible,
  style,
  ...viewProps
}: FadingControlsProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: DURATION_MS.short}),
  }));

  return (
    <Animated.View
      {...viewProps}
      aria-hidden={!isVisible}
      style={[style, !isVisible && styles.hidden, opacityStyle]}
    />
  );
}

const styles = StyleSheet.create({hidden: {pointerEvents: 'none'}});
