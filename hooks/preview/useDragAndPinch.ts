import {
  type ComposedGesture,
  type SingleGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '@/domain/geometry';
import {type DragMode, getDragMode} from '@/domain/preview/paging';
import {clampZoom, scaleZoom, type ZoomLayout} from '@/domain/preview/zoom';
import {getSwipeSign} from '@/domain/swipe';
import type {PagingController} from '@/hooks/preview/usePaging';
import type {ZoomController} from '@/hooks/preview/useZoom';

/** Worklets that follow a vertical drag on a page that is not zoomed. */
export type VerticalDragHandlers = {
  onStart: () => void;
  onMove: (translation: Point) => void;
  /** `swipeSign` is 1 for down, -1 for up and 0 for an abandoned drag. */
  onRelease: (swipeSign: number) => void;
};

type DragOptions = {
  verticalDrag?: VerticalDragHandlers;
  simultaneousGesture?: SingleGesture;
  onDrag?: () => void;
};

const ZERO_VECTOR: Point = {x: 0, y: 0};
const MIN_SWIPE_DISTANCE = 110;
const DRAG_REPORT_INTERVAL_MS = 1_000;

export function useDragAndPinch(
  layout: ZoomLayout,
  {getZoom, setZoom, settleZoom, flingZoom}: ZoomController,
  {dragPages, settlePages}: PagingController,
  {verticalDrag, simultaneousGesture, onDrag}: DragOptions,
): ComposedGesture {
  const dragMode = useSharedValue<DragMode | null>(null);
  const startPoint = useSharedValue(ZERO_VECTOR);
  const reportTimeMs = useSharedValue(0);

  function reportDrag(): void {
    'worklet';
    if (onDrag && Date.now() - reportTimeMs.get() >= DRAG_REPORT_INTERVAL_MS) {
      reportTimeMs.set(Date.now());
      scheduleOnRN(onDrag);
    }
  }

  function moveDrag(change: Point, translation: Point): void {
    'worklet';
    const {x, y, scale} = getZoom();
    const movedZoom = {x: x + change.x, y: y + change.y, scale};
    switch (dragMode.get()) {
      case 'page':
        return dragPages(change.x);
      case 'pan':
        return setZoom(clampZoom(movedZoom, layout));
      case 'pinch':
        return setZoom(movedZoom);
      case 'vertical':
        return verticalDrag?.onMove(translation);
    }
  }

  function releaseDrag(translation: Point, velocity: Point): void {
    'worklet';
    switch (dragMode.get()) {
      case 'page':
        return settlePages(
          -getSwipeSign(translation.x, velocity.x, MIN_SWIPE_DISTANCE),
          velocity.x,
        );
      case 'pan':
        return flingZoom(velocity);
      case 'pinch':
        return settleZoom();
      case 'vertical':
        return verticalDrag?.onRelease(
          getSwipeSign(translation.y, velocity.y, MIN_SWIPE_DISTANCE),
        );
    }
  }

  const dragGesture = usePanGesture({
    testID: 'pager-drag',
    averageTouches: true,
    simultaneousWith: simultaneousGesture,
    onBegin: event => {
      'worklet';
      startPoint.set({x: event.absoluteX, y: event.absoluteY});
    },
    onActivate: event => {
      'worklet';
      // The event's translation restarts from zero on activation.
      const movement = {
        x: event.absoluteX - startPoint.get().x,
        y: event.absoluteY - startPoint.get().y,
      };
      dragMode.set(
        event.numberOfPointers > 1
          ? 'pinch'
          : getDragMode(movement, getZoom(), layout),
      );
      if (dragMode.get() === 'vertical') {
        verticalDrag?.onStart();
      }
    },
    onUpdate: event => {
      'worklet';
      reportDrag();
      moveDrag(
        {x: event.changeX, y: event.changeY},
        {x: event.translationX, y: event.translationY},
      );
    },
    onDeactivate: event => {
      'worklet';
      if (event.canceled) {
        releaseDrag(ZERO_VECTOR, ZERO_VECTOR);
      } else {
        releaseDrag(
          {x: event.translationX, y: event.translationY},
          {x: event.velocityX, y: event.velocityY},
        );
      }
      dragMode.set(null);
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'pager-pinch',
    onActivate: () => {
      'worklet';
      // The first finger may have started a drag before the second landed.
      releaseDrag(ZERO_VECTOR, ZERO_VECTOR);
      dragMode.set('pinch');
    },
    onUpdate: event => {
      'worklet';
      reportDrag();
      const focalPoint = {x: event.focalX, y: event.focalY};
      setZoom(scaleZoom(getZoom(), event.scaleChange, focalPoint, layout));
    },
    onDeactivate: settleZoom,
  });

  return useSimultaneousGestures(dragGesture, pinchGesture);
}
