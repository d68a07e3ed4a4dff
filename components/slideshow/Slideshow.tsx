import CloudOff from 'lucide-react-native/icons/cloud-off';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {EmptyState} from '@/components/common/EmptyState';
import {SlideMedia} from '@/components/slideshow/SlideMedia';
import {SlideshowSpinner} from '@/components/slideshow/SlideshowSpinner';
import {
  SlideTransitionView,
  TRANSITION_DURATION_MS,
} from '@/components/slideshow/SlideTransitionView';
import type {Asset} from '@/domain/asset';
import type {AssetList} from '@/domain/assetList';
import type {Slide, SlideRole} from '@/domain/slideshow/slide';
import {
  FIRST_SLIDE_KEY,
  getPlaybackStatus,
} from '@/domain/slideshow/slideshowState';
import {useSlideshowState} from '@/hooks/slideshow/useSlideshowState';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

/** The animation starts on the UI thread a few frames after the render. */
const UNMOUNT_DELAY_MS = 100;

type SlideshowProps = {
  /** Not empty, in playing order. It may change while the slideshow runs. */
  assets: AssetList;
  initialAssetIndex: number;
  isPaused?: boolean;
  isMuted: boolean;
  isLooping: boolean;
  /** Called as the transition to `asset` starts. */
  onAssetChange: (asset: Asset, assetIndex: number) => void;
  /** Called after the last slide unless `isLooping`. */
  onEnd?: () => void;
  /** Adds a Close button to the state shown when every asset has failed. */
  onClose?: () => void;
  /** Drawn behind and in front of each slide, and transitioned with it. */
  renderBackground?: (asset: Asset) => ReactNode;
  renderOverlay?: (asset: Asset, assetIndex: number) => ReactNode;
};

/**
 * Plays with the stored interval, transition and shuffle settings and fills its
 * parent. The visible slide has `testID="slide-<assetId>"`.
 */
export function Slideshow({
  assets,
  initialAssetIndex,
  isPaused = false,
  isMuted,
  isLooping,
  onAssetChange,
  onEnd,
  onClose,
  renderBackground,
  renderOverlay,
}: SlideshowProps): ReactNode {
  const {deviceStore, slideshowSettingsStore} = useStores();
  const isForeground = useStore(deviceStore, device => device.isForeground);
  const {intervalSec, transition, isShuffled} = useStore(
    slideshowSettingsStore,
  ).values;
  const [state, dispatch] = useSlideshowState(
    {
      assets: assets.toArray(),
      isLooping,
      isShuffled,
      isPaused: isPaused || !isForeground,
    },
    initialAssetIndex,
  );
  const {previousSlide, currentSlide, nextSlide} = state;
  const playbackStatus = getPlaybackStatus(state);
  const isWaitingForFirstSlide =
    !state.hasFinishedSlide && currentSlide.status !== 'ready';

  useTimeout(
    () => dispatch({type: 'transitionEnded'}),
    previousSlide
      ? TRANSITION_DURATION_MS[transition] + UNMOUNT_DELAY_MS
      : null,
    currentSlide.key,
  );

  const reportAssetChange = useEffectEvent(() =>
    onAssetChange(currentSlide.asset, currentSlide.assetIndex),
  );
  useEffect(() => {
    if (currentSlide.key !== FIRST_SLIDE_KEY) {
      reportAssetChange();
    }
  }, [currentSlide.key]);

  const reportEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (playbackStatus === 'ended') {
      reportEnd();
    }
  }, [playbackStatus]);

  function renderSlide(slide: Slide, slideRole: SlideRole): ReactNode {
    const {key, asset, assetIndex} = slide;
    return (
      <SlideTransitionView
        key={key}
        slideRole={slideRole}
        transition={transition}
      >
        {renderBackground?.(asset)}
        <SlideMedia
          slide={slide}
          slideRole={slideRole}
          intervalMs={intervalSec * 1000}
          // An outgoing video keeps its last frame until the transition ends.
          hasPlayer={slide === (previousSlide ?? currentSlide)}
          isPaused={state.options.isPaused}
          isMuted={isMuted}
          onStatusChange={status =>
            dispatch({type: 'statusChanged', key, status})
          }
        />
        {renderOverlay?.(asset, assetIndex)}
      </SlideTransitionView>
    );
  }

  if (playbackStatus === 'unavailable') {
    return (
      <View testID="slideshow" style={StyleSheet.absoluteFill}>
        <EmptyState
          icon={CloudOff}
          title="Can't play these items"
          message="They may still need to download. The slideshow will try again by itself."
          action={onClose && {label: 'Close', onPress: onClose}}
        />
      </View>
    );
  }

  return (
    <View testID="slideshow" style={[StyleSheet.absoluteFill, styles.slides]}>
      {[
        previousSlide && renderSlide(previousSlide, 'previous'),
        renderSlide(currentSlide, 'current'),
        nextSlide && renderSlide(nextSlide, 'next'),
      ]}
      {isWaitingForFirstSlide && <SlideshowSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  slides: {overflow: 'hidden', pointerEvents: 'none'},
});
