import type {Asset} from '@/domain/asset';
import type {CalendarLevel} from '@/domain/calendarLevel';
import {type DayKey, getCalendarDate} from '@/domain/dayKey';
import {formatDay} from '@/utils/dateFormat';
import {formatDuration, formatNumber} from '@/utils/numberFormat';

/**
 * "Today", "Yesterday", "June 26", or in another year "June 26, 2025", which
 * `isCompact` abbreviates to "Jun 26, 2025".
 */
export function formatDayTitle(
  dayKey: DayKey,
  todayKey: DayKey,
  locale: string,
  {isCompact}: {isCompact: boolean},
): string {
  if (dayKey === todayKey) {
    return 'Today';
  }
  if (dayKey === todayKey - 1) {
    return 'Yesterday';
  }
  if (getCalendarDate(dayKey).year === getCalendarDate(todayKey).year) {
    return formatDay(dayKey, 'monthDay', locale);
  }
  return formatDay(dayKey, isCompact ? 'medium' : 'long', locale);
}

/** "’26", "Jun" or "26". */
export function formatIndexLabel(
  dayKey: DayKey,
  level: CalendarLevel,
  locale: string,
): string {
  const {year, day} = getCalendarDate(dayKey);
  switch (level) {
    case 'year':
      return `’${formatNumber(year, locale).slice(-2)}`;
    case 'month':
      return formatDay(dayKey, 'shortMonth', locale);
    case 'day':
      return formatNumber(day, locale);
  }
}

/** What a thumbnail's badges show, for a screen reader. */
export function formatBadgeHint(asset: Asset, isCloudOnly: boolean): string {
  return [
    asset.mediaType === 'video' && formatDuration(asset.durationMs),
    asset.isFavorite && 'Favorite',
    isCloudOnly && 'Stored in the cloud',
  ]
    .filter(Boolean)
    .join(', ');
}
