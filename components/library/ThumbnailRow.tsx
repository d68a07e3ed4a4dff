import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {Thumbnail} from '@/components/library/Thumbnail';
import {createAssetPeekTarget} from '@/components/peek/createAssetPeekTarget';
import {PeekArea, type PeekTarget} from '@/components/peek/PeekArea';
import {GRID_GAP} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {Point, Size} from '@/domain/geometry';
import {getColumnIndex} from '@/domain/grid/gridLayout';
import {useLocale} from '@/hooks/useLocale';
import type {SelectionStore} from '@/store/selectionStore';

type ThumbnailRowProps = {
  assets: readonly Asset[];
  cellSize: Size;
  selectionStore: SelectionStore;
  onOpen: (asset: Asset) => void;
};

export function ThumbnailRow({
  assets,
  cellSize,
  selectionStore,
  onOpen,
}: ThumbnailRowProps): ReactNode {
  const locale = useLocale();
  const isSelecting = useStore(selectionStore, state => state.isSelecting);

  function getPeekTarget(point: Point): PeekTarget | null {
    const asset: Asset | undefined = assets[getColumnIndex(cellSize, point.x)];
    return asset
      ? createAssetPeekTarget(asset, locale, () => onOpen(asset))
      : null;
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
          size={cellSize}
          isSelecting={isSelecting}
          selectionStore={selectionStore}
          onOpen={onOpen}
        />
      ))}
    </PeekArea>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GRID_GAP},
});
