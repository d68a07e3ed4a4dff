import {SPACING} from '@/constants/theme';
import type {CalendarLevel} from '@/domain/calendarLevel';
import type {DaySection} from '@/domain/daySections';
import {clampNumber, type Point, type Rect} from '@/domain/geometry';
import type {GridMetrics} from '@/domain/grid/gridMetrics';
import {type IndexEntry, listIndexEntries} from '@/domain/grid/indexEntries';

/** One column of the date index. Each entry has a slot of `slotHeight`. */
export type IndexColumn = {
  level: CalendarLevel;
  entries: IndexEntry[];
  activeEntryIndex: number;
  frame: Rect;
  /** Keeps the first and last labels in `frame` if they exceed their slots. */
  verticalPadding: number;
  slotHeight: number;
  /** The top of a slot belongs to its label; the rest is a track of its days. */
  labelAreaHeight: number;
};

export type IndexColumns = Record<CalendarLevel, IndexColumn>;

export const INDEX_COLUMN_GAP = SPACING.xs;
const NESTED_COLUMN_BOTTOM_MARGIN = SPACING.md;

/** The center of an entry's label, relative to the top of its column. */
export function getLabelOffset(
  {verticalPadding, slotHeight, labelAreaHeight}: IndexColumn,
  entryIndex: number,
): number {
  return verticalPadding + entryIndex * slotHeight + labelAreaHeight / 2;
}

function getActiveLabelY(column: IndexColumn): number {
  return column.frame.y + getLabelOffset(column, column.activeEntryIndex);
}

/**
 * The years, which fill `height`, then the months and the days around
 * `sectionIndex`. Those two stay below the sticky day header, each centered on
 * the active entry of the column before it.
 */
export function buildIndexColumns(
  sections: readonly DaySection[],
  sectionIndex: number,
  height: number,
  metrics: GridMetrics,
): IndexColumns {
  const {headerHeight, indexLabelHeight} = metrics;

  function buildColumn(
    level: CalendarLevel,
    entries: IndexEntry[],
    frame: Rect,
  ): IndexColumn {
    const verticalPadding =
      Math.max(0, indexLabelHeight - frame.height / entries.length) / 2;
    const slotHeight = (frame.height - 2 * verticalPadding) / entries.length;
    return {
      level,
      entries,
      activeEntryIndex: entries.findIndex(
        entry => sectionIndex < entry.endIndex,
      ),
      frame,
      verticalPadding,
      slotHeight,
      labelAreaHeight: Math.min(slotHeight, headerHeight),
    };
  }

  function buildNestedColumn(
    parent: IndexColumn,
    level: CalendarLevel,
  ): IndexColumn {
    const parentEntry = parent.entries[parent.activeEntryIndex];
    const entries = listIndexEntries(sections, parentEntry, level);
    const maxY = height - NESTED_COLUMN_BOTTOM_MARGIN;
    const columnHeight = clampNumber(
      maxY - headerHeight,
      headerHeight,
      entries.length * headerHeight,
    );
    return buildColumn(level, entries, {
      x: parent.frame.x + parent.frame.width + INDEX_COLUMN_GAP,
      y: clampNumber(
        getActiveLabelY(parent) - columnHeight / 2,
        headerHeight,
        maxY - columnHeight,
      ),
      width: metrics.nestedColumnWidth,
      height: columnHeight,
    });
  }

  const allSections = {startIndex: 0, endIndex: sections.length};
  const year = buildColumn(
    'year',
    listIndexEntries(sections, allSections, 'year'),
    {
      x: 0,
      y: 0,
      width: metrics.yearColumnWidth,
      height: Math.max(height, headerHeight),
    },
  );
  const month = buildNestedColumn(year, 'month');
  return {year, month, day: buildNestedColumn(month, 'day')};
}

/** Beside the active label, between the sticky day header and `indexHeight`. */
export function getCalloutFrame(
  column: IndexColumn,
  indexHeight: number,
  {headerHeight}: GridMetrics,
): {left: number; top: number; height: number} {
  return {
    left: column.frame.x + column.frame.width + 2 * INDEX_COLUMN_GAP,
    top: clampNumber(
      getActiveLabelY(column) - headerHeight / 2,
      headerHeight,
      indexHeight - headerHeight,
    ),
    height: headerHeight,
  };
}

function findColumnAt(
  {year, month, day}: IndexColumns,
  x: number,
): IndexColumn {
  if (x < month.frame.x) {
    return year;
  }
  return x < day.frame.x ? month : day;
}

/** The section that a touch at `point` chooses, in the nearest column. */
export function findSectionIndexAt(
  columns: IndexColumns,
  {x, y}: Point,
): number {
  const {entries, frame, verticalPadding, slotHeight, labelAreaHeight} =
    findColumnAt(columns, x);
  const top = frame.y + verticalPadding;
  const slotIndex = Math.floor((y - top) / slotHeight);
  const entryIndex = clampNumber(slotIndex, 0, entries.length - 1);
  const {startIndex, endIndex} = entries[entryIndex];

  const trackHeight = slotHeight - labelAreaHeight;
  if (trackHeight <= 0) {
    return startIndex;
  }
  const trackTop = top + entryIndex * slotHeight + labelAreaHeight;
  const progress = (y - trackTop) / trackHeight;
  return clampNumber(
    startIndex + Math.floor(progress * (endIndex - startIndex)),
    startIndex,
    endIndex - 1,
  );
}

/** Where labels would overlap, only every nth and the active one are shown. */
export function isLabelVisible(
  {slotHeight, activeEntryIndex}: IndexColumn,
  entryIndex: number,
  {minIndexLabelPitch}: GridMetrics,
): boolean {
  const labelInterval = Math.ceil(minIndexLabelPitch / slotHeight);
  const activeDistance = Math.abs(entryIndex - activeEntryIndex);
  return (
    activeDistance === 0 ||
    (entryIndex % labelInterval === 0 && activeDistance >= labelInterval)
  );
}
