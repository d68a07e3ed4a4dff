import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {DEFAULT_COLUMN_COUNT} from '@/constants/limits';
import {SPACING} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import {getCellSize} from '@/domain/grid/gridLayout';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useStores} from '@/hooks/useStores';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type GridColumns = {
  columnCount: number;
  cellSize: Size;
  /** False in a narrow window, which always shows the default count. */
  isAdjustable: boolean;
  setColumnCount: (columnCount: number) => void;
};

const RIGHT_MARGIN = SPACING.xs;

/** A wide window has its own stored column count. */
export function useGridColumns(): GridColumns {
  const {viewPrefsStore} = useStores();
  const {width, isNarrow, isWide} = useWindowLayout();
  const {yearColumnWidth} = useGridMetrics();
  const insets = useSafeAreaInsets();
  const prefsKey = isWide ? 'wideGridColumns' : 'gridColumns';
  const storedCount = useStore(viewPrefsStore, state => state.values[prefsKey]);
  const columnCount = isNarrow ? DEFAULT_COLUMN_COUNT : storedCount;
  const gridWidth =
    width - insets.left - insets.right - yearColumnWidth - RIGHT_MARGIN;

  return {
    columnCount,
    cellSize: getCellSize(gridWidth, columnCount),
    isAdjustable: !isNarrow,
    setColumnCount: nextCount =>
      viewPrefsStore.getState().updateValues({[prefsKey]: nextCount}),
  };
}
