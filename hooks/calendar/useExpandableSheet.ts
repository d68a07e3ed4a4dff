import {useState} from 'react';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {getSwipeSign} from '@/domain/swipe';

type SheetState = 'collapsed' | 'moving' | 'expanded';

type ExpandableSheet = {
  dragGesture: PanGesture;
  /** 0 when collapsed, 1 when expanded. */
  expansion: SharedValue<number>;
  sheetState: SheetState;
  snapSheet: (shouldExpand: boolean) => void;
};

const MIN_SWIPE_DISTANCE = 56;
const ACTIVATION_DISTANCE = 10;

/** `travelDistance` is the height that the sheet gains when it expands. */
export function useExpandableSheet(travelDistance: number): ExpandableSheet {
  const expansion = useSharedValue(0);
  const [sheetState, setSheetState] = useState<SheetState>('collapsed');
  const isExpanded = sheetState === 'expanded';

  function snapSheet(shouldExpand: boolean): void {
    'worklet';
    scheduleOnRN(setSheetState, shouldExpand ? 'expanded' : 'moving');
    expansion.set(
      withSpring(shouldExpand ? 1 : 0, SPRING_CONFIG, isFinished => {
        if (isFinished && !shouldExpand) {
          scheduleOnRN(setSheetState, 'collapsed');
        }
      }),
    );
  }

  const dragGesture = usePanGesture({
    enabled: travelDistance > 0,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      if (!isExpanded) {
        scheduleOnRN(setSheetState, 'moving');
      }
    },
    onUpdate: event => {
      const change = -event.changeY / travelDistance;
      expansion.set(clampNumber(expansion.get() + change, 0, 1));
    },
    onDeactivate: event => {
      const swipeSign = event.canceled
        ? 0
        : getSwipeSign(event.translationY, event.velocityY, MIN_SWIPE_DISTANCE);
      snapSheet(swipeSign === 0 ? isExpanded : swipeSign < 0);
    },
  });

  return {dragGesture, expansion, sheetState, snapSheet};
}
