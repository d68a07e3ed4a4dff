import type {ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {UnlockCorner} from '@/components/lock/display/UnlockCorner';
import {MIN_TOUCH_TARGET} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

/** The invisible controls that open the unlock sheet. */
export function UnlockTriggers(): ReactNode {
  const {haptics} = useServices();
  const {lockSessionStore} = useStores();

  function requestUnlock(): void {
    haptics.playHaptic('longPress');
    lockSessionStore.getState().requestUnlock();
  }

  return (
    <>
      {/* A corner covers it, so only a screen reader or a keyboard reaches it. */}
      <Pressable
        role="button"
        aria-label="Unlock display"
        onPress={requestUnlock}
        onAccessibilityTap={requestUnlock}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={requestUnlock}
        style={styles.button}
      />
      <UnlockCorner edges={['top', 'left']} onLongPress={requestUnlock} />
      <UnlockCorner edges={['top', 'right']} onLongPress={requestUnlock} />
      <UnlockCorner edges={['bottom', 'left']} onLongPress={requestUnlock} />
      <UnlockCorner edges={['bottom', 'right']} onLongPress={requestUnlock} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
