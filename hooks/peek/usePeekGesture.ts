import {useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {DURATION_MS} from '@/constants/theme';
import type {Point} from '@/domain/geometry';
import {useTimeout} from '@/hooks/useTimeout';

export const PEEK_DELAY_MS = 350;

type PeekGesture = {
  gesture: PanGesture;
  /** Where the long-press activated; kept while the pop-up closes. */
  pressPoint: Point | null;
  isPressed: boolean;
  /** The vertical distance moved since activation. */
  dragOffset: SharedValue<number>;
  dismissPeek: () => void;
  suspendGestureOnMultiTouch: (event: GestureResponderEvent) => void;
};

/**
 * A pan that activates after a long-press: moving earlier fails it and leaves
 * the touch to a scroll view, and activating takes the touch from that view.
 * Its configuration depends on `isEnabled` alone, so a recycled row makes no
 * native call.
 */
export function usePeekGesture(isEnabled: boolean): PeekGesture {
  const [pressPoint, setPressPoint] = useState<Point | null>(null);
  const [isPressed, setIsPressed] = useState(false);
  const [isSuspended, setIsSuspended] = useState(false);
  const dragOffset = useSharedValue(0);

  function startPress(point: Point): void {
    setPressPoint(point);
    setIsPressed(true);
  }

  function dismissPeek(): void {
    setPressPoint(null);
  }

  const gesture = usePanGesture({
    testID: 'peek',
    enabled: isEnabled && !isSuspended,
    activateAfterLongPress: PEEK_DELAY_MS,
    maxPointers: 1,
    onActivate: event => {
      dragOffset.set(0);
      scheduleOnRN(startPress, {x: event.x, y: event.y});
    },
    onUpdate: event => {
      dragOffset.set(event.translationY);
    },
    onDeactivate: () => {
      scheduleOnRN(setIsPressed, false);
    },
  });

  useTimeout(dismissPeek, pressPoint && !isPressed ? DURATION_MS.short : null);
  useTimeout(() => setIsSuspended(false), isSuspended ? PEEK_DELAY_MS : null);

  return {
    gesture,
    pressPoint,
    isPressed,
    dragOffset,
    dismissPeek,
    // maxPointers misses the second finger of a pinch that lands on another view.
    suspendGestureOnMultiTouch: event => {
      if (event.nativeEvent.touches.length > 1) {
        setIsSuspended(true);
      }
    },
  };
}
