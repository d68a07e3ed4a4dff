import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useHasSidePanel} from '@/hooks/map/useHasSidePanel';
import {useTheme} from '@/hooks/useTheme';

/** The page for two children: the map's area and its `MapSheet`. */
export function MapFrame({children}: {children: ReactNode}): ReactNode {
  const {colors} = useTheme();
  const flexDirection = useHasSidePanel() ? 'row' : 'column';

  return (
    <View
      style={[
        styles.frame,
        {flexDirection, backgroundColor: colors.screenBackground},
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
