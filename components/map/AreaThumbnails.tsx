import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {createAssetPeekTarget} from '@/components/peek/createAssetPeekTarget';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatAssetLabel} from '@/utils/assetLabels';

export const TARGET_CELL_SIZE = 96;
const CELL_GAP = SPACING.xs;

type AreaThumbnailsProps = {
  listNewestAssets: (maxCount: number) => readonly Asset[];
  onOpen: (asset: Asset) => void;
};

/** Divides `length` into cells of about `TARGET_CELL_SIZE`. */
function divideLength(length: number): {cellCount: number; cellLength: number} {
  const cellCount = Math.round(length / TARGET_CELL_SIZE);
  return {
    cellCount,
    cellLength: Math.floor((length + CELL_GAP) / cellCount) - CELL_GAP,
  };
}

/** As many thumbnails as fill the sheet, and at least one row. */
export function AreaThumbnails({
  listNewestAssets,
  onOpen,
}: AreaThumbnailsProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {size, onLayout} = useLayoutSize();
  const columns = divideLength(size?.width ?? 0);
  const rows = divideLength(size?.height ?? 0);
  const assets = size
    ? listNewestAssets(columns.cellCount * rows.cellCount)
    : [];
  const imageStyle = {
    width: columns.cellLength,
    height: rows.cellLength,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.controlBackground,
  };

  return (
    <View onLayout={onLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {assets.map(asset => (
          <PeekArea
            key={asset.id}
            getTarget={() =>
              createAssetPeekTarget(asset, locale, () => onOpen(asset))
            }
          >
            <PeekPressable
              aria-label={formatAssetLabel(asset, locale)}
              onPress={() => onOpen(asset)}
            >
              <AssetImage asset={asset} style={imageStyle} />
            </PeekPressable>
          </PeekArea>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, minHeight: TARGET_CELL_SIZE, marginTop: SPACING.xs},
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP},
});
