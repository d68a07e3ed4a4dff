import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {AssetReader} from '@/services/assetReader';
import type {VideoView, VideoViewProps} from '@/services/videoView';

const MS_PER_SECOND = 1000;

/**
 * A record's `uri` is a still image; its `videoUri` is the movie. Like PhotoKit,
 * this downloads a cloud-only movie first and rejects while offline.
 */
async function resolveVideoUri(
  device: FakeDevice,
  assetReader: AssetReader,
  uri: string,
): Promise<string> {
  await device.beginCall('loadVideo');
  const record = device.mediaStore
    .listRecords()
    .find(other => other.mediaType === 'video' && other.uri === uri);
  if (record && (await assetReader.isCloudOnly(record.id))) {
    return assetReader.getFileUri(record.id);
  }
  return record?.videoUri ?? uri;
}

async function startPlayback(video: HTMLVideoElement): Promise<void> {
  // Unlike a phone, a browser refuses sound before the first interaction.
  video.muted ||= !navigator.userActivation.hasBeenActive;
  try {
    await video.play();
  } catch (error) {
    // A pause interrupted the request, or the `error` event reports the cause.
    console.debug(`Playback did not start for src=${video.src}`, error);
  }
}

function HtmlVideoView({
  device,
  assetReader,
  uri,
  isPlaying,
  isMuted,
  isLooping,
  ref,
  onReady,
  onDurationLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError,
}: VideoViewProps & {device: FakeDevice; assetReader: AssetReader}): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [videoUri, setVideoUri] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());

  useImperativeHandle(ref, () => ({
    seekTo: positionMs => {
      if (videoRef.current) {
        videoRef.current.currentTime = positionMs / MS_PER_SECOND;
      }
    },
  }));

  useEffect(() => {
    resolveVideoUri(device, assetReader, uri).then(setVideoUri, () =>
      reportError(),
    );
  }, [device, assetReader, uri]);

  useEffect(() => {
    const video = videoRef.current;
    if (video && videoUri && isPlaying) {
      void startPlayback(video);
      return () => video.pause();
    }
  }, [videoUri, isPlaying]);

  return (
    <video
      ref={videoRef}
      src={videoUri}
      muted={isMuted}
      loop={isLooping}
      playsInline
      preload="auto"
      disablePictureInPicture
      disableRemotePlayback
      onLoadedMetadata={event =>
        onDurationLoad?.(event.currentTarget.duration * MS_PER_SECOND)
      }
      onLoadedData={() => onReady?.()}
      onTimeUpdate={event =>
        onProgress?.(event.currentTarget.currentTime * MS_PER_SECOND)
      }
      onPause={({currentTarget: video}) => {
        if (isPlaying && video.paused && !video.ended) {
          onInterruption?.();
        }
      }}
      onEnded={() => onEnd?.()}
      onError={() => onError?.()}
      style={{position: 'absolute', inset: 0, width: '100%', height: '100%'}}
    />
  );
}

export function createBrowserVideoView(
  device: FakeDevice,
  assetReader: AssetReader,
): VideoView {
  return function BrowserVideoView(props) {
    device.throwIfFailing('renderVideo');
    return (
      <HtmlVideoView {...props} device={device} assetReader={assetReader} />
    );
  };
}
