import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {BlurredBackground} from '@/components/lock/display/BlurredBackground';
import {RADIUS, SPACING} from '@/constants/theme';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatCaption} from '@/utils/lockLabels';

const WINDOW_HEIGHT_RATIO = 0.34;

/** The source's newest asset, with the chosen caption and background. */
export function DisplayPreview(): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const locale = useLocale();
  const {height} = useWindowLayout();
  const {assets} = useScopeAssets(useLockScope('exhibition'));

  if (assets.length === 0) {
    return null;
  }

  const [asset] = assets;
  const caption = formatCaption(asset, settings.captionKind, locale);

  return (
    <View
      style={[
        styles.frame,
        {
          height: height * WINDOW_HEIGHT_RATIO,
          backgroundColor: colors.mediaBackground,
        },
      ]}
    >
      {settings.backgroundKind === 'blurred' && (
        <BlurredBackground asset={asset} />
      )}
      <AssetImage asset={asset} contentFit="contain" style={styles.image} />
      {caption !== '' && (
        <AppText
          variant="bodyStrong"
          color="textOnMedia"
          numberOfLines={1}
          isCentered
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.sm,
    paddingHorizontal: 2 * SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  image: {flex: 1},
});
