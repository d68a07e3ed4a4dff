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
  // The right inset exists only in landscape, where the side panel takes it.
  const {top, left} = useSafeAreaInsets();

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
      <View style={[styles.content, {top, left, bottom: bottomInset}]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {position: 'absolute', right: 0, pointerEvents: 'box-none'},
});
