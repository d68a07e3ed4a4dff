import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';

export const MAX_DRAG_DISTANCE = 120;
const EXPAND_DISTANCE = 48;

/** Follows an upward drag on the map's sheet and expands it past a threshold. */
export function useSummaryDrag(
  isEnabled: boolean,
  onExpand: () => void,
): {dragGesture: PanGesture; dragOffset: SharedValue<number>} {
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    testID: 'summary-drag',
    enabled: isEnabled,
    activeOffsetY: -8,
    onUpdate: event => {
      dragOffset.set(clampNumber(event.translationY, -MAX_DRAG_DISTANCE, 0));
    },
    onDeactivate: event => {
      dragOffset.set(withSpring(0, SPRING_CONFIG));
      if (!event.canceled && event.translationY < -EXPAND_DISTANCE) {
        scheduleOnRN(onExpand);
      }
    },
  });

  return {dragGesture, dragOffset};
}
