import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SlideImage} from '@/components/slideshow/SlideImage';
import {SlideVideo} from '@/components/slideshow/SlideVideo';
import type {Slide, SlideRole, SlideStatus} from '@/domain/slideshow/slide';
import {useLocale} from '@/hooks/useLocale';
import {useTimeout} from '@/hooks/useTimeout';
import {formatAssetLabel} from '@/utils/assetLabels';

type SlideMediaProps = {
  slide: Slide;
  slideRole: SlideRole;
  intervalMs: number;
  /** Whether this slide may mount the slideshow's one video player. */
  hasPlayer: boolean;
  isPaused: boolean;
  isMuted: boolean;
  onStatusChange: (status: SlideStatus) => void;
};

/** Shows a photo for `intervalMs`, or plays a video to its end. */
export function SlideMedia({
  slide,
  slideRole,
  intervalMs,
  hasPlayer,
  isPaused,
  isMuted,
  onStatusChange,
}: SlideMediaProps): ReactNode {
  const locale = useLocale();
  const isCurrent = slideRole === 'current';
  const isVideo = slide.asset.mediaType === 'video';
  const isIntervalRunning =
    isCurrent && !isVideo && !isPaused && slide.status === 'ready';
  const mediaProps = {slide, isPaused, onStatusChange};

  useTimeout(
    () => onStatusChange('finished'),
    isIntervalRunning ? intervalMs : null,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatAssetLabel(slide.asset, locale)}
      testID={isCurrent ? `slide-${slide.asset.id}` : undefined}
      style={StyleSheet.absoluteFill}
    >
      <SlideImage {...mediaProps} slideRole={slideRole} />
      {isVideo && hasPlayer && <SlideVideo {...mediaProps} isMuted={isMuted} />}
    </View>
  );
}
