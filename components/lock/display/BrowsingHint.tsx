import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** The room that the hint takes at the bottom of a window that is not wide. */
export const HINT_AREA_HEIGHT = 68;

/** Shown until the first touch, and whenever the slideshow is paused. */
export function BrowsingHint(): ReactNode {
  const {lockSessionStore} = useStores();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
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
      <View style={[styles.pill, {backgroundColor: colors.mediaOverlay}]}>
        <Icon
          icon={isPaused ? Pause : MoveHorizontal}
          size={14}
          color="textOnMedia"
          isFilled={isPaused}
        />
        <AppText
          variant="captionStrong"
          color="textOnMedia"
          maxFontSizeMultiplier={1.4}
        >
          {isPaused ? 'Paused · swipe to browse' : 'Swipe to browse'}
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
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
