import type {ComponentType, Ref} from 'react';

export const VIDEO_PROGRESS_INTERVAL_MS = 250;

export type VideoViewHandle = {seekTo: (positionMs: number) => void};

export type VideoViewProps = {
  /** An asset's `uri` or a `file://` URI. Key the component by it. */
  uri: string;
  /** Of the asset. A change invalidates the export of a slow-motion video. */
  modificationTimeMs?: number;
  isPlaying: boolean;
  isMuted: boolean;
  /** Restarts at the end, without calling `onEnd`. */
  isLooping?: boolean;
  ref?: Ref<VideoViewHandle>;
  /** Playback can start. It may fire again after a seek or buffering. */
  onReady?: () => void;
  /** Slow motion plays for longer than the asset's listed duration. */
  onDurationLoad?: (durationMs: number) => void;
  /** Fires several times a second while playback advances. */
  onProgress?: (positionMs: number) => void;
  /** The system paused playback, for example for a call. It does not resume. */
  onInterruption?: () => void;
  onEnd?: () => void;
  onError?: () => void;
};

/**
 * Owns one player and fills its parent without cropping. It has no native
 * controls, frame analysis or external playback: each is an exit from a lock.
 */
export type VideoView = ComponentType<VideoViewProps>;
