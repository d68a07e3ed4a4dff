import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useTheme} from '@/hooks/useTheme';

const ACTION_LABEL = 'Manage selection';

/** Renders nothing unless photo access is limited. */
export function LimitedAccessBanner(): ReactNode {
  const {colors} = useTheme();
  const {permissionStatus, manageSelection} = usePhotoAccess();
  const hasLargeText = useHasLargeText();
  const bannerStyle = [
    styles.banner,
    {backgroundColor: colors.sheetBackground},
  ];

  if (permissionStatus !== 'limited') {
    return null;
  }
  // The banner does not scroll, and a nested button would double its height.
  if (hasLargeText) {
    return (
      <AppPressable
        aria-label={ACTION_LABEL}
        accessibilityHint="Photo access is limited"
        onPress={() => manageSelection()}
        style={[bannerStyle, styles.largeTextBanner]}
      >
        <AppText variant="caption">Limited access</AppText>
        <AppText variant="control" color="accent">
          {ACTION_LABEL}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={bannerStyle}>
      <AppText variant="caption" style={styles.message}>
        Only the photos you chose
      </AppText>
      <Button
        label={ACTION_LABEL}
        variant="card"
        size="small"
        onPress={manageSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  largeTextBanner: {
    justifyContent: 'space-between',
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: {flexGrow: 1, flexBasis: 96, paddingVertical: SPACING.xs},
});
