import {MIN_TOUCH_TARGET, SPACING} from '@/constants/theme';
import type {CalendarLevel} from '@/domain/calendarLevel';
import type {DaySection} from '@/domain/daySections';
import {clampNumber, type Point} from '@/domain/geometry';
import {type IndexEntry, listIndexEntries} from '@/domain/grid/indexEntries';

/** One column of the date index. Each entry has a slot of `slotHeight`. */
export type IndexColumn = {
  level: CalendarLevel;
  entries: IndexEntry[];
  activeEntryIndex: number;
  left: number;
  top: number;
  slotHeight: number;
};

export type IndexColumns = Record<CalendarLevel, IndexColumn>;

export const INDEX_COLUMN_WIDTH = MIN_TOUCH_TARGET;
export const INDEX_COLUMN_PITCH = INDEX_COLUMN_WIDTH + SPACING.xs;

/** The top of a slot belongs to its label; the rest is a track of its days. */
const LABEL_AREA_HEIGHT = MIN_TOUCH_TARGET;
const MIN_LABEL_PITCH = 17;
const NESTED_COLUMN_MARGIN = SPACING.md;

export function getColumnHeight({entries, slotHeight}: IndexColumn): number {
  return entries.length * slotHeight;
}

/** The center of an entry's label, relative to the top of its column. */
export function getLabelOffset(
  {slotHeight}: IndexColumn,
  entryIndex: number,
): number {
  return entryIndex * slotHeight + Math.min(slotHeight, LABEL_AREA_HEIGHT) / 2;
}

export function getActiveLabelY(column: IndexColumn): number {
  return column.top + getLabelOffset(column, column.activeEntryIndex);
}

function findEntryIndex(entries: IndexEntry[], sectionIndex: number): number {
  return entries.findIndex(entry => sectionIndex < entry.endIndex);
}

/**
 * The years, which fill `height`, then the months and the days around
 * `sectionIndex`, each centered on the active entry of the column before it.
 */
export function buildIndexColumns(
  sections: readonly DaySection[],
  sectionIndex: number,
  height: number,
): IndexColumns {
  function buildNestedColumn(
    parent: IndexColumn,
    level: CalendarLevel,
  ): IndexColumn {
    const parentEntry = parent.entries[parent.activeEntryIndex];
    const entries = listIndexEntries(sections, parentEntry, level);
    const columnHeight = Math.min(
      entries.length * LABEL_AREA_HEIGHT,
      height - 2 * NESTED_COLUMN_MARGIN,
    );
    return {
      level,
      entries,
      activeEntryIndex: findEntryIndex(entries, sectionIndex),
      left: parent.left + INDEX_COLUMN_PITCH,
      top: clampNumber(
        getActiveLabelY(parent) - columnHeight / 2,
        NESTED_COLUMN_MARGIN,
        height - NESTED_COLUMN_MARGIN - columnHeight,
      ),
      slotHeight: columnHeight / entries.length,
    };
  }

  const allSections = {startIndex: 0, endIndex: sections.length};
  const yearEntries = listIndexEntries(sections, allSections, 'year');
  const year: IndexColumn = {
    level: 'year',
    entries: yearEntries,
    activeEntryIndex: findEntryIndex(yearEntries, sectionIndex),
    left: 0,
    top: 0,
    slotHeight: height / yearEntries.length,
  };
  const month = buildNestedColumn(year, 'month');
  return {year, month, day: buildNestedColumn(month, 'day')};
}

function findColumnAt(
  {year, month, day}: IndexColumns,
  x: number,
): IndexColumn {
  if (x < month.left) {
    return year;
  }
  return x < day.left ? month : day;
}

/** The section that a touch at `point` chooses, in the nearest column. */
export function findSectionIndexAt(
  columns: IndexColumns,
  {x, y}: Point,
): number {
  const {entries, top, slotHeight} = findColumnAt(columns, x);
  const slotIndex = Math.floor((y - top) / slotHeight);
  const entryIndex = clampNumber(slotIndex, 0, entries.length - 1);
  const {startIndex, endIndex} = entries[entryIndex];

  const trackHeight = slotHeight - LABEL_AREA_HEIGHT;
  if (trackHeight <= 0) {
    return startIndex;
  }
  const trackTop = top + entryIndex * slotHeight + LABEL_AREA_HEIGHT;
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
): boolean {
  const labelInterval = Math.ceil(MIN_LABEL_PITCH / slotHeight);
  const activeDistance = Math.abs(entryIndex - activeEntryIndex);
  return (
    activeDistance === 0 ||
    (entryIndex % labelInterval === 0 && activeDistance >= labelInterval)
  );
}
