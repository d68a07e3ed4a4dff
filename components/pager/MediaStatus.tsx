import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Icon} from '@/components/common/Icon';
import {PagerOverlay} from '@/components/pager/PagerOverlay';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';

const STATUS_CONTENT = {
  downloading: {icon: null, message: 'Downloading…', isRetryable: false},
  preparing: {icon: null, message: 'Preparing video…', isRetryable: false},
  downloadFailed: {
    icon: CloudAlert,
    message: "Couldn't download",
    isRetryable: true,
  },
  offline: {
    icon: CloudOff,
    message: 'Go online to download',
    isRetryable: false,
  },
  decodeFailed: {
    icon: ImageOff,
    message: "Couldn't open photo",
    isRetryable: true,
  },
  playbackFailed: {
    icon: VideoOff,
    message: "Couldn't play video",
    isRetryable: true,
  },
};

type MediaStatusProps = {
  status: keyof typeof STATUS_CONTENT;
  /** Of a download, 0 to 1, if the platform reports it. */
  progress?: number | null;
  /** Shows only the icon, clear of a locked display's caption. */
  isLocked: boolean;
  onRetry?: () => void;
};

/** Says why the current asset is not shown in full. */
export function MediaStatus({
  status,
  progress = null,
  isLocked,
  onRetry,
}: MediaStatusProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const {icon, message, isRetryable} = STATUS_CONTENT[status];
  const hasProgress = status === 'downloading' && progress !== null;
  const colorStyle = {backgroundColor: colors.mediaControl};
  const indicator = icon ? (
    <Icon icon={icon} size={18} color="textOnMedia" />
  ) : (
    <ActivityIndicator color={colors.textOnMedia} />
  );

  useAnnouncement(isRetryable && !isLocked ? message : null);

  if (isLocked) {
    return (
      <PagerOverlay slot="badge">
        <View
          accessible
          role="img"
          aria-label={message}
          style={[styles.badge, colorStyle]}
        >
          {indicator}
        </View>
      </PagerOverlay>
    );
  }

  return (
    <PagerOverlay slot="status">
      <View style={[styles.pill, colorStyle]}>
        {/* Beside Retry, a large message needs the icon's width. */}
        {!(hasLargeText && isRetryable) && indicator}
        <AppText variant="control" color="textOnMedia" style={styles.message}>
          {hasProgress ? `${message} ${Math.round(progress * 100)}%` : message}
        </AppText>
        {isRetryable && onRetry && (
          <Button
            label="Retry"
            size="small"
            onPress={onRetry}
            style={hasLargeText ? styles.largeRetryButton : styles.retryButton}
          />
        )}
      </View>
    </PagerOverlay>
  );
}

const styles = StyleSheet.create({
  badge: {
    marginTop: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  message: {
    flexShrink: 1,
    marginVertical: SPACING.sm,
    fontVariant: ['tabular-nums'],
  },
  retryButton: {marginLeft: SPACING.xs, marginRight: -SPACING.md},
  largeRetryButton: {marginRight: -SPACING.xs},
});
