import {MIN_TOUCH_TARGET} from '@/constants/theme';

/** The dimensions of a grid that grow with its text, in whole points. */
export type GridMetrics = {
  headerHeight: number;
  yearColumnWidth: number;
  /** The width of the date index's month column and of its day column. */
  nestedColumnWidth: number;
  indexLabelHeight: number;
  /** The smallest distance between the centers of two visible index labels. */
  minIndexLabelPitch: number;
};

/** `fontScale` is from 1 to 2. */
export function getGridMetrics(fontScale: number): GridMetrics {
  function interpolateSize(minSize: number, maxSize: number): number {
    return Math.round(minSize + (maxSize - minSize) * (fontScale - 1));
  }

  return {
    headerHeight: interpolateSize(MIN_TOUCH_TARGET, 58),
    yearColumnWidth: interpolateSize(MIN_TOUCH_TARGET, 58),
    nestedColumnWidth: interpolateSize(MIN_TOUCH_TARGET, 72),
    indexLabelHeight: interpolateSize(22, 34),
    minIndexLabelPitch: interpolateSize(17, 29),
  };
}
