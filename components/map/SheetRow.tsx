import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';

type SheetRowProps = {
  action: ComponentProps<typeof Button>;
  children: ReactNode;
};

/** Text with a button beside it, or below it if the text is large. */
export function SheetRow({action, children}: SheetRowProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={styles.texts}>{children}</View>
      <Button size="small" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  column: {gap: SPACING.sm},
  texts: {flexGrow: 1, flexShrink: 1},
});
