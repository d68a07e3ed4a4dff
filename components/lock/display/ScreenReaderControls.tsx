import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {MIN_TOUCH_TARGET} from '@/constants/theme';
import {useStores} from '@/hooks/useStores';

type InvisibleButtonProps = {label: string; onPress: () => void};

function InvisibleButton({label, onPress}: InvisibleButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      // VoiceOver would otherwise send a touch, which the covering view takes.
      onAccessibilityTap={onPress}
      style={styles.button}
    />
  );
}

/**
 * Alternatives to the corner long-press and to a touch. The display must cover
 * them, so that only a screen reader or a keyboard reaches them.
 */
export function ScreenReaderControls(): ReactNode {
  const {lockSessionStore} = useStores();
  const {top, left} = useSafeAreaInsets();
  const lockState = useStore(lockSessionStore, ({session}) => session.state);
  const {recordTouch, requestUnlock} = lockSessionStore.getState();

  return (
    <View style={[styles.row, {top, left}]}>
      <InvisibleButton label="Unlock display" onPress={requestUnlock} />
      {lockState === 'playing' && (
        <InvisibleButton label="Pause the slideshow" onPress={recordTouch} />
      )}
      {lockState === 'standby' && (
        <InvisibleButton label="Wake the display" onPress={recordTouch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {position: 'absolute', flexDirection: 'row'},
  button: {width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET},
});
