import {useFontScale} from '@/hooks/useFontScale';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** Fits the date index, "September 30, 2025" and "Deselect" at 100% text. */
const MIN_REGULAR_WIDTH = 290;

/** Whether the text is too large for a full date and a second text in one row. */
export function useIsGridCompact(): boolean {
  return useWindowLayout().width < MIN_REGULAR_WIDTH * useFontScale();
}
