import {useWindowLayout} from '@/hooks/useWindowLayout';

/** Whether the map's sheet lies beside the map instead of below it. */
export function useHasSidePanel(): boolean {
  const {isWide, width, height} = useWindowLayout();
  return isWide && width > height;
}
