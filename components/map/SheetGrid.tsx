import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import {useLayoutSize} from '@/hooks/useLayoutSize';

const TARGET_CELL_SIZE = 96;
const CELL_GAP = SPACING.xs;

export type CellStyle = Size & {borderRadius: number};

type SheetGridProps = {
  /** Returns at most `cellCount` cells. */
  renderCells: (cellCount: number, cellStyle: CellStyle) => ReactNode;
};

/** Divides `length` into cells of about `TARGET_CELL_SIZE`. */
function divideLength(length: number): {cellCount: number; cellLength: number} {
  const cellCount = Math.round(length / TARGET_CELL_SIZE);
  return {
    cellCount,
    cellLength: Math.floor((length + CELL_GAP) / cellCount) - CELL_GAP,
  };
}

/** As many cells as fill the rest of a `MapSheet`, and at least one row. */
export function SheetGrid({renderCells}: SheetGridProps): ReactNode {
  const {size, onLayout} = useLayoutSize();

  function renderGrid({width, height}: Size): ReactNode {
    const columns = divideLength(width);
    const rows = divideLength(height);
    return renderCells(columns.cellCount * rows.cellCount, {
      width: columns.cellLength,
      height: rows.cellLength,
      borderRadius: RADIUS.cell,
    });
  }

  return (
    <View onLayout={onLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {size && renderGrid(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, minHeight: TARGET_CELL_SIZE, marginTop: SPACING.xs},
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP},
});
