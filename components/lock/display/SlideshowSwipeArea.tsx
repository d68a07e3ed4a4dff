import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import {useStores} from '@/hooks/useStores';

const MIN_SWIPE_DISTANCE = 40;

/**
 * Pages for the swipe that pauses the slideshow. The pager, which covers this
 * view from then on, mounts too late to receive that touch.
 */
export function SlideshowSwipeArea(): ReactNode {
  const {lockedAssetsStore} = useStores();

  function stepAssetIndex(direction: -1 | 1): void {
    const {assetIndex, setAssetIndex} = lockedAssetsStore.getState();
    setAssetIndex(assetIndex + direction);
  }

  const swipeGesture = usePanGesture({
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(stepAssetIndex, translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
