import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';
import {getDayKey} from '@/domain/dayKey';
import {formatDay} from '@/utils/dateFormat';
import {formatNumber} from '@/utils/numberFormat';

/** About 10 m. */
const DEGREE_FRACTION_DIGITS = 4;
const COUNT_UNITS = [
  {size: 1_000_000, suffix: 'M'},
  {size: 1_000, suffix: 'k'},
];

/** "999", "1.2k", "12k". Hermes's compact notation is unreliable. */
export function formatCompactCount(count: number, locale: string): string {
  const unit = COUNT_UNITS.find(({size}) => count >= size);
  if (!unit) {
    return formatNumber(count, locale);
  }
  const tenths = Math.floor((count * 10) / unit.size);
  const value = tenths < 100 ? tenths / 10 : Math.floor(tenths / 10);
  return `${formatNumber(value, locale, 1)}${unit.suffix}`;
}

/** "47.5576° N, 10.7498° E", which can wrap only after the comma. */
export function formatCoordinate(
  {latitude, longitude}: Coordinate,
  locale: string,
): string {
  const [latitudeText, longitudeText] = [latitude, longitude].map(degrees =>
    formatNumber(
      Math.abs(degrees),
      locale,
      DEGREE_FRACTION_DIGITS,
      DEGREE_FRACTION_DIGITS,
    ),
  );
  return `${latitudeText}°\u00a0${latitude < 0 ? 'S' : 'N'}, ${longitudeText}°\u00a0${longitude < 0 ? 'W' : 'E'}`;
}

/** "June 26, 2026", "June 2026", "2026" or "2019 – 2026", for non-empty `assets`. */
export function formatDateRange(
  assets: readonly Asset[],
  locale: string,
): string {
  const newestDayKey = getDayKey(assets[0].timeMs);
  const oldestDayKey = getDayKey(assets[assets.length - 1].timeMs);
  for (const style of ['long', 'monthYear', 'year'] as const) {
    const label = formatDay(newestDayKey, style, locale);
    if (label === formatDay(oldestDayKey, style, locale)) {
      return label;
    }
  }
  return `${formatDay(oldestDayKey, 'year', locale)} – ${formatDay(newestDayKey, 'year', locale)}`;
}
