import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {Icon} from '@/components/common/Icon';
import {RADIUS} from '@/constants/theme';
import {useAsset} from '@/hooks/useAsset';
import {useTheme} from '@/hooks/useTheme';

const ROW_COVER_SIZE = 40;

type AlbumCoverProps = {assetId: string | null; size?: number};

export function AlbumCover({
  assetId,
  size = ROW_COVER_SIZE,
}: AlbumCoverProps): ReactNode {
  const {colors} = useTheme();
  const asset = useAsset(assetId);

  return (
    <View
      style={[
        styles.cover,
        {
          width: size,
          height: size,
          borderRadius: Math.min(RADIUS.card, size / 5),
          backgroundColor: colors.emptyCellBackground,
        },
      ]}
    >
      {asset ? (
        <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon
          icon={Images}
          size={Math.min(36, size / 2)}
          color="sheetHandle"
          strokeWidth={1.5}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
