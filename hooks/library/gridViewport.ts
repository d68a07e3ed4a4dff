import type {FlashListRef} from '@shopify/flash-list';

import type {Asset} from '@/domain/asset';
import {clampNumber, type Point, type Rect} from '@/domain/geometry';
import type {GridAnchor} from '@/domain/grid/gridAnchor';
import {
  findAssetIndexInRow,
  findNearestCell,
  type GridLayout,
} from '@/domain/grid/gridLayout';
import type {GridRow} from '@/domain/grid/gridRows';

export type GridList = FlashListRef<GridRow>;

/** A mounted list and the layout that it shows. Points are relative to it. */
export type GridViewport = {
  list: GridList;
  layout: GridLayout;
  /** The scrollable space below the last row. */
  bottomPadding: number;
};

function getRowTop(list: GridList, rowIndex: number): number {
  const rowOffset = list.getLayout(rowIndex)?.y ?? 0;
  return rowOffset - list.getAbsoluteLastScrollOffset();
}

export function clampScrollOffset(
  {list, bottomPadding}: GridViewport,
  offset: number,
): number {
  const rowsHeight = list.getChildContainerDimensions().height;
  const maxOffset = rowsHeight + bottomPadding - list.getWindowSize().height;
  return clampNumber(offset, 0, Math.max(0, maxOffset));
}

export function getCellFrame({list, layout}: GridViewport, asset: Asset): Rect {
  const {rowIndex, x} = findNearestCell(layout, asset);
  return {x, y: getRowTop(list, rowIndex), ...layout.cellSize};
}

/** The index of the visible asset that is nearest to `point`. */
export function findAssetIndexAt(
  {list, layout}: GridViewport,
  point: Point,
): number {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  let rowIndex = clampNumber(startIndex, 0, layout.rows.length - 1);
  while (rowIndex < endIndex && getRowTop(list, rowIndex + 1) <= point.y) {
    rowIndex++;
  }
  return findAssetIndexInRow(layout, layout.rows[rowIndex], point.x);
}

export function getAnchorAt(viewport: GridViewport, point: Point): GridAnchor {
  const asset = viewport.layout.assets[findAssetIndexAt(viewport, point)];
  const {y, height} = getCellFrame(viewport, asset);
  const viewportY = clampNumber(point.y, y, y + height);
  return {asset, cellFraction: (viewportY - y) / height, viewportY};
}

/** Null while the list is at its top, where it stays when assets arrive. */
export function getFirstRowAnchor(
  viewport: GridViewport,
  previousAnchor: GridAnchor | null,
): GridAnchor | null {
  const {list, layout} = viewport;
  if (list.getAbsoluteLastScrollOffset() < 1) {
    return null;
  }
  const pointBelowStickyHeader = {x: 0, y: layout.headerHeight + 1};
  const anchor = getAnchorAt(viewport, pointBelowStickyHeader);
  // Taking the row's first asset after each column change would drift upwards.
  const isSameRow =
    previousAnchor !== null &&
    findNearestCell(layout, previousAnchor.asset).rowIndex ===
      findNearestCell(layout, anchor.asset).rowIndex;
  return isSameRow ? {...anchor, asset: previousAnchor.asset} : anchor;
}

/** FlashList assumes 200 points for an item type that it has not measured. */
export function hasMeasuredHeader({list, layout}: GridViewport): boolean {
  return Math.round(list.getLayout(0)?.height ?? 0) === layout.headerHeight;
}

/** The position at which a section's header is at the top. */
export function getSectionAnchor(
  {assets, sections, headerHeight}: GridLayout,
  sectionIndex: number,
): GridAnchor {
  return {
    asset: assets[sections[sectionIndex].startIndex],
    cellFraction: 0,
    viewportY: headerHeight,
  };
}

/** The signed distance that the list can scroll towards `anchor`. */
function getAnchorDistance(
  viewport: GridViewport,
  {asset, cellFraction, viewportY}: GridAnchor,
): number {
  const {y, height} = getCellFrame(viewport, asset);
  const offset = viewport.list.getAbsoluteLastScrollOffset();
  const anchorOffset = offset + y + cellFraction * height - viewportY;
  return clampScrollOffset(viewport, anchorOffset) - offset;
}

export function isAtAnchor(
  viewport: GridViewport,
  anchor: GridAnchor,
): boolean {
  return Math.abs(getAnchorDistance(viewport, anchor)) < 1;
}

/** Scrolls by row index, because `scrollToOffset` leaves blank frames. */
export function scrollToAnchor(
  viewport: GridViewport,
  anchor: GridAnchor,
): Promise<void> {
  const {list, layout} = viewport;
  const {rowIndex} = findNearestCell(layout, anchor.asset);
  return list.scrollToIndex({
    index: rowIndex,
    viewOffset: getAnchorDistance(viewport, anchor) - getRowTop(list, rowIndex),
    animated: false,
  });
}
