import type {Point} from '@/domain/geometry';
import {getAutoScrollVelocity} from '@/domain/grid/selection';
import {
  clampScrollOffset,
  findAssetIndexAt,
  type GridViewport,
} from '@/hooks/library/gridViewport';

export type SelectionDrag = {
  movePointer: (point: Point) => void;
  stopDrag: () => void;
};

/** Limits the distance that one slow frame scrolls. */
const MAX_FRAME_DURATION_MS = 50;

/**
 * Reports the asset indices that a drag spans whenever they change, and scrolls
 * the list while the pointer is near its top or bottom edge.
 */
export function startSelectionDrag(
  viewport: GridViewport,
  originPoint: Point,
  onRangeChange: (originIndex: number, currentIndex: number) => void,
): SelectionDrag {
  const {list} = viewport;
  const originIndex = findAssetIndexAt(viewport, originPoint);
  let currentIndex = originIndex;
  let currentPoint = originPoint;
  let scrollOffset = list.getAbsoluteLastScrollOffset();
  let frameTimeMs = performance.now();
  let frameId = requestAnimationFrame(runAutoScroll);

  function movePointer(point: Point): void {
    currentPoint = point;
    const assetIndex = findAssetIndexAt(viewport, point);
    if (assetIndex !== currentIndex) {
      currentIndex = assetIndex;
      onRangeChange(originIndex, currentIndex);
    }
  }

  function runAutoScroll(): void {
    const timeMs = performance.now();
    const distance =
      getAutoScrollVelocity(currentPoint.y, list.getWindowSize().height) *
      Math.min(timeMs - frameTimeMs, MAX_FRAME_DURATION_MS);
    frameTimeMs = timeMs;
    frameId = requestAnimationFrame(runAutoScroll);
    if (distance !== 0) {
      scrollOffset = clampScrollOffset(viewport, scrollOffset + distance);
      list.scrollToOffset({offset: scrollOffset, animated: false});
      movePointer(currentPoint);
    }
  }

  onRangeChange(originIndex, originIndex);
  return {movePointer, stopDrag: () => cancelAnimationFrame(frameId)};
}
