import {useFontScale} from '@/hooks/useFontScale';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether the system's text size leaves no room for two texts in one row. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
