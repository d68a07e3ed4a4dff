import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {Thumbnail} from '@/components/library/Thumbnail';
import {PeekArea, type PeekTarget} from '@/components/peek/PeekArea';
import {GRID_GAP} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getDayKey} from '@/domain/dayKey';
import type {Point} from '@/domain/geometry';
import {
  getColumnIndex,
  getRowAssets,
  type GridLayout,
} from '@/domain/grid/gridLayout';
import {useLocale} from '@/hooks/useLocale';
import type {SelectionStore} from '@/store/selectionStore';
import {formatDay, formatTime} from '@/utils/dateFormat';

type ThumbnailRowProps = {
  layout: GridLayout;
  startIndex: number;
  selectionStore: SelectionStore;
  onOpen: (asset: Asset) => void;
};

export function ThumbnailRow({
  layout,
  startIndex,
  selectionStore,
  onOpen,
}: ThumbnailRowProps): ReactNode {
  const locale = useLocale();
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const assets = getRowAssets(layout, startIndex);

  function getPeekTarget(point: Point): PeekTarget | null {
    const asset: Asset | undefined = assets[getColumnIndex(layout, point.x)];
    if (!asset) {
      return null;
    }
    return {
      assets: [asset],
      title: formatDay(getDayKey(asset.timeMs), 'long', locale),
      subtitle: formatTime(asset.timeMs, locale),
      onOpen: () => onOpen(asset),
    };
  }

  return (
    <PeekArea
      getTarget={getPeekTarget}
      isEnabled={!isSelecting}
      style={styles.row}
    >
      {assets.map((asset, columnIndex) => (
        <Thumbnail
          // A key by asset would remount the views when the row is recycled.
          key={columnIndex}
          asset={asset}
          size={layout.cellSize}
          isSelecting={isSelecting}
          selectionStore={selectionStore}
          onOpen={onOpen}
        />
      ))}
    </PeekArea>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP},
});
