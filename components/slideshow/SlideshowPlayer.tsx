import {useIsFocused} from 'expo-router';
import {type ReactNode, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {Slideshow} from '@/components/slideshow/Slideshow';
import {SlideshowControls} from '@/components/slideshow/SlideshowControls';
import type {Asset} from '@/domain/asset';
import type {AssetList} from '@/domain/assetList';
import {useTimeout} from '@/hooks/useTimeout';
import {useWakeLock} from '@/hooks/useWakeLock';

const CONTROLS_TIMEOUT_MS = 5_000;

type SlideshowPlayerProps = {
  assets: AssetList;
  assetIndex: number;
  isLooping: boolean;
  onAssetChange: (asset: Asset) => void;
  onClose: () => void;
};

/** The owner's slideshow, with controls that a tap shows. */
export function SlideshowPlayer({
  assets,
  assetIndex,
  isLooping,
  onAssetChange,
  onClose,
}: SlideshowPlayerProps): ReactNode {
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const [hasControls, setHasControls] = useState(false);

  useWakeLock('slideshow');
  useTimeout(
    () => setHasControls(false),
    hasControls && !isPaused ? CONTROLS_TIMEOUT_MS : null,
  );

  function pauseAndShowControls(): void {
    setIsPaused(true);
    setHasControls(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={hasControls ? 'Hide controls' : 'Show controls'}
        onPress={() => setHasControls(!hasControls)}
        // With a screen reader it also pauses, so the controls do not time out.
        accessibilityActions={hasControls ? [] : [{name: 'activate'}]}
        onAccessibilityAction={pauseAndShowControls}
        style={StyleSheet.absoluteFill}
      />
      <Slideshow
        assets={assets}
        initialAssetIndex={assetIndex}
        // A link, such as a widget tap, opens its screen above this one.
        isPaused={isPaused || !isFocused}
        isMuted={false}
        isLooping={isLooping}
        onAssetChange={onAssetChange}
        onEnd={onClose}
        onClose={hasControls ? undefined : onClose}
      />
      {hasControls && (
        <SlideshowControls
          assets={assets}
          assetIndex={assetIndex}
          isPaused={isPaused}
          onTogglePause={() => setIsPaused(!isPaused)}
          onClose={onClose}
        />
      )}
    </>
  );
}
