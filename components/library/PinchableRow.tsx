import {type ComponentProps, createContext, type ReactNode, use} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {PinchTransform} from '@/hooks/library/useGridPinch';

export const PinchTransformContext = createContext<PinchTransform | null>(null);

type PinchableRowProps = Pick<
  ComponentProps<typeof Animated.View>,
  'ref' | 'children'
> & {style: {top: number}};

/**
 * FlashList's container for one row. Scaling each row, and not the list, brings
 * the rows beyond the viewport into view as a pinch shrinks them.
 *
 * It omits `onLayout`. A row resizes only in a render, after which FlashList
 * measures it anyway, and a late event for a removed index would throw.
 */
export function PinchableRow({
  ref,
  style,
  children,
}: PinchableRowProps): ReactNode {
  const pinchTransform = use(PinchTransformContext);
  if (!pinchTransform) {
    throw new Error('PinchableRow requires a PinchTransformContext provider');
  }
  const {scale, origin} = pinchTransform;
  const {top} = style;

  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: origin.get().x * (1 - scale.get())},
      {translateY: (origin.get().y - top) * (1 - scale.get())},
      {scale: scale.get()},
    ],
  }));

  return (
    <Animated.View ref={ref} style={[style, styles.row, pinchStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({row: {transformOrigin: 'left top'}});
