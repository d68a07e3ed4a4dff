import type {PeekTarget} from '@/components/peek/PeekCard';
import type {Asset} from '@/domain/asset';
import {getDayKey} from '@/domain/dayKey';
import {formatDay, formatTime} from '@/utils/dateFormat';

export function createAssetPeekTarget(
  asset: Asset,
  locale: string,
  onOpen: () => void,
): PeekTarget {
  return {
    assets: [asset],
    title: formatDay(getDayKey(asset.timeMs), 'long', locale),
    subtitle: formatTime(asset.timeMs, locale),
    onOpen,
  };
}
