import {useEffect, useState} from 'react';

import type {Size} from '@/domain/geometry';

/**
 * `isResizing` is true from a change of `cellSize` until `endResize`, or at
 * most until the next frame. Meanwhile FlashList passes through about five
 * screens of rows on its way to the anchor, and none of them is painted.
 */
export function useCellResize(cellSize: Size): {
  isResizing: boolean;
  endResize: () => void;
} {
  const [settledSize, setSettledSize] = useState(cellSize);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setSettledSize(cellSize));
    return () => cancelAnimationFrame(frameId);
  }, [cellSize]);

  return {
    isResizing: settledSize !== cellSize,
    endResize: () => setSettledSize(cellSize),
  };
}
