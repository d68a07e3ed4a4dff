import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@/constants/theme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type PreviewLayoutProps = {preview: ReactNode; children: ReactNode};

/** A setting's preview above its options, or beside them on a phone in landscape. */
export function PreviewLayout({
  preview,
  children,
}: PreviewLayoutProps): ReactNode {
  const {isWide, isShort} = useWindowLayout();
  const isRow = isWide && isShort;

  return (
    <View style={[styles.container, isRow && styles.row]}>
      <View style={isRow && styles.pane}>{preview}</View>
      <View style={[styles.container, isRow && styles.pane]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  pane: {flex: 1},
});
