import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {CoverImage} from '@/components/common/CoverImage';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {LIBRARY_SCOPE} from '@/domain/assetScope';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatAssetLabel} from '@/utils/assetLabels';

export function WidgetTile({asset}: {asset: Asset}): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const {openPreview} = useAssetNavigation();

  return (
    <AppPressable
      aria-label={formatAssetLabel(asset, locale)}
      onPress={() => openPreview(LIBRARY_SCOPE, asset.id)}
      style={[styles.tile, {backgroundColor: colors.controlBackground}]}
    >
      <CoverImage asset={asset} />
      {asset.mediaType === 'video' && (
        <View
          style={[styles.videoBadge, {backgroundColor: colors.mediaOverlay}]}
        >
          <Icon icon={Play} size={10} color="textOnMedia" isFilled />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, overflow: 'hidden'},
  videoBadge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 5,
    borderRadius: RADIUS.round,
  },
});
