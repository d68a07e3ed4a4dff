import {type ReactNode, useRef, useState} from 'react';
import {useStore} from 'zustand';

import {PagerOverlay} from '@/components/pager/PagerOverlay';
import {SeekBar} from '@/components/pager/SeekBar';
import {VideoControls} from '@/components/pager/VideoControls';
import type {Asset} from '@/domain/asset';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import type {VideoViewHandle} from '@/services/videoView';

type VideoPlayerProps = {
  asset: Asset;
  isLocked: boolean;
  hasControls: boolean;
  onReady: () => void;
  onError: () => void;
};

type PlaybackState = 'playing' | 'paused' | 'ended';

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

  // A locked display has no Play button, so it resumes in the foreground.
  if (isPlaying && !isForeground && !isLocked) {
    setPlaybackState('paused');
  }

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
        isPlaying={isPlaying && isForeground && !isScrubbing}
        isMuted={isMuted || isLocked}
        isLooping={isLocked}
        onReady={onReady}
        onDurationLoad={setDurationMs}
        onProgress={setPositionMs}
        onInterruption={isLocked ? undefined : () => setPlaybackState('paused')}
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
