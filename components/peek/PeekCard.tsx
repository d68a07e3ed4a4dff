import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {CoverImage} from '@/components/common/CoverImage';
import {getCoverPosition} from '@/components/common/coverPosition';
import {Icon} from '@/components/common/Icon';
import {PeekProgress} from '@/components/peek/PeekProgress';
import {GRID_GAP, RADIUS, SHADOW, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getPeekLayout, MAX_PEEK_ASSET_COUNT} from '@/domain/peek/peekLayout';
import {useFontScale} from '@/hooks/useFontScale';
import {useTheme} from '@/hooks/useTheme';

export type PeekTarget = {
  /** Newest first. The pop-up shows at most the first four. */
  assets: readonly Asset[];
  title: string;
  subtitle: string;
  /** Called when the user presses further. */
  onOpen: () => void;
};

const FOOTER_HEIGHT = 68;

export function PeekCard({target}: {target: PeekTarget}): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const fontScale = useFontScale();
  const assets = target.assets.slice(0, MAX_PEEK_ASSET_COUNT);
  const [coverAsset, ...otherAssets] = assets;
  const verticalMargin = Math.max(insets.top, insets.bottom) + SPACING.lg;
  const maxHeight = height - 2 * verticalMargin;
  const layout = getPeekLayout(assets, {
    width: width - 2 * SPACING.xl,
    height: maxHeight - FOOTER_HEIGHT * fontScale,
  });
  const placeholderStyle = {backgroundColor: colors.controlBackground};

  return (
    <View
      testID="peek"
      style={[
        styles.card,
        {
          width: layout.width,
          maxHeight,
          backgroundColor: colors.cardBackground,
        },
      ]}
    >
      <View
        style={[placeholderStyle, styles.cover, {height: layout.coverHeight}]}
      >
        <CoverImage
          asset={coverAsset}
          contentPosition={getCoverPosition(coverAsset)}
        />
      </View>
      {otherAssets.length > 0 && (
        <View style={[styles.thumbnails, {height: layout.thumbnailHeight}]}>
          {otherAssets.map(asset => (
            <AssetImage
              key={asset.id}
              asset={asset}
              style={[placeholderStyle, styles.thumbnail]}
            />
          ))}
        </View>
      )}
      <PeekProgress />
      <View style={styles.footer}>
        <AppText variant="bodyStrong">{target.title}</AppText>
        <View style={styles.captions}>
          <AppText variant="caption" color="textSecondary">
            {target.subtitle}
          </AppText>
          <View style={styles.hint}>
            <Icon
              icon={ChevronUp}
              size={16 * fontScale}
              color="textSecondary"
            />
            <AppText variant="caption" color="textSecondary">
              Slide up to open
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    overflow: 'hidden',
    boxShadow: SHADOW.floating,
  },
  // Shrinks if wrapped text makes the footer taller than FOOTER_HEIGHT.
  cover: {flexShrink: 1},
  thumbnails: {flexDirection: 'row', gap: GRID_GAP, marginTop: GRID_GAP},
  thumbnail: {flex: 1},
  footer: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  hint: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
