import {weakMapMemoize} from 'reselect';

const getNumberFormat = weakMapMemoize(
  (
    locale: string,
    maximumFractionDigits: number,
    minimumFractionDigits: number,
  ) =>
    new Intl.NumberFormat(locale, {
      maximumFractionDigits,
      minimumFractionDigits,
    }),
);

export function formatNumber(
  value: number,
  locale: string,
  maximumFractionDigits = 0,
  minimumFractionDigits = 0,
): string {
  return getNumberFormat(
    locale,
    maximumFractionDigits,
    minimumFractionDigits,
  ).format(value);
}

/** `noun` is singular and has a regular plural: "1 item", "1,204 items". */
export function formatCount(
  count: number,
  noun: string,
  locale: string,
): string {
  return `${formatNumber(count, locale)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "0:24", "1:02:03" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
