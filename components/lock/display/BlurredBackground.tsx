import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import type {Asset} from '@/domain/asset';
import {useTheme} from '@/hooks/useTheme';

/** expo-image halves the radius on iOS; on Android it first downsamples by 4. */
const BLUR_RADIUS = Platform.OS === 'ios' ? 40 : 10;

/**
 * Fills its parent. The image is laid out small and then scaled up, so
 * that only a thumbnail is decoded and blurred.
 */
export function BlurredBackground({asset}: {asset: Asset}): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      testID="blurred-background"
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        {backgroundColor: colors.mediaBackground},
      ]}
    >
      <AssetImage
        asset={asset}
        contentFit="cover"
        blurRadius={BLUR_RADIUS}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: {
    width: '25%',
    height: '25%',
    // The excess over 4 moves the blur's faded edges out of view.
    transform: [{scale: 6}],
    // Keeps the contrast of a caption above 4.5:1 on a white photo.
    opacity: 0.37,
  },
});
