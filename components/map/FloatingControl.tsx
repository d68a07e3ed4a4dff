import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SHADOW} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

/** Outlines `card` buttons, because the map may have the same color. */
export function FloatingControl({children}: {children: ReactNode}): ReactNode {
  const {cardBackground, separator} = useTheme().colors;

  return (
    <View
      style={[
        styles.control,
        {
          backgroundColor: cardBackground,
          boxShadow: `0 0 0 1px ${separator}, ${SHADOW.control}`,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({control: {borderRadius: RADIUS.round}});
