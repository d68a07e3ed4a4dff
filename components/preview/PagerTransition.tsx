import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type {Point, Rect, Size} from '@/domain/geometry';
import {
  getDismissProgress,
  getDraggedGeometry,
  getOpeningGeometry,
  interpolateRect,
} from '@/domain/preview/transition';
import {useTheme} from '@/hooks/useTheme';

type PagerTransitionProps = {
  /** The pager's layout, which starts at the window's origin. */
  pagerFrame: Rect;
  contentSize: Size;
  /** Where the pager moves as `infoProgress` reaches 1. */
  infoPagerFrame: Rect;
  infoProgress: DerivedValue<number>;
  thumbnailFrame: SharedValue<Rect | null>;
  openProgress: SharedValue<number>;
  dragOffset: SharedValue<Point>;
  children: ReactNode;
};

/**
 * Draws the backdrop and moves the pager. Images reload when their layout
 * changes, so the outer view clips by an uneven scale that the inner one undoes.
 */
export function PagerTransition({
  pagerFrame,
  contentSize,
  infoPagerFrame,
  infoProgress,
  thumbnailFrame,
  openProgress,
  dragOffset,
  children,
}: PagerTransitionProps): ReactNode {
  const {colors} = useTheme();
  const {width, height} = pagerFrame;

  const geometry = useDerivedValue(() => {
    const originFrame = thumbnailFrame.get();
    const openGeometry = getDraggedGeometry(
      interpolateRect(pagerFrame, infoPagerFrame, infoProgress.get()),
      dragOffset.get(),
    );
    return originFrame
      ? getOpeningGeometry(
          originFrame,
          openGeometry,
          contentSize,
          openProgress.get(),
        )
      : openGeometry;
  });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get() * (1 - getDismissProgress(dragOffset.get())),
  }));
  const clipStyle = useAnimatedStyle(() => {
    const {frame} = geometry.get();
    return {
      opacity: thumbnailFrame.get() ? 1 : openProgress.get(),
      transform: [
        {translateX: frame.x + (frame.width - width) / 2},
        {translateY: frame.y + (frame.height - height) / 2},
        {scaleX: frame.width / width},
        {scaleY: frame.height / height},
      ],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const {frame, contentScale} = geometry.get();
    return {
      transform: [
        {scaleX: (contentScale * width) / frame.width},
        {scaleY: (contentScale * height) / frame.height},
      ],
    };
  });

  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.mediaBackground},
          backdropStyle,
        ]}
      />
      <Animated.View style={[styles.clip, {width, height}, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  clip: {position: 'absolute', top: 0, left: 0, overflow: 'hidden'},
});
