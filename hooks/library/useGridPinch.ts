import {useLayoutEffect} from 'react';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import type {Point} from '@/domain/geometry';
import {clampPinchScale, getPinchColumnCount} from '@/domain/grid/gridPinch';
import {useGridColumns} from '@/hooks/library/useGridColumns';
import {useServices} from '@/hooks/useServices';

export type PinchTransform = {
  scale: SharedValue<number>;
  /** The point that stays fixed, relative to the list's content. */
  origin: SharedValue<Point>;
};

/** Scales the rows during a pinch and changes the column count on release. */
export function useGridPinch(
  scrollOffset: SharedValue<number>,
  anchorPoint: (point: Point) => void,
): {pinchGesture: ComposedGesture; pinchTransform: PinchTransform} {
  const {haptics} = useServices();
  const {columnCount, isAdjustable, setColumnCount} = useGridColumns();
  const scale = useSharedValue(1);
  const origin = useSharedValue<Point>({x: 0, y: 0});

  useLayoutEffect(() => scale.set(1), [columnCount, scale]);

  function commitColumnCount(nextCount: number, focalPoint: Point): void {
    haptics.playHaptic('selection');
    anchorPoint(focalPoint);
    setColumnCount(nextCount);
  }

  const scaleGesture = usePinchGesture({
    testID: 'grid-pinch',
    enabled: isAdjustable,
    onActivate: event => {
      origin.set({x: event.focalX, y: event.focalY + scrollOffset.get()});
    },
    onUpdate: event => {
      scale.set(clampPinchScale(columnCount, event.scale));
    },
    onDeactivate: event => {
      const nextCount = event.canceled
        ? columnCount
        : getPinchColumnCount(columnCount, scale.get());
      scale.set(withSpring(columnCount / nextCount, SPRING_CONFIG));
      if (nextCount !== columnCount) {
        const {x, y} = origin.get();
        const focalPoint = {x, y: y - scrollOffset.get()};
        scheduleOnRN(commitColumnCount, nextCount, focalPoint);
      }
    },
  });
  // Claims two fingers at once; otherwise a vertical pinch starts a scroll.
  const scrollBlockingGesture = usePanGesture({
    enabled: isAdjustable,
    minPointers: 2,
    minDistance: 0,
  });

  return {
    pinchGesture: useSimultaneousGestures(scaleGesture, scrollBlockingGesture),
    pinchTransform: {scale, origin},
  };
}
