import {useIsWiderThanWindow} from '@/hooks/useIsWiderThanWindow';

/** The width of five labelled buttons at a font scale of 1. */
const MIN_ROW_WIDTH = 280;

/** Whether large text spreads a full toolbar over two rows. */
export function useIsToolbarWrapped(): boolean {
  return useIsWiderThanWindow(MIN_ROW_WIDTH);
}
