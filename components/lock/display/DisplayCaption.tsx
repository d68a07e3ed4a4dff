import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {getHintAreaHeight} from '@/components/lock/display/BrowsingHint';
import {MAX_FORM_WIDTH, RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {fitSize} from '@/domain/geometry';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useFontScale} from '@/hooks/useFontScale';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatCaption} from '@/utils/lockLabels';

type DisplayCaptionProps = {asset: Asset; positionLabel?: string};

/** Positioned below the photo or, if it does not fit, over it on a backdrop. */
export function DisplayCaption({
  asset,
  positionLabel,
}: DisplayCaptionProps): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();
  const fontScale = useFontScale();
  const {size, onLayout} = useLayoutSize();
  const caption = formatCaption(asset, settings.captionKind, locale);

  if (caption === '' && positionLabel === undefined) {
    return null;
  }

  const {height, isWide, isShort} = windowLayout;
  const photoBottom = (height + fitSize(asset, windowLayout).height) / 2;
  // The pager shows the position label and the hint for the same sets.
  const isAboveHint = positionLabel !== undefined && !isWide;
  const paddingBottom =
    insets.bottom + (isAboveHint ? getHintAreaHeight(fontScale) : SPACING.lg);
  const isOverPhoto =
    photoBottom + (size?.height ?? 0) + paddingBottom > height;
  const isLarge = isWide && !isShort;

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, {paddingBottom}]}>
      <View style={{height: photoBottom + SPACING.md, flexShrink: 1}} />
      <View
        onLayout={onLayout}
        style={[
          styles.caption,
          isOverPhoto && {backgroundColor: colors.mediaControl},
        ]}
      >
        {caption !== '' && (
          <AppText
            variant={isLarge ? 'title' : 'heading'}
            color="textOnMedia"
            numberOfLines={Math.round(2 * fontScale)}
            isCentered
          >
            {caption}
          </AppText>
        )}
        {positionLabel !== undefined && (
          <AppText
            variant={isLarge ? 'body' : 'caption'}
            color={isOverPhoto ? 'textOnMedia' : 'textOnMediaSecondary'}
            isCentered
          >
            {positionLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  caption: {
    gap: SPACING.xs,
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
