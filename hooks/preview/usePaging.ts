import {useEffect} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';

type PagingOptions = {
  assetIndex: number;
  assetCount: number;
  /** The distance from one page to the next. */
  pageStride: number;
  pageOffset: SharedValue<number>;
  onIndexChange: (assetIndex: number) => void;
};

/** Every function is a worklet. */
export type PagingController = {
  dragPages: (changeX: number) => void;
  /** `indexChange` is -1, 0 or 1. */
  settlePages: (indexChange: number, velocityX: number) => void;
};

const OVERSCROLL_FACTOR = 0.3;

export function usePaging({
  assetIndex,
  assetCount,
  pageStride,
  pageOffset,
  onIndexChange,
}: PagingOptions): PagingController {
  const targetIndex = useSharedValue(assetIndex);
  const minIndex = Math.max(assetIndex - 1, 0);
  const maxIndex = Math.min(assetIndex + 1, assetCount - 1);

  useEffect(() => {
    // After a swipe, pageOffset is already animating to assetIndex.
    if (targetIndex.get() !== assetIndex) {
      targetIndex.set(assetIndex);
      pageOffset.set(assetIndex);
    }
  }, [assetIndex, pageOffset, targetIndex]);

  function dragPages(changeX: number): void {
    'worklet';
    const offset = pageOffset.get();
    const isOverscrolled = offset < minIndex || offset > maxIndex;
    const distance = isOverscrolled ? changeX * OVERSCROLL_FACTOR : changeX;
    pageOffset.set(offset - distance / pageStride);
  }

  function settlePages(indexChange: number, velocityX: number): void {
    'worklet';
    const previousIndex = targetIndex.get();
    const index = clampNumber(previousIndex + indexChange, minIndex, maxIndex);
    targetIndex.set(index);
    pageOffset.set(
      withSpring(index, {
        ...SPRING_CONFIG,
        velocity: -velocityX / pageStride,
        overshootClamping: index !== previousIndex,
      }),
    );
    if (index !== previousIndex) {
      scheduleOnRN(onIndexChange, index);
    }
  }

  return {dragPages, settlePages};
}
