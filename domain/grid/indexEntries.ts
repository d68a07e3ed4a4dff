import type {CalendarLevel} from '@/domain/calendarLevel';
import {createDayKey, type DayKey, getCalendarDate} from '@/domain/dayKey';
import {type DaySection, findSectionIndex} from '@/domain/daySections';

/**
 * The sections of one year, month or day: `startIndex` inclusive, `endIndex`
 * exclusive.
 */
export type IndexEntry = {startIndex: number; endIndex: number};

function getPeriodBounds(
  dayKey: DayKey,
  level: CalendarLevel,
): [firstDayKey: DayKey, lastDayKey: DayKey] {
  const {year, month} = getCalendarDate(dayKey);
  switch (level) {
    case 'year':
      return [
        createDayKey({year, month: 1, day: 1}),
        createDayKey({year, month: 12, day: 31}),
      ];
    case 'month':
      return [
        createDayKey({year, month, day: 1}),
        createDayKey({year, month: month + 1, day: 0}),
      ];
    case 'day':
      return [dayKey, dayKey];
  }
}

/** The entry at `level` that contains the section at `sectionIndex`. */
function findIndexEntry(
  sections: readonly DaySection[],
  sectionIndex: number,
  level: CalendarLevel,
): IndexEntry {
  const [firstDayKey, lastDayKey] = getPeriodBounds(
    sections[sectionIndex].dayKey,
    level,
  );
  return {
    startIndex: findSectionIndex(sections, lastDayKey),
    endIndex: findSectionIndex(sections, firstDayKey - 1),
  };
}

/** The periods at `level` that have assets within `parent`, newest first. */
export function listIndexEntries(
  sections: readonly DaySection[],
  parent: IndexEntry,
  level: CalendarLevel,
): IndexEntry[] {
  const entries: IndexEntry[] = [];
  let sectionIndex = parent.startIndex;
  while (sectionIndex < parent.endIndex) {
    const entry = findIndexEntry(sections, sectionIndex, level);
    entries.push(entry);
    sectionIndex = entry.endIndex;
  }
  return entries;
}

/** The first section of the adjacent period with assets; null if there is none. */
export function findAdjacentSectionIndex(
  sections: readonly DaySection[],
  sectionIndex: number,
  level: CalendarLevel,
  direction: 'newer' | 'older',
): number | null {
  const {startIndex, endIndex} = findIndexEntry(sections, sectionIndex, level);
  const adjacentIndex = direction === 'newer' ? startIndex - 1 : endIndex;
  if (adjacentIndex < 0 || adjacentIndex >= sections.length) {
    return null;
  }
  return findIndexEntry(sections, adjacentIndex, level).startIndex;
}
