import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import {useStores} from '@/hooks/useStores';

const MIN_SWIPE_DISTANCE = 40;

/** Pages the locked display for a swipe that the pager does not receive. */
export function usePageSwipe(): PanGesture {
  const {lockedAssetsStore} = useStores();

  function stepAssetIndex(direction: -1 | 1): void {
    const {assetIndex, setAssetIndex} = lockedAssetsStore.getState();
    setAssetIndex(assetIndex + direction);
  }

  return usePanGesture({
    onDeactivate: ({translationX, translationY, canceled}) => {
      const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (!canceled && Math.abs(translationX) >= minDistance) {
        scheduleOnRN(stepAssetIndex, translationX < 0 ? 1 : -1);
      }
    },
  });
}
