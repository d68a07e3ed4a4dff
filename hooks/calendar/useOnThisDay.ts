import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import type {CalendarSource} from '@/domain/calendar/calendarCells';
import {
  type AnniversaryCell,
  findOnThisDay,
  listPeriodAssets,
} from '@/domain/calendar/onThisDay';
import type {DayKey} from '@/domain/dayKey';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';
import {formatCount} from '@/utils/numberFormat';

export const ON_THIS_DAY_TITLE = 'On this day';

export type OnThisDayContent = {
  isLoading: boolean;
  isEmpty: boolean;
  subtitle: string;
  cells: readonly AnniversaryCell[];
  /** The assets of all `cells`, newest first. */
  assets: readonly Asset[];
  openCell: (cell: AnniversaryCell) => void;
  openAsset: (assetId: string) => void;
  playSlideshow: () => void;
};

function createScope(title: string, assets: readonly Asset[]): AssetScope {
  const assetIds = assets.map(asset => asset.id);
  return {kind: 'ids', title, assetIds, mediaFilter: 'all'};
}

export function useOnThisDay(
  source: CalendarSource,
  todayKey: DayKey,
): OnThisDayContent {
  const {openGrid, openPreview, openSlideshow} = useAssetNavigation();
  const locale = useLocale();
  const separator = useHasLargeText() ? '\n' : ' · ';
  const libraryAssets = source.isComplete ? source.assets : [];
  const {unit, cells} = findOnThisDay(libraryAssets, todayKey);
  const assets = listPeriodAssets(libraryAssets, cells);
  const scope = createScope(ON_THIS_DAY_TITLE, assets);

  const dateLabel = formatDay(todayKey, 'monthDay', locale);
  const periodLabel = unit === 'day' ? dateLabel : 'This week';
  const countLabel = `${formatCount(assets.length, 'item', locale)} from ${formatCount(cells.length, 'year', locale)}`;

  return {
    isLoading: !source.isComplete,
    isEmpty: source.isComplete && cells.length === 0,
    subtitle:
      cells.length > 0 ? `${periodLabel}${separator}${countLabel}` : dateLabel,
    cells,
    assets,
    openCell: cell => {
      const title =
        unit === 'day'
          ? formatDay(cell.dayKey, 'long', locale)
          : `This week in ${formatDay(cell.dayKey, 'year', locale)}`;
      openGrid(createScope(title, listPeriodAssets(libraryAssets, [cell])));
    },
    openAsset: assetId => openPreview(scope, assetId),
    playSlideshow: () => openSlideshow(scope, assets[0].id),
  };
}
