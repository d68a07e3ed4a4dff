import {clamp} from 'es-toolkit';
import {useStore} from 'zustand';

import {MAX_FONT_SCALE} from '@/constants/theme';
import {useStores} from '@/hooks/useStores';

/** The factor, from 1 to 2, by which a layout grows with its text. */
export function useFontScale(): number {
  const {deviceStore} = useStores();
  return useStore(deviceStore, state =>
    clamp(state.fontScale, 1, MAX_FONT_SCALE),
  );
}
