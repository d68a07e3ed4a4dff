import {type ReactNode, useRef, useState} from 'react';
import {useStore} from 'zustand';

import {PagerOverlay} from '@/components/pager/PagerOverlay';
import {SeekBar} from '@/components/pager/SeekBar';
import {VideoControls} from '@/components/pager/VideoControls';
import type {Asset} from '@/domain/asset';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';
import type {VideoViewHandle} from '@/services/videoView';

type VideoPlayerProps = {
  asset: Asset;
  isLocked: boolean;
  hasControls: boolean;
  onReady: () => void;
  onError: () => void;
};

type PlaybackState = 'playing' | 'paused' | 'ended';

const LOCKED_RESUME_DELAY_MS = 1_000;

export function VideoPlayer({
  asset,
  isLocked,
  hasControls,
  onReady,
  onError,
}: VideoPlayerProps): ReactNode {
  const {VideoView} = useServices();
  const {deviceStore, videoSoundStore} = useStores();
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const {isMuted, toggleMuted} = useStore(videoSoundStore);
  const videoRef = useRef<VideoViewHandle>(null);
  const [playbackState, setPlaybackState] = useState<PlaybackState>('playing');
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [durationMs, setDurationMs] = useState(asset.durationMs);
  const isPlaying = playbackState === 'playing';

  // A locked display has no Play button, so it resumes by itself.
  if (isPlaying && !isForeground && !isLocked) {
    setPlaybackState('paused');
  }
  useTimeout(
    () => setPlaybackState('playing'),
    isLocked && playbackState === 'paused' ? LOCKED_RESUME_DELAY_MS : null,
  );

  function seekTo(targetPositionMs: number): void {
    videoRef.current?.seekTo(targetPositionMs);
    if (playbackState === 'ended') {
      setPlaybackState('paused');
    }
  }

  function finishSeek(targetPositionMs: number): void {
    seekTo(targetPositionMs);
    setPositionMs(targetPositionMs);
    setIsScrubbing(false);
    // A player that seeks to its end does not always report `onEnd`.
    if (durationMs > 0 && targetPositionMs >= durationMs) {
      setPlaybackState('ended');
    }
  }

  function togglePlayback(): void {
    if (playbackState === 'ended') {
      finishSeek(0);
    }
    setPlaybackState(isPlaying ? 'paused' : 'playing');
  }

  function endPlayback(): void {
    setPlaybackState('ended');
    setPositionMs(durationMs);
  }

  return (
    <>
      <VideoView
        key={asset.uri}
        ref={videoRef}
        uri={asset.uri}
        modificationTimeMs={asset.modificationTimeMs}
        isPlaying={isPlaying && isForeground && !isScrubbing}
        isMuted={isMuted || isLocked}
        isLooping={isLocked}
        onReady={onReady}
        onDurationLoad={setDurationMs}
        onProgress={setPositionMs}
        onInterruption={() => setPlaybackState('paused')}
        onEnd={endPlayback}
        onError={onError}
      />
      {hasControls && (
        <PagerOverlay slot="controls">
          <VideoControls
            isPlaying={isPlaying}
            isMuted={isMuted}
            positionMs={positionMs}
            durationMs={durationMs}
            onTogglePlayback={togglePlayback}
            onToggleMuted={toggleMuted}
          >
            <SeekBar
              positionMs={positionMs}
              durationMs={durationMs}
              onScrubStart={() => setIsScrubbing(true)}
              onScrub={seekTo}
              onSeek={finishSeek}
            />
          </VideoControls>
        </PagerOverlay>
      )}
    </>
  );
}
