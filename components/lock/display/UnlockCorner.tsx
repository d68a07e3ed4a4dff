import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {IconBadge} from '@/components/common/IconBadge';
import {MIN_TOUCH_TARGET} from '@/constants/theme';
import {UNLOCK_PRESS_DURATION_MS} from '@/domain/lock/lockSession';
import {usePageSwipe} from '@/hooks/lock/usePageSwipe';

/** Measured from the safe area, to reach past the system's edge gestures. */
const CORNER_SIZE = 88;
const MAX_FINGER_TRAVEL = 32;

type UnlockCornerProps = {
  edges: ['top' | 'bottom', 'left' | 'right'];
  onLongPress: () => void;
};

export function UnlockCorner({
  edges: [verticalEdge, horizontalEdge],
  onLongPress,
}: UnlockCornerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pressProgress = useSharedValue(0);
  const longPressGesture = useLongPressGesture({
    testID: `unlock-${verticalEdge}-${horizontalEdge}`,
    minDuration: UNLOCK_PRESS_DURATION_MS,
    maxDistance: MAX_FINGER_TRAVEL,
    onBegin: () => {
      pressProgress.set(
        withTiming(1, {
          duration: UNLOCK_PRESS_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
    onActivate: () => {
      scheduleOnRN(onLongPress);
    },
    onFinalize: () => {
      pressProgress.set(0);
    },
  });
  // A corner covers the pager where a thumb often starts its swipe.
  const gesture = useExclusiveGestures(longPressGesture, usePageSwipe());
  // Hidden for the first second, so that a stray touch does not reveal it.
  const badgeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1 / 3, 1], [0, 0, 1]),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{
          position: 'absolute',
          [verticalEdge]: 0,
          [horizontalEdge]: 0,
          width: insets[horizontalEdge] + CORNER_SIZE,
          height: insets[verticalEdge] + CORNER_SIZE,
        }}
      >
        <Animated.View
          style={[
            styles.badge,
            {
              [verticalEdge]: insets[verticalEdge] + CORNER_SIZE / 2,
              [horizontalEdge]: insets[horizontalEdge] + CORNER_SIZE / 2,
            },
            badgeStyle,
          ]}
        >
          <IconBadge icon={Lock} diameter={MIN_TOUCH_TARGET} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', pointerEvents: 'none'},
});
