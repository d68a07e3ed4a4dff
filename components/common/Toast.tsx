import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {
  DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SHADOW,
  SPACING,
} from '@/constants/theme';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';

/** Keeps the toast above a toolbar. */
const BOTTOM_OFFSET = 72;

export function Toast(): ReactNode {
  const {toastStore} = useStores();
  const toast = useStore(toastStore, state => state.toast);
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  if (!toast) {
    return null;
  }

  return (
    <View style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <Animated.View
        role="alert"
        accessible
        entering={FadeIn.duration(DURATION_MS.short)}
        style={[styles.toast, {backgroundColor: colors.buttonBackground}]}
      >
        <Icon
          icon={toast.tone === 'error' ? CircleAlert : CircleCheck}
          size={18}
          color="buttonLabel"
        />
        <AppText variant="control" color="buttonLabel" style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    // Outlines the dark toast on the black screens.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.25)',
    boxShadow: SHADOW.floating,
  },
  message: {flexShrink: 1},
});
