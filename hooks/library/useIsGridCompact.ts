import {useIsWiderThanWindow} from '@/hooks/useIsWiderThanWindow';

/** Fits the date index, "September 30, 2025" and "Deselect" at a font scale of 1. */
const MIN_REGULAR_WIDTH = 290;

/** Whether the text is too large for a full date and a second text in one row. */
export function useIsGridCompact(): boolean {
  return useIsWiderThanWindow(MIN_REGULAR_WIDTH);
}
