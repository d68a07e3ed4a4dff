import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SCREEN_MARGIN, SPACING, TYPOGRAPHY} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** The height of the hint with its margins. */
export function getHintAreaHeight(fontScale: number): number {
  const textHeight = TYPOGRAPHY.captionStrong.lineHeight * fontScale;
  return textHeight + 2 * (SPACING.sm + SPACING.lg);
}

/** Shown until the first touch, and whenever the slideshow is paused. */
export function BrowsingHint(): ReactNode {
  const {lockSessionStore} = useStores();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const {isWide} = useWindowLayout();
  const isPaused = useStore(
    lockSessionStore,
    ({session}) => session.state === 'paused',
  );
  const hasBeenTouched = useStore(
    lockSessionStore,
    ({session}) => session.lastActivityAt !== session.startedAt,
  );

  if (hasBeenTouched && !isPaused) {
    return null;
  }

  // In a wide window the caption takes the bottom edge.
  const edgeOffset = isWide
    ? {top: insets.top + SPACING.lg}
    : {bottom: insets.bottom + SPACING.lg};

  return (
    <View style={[styles.container, edgeOffset]}>
      <View style={[styles.pill, {backgroundColor: colors.mediaControl}]}>
        <Icon
          icon={isPaused ? Pause : MoveHorizontal}
          size={14 * fontScale}
          color="textOnMedia"
          isFilled={isPaused}
        />
        <AppText
          variant="captionStrong"
          color="textOnMedia"
          isCentered
          style={styles.label}
        >
          {isPaused && !hasLargeText
            ? 'Paused · swipe to browse'
            : 'Swipe to browse'}
        </AppText>
      </View>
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
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  label: {flexShrink: 1},
});
