import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  type LongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import {getSwipeSign} from '@/domain/swipe';
import {useStores} from '@/hooks/useStores';

const MIN_SWIPE_DISTANCE = 40;

/**
 * Pages for the swipe that pauses the slideshow. The pager, which covers this
 * view from then on, mounts too late to receive that touch.
 */
export function SlideshowSwipeArea({
  unlockGesture,
}: {
  unlockGesture: LongPressGesture;
}): ReactNode {
  const {lockedAssetsStore} = useStores();

  function stepAssetIndex(indexOffset: number): void {
    const {assetIndex, setAssetIndex} = lockedAssetsStore.getState();
    setAssetIndex(assetIndex + indexOffset);
  }

  const swipeGesture = usePanGesture({
    maxPointers: 1,
    simultaneousWith: unlockGesture,
    onDeactivate: ({translationX, translationY, velocityX, canceled}) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= Math.abs(translationY)) {
        scheduleOnRN(
          stepAssetIndex,
          -getSwipeSign(translationX, velocityX, MIN_SWIPE_DISTANCE),
        );
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
