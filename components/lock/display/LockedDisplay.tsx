import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactNode} from 'react';
import type {LongPressGesture} from 'react-native-gesture-handler';
import {useStore} from 'zustand';

import {EmptyState} from '@/components/common/EmptyState';
import {ExhibitionSlideshow} from '@/components/lock/display/ExhibitionSlideshow';
import {LockedPager} from '@/components/lock/display/LockedPager';
import {SlideshowSwipeArea} from '@/components/lock/display/SlideshowSwipeArea';
import {DURATION_MS} from '@/constants/theme';
import {useDelayedValue} from '@/hooks/lock/useDelayedValue';
import {useStores} from '@/hooks/useStores';

type LockedDisplayProps = {
  /** A drag must not cancel it: a finger drifts during a 3 s press. */
  unlockGesture: LongPressGesture;
};

export function LockedDisplay({unlockGesture}: LockedDisplayProps): ReactNode {
  const {lockedAssetsStore, lockSessionStore} = useStores();
  const lockState = useStore(lockSessionStore, state => state.session.state);
  const isEmpty = useStore(
    lockedAssetsStore,
    state => state.assets.length === 0,
  );
  const isPlaying = lockState === 'playing';
  const isFading = useDelayedValue(isPlaying, DURATION_MS.long) !== isPlaying;

  if (lockState === 'standby') {
    return null;
  }

  if (isEmpty) {
    return (
      <EmptyState
        icon={ImageOff}
        title="Nothing to show"
        message="These items are no longer available. Please let the owner know."
      />
    );
  }

  // Unmounting the pager while the slideshow plays also resets its zoom.
  return (
    <>
      <SlideshowSwipeArea unlockGesture={unlockGesture} />
      {(!isPlaying || isFading) && (
        <LockedPager unlockGesture={unlockGesture} />
      )}
      {(isPlaying || isFading) && <ExhibitionSlideshow isPlaying={isPlaying} />}
    </>
  );
}
