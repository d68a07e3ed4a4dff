import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {EmptyState} from '@/components/common/EmptyState';
import {ExhibitionSlideshow} from '@/components/lock/display/ExhibitionSlideshow';
import {LockedPager} from '@/components/lock/display/LockedPager';
import {SlideshowSwipeArea} from '@/components/lock/display/SlideshowSwipeArea';
import {DURATION_MS} from '@/constants/theme';
import {useDelayedValue} from '@/hooks/lock/useDelayedValue';
import {useStores} from '@/hooks/useStores';

export function LockedDisplay(): ReactNode {
  const {lockedAssetsStore, lockSessionStore} = useStores();
  const lockState = useStore(lockSessionStore, state => state.session.state);
  const isEmpty = useStore(
    lockedAssetsStore,
    state => state.assets.length === 0,
  );
  const isPlaying = lockState === 'playing';
  const isFading = useDelayedValue(isPlaying, DURATION_MS.long) !== isPlaying;

  if (lockState === 'standby') {
    return (
      <Pressable
        role="button"
        aria-label="Wake the display"
        onPress={lockSessionStore.getState().recordTouch}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  if (isEmpty) {
    return (
      <EmptyState
        icon={ImageOff}
        title="Nothing to show"
        message="The items on display are no longer available. Please let the owner know."
      />
    );
  }

  // Unmounting the pager while the slideshow plays also resets its zoom.
  return (
    <>
      <SlideshowSwipeArea />
      {(!isPlaying || isFading) && <LockedPager />}
      {(isPlaying || isFading) && <ExhibitionSlideshow isPlaying={isPlaying} />}
    </>
  );
}
