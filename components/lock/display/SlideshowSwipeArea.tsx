import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {usePageSwipe} from '@/hooks/lock/usePageSwipe';

/**
 * Pages for the swipe that pauses the slideshow. The pager, which covers this
 * view from then on, mounts too late to receive that touch.
 */
export function SlideshowSwipeArea(): ReactNode {
  const swipeGesture = usePageSwipe();

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
