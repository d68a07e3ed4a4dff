import {chunk} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';

import type {Asset} from '@/domain/asset';
import {
  getPeriod,
  listYears,
  MONTHS_PER_YEAR,
  type Period,
} from '@/domain/calendar/period';
import {createDayKey, type DayKey, getCalendarDate} from '@/domain/dayKey';
import {findAssetRange, getDaySections} from '@/domain/daySections';
import {MAX_PEEK_ASSET_COUNT} from '@/domain/peek/peekLayout';

export type CalendarSource = {
  /** Newest first; only the newest page unless `isComplete`. */
  assets: readonly Asset[];
  isComplete: boolean;
};

export type CalendarCell = Period & {
  /** The cover, followed by the other assets that a peek shows. */
  newestAssets: readonly Asset[];
  /** Null until the source is complete. */
  assetCount: number | null;
};

const DAYS_PER_WEEK = 7;
/** Day key 0, 1970-01-01, is a Thursday. */
const EPOCH_WEEKDAY = 4;

export function buildCell(
  {assets, isComplete}: CalendarSource,
  {firstDayKey, lastDayKey}: Period,
): CalendarCell {
  const {startIndex, endIndex} = findAssetRange(
    getDaySections(assets),
    firstDayKey,
    lastDayKey,
  );
  return {
    firstDayKey,
    lastDayKey,
    newestAssets: assets.slice(
      startIndex,
      Math.min(endIndex, startIndex + MAX_PEEK_ASSET_COUNT),
    ),
    assetCount: isComplete ? endIndex - startIndex : null,
  };
}

export function hasCover(cell: CalendarCell): boolean {
  return cell.newestAssets.length > 0;
}

/** The whole weeks that overlap `month`. `firstWeekday` 0 is Sunday. */
export function listWeeks(month: Period, firstWeekday: number): DayKey[][] {
  const weekStartKey = firstWeekday - EPOCH_WEEKDAY;

  function getWeekStart(dayKey: DayKey): DayKey {
    const weekIndex = Math.floor((dayKey - weekStartKey) / DAYS_PER_WEEK);
    return weekStartKey + weekIndex * DAYS_PER_WEEK;
  }

  const dayKeys = range(
    getWeekStart(month.firstDayKey),
    getWeekStart(month.lastDayKey) + DAYS_PER_WEEK,
  );
  return chunk(dayKeys, DAYS_PER_WEEK);
}

/** The 12 months of the year that contains `dayKey`. */
export function buildMonthCells(
  source: CalendarSource,
  dayKey: DayKey,
): CalendarCell[] {
  const {year} = getCalendarDate(dayKey);
  return range(1, MONTHS_PER_YEAR + 1).map(month =>
    buildCell(source, getPeriod(createDayKey({year, month, day: 1}), 'month')),
  );
}

export function buildYearCells(source: CalendarSource): CalendarCell[] {
  return listYears(getDaySections(source.assets)).map(year =>
    buildCell(source, year),
  );
}
