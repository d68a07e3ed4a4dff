import {Portal} from '@gorhom/portal';
import {type ReactNode, useEffect, useState} from 'react';
import {type SharedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {PeekTarget} from '@/components/peek/PeekCard';
import {PeekOverlay} from '@/components/peek/PeekOverlay';
import {HOLD_DURATION_MS} from '@/components/peek/PeekProgress';
import {useServices} from '@/hooks/useServices';
import {useTimeout} from '@/hooks/useTimeout';

const OPEN_DISTANCE = 48;

type PeekSessionProps = {
  getTarget: () => PeekTarget | null;
  isPressed: boolean;
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
};

/** One peek, from the long-press until it is released or opens its target. */
export function PeekSession({
  getTarget,
  isPressed,
  dragOffset,
  onDismiss,
}: PeekSessionProps): ReactNode {
  const {haptics} = useServices();
  const [target] = useState(() => {
    const pressedTarget = getTarget();
    return pressedTarget?.assets.length ? pressedTarget : null;
  });

  function openTarget(): void {
    onDismiss();
    target?.onOpen();
  }

  useTimeout(openTarget, isPressed ? HOLD_DURATION_MS : null);

  useAnimatedReaction(
    () => dragOffset.get() <= -OPEN_DISTANCE,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) {
        scheduleOnRN(openTarget);
      }
    },
  );

  useEffect(() => {
    if (target) {
      haptics.playHaptic('longPress');
    }
  }, [haptics, target]);

  if (!target) {
    return null;
  }

  return (
    <Portal>
      <PeekOverlay
        target={target}
        isVisible={isPressed}
        dragOffset={dragOffset}
      />
    </Portal>
  );
}
