import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type {CanvasLayout} from '@/domain/editor/canvasLayout';
import type {Rect} from '@/domain/geometry';
import {useTheme} from '@/hooks/useTheme';

const HANDLE_THICKNESS = 3;
const HANDLE_LENGTH = 22;

type CropFrameProps = {
  layout: CanvasLayout;
  cropRect: DerivedValue<Rect>;
  /** The layout's `scale`, animated. */
  scale: DerivedValue<number>;
};

/** The outline, thirds grid and handles. The canvas receives their touches. */
export function CropFrame({
  layout: {center, sourceSize},
  cropRect,
  scale,
}: CropFrameProps): ReactNode {
  const {colors} = useTheme();
  const stroke = {borderColor: colors.textOnMedia};
  const fill = {backgroundColor: colors.textOnMedia};

  const frameStyle = useAnimatedStyle(() => {
    const {x, y, width, height} = cropRect.get();
    return {
      left: center.x + (x - sourceSize.width / 2) * scale.get(),
      top: center.y + (y - sourceSize.height / 2) * scale.get(),
      width: width * scale.get(),
      height: height * scale.get(),
    };
  });

  return (
    <Animated.View testID="crop-frame" style={[styles.frame, frameStyle]}>
      <View style={[styles.gridColumn, stroke]} />
      <View style={[styles.gridRow, stroke]} />
      <View style={[styles.outline, stroke]} />
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, stroke]} />
      ))}
      <View style={styles.edgeHandles}>
        <View style={[styles.horizontalHandle, fill]} />
        <View style={[styles.horizontalHandle, fill]} />
      </View>
      <View style={[styles.edgeHandles, styles.row]}>
        <View style={[styles.verticalHandle, fill]} />
        <View style={[styles.verticalHandle, fill]} />
      </View>
    </Animated.View>
  );
}

const TOP_EDGE = {top: -HANDLE_THICKNESS, borderTopWidth: HANDLE_THICKNESS};
const LEFT_EDGE = {left: -HANDLE_THICKNESS, borderLeftWidth: HANDLE_THICKNESS};
const RIGHT_EDGE = {
  right: -HANDLE_THICKNESS,
  borderRightWidth: HANDLE_THICKNESS,
};
const BOTTOM_EDGE = {
  bottom: -HANDLE_THICKNESS,
  borderBottomWidth: HANDLE_THICKNESS,
};

const CORNER_STYLES: ViewStyle[] = [
  {...TOP_EDGE, ...LEFT_EDGE},
  {...TOP_EDGE, ...RIGHT_EDGE},
  {...BOTTOM_EDGE, ...LEFT_EDGE},
  {...BOTTOM_EDGE, ...RIGHT_EDGE},
];

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  outline: {position: 'absolute', inset: -1, borderWidth: 1},
  gridColumn: {
    position: 'absolute',
    left: '33.33%',
    width: '33.33%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    opacity: 0.35,
  },
  gridRow: {
    position: 'absolute',
    top: '33.33%',
    width: '100%',
    height: '33.33%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    opacity: 0.35,
  },
  corner: {
    position: 'absolute',
    width: HANDLE_LENGTH,
    height: HANDLE_LENGTH,
    maxWidth: '35%',
    maxHeight: '35%',
  },
  edgeHandles: {
    position: 'absolute',
    inset: -HANDLE_THICKNESS,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: {flexDirection: 'row'},
  horizontalHandle: {
    width: HANDLE_LENGTH,
    maxWidth: '20%',
    height: HANDLE_THICKNESS,
  },
  verticalHandle: {
    width: HANDLE_THICKNESS,
    height: HANDLE_LENGTH,
    maxHeight: '20%',
  },
});
