import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '@/hooks/useTheme';

const HEIGHT_BELOW_INSET = 88;

/** Fades the map's labels and pins out under the status bar and the title. */
export function HeaderGradient(): ReactNode {
  const {screenBackground} = useTheme().colors;
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_INSET;

  return (
    <View style={[styles.gradient, {height}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="mapHeader" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={screenBackground} stopOpacity={0.9} />
            <Stop
              offset="0.55"
              stopColor={screenBackground}
              stopOpacity={0.6}
            />
            <Stop offset="1" stopColor={screenBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#mapHeader)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
