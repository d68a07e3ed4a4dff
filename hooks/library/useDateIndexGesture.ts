import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import type {Point} from '@/domain/geometry';

const DRAG_THRESHOLD = 6;
/** A touch that first moves this far sideways is left to the back swipe. */
const EDGE_SWIPE_THRESHOLD = 12;

export function useDateIndexGesture(
  onPick: (point: Point) => void,
  onRelease: () => void,
): ComposedGesture {
  const dragGesture = usePanGesture({
    testID: 'date-index-drag',
    maxPointers: 1,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetX: [-EDGE_SWIPE_THRESHOLD, EDGE_SWIPE_THRESHOLD],
    onUpdate: ({x, y}) => {
      scheduleOnRN(onPick, {x, y});
    },
    onDeactivate: () => {
      scheduleOnRN(onRelease);
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: EDGE_SWIPE_THRESHOLD,
    onActivate: ({x, y}) => {
      scheduleOnRN(onPick, {x, y});
      scheduleOnRN(onRelease);
    },
  });

  return useCompetingGestures(dragGesture, tapGesture);
}
