import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {ThumbnailBadges} from '@/components/library/ThumbnailBadges';
import {createAssetPeekTarget} from '@/components/peek/createAssetPeekTarget';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {GRID_GAP, RADIUS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatAssetLabel} from '@/utils/assetLabels';

type OnThisDayThumbnailProps = {asset: Asset; onOpen: () => void};

export function OnThisDayThumbnail({
  asset,
  onOpen,
}: OnThisDayThumbnailProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const isCloudOnly = useIsCloudOnly(asset.id);

  return (
    <PeekArea
      getTarget={() => createAssetPeekTarget(asset, locale, onOpen)}
      style={styles.area}
    >
      <PeekPressable
        aria-label={formatAssetLabel(asset, locale)}
        onPress={() => onOpen()}
        style={[styles.cell, {backgroundColor: colors.controlBackground}]}
      >
        <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
        <ThumbnailBadges
          asset={asset}
          hasCloudBadge={isCloudOnly}
          isCompact={false}
        />
      </PeekPressable>
    </PeekArea>
  );
}

const styles = StyleSheet.create({
  area: {padding: GRID_GAP},
  cell: {aspectRatio: 1, borderRadius: RADIUS.cell, overflow: 'hidden'},
});
