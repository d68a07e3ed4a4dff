import type {LucideIcon} from 'lucide-react-native';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Cloud from 'lucide-react-native/icons/cloud';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useTheme} from '@/hooks/useTheme';
import {formatDuration} from '@/utils/numberFormat';

type BadgeProps = {
  icon: LucideIcon;
  corner: 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';
  isCompact: boolean;
  isIconFilled?: boolean;
  /** Left out of a compact badge. */
  label?: string;
};

function Badge({
  icon,
  corner,
  isCompact,
  isIconFilled,
  label,
}: BadgeProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compactBadge,
        styles[corner],
        {backgroundColor: colors.mediaOverlay},
      ]}
    >
      <Icon
        icon={icon}
        size={isCompact ? 8 : 12}
        color="textOnMedia"
        strokeWidth={isIconFilled ? 0 : 2.5}
        isFilled={isIconFilled}
      />
      {label !== undefined && !isCompact && (
        <AppText
          variant="labelStrong"
          color="textOnMedia"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

type ThumbnailBadgesProps = {
  asset: Asset;
  hasCloudBadge: boolean;
  isCompact: boolean;
};

export function ThumbnailBadges({
  asset,
  hasCloudBadge,
  isCompact,
}: ThumbnailBadgesProps): ReactNode {
  return (
    <>
      {asset.mediaType === 'live' && (
        <Badge icon={CircleDotDashed} corner="topLeft" isCompact={isCompact} />
      )}
      {hasCloudBadge && (
        <Badge icon={Cloud} corner="topRight" isCompact={isCompact} />
      )}
      {asset.isFavorite && (
        <Badge
          icon={Heart}
          corner="bottomLeft"
          isCompact={isCompact}
          isIconFilled
        />
      )}
      {asset.mediaType === 'video' && (
        <Badge
          icon={Play}
          corner="bottomRight"
          isCompact={isCompact}
          isIconFilled
          label={formatDuration(asset.durationMs)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    height: 20,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  compactBadge: {height: 12, margin: 2, paddingHorizontal: 2},
  label: {marginHorizontal: 2, fontVariant: ['tabular-nums']},
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0},
  bottomLeft: {bottom: 0, left: 0},
  bottomRight: {bottom: 0, right: 0},
});
