import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {PIN_SIZE} from '@/components/map/PinThumbnail';
import {RADIUS, SPACING} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatCompactCount} from '@/utils/mapLabels';

const LINE_HEIGHT = 13;
const MIN_DIAMETER = 21;
/** Large text grows the badge upwards, so it covers no more of the photo's height. */
const THUMBNAIL_OVERLAP = 13;

/** The count at the top right corner of a `PinThumbnail`. */
export function PinBadge({assetCount}: {assetCount: number}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const diameter = Math.max(MIN_DIAMETER, LINE_HEIGHT * useFontScale());

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          {
            minWidth: diameter,
            minHeight: diameter,
            backgroundColor: colors.buttonBackground,
          },
        ]}
      >
        <AppText variant="labelStrong" color="buttonLabel">
          {formatCompactCount(assetCount, locale)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: PIN_SIZE - THUMBNAIL_OVERLAP,
    // Yoga limits an absolute view without a width to its parent's width.
    width: 2 * PIN_SIZE,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
  },
});
