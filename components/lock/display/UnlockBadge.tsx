import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {IconBadge} from '@/components/common/IconBadge';
import type {UnlockPress} from '@/hooks/lock/useUnlockGesture';

const DIAMETER = 44;

/** Fades in beside the finger that holds a corner. */
export function UnlockBadge({cornerPoint, progress}: UnlockPress): ReactNode {
  const pressStyle = useAnimatedStyle(() => {
    const {x, y} = cornerPoint.get() ?? {x: 0, y: 0};
    return {
      // Hidden for the first second, so an accidental touch does not reveal it.
      opacity: interpolate(progress.get(), [0, 1 / 3, 1], [0, 0, 1]),
      transform: [{translateX: x}, {translateY: y}],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.badge, pressStyle]}>
      <IconBadge icon={Lock} diameter={DIAMETER} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -DIAMETER / 2,
    left: -DIAMETER / 2,
    pointerEvents: 'none',
  },
});
