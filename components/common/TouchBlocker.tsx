import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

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
