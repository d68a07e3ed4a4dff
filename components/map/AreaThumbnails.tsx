import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {Icon} from '@/components/common/Icon';
import {type CellStyle, SheetGrid} from '@/components/map/SheetGrid';
import {createAssetPeekTarget} from '@/components/peek/createAssetPeekTarget';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatAssetLabel} from '@/utils/assetLabels';

type AreaThumbnailsProps = {
  listNewestAssets: (maxCount: number) => readonly Asset[];
  onOpen: (asset: Asset) => void;
};

export function AreaThumbnails({
  listNewestAssets,
  onOpen,
}: AreaThumbnailsProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();

  function renderCells(cellCount: number, cellStyle: CellStyle): ReactNode {
    const assets = listNewestAssets(cellCount);
    if (assets.length === 0) {
      return (
        <View style={styles.hint}>
          <Icon icon={MapPinOff} size={28} color="accent" />
          <AppText color="textSecondary" isCentered>
            Move the map or zoom out
          </AppText>
        </View>
      );
    }

    return assets.map(asset => (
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
          <AssetImage
            asset={asset}
            style={[cellStyle, {backgroundColor: colors.controlBackground}]}
          />
        </PeekPressable>
      </PeekArea>
    ));
  }

  return <SheetGrid renderCells={renderCells} />;
}

const styles = StyleSheet.create({
  hint: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
