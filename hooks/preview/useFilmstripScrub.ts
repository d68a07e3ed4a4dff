import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {DURATION_MS} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {CELL_STRIDE, getCellIndexAt} from '@/domain/preview/filmstrip';

type FilmstripScrubOptions = {
  assetIndex: number;
  assetCount: number;
  width: number;
  pageOffset: SharedValue<number>;
  onIndexChange: (assetIndex: number) => void;
};

const SNAP_TIMING = {duration: DURATION_MS.short};
const DECELERATION = 0.996;

/**
 * `stripOffset` is the fractional index at the filmstrip's center. It follows
 * `pageOffset`, except during a scrub, when the pager follows it.
 */
export function useFilmstripScrub({
  assetIndex,
  assetCount,
  width,
  pageOffset,
  onIndexChange,
}: FilmstripScrubOptions): {
  gesture: ComposedGesture;
  stripOffset: SharedValue<number>;
} {
  const stripOffset = useSharedValue(assetIndex);
  const isScrubbing = useSharedValue(false);
  const maxIndex = assetCount - 1;

  useAnimatedReaction(
    () => pageOffset.get(),
    (offset, previousOffset) => {
      // A scrub moves the pager by whole pages; a fraction comes from a swipe.
      const isCausedByScrub = isScrubbing.get() && Number.isInteger(offset);
      if (
        previousOffset === null ||
        offset === previousOffset ||
        isCausedByScrub
      ) {
        return;
      }
      const distance = Math.abs(offset - previousOffset);
      const isVisibleJump = distance >= 1 && distance * CELL_STRIDE < width;
      isScrubbing.set(false);
      stripOffset.set(isVisibleJump ? withTiming(offset, SNAP_TIMING) : offset);
    },
  );

  useAnimatedReaction(
    () => Math.round(stripOffset.get()),
    (index, previousIndex) => {
      if (isScrubbing.get() && index !== previousIndex) {
        scheduleOnRN(onIndexChange, index);
      }
    },
  );

  function snapToIndex(index: number): void {
    'worklet';
    isScrubbing.set(false);
    stripOffset.set(withTiming(index, SNAP_TIMING));
    scheduleOnRN(onIndexChange, index);
  }

  const scrubGesture = usePanGesture({
    testID: 'filmstrip-scrub',
    onUpdate: event => {
      'worklet';
      const offset = stripOffset.get() - event.changeX / CELL_STRIDE;
      isScrubbing.set(true);
      stripOffset.set(clampNumber(offset, 0, maxIndex));
    },
    onDeactivate: event => {
      'worklet';
      const velocity = -event.velocityX / CELL_STRIDE;
      stripOffset.set(
        withDecay(
          {velocity, deceleration: DECELERATION, clamp: [0, maxIndex]},
          isFinished => {
            if (isFinished) {
              snapToIndex(Math.round(stripOffset.get()));
            }
          },
        ),
      );
    },
  });

  const tapGesture = useTapGesture({
    testID: 'filmstrip-tap',
    onActivate: event => {
      'worklet';
      const index = getCellIndexAt(event.x - width / 2, stripOffset.get());
      snapToIndex(clampNumber(index, 0, maxIndex));
    },
  });

  return {gesture: useCompetingGestures(scrubGesture, tapGesture), stripOffset};
}
