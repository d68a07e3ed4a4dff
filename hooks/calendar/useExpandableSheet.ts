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

type SheetOptions = {
  /** How far below its expanded position the collapsed sheet is. */
  collapsedOffset: number;
  isExpandable: boolean;
};

export type ExpandableSheet = SheetOptions & {
  dragGesture: PanGesture;
  /** 0 when collapsed, 1 when expanded. It applies only if `isExpandable`. */
  expansion: SharedValue<number>;
  state: SheetState;
  snapSheet: (shouldExpand: boolean) => void;
};

const MIN_SWIPE_DISTANCE = 56;
const ACTIVATION_DISTANCE = 10;

export function useExpandableSheet({
  collapsedOffset,
  isExpandable,
}: SheetOptions): ExpandableSheet {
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
    enabled: isExpandable,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      if (!isExpanded) {
        scheduleOnRN(setSheetState, 'moving');
      }
    },
    onUpdate: event => {
      const change = -event.changeY / collapsedOffset;
      expansion.set(clampNumber(expansion.get() + change, 0, 1));
    },
    onDeactivate: event => {
      const swipeSign = event.canceled
        ? 0
        : getSwipeSign(event.translationY, event.velocityY, MIN_SWIPE_DISTANCE);
      snapSheet(swipeSign === 0 ? isExpanded : swipeSign < 0);
    },
  });

  return {
    collapsedOffset,
    isExpandable,
    dragGesture,
    expansion,
    state: isExpandable ? sheetState : 'collapsed',
    snapSheet,
  };
}
