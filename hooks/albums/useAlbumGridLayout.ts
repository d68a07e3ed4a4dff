import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export const ALBUM_GAP = SPACING.md;
const PREFERRED_CARD_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

export function useAlbumGridLayout(): {columnCount: number; cardWidth: number} {
  const insets = useSafeAreaInsets();
  const gridWidth =
    useWindowLayout().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const columnCount = clampNumber(
    Math.round(gridWidth / PREFERRED_CARD_WIDTH),
    MIN_COLUMN_COUNT,
    MAX_COLUMN_COUNT,
  );

  return {
    columnCount,
    cardWidth: Math.floor((gridWidth + ALBUM_GAP) / columnCount - ALBUM_GAP),
  };
}
