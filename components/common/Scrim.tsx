import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {type DimensionValue, StyleSheet} from 'react-native';

type ScrimProps = {edge: 'top' | 'bottom'; height: DimensionValue};

/** Darkens one edge of a photo, so that text on it keeps its contrast. */
export function Scrim({edge, height}: ScrimProps): ReactNode {
  return (
    <Image
      source={require('@/assets/images/scrim.png')}
      contentFit="fill"
      accessibilityLabel=""
      style={[styles.scrim, styles[edge], {height}]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  top: {top: 0, transform: [{scaleY: -1}]},
  bottom: {bottom: 0},
});
