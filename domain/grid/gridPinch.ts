import {MAX_COLUMN_COUNT, MIN_COLUMN_COUNT} from '@/constants/limits';
import {clampNumber} from '@/domain/geometry';

/** A pinch by this factor changes the column count by at least 1. */
const STEP_SCALE = 1.12;

/** Limits `scale` to slightly beyond the smallest and largest thumbnails. */
export function clampPinchScale(columnCount: number, scale: number): number {
  'worklet';
  return clampNumber(
    scale,
    columnCount / MAX_COLUMN_COUNT / STEP_SCALE,
    (columnCount / MIN_COLUMN_COUNT) * STEP_SCALE,
  );
}

/** The column count after a pinch that ends at `scale`. */
export function getPinchColumnCount(
  columnCount: number,
  scale: number,
): number {
  'worklet';
  let nextColumnCount = Math.round(columnCount / scale);
  if (scale >= STEP_SCALE) {
    nextColumnCount = Math.min(nextColumnCount, columnCount - 1);
  } else if (scale <= 1 / STEP_SCALE) {
    nextColumnCount = Math.max(nextColumnCount, columnCount + 1);
  }
  return clampNumber(nextColumnCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
}
