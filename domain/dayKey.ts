/** A local calendar date, as the number of days since 1970-01-01. */
export type DayKey = number;

/** `month` is 1 to 12. */
type CalendarDate = {year: number; month: number; day: number};

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The local time zone's offset from UTC at `timeMs`, positive eastwards. */
export function getUtcOffsetMs(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
}

export function getDayKey(timeMs: number): DayKey {
  return Math.floor((timeMs + getUtcOffsetMs(timeMs)) / MS_PER_DAY);
}

/** An out-of-range `month` or `day` carries over: day 0 ends the prior month. */
export function createDayKey({year, month, day}: CalendarDate): DayKey {
  // Date.UTC would map years 0 to 99 to the 20th century.
  return new Date(0).setUTCFullYear(year, month - 1, day) / MS_PER_DAY;
}

export function getCalendarDate(dayKey: DayKey): CalendarDate {
  const date = new Date(dayKey * MS_PER_DAY);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
}
