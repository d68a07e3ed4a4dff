import {clampNumber} from '@/domain/geometry';

const CELL_WIDTH = 28;
const CELL_HEIGHT = 40;
const CELL_GAP = 2;
const CURRENT_CELL_MARGIN = 4;
const CURRENT_BORDER_WIDTH = 2;

export const CELL_STRIDE = CELL_WIDTH + CELL_GAP;
/** The current cell is a square. */
export const CURRENT_CELL_LENGTH = 52;

/** How far the current cell pushes the cells on each side outwards. */
const NEIGHBOR_SHIFT =
  (CURRENT_CELL_LENGTH - CELL_WIDTH) / 2 + CURRENT_CELL_MARGIN;

/** `left` is the shift from the cell's evenly spaced position. */
type CellLayout = {
  left: number;
  width: number;
  height: number;
  borderWidth: number;
};

/** `stripOffset` is the fractional index at the center of the filmstrip. */
export function getCellLayout(
  assetIndex: number,
  stripOffset: number,
): CellLayout {
  'worklet';
  const distance = clampNumber(assetIndex - stripOffset, -1, 1);
  const expansion = 1 - Math.abs(distance);
  return {
    left: distance * NEIGHBOR_SHIFT,
    width: CELL_WIDTH + (CURRENT_CELL_LENGTH - CELL_WIDTH) * expansion,
    height: CELL_HEIGHT + (CURRENT_CELL_LENGTH - CELL_HEIGHT) * expansion,
    borderWidth: CURRENT_BORDER_WIDTH * expansion,
  };
}

/** `x` is relative to the center of the filmstrip. */
export function getCellIndexAt(x: number, stripOffset: number): number {
  'worklet';
  const unshiftedX = x - clampNumber(x, -NEIGHBOR_SHIFT, NEIGHBOR_SHIFT);
  return Math.round(stripOffset + unshiftedX / CELL_STRIDE);
}
