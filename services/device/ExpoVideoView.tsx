import {useEventListener} from 'expo';
import {useVideoPlayer, type VideoPlayer, VideoView} from 'expo-video';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import {
  VIDEO_PROGRESS_INTERVAL_MS,
  type VideoViewProps,
} from '@/services/videoView';

const MS_PER_SECOND = 1000;
/** A seek and the restart of a loop also stop the player, but only briefly. */
const MIN_INTERRUPTION_DURATION_MS = 500;

function configurePlayer(player: VideoPlayer): void {
  player.allowsExternalPlayback = false;
  player.timeUpdateEventInterval = VIDEO_PROGRESS_INTERVAL_MS / MS_PER_SECOND;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function setLooping(player: VideoPlayer, isLooping: boolean): void {
  player.loop = isLooping;
}

function setPosition(player: VideoPlayer, positionMs: number): void {
  player.currentTime = positionMs / MS_PER_SECOND;
}

export function ExpoVideoView({
  uri,
  isPlaying,
  isMuted,
  isLooping = false,
  ref,
  onReady,
  onDurationLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
}: VideoViewProps): ReactNode {
  const player = useVideoPlayer(uri, configurePlayer);
  const reportedSecondsRef = useRef(0);
  const [hasStopped, setHasStopped] = useState(false);

  useImperativeHandle(ref, () => ({
    seekTo: positionMs => setPosition(player, positionMs),
  }));

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => setLooping(player, isLooping), [player, isLooping]);

  useEffect(() => {
    if (isPlaying) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, isPlaying]);

  // A source that fails to load rejects nothing: it only sets the status.
  const reportStatus = useEffectEvent((status: VideoPlayer['status']) => {
    if (status === 'readyToPlay') {
      onReady?.();
    } else if (status === 'error') {
      onError?.();
    }
  });

  useEffect(() => {
    // Loading starts during render, so it can end before this subscription.
    reportStatus(player.status);
    const subscription = player.addListener('statusChange', ({status}) =>
      reportStatus(status),
    );
    return () => subscription.remove();
  }, [player]);

  // No event names the cause of a stop. Buffering sets the status to `loading`.
  useEventListener(player, 'playingChange', event =>
    setHasStopped(!event.isPlaying),
  );
  const reportInterruption = useEffectEvent(() => {
    if (player.status === 'readyToPlay') {
      onInterruption?.();
    }
  });

  useEffect(() => {
    if (isPlaying && hasStopped) {
      const timeoutId = setTimeout(
        () => reportInterruption(),
        MIN_INTERRUPTION_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isPlaying, hasStopped]);

  useEventListener(player, 'timeUpdate', ({currentTime}) => {
    // Android emits this on a timer, also while paused or stalled.
    if (currentTime !== reportedSecondsRef.current) {
      reportedSecondsRef.current = currentTime;
      onProgress?.(currentTime * MS_PER_SECOND);
    }
  });

  useEventListener(player, 'sourceLoad', ({duration}) => {
    if (duration > 0) {
      onDurationLoad?.(duration * MS_PER_SECOND);
    }
  });

  useEventListener(player, 'playToEnd', () => {
    if (!isLooping) {
      onEnd?.();
    }
  });

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores opacity and clipping.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
