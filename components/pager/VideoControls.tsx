import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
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

function TimeLabel({timeMs}: {timeMs: number}): ReactNode {
  return (
    <AppText
      variant="captionStrong"
      color="textOnMedia"
      maxFontSizeMultiplier={1.2}
      style={styles.time}
    >
      {formatDuration(timeMs)}
    </AppText>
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
  const {colors} = useTheme();

  return (
    <View style={styles.row}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        variant="overlay"
        diameter={MIN_TOUCH_TARGET}
        isIconFilled
        onPress={onTogglePlayback}
      />
      <View style={[styles.timeline, {backgroundColor: colors.mediaControl}]}>
        <TimeLabel timeMs={positionMs} />
        {children}
        <TimeLabel timeMs={durationMs} />
      </View>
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
  row: {flexDirection: 'row', gap: SPACING.sm},
  timeline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
  time: {fontVariant: ['tabular-nums']},
});
