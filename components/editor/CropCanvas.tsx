import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {CropFrame} from '@/components/editor/CropFrame';
import {MaskedImage} from '@/components/editor/MaskedImage';
import {DURATION_MS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getCanvasLayout} from '@/domain/editor/canvasLayout';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import type {Rect, Size} from '@/domain/geometry';
import {useCropGesture} from '@/hooks/editor/useCropGesture';
import {useLocale} from '@/hooks/useLocale';
import {formatAssetLabel} from '@/utils/assetLabels';

type CropCanvasProps = {
  asset: Asset;
  edit: ImageEdit;
  size: Size;
  isDisabled: boolean;
  onCropChange: (cropRect: Rect) => void;
};

function useAnimatedNumber(targetValue: number): DerivedValue<number> {
  return useDerivedValue(() =>
    withTiming(targetValue, {duration: DURATION_MS.long}),
  );
}

export function CropCanvas({
  asset,
  edit,
  size,
  isDisabled,
  onCropChange,
}: CropCanvasProps): ReactNode {
  const locale = useLocale();
  const layout = getCanvasLayout(edit, size);
  const {cropGesture, visibleCropRect} = useCropGesture({
    edit,
    layout,
    isEnabled: !isDisabled,
    onCropChange,
  });

  const scale = useAnimatedNumber(layout.scale);
  const rotationDegrees = useAnimatedNumber(edit.orientation.rotationDegrees);
  const scaleX = useAnimatedNumber(edit.orientation.scaleX);
  const scaleY = useAnimatedNumber(edit.orientation.scaleY);
  // Android splits a view's matrix into rotations about three axes, so a mirror
  // and a rotation each get a view of their own to keep their order.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDegrees.get()}deg`}],
  }));
  const mirrorStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: scaleX.get()}, {scaleY: scaleY.get()}],
  }));

  return (
    <GestureDetector gesture={cropGesture}>
      <View
        accessible
        role="img"
        aria-label={formatAssetLabel(asset, locale)}
        accessibilityHint="Use Adjust crop to move or resize the crop."
        style={[styles.canvas, size]}
      >
        <Animated.View style={[styles.layer, rotationStyle]}>
          <Animated.View style={[styles.layer, mirrorStyle]}>
            <MaskedImage
              asset={asset}
              layout={layout}
              cropRect={visibleCropRect}
              scale={scale}
            />
            <CropFrame
              layout={layout}
              cropRect={visibleCropRect}
              scale={scale}
            />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {overflow: 'hidden'},
  layer: {flex: 1, pointerEvents: 'none'},
});
