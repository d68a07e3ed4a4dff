import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {HeaderGradient} from '@/components/map/HeaderGradient';
import {useTheme} from '@/hooks/useTheme';

type MapOverlayProps = {
  /** Hides the map. Otherwise touches beside `children` reach it. */
  isOpaque: boolean;
  bottomInset: number;
  children: ReactNode;
};

/** Lays `children` out over the map, inside the safe area. */
export function MapOverlay({
  isOpaque,
  bottomInset,
  children,
}: MapOverlayProps): ReactNode {
  const {colors} = useTheme();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <>
      {isOpaque ? (
        <View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: colors.screenBackground},
          ]}
        />
      ) : (
        <HeaderGradient />
      )}
      <View style={[styles.content, {top, left, right, bottom: bottomInset}]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {position: 'absolute', pointerEvents: 'box-none'},
});
