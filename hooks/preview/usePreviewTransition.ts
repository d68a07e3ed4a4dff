import {useEffect, useState} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {DURATION_MS} from '@/constants/theme';
import type {Rect} from '@/domain/geometry';
import {useThumbnailLocator} from '@/hooks/preview/useThumbnailLocator';
import {useStores} from '@/hooks/useStores';

export const TRANSITION_TIMING = {
  duration: DURATION_MS.long,
  easing: Easing.out(Easing.cubic),
};

type PreviewTransition = {
  /** `pending` shows the screen below until there is an image to animate. */
  phase: 'pending' | 'open' | 'closing';
  openProgress: SharedValue<number>;
  /** Null if there is no thumbnail, and Preview fades instead. */
  thumbnailFrame: SharedValue<Rect | null>;
  startOpening: () => void;
  startClosing: () => void;
};

export function usePreviewTransition(
  assetId: string,
  isInitiallyOpen: boolean,
  onClosed: () => void,
): PreviewTransition {
  const {thumbnailLocatorStore} = useStores();
  const findThumbnailFrame = useThumbnailLocator(assetId);
  const [isReady, setIsReady] = useState(isInitiallyOpen);
  const [isClosing, setIsClosing] = useState(false);
  const openProgress = useSharedValue(isInitiallyOpen ? 1 : 0);
  const thumbnailFrame = useSharedValue(
    thumbnailLocatorStore.getState().originFrame,
  );

  useEffect(() => {
    if (isReady && !isClosing) {
      openProgress.set(withTiming(1, TRANSITION_TIMING));
    }
  }, [isReady, isClosing, openProgress]);

  async function closeToThumbnail(): Promise<void> {
    if (isClosing) {
      return;
    }
    setIsClosing(true);
    thumbnailFrame.set(await findThumbnailFrame());
    openProgress.set(
      withTiming(0, TRANSITION_TIMING, () => {
        'worklet';
        scheduleOnRN(onClosed);
      }),
    );
  }

  const openingPhase = isReady ? 'open' : 'pending';
  return {
    phase: isClosing ? 'closing' : openingPhase,
    openProgress,
    thumbnailFrame,
    startOpening: () => setIsReady(true),
    startClosing: () => void closeToThumbnail(),
  };
}
