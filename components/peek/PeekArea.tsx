import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {PeekTarget} from '@/components/peek/PeekCard';
import {TouchListenerContext} from '@/components/peek/PeekPressable';
import {PeekSession} from '@/components/peek/PeekSession';
import type {Point} from '@/domain/geometry';
import {usePeekGesture} from '@/hooks/peek/usePeekGesture';

export type {PeekTarget};

type PeekAreaProps = {
  /** `point` is relative to the area. Null means nothing to peek at there. */
  getTarget: (point: Point) => PeekTarget | null;
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Pressables inside must be `PeekPressable`s. */
  children: ReactNode;
};

/** Shows a pop-up for as long as a long-press on `children` lasts. */
export function PeekArea({
  getTarget,
  isEnabled = true,
  style,
  children,
}: PeekAreaProps): ReactNode {
  const {
    gesture,
    pressPoint,
    isPressed,
    dragOffset,
    dismissPeek,
    suspendGestureOnMultiTouch,
  } = usePeekGesture(isEnabled);

  return (
    <TouchListenerContext value={suspendGestureOnMultiTouch}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onTouchStart={suspendGestureOnMultiTouch}
          style={style}
        >
          {children}
        </View>
      </GestureDetector>
      {pressPoint && (
        <PeekSession
          getTarget={() => getTarget(pressPoint)}
          isPressed={isPressed}
          dragOffset={dragOffset}
          onDismiss={dismissPeek}
        />
      )}
    </TouchListenerContext>
  );
}
