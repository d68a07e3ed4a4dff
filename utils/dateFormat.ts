import {weakMapMemoize} from 'reselect';

import {
  type DayKey,
  getDayKey,
  getUtcOffsetMs,
  MS_PER_DAY,
} from '@/domain/dayKey';

const DATE_STYLES = {
  /** Friday, June 26, 2026 */
  full: {weekday: 'long', month: 'long', day: 'numeric', year: 'numeric'},
  /** June 26, 2026 */
  long: {month: 'long', day: 'numeric', year: 'numeric'},
  /** Jun 26, 2026 */
  medium: {month: 'short', day: 'numeric', year: 'numeric'},
  weekdayMonthDay: {weekday: 'long', month: 'long', day: 'numeric'},
  monthDay: {month: 'long', day: 'numeric'},
  monthYear: {month: 'long', year: 'numeric'},
  shortMonthYear: {month: 'short', year: 'numeric'},
  year: {year: 'numeric'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
  time: {hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/**
 * Formats in UTC: after a time zone change Hermes's `Intl` follows the new zone
 * while `Date` does not, and labels must agree with the day sections.
 */
const getDateFormat = weakMapMemoize(
  (style: DateStyle, locale: string) =>
    new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

export function formatDay(
  dayKey: DayKey,
  style: Exclude<DateStyle, 'time'>,
  locale: string,
): string {
  return getDateFormat(style, locale).format(dayKey * MS_PER_DAY);
}

/** `timeOfDayMs` counts from midnight. */
export function formatTimeOfDay(timeOfDayMs: number, locale: string): string {
  return getDateFormat('time', locale).format(timeOfDayMs);
}

export function formatTime(timeMs: number, locale: string): string {
  return formatTimeOfDay(timeMs + getUtcOffsetMs(timeMs), locale);
}

export function formatDateTime(timeMs: number, locale: string): string {
  return `${formatDay(getDayKey(timeMs), 'long', locale)}, ${formatTime(timeMs, locale)}`;
}
