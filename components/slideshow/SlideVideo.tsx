import type {ReactNode} from 'react';

import type {Slide, SlideStatus} from '@/domain/slideshow/slide';
import {useStallTimeout} from '@/hooks/slideshow/useStallTimeout';
import {useServices} from '@/hooks/useServices';

type SlideVideoProps = {
  slide: Slide;
  isPaused: boolean;
  isMuted: boolean;
  onStatusChange: (status: SlideStatus) => void;
};

/** Plays a slide's video once. It reports `finished` or `failed`. */
export function SlideVideo({
  slide,
  isPaused,
  isMuted,
  onStatusChange,
}: SlideVideoProps): ReactNode {
  const {VideoView} = useServices();
  const isPlaying = slide.status === 'ready' && !isPaused;

  function reportFailure(): void {
    onStatusChange('failed');
  }

  const reportProgress = useStallTimeout(isPlaying, reportFailure);

  return (
    <VideoView
      uri={slide.asset.uri}
      modificationTimeMs={slide.asset.modificationTimeMs}
      isPlaying={isPlaying}
      isMuted={isMuted}
      onProgress={reportProgress}
      onEnd={() => onStatusChange('finished')}
      onError={reportFailure}
    />
  );
}
