import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useTheme} from '@/hooks/useTheme';

/** Renders nothing unless photo access is limited. */
export function LimitedAccessBanner(): ReactNode {
  const {colors} = useTheme();
  const {permissionStatus, manageSelection} = usePhotoAccess();

  if (permissionStatus !== 'limited') {
    return null;
  }

  return (
    <View style={[styles.banner, {backgroundColor: colors.sheetBackground}]}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        Only the photos you chose
      </AppText>
      <Button
        label="Manage selection"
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
  message: {flexGrow: 1, flexBasis: 96, paddingVertical: SPACING.xs},
});
