import {GRID_GAP} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {findInsertionIndex} from '@/domain/assetOrder';
import {findFirstIndex} from '@/domain/binarySearch';
import {type DaySection, getDaySections} from '@/domain/daySections';
import {clampNumber, type Size} from '@/domain/geometry';
import {
  buildGridRows,
  type GridRow,
  type GridRows,
  isHeaderRow,
} from '@/domain/grid/gridRows';

type GridDimensions = {
  columnCount: number;
  cellSize: Size;
  headerHeight: number;
};

export type GridLayout = GridRows &
  GridDimensions & {
    /** Newest first; never empty. */
    assets: readonly Asset[];
    sections: readonly DaySection[];
  };

type GridCell = {rowIndex: number; x: number};

/** The height is an integer, so that row offsets accumulate no rounding error. */
export function getCellSize(gridWidth: number, columnCount: number): Size {
  const width = (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount;
  return {width, height: Math.round(width)};
}

export function buildGridLayout(
  assets: readonly Asset[],
  dimensions: GridDimensions,
): GridLayout {
  const sections = getDaySections(assets);
  return {
    ...buildGridRows(sections, dimensions.columnCount),
    ...dimensions,
    assets,
    sections,
  };
}

function findAssetSectionIndex(layout: GridLayout, assetIndex: number): number {
  return findFirstIndex(
    layout.sections,
    section => section.endIndex > assetIndex,
  );
}

/** The assets of the thumbnail row that begins at `startIndex`. */
export function getRowAssets(layout: GridLayout, startIndex: number): Asset[] {
  const section = layout.sections[findAssetSectionIndex(layout, startIndex)];
  return layout.assets.slice(
    startIndex,
    Math.min(startIndex + layout.columnCount, section.endIndex),
  );
}

/** The asset nearest to `x` in `row`; for a header, the first of its day. */
export function findAssetIndexInRow(
  layout: GridLayout,
  row: GridRow,
  x: number,
): number {
  if (isHeaderRow(row)) {
    return row.startIndex;
  }
  const lastColumnIndex = getRowAssets(layout, row).length - 1;
  return (
    row + clampNumber(getColumnIndex(layout.cellSize, x), 0, lastColumnIndex)
  );
}

export function getColumnIndex(cellSize: Size, x: number): number {
  return Math.floor(x / (cellSize.width + GRID_GAP));
}

/**
 * The cell of `asset`. If `layout` lacks it, the cell of the next older asset,
 * or else of the oldest.
 */
export function findNearestCell(layout: GridLayout, asset: Asset): GridCell {
  const {assets, sections, headerRowIndices, columnCount, cellSize} = layout;
  const assetIndex = Math.min(
    findInsertionIndex(assets, asset),
    assets.length - 1,
  );
  const sectionIndex = findAssetSectionIndex(layout, assetIndex);
  const indexInSection = assetIndex - sections[sectionIndex].startIndex;
  const firstRowIndex = headerRowIndices[sectionIndex] + 1;
  return {
    rowIndex: firstRowIndex + Math.floor(indexInSection / columnCount),
    x: (indexInSection % columnCount) * (cellSize.width + GRID_GAP),
  };
}

/** Whether the row heights that were measured for `previous` hold for `next`. */
export function hasSameRowHeights(
  previous: GridLayout,
  next: GridLayout,
): boolean {
  return (
    previous.cellSize.height === next.cellSize.height &&
    previous.headerHeight === next.headerHeight &&
    previous.headerRowIndices.every(
      (rowIndex, index) => rowIndex === next.headerRowIndices[index],
    )
  );
}
