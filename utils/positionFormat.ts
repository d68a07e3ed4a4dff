import {formatNumber} from '@/utils/numberFormat';

/** "7 of 24" for `index` 6 and `count` 24. */
export function formatPosition(
  index: number,
  count: number,
  locale: string,
): string {
  return `${formatNumber(index + 1, locale)} of ${formatNumber(count, locale)}`;
}
