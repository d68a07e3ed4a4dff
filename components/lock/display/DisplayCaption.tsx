import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {HINT_AREA_HEIGHT} from '@/components/lock/display/BrowsingHint';
import {MAX_FORM_WIDTH, RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {fitSize} from '@/domain/geometry';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatCaption} from '@/utils/lockLabels';

/** The height of a two-line caption with its position label. */
const CAPTION_HEIGHT = 96;

type DisplayCaptionProps = {asset: Asset; positionLabel?: string};

/** Lies below the photo or, where there is no room, on a plate over it. */
export function DisplayCaption({
  asset,
  positionLabel,
}: DisplayCaptionProps): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();
  const caption = formatCaption(asset, settings.captionKind, locale);

  if (caption === '' && positionLabel === undefined) {
    return null;
  }

  const {height, isWide, isShort} = windowLayout;
  const photoBottom = (height + fitSize(asset, windowLayout).height) / 2;
  const paddingBottom =
    insets.bottom + (isWide ? SPACING.lg : HINT_AREA_HEIGHT);
  const isOverPhoto = photoBottom + CAPTION_HEIGHT + paddingBottom > height;
  const isLarge = isWide && !isShort;

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, {paddingBottom}]}>
      <View style={{height: photoBottom + SPACING.md, flexShrink: 1}} />
      <View
        style={[
          styles.plate,
          isOverPhoto && {backgroundColor: colors.mediaOverlay},
        ]}
      >
        {caption !== '' && (
          <AppText
            variant={isLarge ? 'title' : 'heading'}
            color="textOnMedia"
            numberOfLines={2}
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
  plate: {
    gap: SPACING.xs,
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
