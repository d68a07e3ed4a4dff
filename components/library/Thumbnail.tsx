import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {AssetImage} from '@/components/common/AssetImage';
import {CoverImage} from '@/components/common/CoverImage';
import {SelectionMark} from '@/components/library/SelectionMark';
import {ThumbnailBadges} from '@/components/library/ThumbnailBadges';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {RADIUS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {Size} from '@/domain/geometry';
import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';
import type {SelectionStore} from '@/store/selectionStore';
import {formatAssetLabel} from '@/utils/assetLabels';
import {formatBadgeHint} from '@/utils/gridLabels';

type ThumbnailProps = {
  asset: Asset;
  size: Size;
  isSelecting: boolean;
  selectionStore: SelectionStore;
  onOpen: (asset: Asset) => void;
};

/** Below this width, full-size badges would cover the photo. */
const COMPACT_WIDTH = 80;

export function Thumbnail({
  asset,
  size,
  isSelecting,
  selectionStore,
  onOpen,
}: ThumbnailProps): ReactNode {
  const {haptics} = useServices();
  const {deviceStore} = useStores();
  const {colors} = useTheme();
  const locale = useLocale();
  const isCloudOnly = useIsCloudOnly(asset.id);
  // PhotoKit may need a download for a cell of more than 256 pixels.
  const isDownloadBlocked = useStore(
    deviceStore,
    state => isCloudOnly && !state.isOnline,
  );
  const isSelected = useStore(selectionStore, state =>
    state.selectedIds.has(asset.id),
  );
  const isCompact = size.width < COMPACT_WIDTH;

  function toggleSelection(): void {
    haptics.playHaptic('selection');
    selectionStore.getState().setAssetsSelected([asset], !isSelected);
  }

  return (
    <PeekPressable
      testID={`thumbnail-${asset.id}`}
      aria-label={formatAssetLabel(asset, locale)}
      aria-selected={isSelecting ? isSelected : undefined}
      accessibilityHint={formatBadgeHint(asset, isCloudOnly)}
      onPress={isSelecting ? toggleSelection : () => onOpen(asset)}
      style={[styles.cell, size, {backgroundColor: colors.emptyCellBackground}]}
    >
      {isDownloadBlocked ? (
        <CoverImage asset={asset} />
      ) : (
        <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      )}
      <ThumbnailBadges
        asset={asset}
        hasCloudBadge={isCloudOnly}
        isCompact={isCompact}
      />
      {isSelecting && (
        <SelectionMark isSelected={isSelected} isCompact={isCompact} />
      )}
    </PeekPressable>
  );
}

const styles = StyleSheet.create({
  cell: {borderRadius: RADIUS.thumbnail, overflow: 'hidden'},
});
