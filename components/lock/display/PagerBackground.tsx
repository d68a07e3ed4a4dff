import {uniqBy} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {BlurredBackground} from '@/components/lock/display/BlurredBackground';
import {DURATION_MS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useDelayedValue} from '@/hooks/lock/useDelayedValue';

/** Fades the blurred `asset` in over the previous one. */
export function PagerBackground({asset}: {asset: Asset}): ReactNode {
  const previousAsset = useDelayedValue(asset, DURATION_MS.long);

  return uniqBy([previousAsset, asset], ({id}) => id).map(layerAsset => (
    <Animated.View
      key={layerAsset.id}
      entering={FadeIn.duration(DURATION_MS.medium)}
      style={StyleSheet.absoluteFill}
    >
      <BlurredBackground asset={layerAsset} />
    </Animated.View>
  ));
}
