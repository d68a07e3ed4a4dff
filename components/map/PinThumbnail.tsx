import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {RADIUS, SHADOW} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useTheme} from '@/hooks/useTheme';

const FRAME_WIDTH = 2;

export const PIN_SIZE = 50;
export const PIN_RADIUS = RADIUS.cell + FRAME_WIDTH;

type PinThumbnailProps = {asset: Asset; size?: number};

export function PinThumbnail({
  asset,
  size = PIN_SIZE,
}: PinThumbnailProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.frame,
        {width: size, height: size, backgroundColor: colors.textOnMedia},
      ]}
    >
      <AssetImage
        asset={asset}
        style={[styles.image, {backgroundColor: colors.controlBackground}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: FRAME_WIDTH,
    borderRadius: PIN_RADIUS,
    boxShadow: SHADOW.floating,
  },
  image: {flex: 1, borderRadius: RADIUS.cell},
});
