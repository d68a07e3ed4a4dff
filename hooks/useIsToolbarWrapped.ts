import {useFontScale} from '@/hooks/useFontScale';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** The width of five labelled buttons at the default text size. */
const MIN_ROW_WIDTH = 280;

/** Whether large text spreads a full toolbar over two rows. */
export function useIsToolbarWrapped(): boolean {
  const {width} = useWindowLayout();
  return width < MIN_ROW_WIDTH * useFontScale();
}
