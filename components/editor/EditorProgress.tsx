import {type ReactNode, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';
import {useTimeout} from '@/hooks/useTimeout';

const ACTIVITY_LABELS = {
  loading: 'Opening…',
  downloading: 'Downloading…',
  saving: 'Saving…',
};

export type EditorActivity = keyof typeof ACTIVITY_LABELS;

/** A local photo opens sooner than this, without a spinner flashing over it. */
const APPEARANCE_DELAY_MS = 300;

/** A spinner and its label, centered over the parent. */
export function EditorProgress({
  activity,
}: {
  activity: EditorActivity;
}): ReactNode {
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);

  if (!isVisible) {
    return null;
  }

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
          {ACTIVITY_LABELS[activity]}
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
