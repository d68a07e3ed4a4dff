import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_MARGIN} from '@/constants/theme';
import {
  type AlbumGridLayout,
  getAlbumGridLayout,
} from '@/domain/albumGridLayout';
import {useFontScale} from '@/hooks/useFontScale';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export function useAlbumGridLayout(): AlbumGridLayout {
  const insets = useSafeAreaInsets();
  const gridWidth =
    useWindowLayout().width - insets.left - insets.right - 2 * SCREEN_MARGIN;

  return getAlbumGridLayout(gridWidth, useFontScale());
}
