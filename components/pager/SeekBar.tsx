import {type ReactNode, useEffect} from 'react';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MIN_TOUCH_TARGET, RADIUS} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useTheme} from '@/hooks/useTheme';
import {VIDEO_PROGRESS_INTERVAL_MS} from '@/services/videoView';
import {formatDuration} from '@/utils/numberFormat';

type SeekBarProps = {
  positionMs: number;
  durationMs: number;
  onScrubStart: () => void;
  /** Called for each movement of the finger. */
  onScrub: (positionMs: number) => void;
  /** Called with the final position of a scrub or an accessibility action. */
  onSeek: (positionMs: number) => void;
};

const ACCESSIBILITY_STEP_COUNT = 10;
const TRACK_HEIGHT = 4;
const THUMB_DIAMETER = 14;

export function SeekBar({
  positionMs,
  durationMs,
  onScrubStart,
  onScrub,
  onSeek,
}: SeekBarProps): ReactNode {
  const {colors} = useTheme();
  const {size, onLayout} = useLayoutSize();
  const width = size?.width ?? Infinity;
  const progress = useSharedValue(0);
  const isScrubbing = useSharedValue(false);

  useEffect(() => {
    if (durationMs > 0 && !isScrubbing.get()) {
      progress.set(
        withTiming(Math.min(positionMs / durationMs, 1), {
          duration: VIDEO_PROGRESS_INTERVAL_MS,
          easing: Easing.linear,
        }),
      );
    }
  }, [positionMs, durationMs, isScrubbing, progress]);

  function scrubTo({x}: {x: number}): void {
    'worklet';
    progress.set(clampNumber(x / width, 0, 1));
    scheduleOnRN(onScrub, progress.get() * durationMs);
  }

  const scrubGesture = usePanGesture({
    testID: 'seek-bar-scrub',
    minDistance: 0,
    onBegin: event => {
      'worklet';
      isScrubbing.set(true);
      scheduleOnRN(onScrubStart);
      scrubTo(event);
    },
    onUpdate: scrubTo,
    onFinalize: () => {
      'worklet';
      isScrubbing.set(false);
      scheduleOnRN(onSeek, progress.get() * durationMs);
    },
  });

  function seekByStep({nativeEvent}: AccessibilityActionEvent): void {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepMs = durationMs / ACCESSIBILITY_STEP_COUNT;
    onSeek(clampNumber(positionMs + sign * stepMs, 0, durationMs));
  }

  const colorStyle = {backgroundColor: colors.textOnMedia};
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Video position"
        aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={seekByStep}
        onLayout={onLayout}
        style={styles.touchTarget}
      >
        <View style={[styles.bar, styles.track, colorStyle]} />
        <Animated.View style={[styles.bar, colorStyle, fillStyle]}>
          <View style={[styles.thumb, colorStyle]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center'},
  bar: {height: TRACK_HEIGHT, borderRadius: RADIUS.round},
  track: {position: 'absolute', width: '100%', opacity: 0.35},
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_DIAMETER) / 2,
    right: -THUMB_DIAMETER / 2,
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADIUS.round,
  },
});
