import type {DaySection} from '@/domain/daySections';

/**
 * A header row is its section and a thumbnail row is the index of its first
 * asset, so that building 40,000 rows allocates no object.
 */
export type GridRow = DaySection | number;

export type GridRows = {
  rows: GridRow[];
  /** The index in `rows` of each section's header. */
  headerRowIndices: number[];
};

export function isHeaderRow(row: GridRow): row is DaySection {
  return typeof row !== 'number';
}

export function buildGridRows(
  sections: readonly DaySection[],
  columnCount: number,
): GridRows {
  const rows: GridRow[] = [];
  const headerRowIndices: number[] = [];
  sections.forEach(section => {
    const {startIndex, endIndex} = section;
    headerRowIndices.push(rows.length);
    rows.push(section);
    for (let index = startIndex; index < endIndex; index += columnCount) {
      rows.push(index);
    }
  });
  return {rows, headerRowIndices};
}
