import type {Asset} from '@/domain/asset';
import {
  buildCell,
  type CalendarCell,
  hasCover,
} from '@/domain/calendar/calendarCells';
import {listYears, type Period} from '@/domain/calendar/period';
import {createDayKey, type DayKey, getCalendarDate} from '@/domain/dayKey';
import {findAssetRange, getDaySections} from '@/domain/daySections';

export type AnniversaryCell = CalendarCell & {
  /** Today's date in the cell's year. */
  dayKey: DayKey;
  elapsedYearCount: number;
};

type OnThisDay = {
  unit: 'day' | 'week';
  /** One per earlier year that has assets, newest first. */
  cells: AnniversaryCell[];
};

const WEEK_RADIUS_DAYS = 3;

function buildAnniversaryCells(
  assets: readonly Asset[],
  todayKey: DayKey,
  radiusDays: number,
): AnniversaryCell[] {
  const today = getCalendarDate(todayKey);
  // A week around January 1 has assets of the adjacent year.
  const years = listYears(getDaySections(assets))
    .map(period => getCalendarDate(period.firstDayKey).year)
    .flatMap(year => [year + 1, year, year - 1])
    .filter(year => year < today.year);

  return Array.from(new Set(years), year => {
    const dayKey = createDayKey({...today, year});
    const cell = buildCell(
      {assets, isComplete: true},
      {firstDayKey: dayKey - radiusDays, lastDayKey: dayKey + radiusDays},
    );
    return {...cell, dayKey, elapsedYearCount: today.year - year};
  }).filter(hasCover);
}

/** Today's date in earlier years or, if none has assets, the week around it. */
export function findOnThisDay(
  assets: readonly Asset[],
  todayKey: DayKey,
): OnThisDay {
  // February 29 carries over to March 1 in a common year.
  const dayCells = buildAnniversaryCells(assets, todayKey, 0).filter(
    cell => getCalendarDate(cell.dayKey).day === getCalendarDate(todayKey).day,
  );
  if (dayCells.length > 0) {
    return {unit: 'day', cells: dayCells};
  }
  return {
    unit: 'week',
    cells: buildAnniversaryCells(assets, todayKey, WEEK_RADIUS_DAYS),
  };
}

export function listPeriodAssets(
  assets: readonly Asset[],
  periods: readonly Period[],
): Asset[] {
  const sections = getDaySections(assets);
  return periods.flatMap(period => {
    const range = findAssetRange(
      sections,
      period.firstDayKey,
      period.lastDayKey,
    );
    return assets.slice(range.startIndex, range.endIndex);
  });
}
