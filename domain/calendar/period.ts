import type {CalendarLevel} from '@/domain/calendarLevel';
import {createDayKey, type DayKey, getCalendarDate} from '@/domain/dayKey';
import {type DaySection, findSectionIndex} from '@/domain/daySections';

/** Consecutive days; both ends are inclusive. */
export type Period = {firstDayKey: DayKey; lastDayKey: DayKey};

export const MONTHS_PER_YEAR = 12;

/** The day, month or year that contains `dayKey`. */
export function getPeriod(dayKey: DayKey, unit: CalendarLevel): Period {
  const {year, month} = getCalendarDate(dayKey);

  switch (unit) {
    case 'day':
      return {firstDayKey: dayKey, lastDayKey: dayKey};
    case 'month':
      return {
        firstDayKey: createDayKey({year, month, day: 1}),
        lastDayKey: createDayKey({year, month: month + 1, day: 0}),
      };
    case 'year':
      return {
        firstDayKey: createDayKey({year, month: 1, day: 1}),
        lastDayKey: createDayKey({year, month: 12, day: 31}),
      };
  }
}

export function isInPeriod(dayKey: DayKey, period: Period): boolean {
  return dayKey >= period.firstDayKey && dayKey <= period.lastDayKey;
}

/** The years that have assets, newest first, at one binary search each. */
export function listYears(sections: readonly DaySection[]): Period[] {
  const years: Period[] = [];
  let sectionIndex = 0;
  while (sectionIndex < sections.length) {
    const year = getPeriod(sections[sectionIndex].dayKey, 'year');
    years.push(year);
    sectionIndex = findSectionIndex(sections, year.firstDayKey - 1);
  }
  return years;
}

export type AdjacentDays = {
  previousDayKey: DayKey | null;
  nextDayKey: DayKey | null;
};

/**
 * The nearest day with assets on each side of `period`. `todayKey` counts even
 * without assets, so that the period the calendar opens on stays reachable.
 */
export function findAdjacentDays(
  sections: readonly DaySection[],
  {firstDayKey, lastDayKey}: Period,
  todayKey: DayKey,
): AdjacentDays {
  const dayKeys = [
    findSectionIndex(sections, firstDayKey - 1),
    findSectionIndex(sections, lastDayKey) - 1,
  ]
    .filter(sectionIndex => sectionIndex >= 0 && sectionIndex < sections.length)
    .map(sectionIndex => sections[sectionIndex].dayKey)
    .concat(todayKey);
  const earlierKeys = dayKeys.filter(dayKey => dayKey < firstDayKey);
  const laterKeys = dayKeys.filter(dayKey => dayKey > lastDayKey);

  return {
    previousDayKey: earlierKeys.length > 0 ? Math.max(...earlierKeys) : null,
    nextDayKey: laterKeys.length > 0 ? Math.min(...laterKeys) : null,
  };
}
