import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

import {useTimeout} from '@/hooks/useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent and takes every touch from the views below. */
export function TouchBlocker(): ReactNode {
  // On Android, gesture-handler's hit test skips a transparent view that has
  // no gesture, and continues with the gestures below it.
  const tapGesture = useTapGesture();

  return (
    <GestureDetector gesture={tapGesture}>
      <View testID="touch-blocker" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Blocks the second tap of a double tap whose first tap mounted it. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);

  return isActive && <TouchBlocker />;
}
