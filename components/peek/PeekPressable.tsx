import {noop} from 'es-toolkit/function';
import {createContext, type ReactNode, use} from 'react';
import type {GestureResponderEvent} from 'react-native';

import {
  AppPressable,
  type AppPressableProps,
} from '@/components/common/AppPressable';
import {PEEK_DELAY_MS} from '@/hooks/peek/usePeekGesture';

/** Receives each touch that starts anywhere while a `PeekPressable` is held. */
export const TouchListenerContext =
  createContext<(event: GestureResponderEvent) => void>(noop);

/** Without an `onLongPress`, releasing a peek would also fire `onPress`. */
export function PeekPressable(props: AppPressableProps): ReactNode {
  return (
    <AppPressable
      delayLongPress={PEEK_DELAY_MS}
      onLongPress={noop}
      onResponderStart={use(TouchListenerContext)}
      {...props}
    />
  );
}
