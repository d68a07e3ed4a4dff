import {useState} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '@/domain/geometry';
import type {VerticalDragHandlers} from '@/hooks/preview/useDragAndPinch';
import {TRANSITION_TIMING} from '@/hooks/preview/usePreviewTransition';

type VerticalSwipeOptions = {
  /** Whether the pager follows the finger, and stays there after a swipe down. */
  isDismissible: boolean;
  onSwipeUp: () => void;
  onSwipeDown: () => void;
};

type VerticalSwipe = {
  dragHandlers: VerticalDragHandlers;
  dragOffset: SharedValue<Point>;
  isDragging: boolean;
};

const UPWARD_DRAG_FACTOR = 0.4;

export function useVerticalSwipe({
  isDismissible,
  onSwipeUp,
  onSwipeDown,
}: VerticalSwipeOptions): VerticalSwipe {
  const dragOffset = useSharedValue({x: 0, y: 0});
  const [isDragging, setIsDragging] = useState(false);

  function startDrag(): void {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }

  function moveDrag({x, y}: Point): void {
    'worklet';
    if (isDismissible) {
      dragOffset.set({x, y: y < 0 ? y * UPWARD_DRAG_FACTOR : y});
    }
  }

  function releaseDrag(swipeSign: number): void {
    'worklet';
    if (swipeSign !== 0) {
      scheduleOnRN(swipeSign > 0 ? onSwipeDown : onSwipeUp);
    }
    if (swipeSign <= 0 || !isDismissible) {
      dragOffset.set(withTiming({x: 0, y: 0}, TRANSITION_TIMING));
      scheduleOnRN(setIsDragging, false);
    }
  }

  return {
    dragHandlers: {
      onStart: startDrag,
      onMove: moveDrag,
      onRelease: releaseDrag,
    },
    dragOffset,
    isDragging,
  };
}
