import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';
import {formatDuration} from '@/utils/numberFormat';

type VideoControlsProps = {
  isPlaying: boolean;
  isMuted: boolean;
  positionMs: number;
  durationMs: number;
  onTogglePlayback: () => void;
  onToggleMuted: () => void;
  /** The seek bar. */
  children: ReactNode;
};

type TimelineProps = Pick<
  VideoControlsProps,
  'positionMs' | 'durationMs' | 'children'
>;

function TimeLabel({timeMs}: {timeMs: number}): ReactNode {
  return (
    <AppText variant="captionStrong" color="textOnMedia" style={styles.time}>
      {formatDuration(timeMs)}
    </AppText>
  );
}

/** Large labels move below the seek bar, which they would leave too short. */
function Timeline({
  positionMs,
  durationMs,
  children,
}: TimelineProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const colorStyle = {backgroundColor: colors.mediaControl};

  if (hasLargeText) {
    return (
      <View style={[styles.stackedTimeline, colorStyle]}>
        <View style={styles.row}>{children}</View>
        <View style={styles.labels}>
          <TimeLabel timeMs={positionMs} />
          <TimeLabel timeMs={durationMs} />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.timeline, colorStyle]}>
      <TimeLabel timeMs={positionMs} />
      {children}
      <TimeLabel timeMs={durationMs} />
    </View>
  );
}

export function VideoControls({
  isPlaying,
  isMuted,
  positionMs,
  durationMs,
  onTogglePlayback,
  onToggleMuted,
  children,
}: VideoControlsProps): ReactNode {
  return (
    <View style={[styles.row, styles.container]}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        variant="overlay"
        diameter={MIN_TOUCH_TARGET}
        isIconFilled
        onPress={onTogglePlayback}
      />
      <Timeline positionMs={positionMs} durationMs={durationMs}>
        {children}
      </Timeline>
      <IconButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? VolumeX : Volume2}
        variant="overlay"
        diameter={MIN_TOUCH_TARGET}
        onPress={onToggleMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  timeline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
  stackedTimeline: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.md,
    pointerEvents: 'none',
  },
  time: {fontVariant: ['tabular-nums']},
});
