import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@/constants/theme';

/** Buttons side by side, which stack when their labels need the width. */
export function ButtonRow({children}: {children: ReactNode}): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: '48%'},
});
