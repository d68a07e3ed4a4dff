import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

export function SheetHandle(): ReactNode {
  const {colors} = useTheme();

  return (
    <View style={[styles.handle, {backgroundColor: colors.sheetHandle}]} />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
