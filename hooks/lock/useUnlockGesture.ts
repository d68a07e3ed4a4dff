import {useWindowDimensions} from 'react-native';
import {
  type LongPressGesture,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '@/domain/geometry';
import {UNLOCK_PRESS_DURATION_MS} from '@/domain/lock/lockSession';
import {findUnlockCorner} from '@/domain/lock/unlockCorner';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

const MAX_PRESS_DISTANCE = 32;

export type UnlockPress = {
  /** The inner vertex of the pressed corner; null while none is pressed. */
  cornerPoint: SharedValue<Point | null>;
  /** Runs from 0 to 1 over `UNLOCK_PRESS_DURATION_MS`. */
  progress: SharedValue<number>;
};

/** A long-press for a full-window view that, in a corner, requests an unlock. */
export function useUnlockGesture(): {
  unlockGesture: LongPressGesture;
  unlockPress: UnlockPress;
} {
  const {haptics} = useServices();
  const {lockSessionStore} = useStores();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const cornerPoint = useSharedValue<Point | null>(null);
  const progress = useSharedValue(0);

  function requestUnlock(): void {
    haptics.playHaptic('longPress');
    lockSessionStore.getState().requestUnlock();
  }

  const unlockGesture = useLongPressGesture({
    testID: 'unlock-long-press',
    minDuration: UNLOCK_PRESS_DURATION_MS,
    maxDistance: MAX_PRESS_DISTANCE,
    onBegin: ({x, y}) => {
      'worklet';
      cornerPoint.set(findUnlockCorner({x, y}, {width, height}, insets));
      if (cornerPoint.get()) {
        progress.set(
          withTiming(1, {
            duration: UNLOCK_PRESS_DURATION_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
    },
    onActivate: () => {
      'worklet';
      if (cornerPoint.get()) {
        scheduleOnRN(requestUnlock);
      }
    },
    onFinalize: () => {
      'worklet';
      cornerPoint.set(null);
      progress.set(0);
    },
  });

  return {unlockGesture, unlockPress: {cornerPoint, progress}};
}
