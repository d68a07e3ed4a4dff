import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import type {Asset} from '@/domain/asset';

type AssetPagerProps = {
  /** Not empty, in any order. */
  assets: readonly Asset[];
  assetIndex: number;
  onIndexChange: (assetIndex: number) => void;
  /** Videos play muted and without controls. */
  isLocked?: boolean;
};

/** Pages and zooms over a transparent background. It fills its parent. */
export function AssetPager({assets, assetIndex}: AssetPagerProps): ReactNode {
  const asset = assets[assetIndex];

  return (
    <View testID={`page-${asset.id}`} style={StyleSheet.absoluteFill}>
      <AssetImage
        asset={asset}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
