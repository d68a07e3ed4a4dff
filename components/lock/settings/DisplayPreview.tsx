import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {Notice} from '@/components/common/Notice';
import {Skeleton} from '@/components/common/Skeleton';
import {BlurredBackground} from '@/components/lock/display/BlurredBackground';
import {RADIUS, SPACING} from '@/constants/theme';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useTheme} from '@/hooks/useTheme';
import {formatCaption} from '@/utils/lockLabels';

/** The source's newest asset, with the chosen caption and background. */
export function DisplayPreview(): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const locale = useLocale();
  const {assets, loadStatus} = useScopeAssets(useLockScope('exhibition'));

  if (assets.length === 0) {
    return loadStatus === 'loading' ? (
      <Skeleton style={styles.frame} />
    ) : (
      <Notice
        icon={Images}
        title="Nothing to preview"
        message="Choose what is on display to see this setting on a photo."
      />
    );
  }

  const [asset] = assets;
  const caption = formatCaption(asset, settings.captionKind, locale);

  return (
    <View style={[styles.frame, {backgroundColor: colors.mediaBackground}]}>
      {settings.backgroundKind === 'blurred' && (
        <BlurredBackground asset={asset} />
      )}
      <AssetImage asset={asset} contentFit="contain" style={styles.image} />
      {caption !== '' && (
        <AppText
          variant="bodyStrong"
          color="textOnMedia"
          numberOfLines={2}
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
    aspectRatio: 4 / 3,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  image: {flex: 1, marginHorizontal: 2 * SPACING.lg},
});
