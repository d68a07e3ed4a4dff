import {useFontScale} from '@/hooks/useFontScale';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** Whether a row of `baseWidth` at a font scale of 1 overflows at the current one. */
export function useIsWiderThanWindow(baseWidth: number): boolean {
  const {width} = useWindowLayout();
  return baseWidth * useFontScale() > width;
}
