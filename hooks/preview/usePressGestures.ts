import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type {Point} from '@/domain/geometry';

type PressGestureOptions = {
  isLongPressEnabled: boolean;
  onTap: (() => void) | undefined;
  /** A worklet. */
  onDoubleTap: (point: Point) => void;
  onLongPressStart: () => void;
  onLongPressEnd: () => void;
};

/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 250;
const LONG_PRESS_DURATION_MS = 300;
const MAX_TAP_DISTANCE = 40;

export function usePressGestures({
  isLongPressEnabled,
  onTap,
  onDoubleTap,
  onLongPressStart,
  onLongPressEnd,
}: PressGestureOptions): ComposedGesture {
  const doubleTapGesture = useTapGesture({
    testID: 'pager-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      onDoubleTap({x: event.x, y: event.y});
    },
  });
  const tapGesture = useTapGesture({
    testID: 'pager-tap',
    enabled: onTap !== undefined,
    runOnJS: true,
    onActivate: onTap,
  });
  const longPressGesture = useLongPressGesture({
    testID: 'pager-long-press',
    enabled: isLongPressEnabled,
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: onLongPressStart,
    onDeactivate: onLongPressEnd,
  });

  return useCompetingGestures(
    longPressGesture,
    useExclusiveGestures(doubleTapGesture, tapGesture),
  );
}
