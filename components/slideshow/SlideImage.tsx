import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {AssetImage} from '@/components/common/AssetImage';
import type {Slide, SlideRole, SlideStatus} from '@/domain/slideshow/slide';
import {useStallTimeout} from '@/hooks/slideshow/useStallTimeout';
import {useIsCloudOnly} from '@/hooks/useIsCloudOnly';
import {useStores} from '@/hooks/useStores';

type SlideImageProps = {
  slide: Slide;
  slideRole: SlideRole;
  isPaused: boolean;
  onStatusChange: (status: SlideStatus) => void;
};

/** A photo or a video's poster. It reports `ready` or `failed`. */
export function SlideImage({
  slide,
  slideRole,
  isPaused,
  onStatusChange,
}: SlideImageProps): ReactNode {
  const {deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const isCloudOnly = useIsCloudOnly(slide.asset.id);
  const isLoading = slide.status === 'loading';
  const isOnScreen = slideRole !== 'next' && !isLoading;
  const isUnreachable = isCloudOnly && !isOnline && !isOnScreen;

  function reportFailure(): void {
    onStatusChange('failed');
  }

  // expo-image emits no event when a cloud download fails.
  const reportProgress = useStallTimeout(isLoading && !isPaused, reportFailure);
  const skipSlide = useEffectEvent(reportFailure);

  useEffect(() => {
    if (isUnreachable) {
      skipSlide();
    }
  }, [isUnreachable]);

  return (
    <AssetImage
      asset={slide.asset}
      contentFit="contain"
      priority="high"
      onLoad={() => onStatusChange('ready')}
      onProgress={reportProgress}
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
