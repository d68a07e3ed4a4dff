import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {CoverImage} from '@/components/common/CoverImage';
import {Icon} from '@/components/common/Icon';
import {RADIUS} from '@/constants/theme';
import {useAsset} from '@/hooks/useAsset';
import {useTheme} from '@/hooks/useTheme';

const ROW_COVER_SIZE = 40;
/** Up to this size, PhotoKit has a local image of a cloud-only asset. */
const MAX_THUMBNAIL_SIZE = 64;

type AlbumCoverProps = {
  assetId: string | null;
  width?: number;
  /** Defaults to `width`. */
  height?: number;
};

export function AlbumCover({
  assetId,
  width = ROW_COVER_SIZE,
  height = width,
}: AlbumCoverProps): ReactNode {
  const {colors} = useTheme();
  const asset = useAsset(assetId);
  const isThumbnailSize = width <= MAX_THUMBNAIL_SIZE;

  return (
    <View
      style={[
        styles.cover,
        {
          width,
          height,
          borderRadius: Math.min(RADIUS.card, width / 5),
          backgroundColor: colors.emptyCellBackground,
        },
      ]}
    >
      {asset && isThumbnailSize && (
        <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      )}
      {asset && !isThumbnailSize && <CoverImage asset={asset} />}
      {!asset && (
        <Icon
          icon={Images}
          size={Math.min(36, width / 2)}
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
