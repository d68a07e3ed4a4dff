import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {hasMotion} from '@/domain/editor/outputFile';
import {
  isOverPixelLimit,
  MAX_MEGAPIXEL_COUNT,
} from '@/domain/editor/outputSize';
import type {Size} from '@/domain/geometry';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';

type CopyNoticeProps = {asset: Asset; sourceSize: Size};

/** Says before saving what the copy will lose, if anything. */
export function CopyNotice({asset, sourceSize}: CopyNoticeProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const sentences = [
    isOverPixelLimit(sourceSize) &&
      `This photo is over ${MAX_MEGAPIXEL_COUNT} megapixels, so the copy will be smaller.`,
    hasMotion(asset) && 'The copy will be a still photo.',
  ].filter(Boolean);

  if (sentences.length === 0) {
    return null;
  }

  return (
    <View style={[styles.notice, {backgroundColor: colors.sheetBackground}]}>
      {!hasLargeText && <Icon icon={Info} size={16} color="accent" />}
      <AppText variant="caption" style={styles.message}>
        {sentences.join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  message: {flexShrink: 1},
});
