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
  COLORS,
  DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SHADOW,
  SPACING,
} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useIsToolbarWrapped} from '@/hooks/useIsToolbarWrapped';
import {useStores} from '@/hooks/useStores';
import {ColorSchemeContext, useTheme} from '@/hooks/useTheme';

/** Keeps the toast above each row of a toolbar. */
const TOOLBAR_ROW_OFFSET = 72;
/** Keeps the toast below a header. */
const TOP_OFFSET = 64;

type ToastProps = {
  /** An always-black screen, whose bottom edge holds several rows of controls. */
  isOverMedia?: boolean;
};

export function Toast({isOverMedia = false}: ToastProps): ReactNode {
  const {toastStore} = useStores();
  const toast = useStore(toastStore, state => state.toast);
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const toolbarRowCount = useIsToolbarWrapped() ? 2 : 1;
  const fontScale = useFontScale();

  if (!toast) {
    return null;
  }

  const colorScheme = isOverMedia ? 'dark' : theme.colorScheme;
  const backgroundColor = COLORS[colorScheme].buttonBackground;
  const positionStyle = isOverMedia
    ? {top: insets.top + TOP_OFFSET * fontScale}
    : {bottom: insets.bottom + TOOLBAR_ROW_OFFSET * toolbarRowCount};

  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[styles.container, positionStyle]}>
        <Animated.View
          role="alert"
          accessible
          entering={FadeIn.duration(DURATION_MS.short)}
          style={[styles.toast, {backgroundColor}]}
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
    </ColorSchemeContext>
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
    boxShadow: SHADOW.floating,
  },
  message: {flexShrink: 1},
});
