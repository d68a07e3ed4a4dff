import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {AssetImage} from '@/components/common/AssetImage';
import type {Asset} from '@/domain/asset';
import type {CanvasLayout} from '@/domain/editor/canvasLayout';
import type {Rect} from '@/domain/geometry';
import {useTheme} from '@/hooks/useTheme';

type MaskedImageProps = {
  asset: Asset;
  layout: CanvasLayout;
  cropRect: DerivedValue<Rect>;
  /** The layout's `scale`, animated. */
  scale: DerivedValue<number>;
};

/** The source, dimmed outside `cropRect`. */
export function MaskedImage({
  asset,
  layout: {center, sourceSize, maxScale},
  cropRect,
  scale,
}: MaskedImageProps): ReactNode {
  const {colors} = useTheme();
  // expo-image reloads when it is resized, so one size serves every rotation.
  const width = sourceSize.width * maxScale;
  const height = sourceSize.height * maxScale;
  const maskBorderWidth = Math.ceil(Math.max(width, height));

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get() / maxScale}],
  }));
  const maskStyle = useAnimatedStyle(() => {
    const rect = cropRect.get();
    return {
      left: rect.x * maxScale - maskBorderWidth,
      top: rect.y * maxScale - maskBorderWidth,
      width: rect.width * maxScale + 2 * maskBorderWidth,
      height: rect.height * maxScale + 2 * maskBorderWidth,
    };
  });

  return (
    <Animated.View
      style={[
        styles.image,
        {
          left: center.x - width / 2,
          top: center.y - height / 2,
          width,
          height,
          // Dark artwork on transparency would be invisible on the black screen.
          backgroundColor: colors.controlBackground,
        },
        scaleStyle,
      ]}
    >
      <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[
          styles.mask,
          {borderWidth: maskBorderWidth, borderColor: colors.mediaOverlay},
          maskStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  image: {position: 'absolute', overflow: 'hidden'},
  // iOS draws the border of a view that does not clip into a bitmap.
  mask: {position: 'absolute', overflow: 'hidden'},
});
