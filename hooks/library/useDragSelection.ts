import {useLayoutEffect, useRef} from 'react';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'zustand';

import type {Point} from '@/domain/geometry';
import type {GridLayout} from '@/domain/grid/gridLayout';
import {getDragSelection} from '@/domain/grid/selection';
import {
  type SelectionDrag,
  startSelectionDrag,
} from '@/hooks/library/startSelectionDrag';
import type {ViewportGetter} from '@/hooks/library/useGridViewport';
import {useServices} from '@/hooks/useServices';
import type {SelectionStore} from '@/store/selectionStore';

const DRAG_THRESHOLD = 8;

/** A drag that starts sideways selects a range; a vertical one still scrolls. */
export function useDragSelection(
  getViewport: ViewportGetter,
  layout: GridLayout,
  selectionStore: SelectionStore,
): PanGesture {
  const {haptics} = useServices();
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const touchDownPoint = useSharedValue<Point>({x: 0, y: 0});
  const dragRef = useRef<SelectionDrag | null>(null);

  // A drag holds asset indices, which a new layout invalidates.
  useLayoutEffect(
    () => () => {
      dragRef.current?.stopDrag();
      dragRef.current = null;
    },
    [layout, isSelecting],
  );

  function startDrag(point: Point): void {
    const viewport = getViewport();
    if (!viewport) {
      return;
    }
    const {assets} = viewport.layout;
    const {selectedIds: initialIds, setSelectedIds} = selectionStore.getState();

    function selectRange(originIndex: number, currentIndex: number): void {
      haptics.playHaptic('selection');
      setSelectedIds(
        getDragSelection(initialIds, assets, originIndex, currentIndex),
      );
    }

    dragRef.current = startSelectionDrag(viewport, point, selectRange);
  }

  function moveDrag(point: Point): void {
    dragRef.current?.movePointer(point);
  }

  function stopDrag(): void {
    dragRef.current?.stopDrag();
  }

  return usePanGesture({
    testID: 'selection-drag',
    enabled: isSelecting,
    maxPointers: 1,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: ({x, y}) => {
      touchDownPoint.set({x, y});
    },
    onActivate: () => {
      scheduleOnRN(startDrag, touchDownPoint.get());
    },
    onUpdate: ({x, y}) => {
      scheduleOnRN(moveDrag, {x, y});
    },
    onDeactivate: () => {
      scheduleOnRN(stopDrag);
    },
  });
}
