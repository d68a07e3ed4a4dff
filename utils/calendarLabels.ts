import {formatCount, formatNumber} from '@/utils/numberFormat';

/** An empty string while `assetCount` is unknown. */
export function formatCellCount(
  assetCount: number | null,
  locale: string,
): string {
  if (assetCount === null) {
    return '';
  }
  return assetCount === 0
    ? 'No items'
    : formatCount(assetCount, 'item', locale);
}

/** "999", "5k": a narrow day cell has no room for a fraction digit. */
export function formatNarrowCellCount(count: number, locale: string): string {
  return count < 1_000
    ? formatNumber(count, locale)
    : `${formatNumber(Math.floor(count / 1_000), locale)}k`;
}
