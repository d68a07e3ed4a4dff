import {useStore} from 'zustand';

import {MAX_FONT_SCALE} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {useStores} from '@/hooks/useStores';

/** The factor, from 1 to `MAX_FONT_SCALE`, by which a layout grows with its text. */
export function useFontScale(): number {
  const {deviceStore} = useStores();
  return useStore(deviceStore, state =>
    clampNumber(state.fontScale, 1, MAX_FONT_SCALE),
  );
}
