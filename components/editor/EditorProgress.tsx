import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

/** A spinner and its label, centered over the parent. */
export function EditorProgress({label}: {label: string}): ReactNode {
  const {colors} = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View
        accessible
        aria-busy
        aria-live="polite"
        style={[styles.pill, {backgroundColor: colors.mediaControl}]}
      >
        <ActivityIndicator color={colors.textOnMedia} />
        <AppText variant="control" color="textOnMedia">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.round,
  },
});
