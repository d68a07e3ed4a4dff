import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export const ALBUM_GAP = SPACING.md;
const PREFERRED_CARD_WIDTH = 190;

export function useAlbumGridLayout(): {columnCount: number; cardWidth: number} {
  const insets = useSafeAreaInsets();
  const gridWidth =
    useWindowLayout().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const columnCount = Math.max(2, Math.round(gridWidth / PREFERRED_CARD_WIDTH));

  return {
    columnCount,
    cardWidth: Math.floor((gridWidth + ALBUM_GAP) / columnCount - ALBUM_GAP),
  };
}
