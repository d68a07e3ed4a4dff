import type {LucideIcon} from 'lucide-react-native';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Cloud from 'lucide-react-native/icons/cloud';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';
import {formatDuration} from '@/utils/numberFormat';

type BadgeProps = {
  icon: LucideIcon;
  isCompact: boolean;
  isIconFilled?: boolean;
  /** Omitted from a compact badge. As large text, it replaces the icon. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

function Badge({
  icon,
  isCompact,
  isIconFilled,
  label,
  style,
}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const hasLabel = label !== undefined && !isCompact;
  const hasIcon = !hasLabel || !hasLargeText;

  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compactBadge,
        {backgroundColor: colors.mediaOverlay},
        style,
      ]}
    >
      {hasIcon && (
        <Icon
          icon={icon}
          size={isCompact ? 8 : 12}
          color="textOnMedia"
          strokeWidth={isIconFilled ? 0 : 2.5}
          isFilled={isIconFilled}
        />
      )}
      {hasLabel && (
        <AppText
          variant="labelStrong"
          color="textOnMedia"
          numberOfLines={1}
          adjustsFontSizeToFit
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

/** Leaves the top right corner to the selection mark. */
export function ThumbnailBadges({
  asset,
  hasCloudBadge,
  isCompact,
}: ThumbnailBadgesProps): ReactNode {
  const isLive = asset.mediaType === 'live';
  const isVideo = asset.mediaType === 'video';
  const rowStyle = [styles.row, isCompact && styles.compactRow];

  return (
    <>
      {(isLive || hasCloudBadge) && (
        <View style={[rowStyle, styles.topRow]}>
          {isLive && <Badge icon={CircleDotDashed} isCompact={isCompact} />}
          {hasCloudBadge && <Badge icon={Cloud} isCompact={isCompact} />}
        </View>
      )}
      {(isVideo || asset.isFavorite) && (
        <View style={[rowStyle, styles.bottomRow]}>
          {asset.isFavorite && (
            <Badge icon={Heart} isCompact={isCompact} isIconFilled />
          )}
          {isVideo && (
            <Badge
              icon={Play}
              isCompact={isCompact}
              isIconFilled
              label={formatDuration(asset.durationMs)}
              style={styles.trailingBadge}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 2,
    padding: SPACING.xs,
  },
  compactRow: {padding: 2},
  topRow: {top: 0},
  bottomRow: {bottom: 0},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  compactBadge: {minHeight: 12, paddingHorizontal: 2},
  trailingBadge: {marginLeft: 'auto'},
  label: {flexShrink: 1, marginHorizontal: 2, fontVariant: ['tabular-nums']},
});
