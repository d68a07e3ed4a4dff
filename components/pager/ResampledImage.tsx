import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import type {Asset} from '@/domain/asset';
import type {Size} from '@/domain/geometry';

type ResampledImageProps = {
  asset: Asset;
  contentSize: Size;
  layoutScale: number;
  onDisplay?: () => void;
};

/**
 * expo-image decodes at the size of its layout. This view is laid out at
 * `layoutScale` times `contentSize` and transformed back to `contentSize`.
 */
export function ResampledImage({
  asset,
  contentSize,
  layoutScale,
  onDisplay,
}: ResampledImageProps): ReactNode {
  const width = contentSize.width * layoutScale;
  const height = contentSize.height * layoutScale;

  // On iOS a transform on the image itself would change the requested size.
  return (
    <View
      style={{
        position: 'absolute',
        left: (contentSize.width - width) / 2,
        top: (contentSize.height - height) / 2,
        width,
        height,
        transform: [{scale: 1 / layoutScale}],
      }}
    >
      <AssetImage
        asset={asset}
        contentFit="contain"
        priority="high"
        onDisplay={onDisplay}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
