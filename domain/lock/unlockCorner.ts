import type {Point, Size} from '@/domain/geometry';

type Insets = {top: number; right: number; bottom: number; left: number};

/** Measured from the safe area, to extend past the system's edge gestures. */
const CORNER_SIZE = 88;

/**
 * The inner vertex of the corner region that contains `point`; null if `point`
 * is in none of the four.
 */
export function findUnlockCorner(
  point: Point,
  windowSize: Size,
  insets: Insets,
): Point | null {
  'worklet';
  const left = insets.left + CORNER_SIZE;
  const right = windowSize.width - insets.right - CORNER_SIZE;
  const top = insets.top + CORNER_SIZE;
  const bottom = windowSize.height - insets.bottom - CORNER_SIZE;
  const isAtSide = point.x <= left || point.x >= right;
  const isAtTopOrBottom = point.y <= top || point.y >= bottom;

  if (!isAtSide || !isAtTopOrBottom) {
    return null;
  }
  return {x: point.x <= left ? left : right, y: point.y <= top ? top : bottom};
}
