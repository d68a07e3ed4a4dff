import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {DURATION_MS, SPRING_CONFIG} from '@/constants/theme';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY_PER_SECOND = 700;

/** Follows a downward drag on a sheet's handle and closes it past a threshold. */
export function useSheetDrag(onClose: () => void): {
  dragGesture: PanGesture;
  dragOffset: SharedValue<number>;
} {
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      const shouldClose =
        !event.canceled &&
        (event.translationY > DISMISS_DISTANCE ||
          event.velocityY > DISMISS_VELOCITY_PER_SECOND);
      // A closing sheet leaves from where the finger released it.
      dragOffset.set(
        withDelay(
          shouldClose ? DURATION_MS.long : 0,
          withSpring(0, SPRING_CONFIG),
        ),
      );
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
    },
  });

  return {dragGesture, dragOffset};
}
