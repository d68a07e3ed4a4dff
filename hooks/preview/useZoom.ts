import {useEffect, useState} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withDecay,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {SPRING_CONFIG} from '@/constants/theme';
import type {Point} from '@/domain/geometry';
import {
  clampZoom,
  getDoubleTapZoom,
  getMaxOffset,
  IDENTITY_ZOOM,
  isZoomedIn,
  type Zoom,
  type ZoomLayout,
} from '@/domain/preview/zoom';

export type ZoomValues = Record<keyof Zoom, SharedValue<number>> & {
  /** The page that the values apply to, also while it slides out of view. */
  assetId: SharedValue<string>;
};

/** Every function is a worklet and acts on the current asset. */
export type ZoomController = {
  getZoom: () => Zoom;
  setZoom: (zoom: Zoom) => void;
  /** Springs back into bounds. */
  settleZoom: () => void;
  /** Continues a pan with its momentum, up to the bounds. */
  flingZoom: (velocity: Point) => void;
  toggleZoom: (focalPoint: Point) => void;
};

/** Zooms out when `assetId`, `isActive` or the viewport changes. */
export function useZoom(
  assetId: string,
  layout: ZoomLayout,
  isActive: boolean,
): {zoomValues: ZoomValues; zoomController: ZoomController; isZoomed: boolean} {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const scale = useSharedValue(1);
  const zoomedAssetId = useSharedValue(assetId);
  const [isZoomed, setIsZoomed] = useState(false);
  const {width, height} = layout.viewportSize;

  const resetKey = [assetId, isActive, width, height].join();
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setIsZoomed(false);
  }

  useEffect(() => {
    x.set(withSpring(0, SPRING_CONFIG));
    y.set(withSpring(0, SPRING_CONFIG));
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [resetKey, x, y, scale]);

  function getZoom(): Zoom {
    'worklet';
    return zoomedAssetId.get() === assetId
      ? {x: x.get(), y: y.get(), scale: scale.get()}
      : IDENTITY_ZOOM;
  }

  function setZoom(zoom: Zoom): void {
    'worklet';
    zoomedAssetId.set(assetId);
    x.set(zoom.x);
    y.set(zoom.y);
    scale.set(zoom.scale);
  }

  function animateZoom(zoom: Zoom): void {
    'worklet';
    setZoom(getZoom());
    x.set(withSpring(zoom.x, SPRING_CONFIG));
    y.set(withSpring(zoom.y, SPRING_CONFIG));
    scale.set(withSpring(zoom.scale, SPRING_CONFIG));
    scheduleOnRN(setIsZoomed, isZoomedIn(zoom));
  }

  function settleZoom(): void {
    'worklet';
    animateZoom(clampZoom(getZoom(), layout));
  }

  function flingZoom(velocity: Point): void {
    'worklet';
    const {x: maxX, y: maxY} = getMaxOffset(scale.get(), layout);
    x.set(withDecay({velocity: velocity.x, clamp: [-maxX, maxX]}));
    y.set(withDecay({velocity: velocity.y, clamp: [-maxY, maxY]}));
    // The pan may have interrupted a zoom animation.
    scheduleOnRN(setIsZoomed, isZoomedIn(getZoom()));
  }

  function toggleZoom(focalPoint: Point): void {
    'worklet';
    animateZoom(getDoubleTapZoom(getZoom(), focalPoint, layout));
  }

  return {
    zoomValues: {x, y, scale, assetId: zoomedAssetId},
    zoomController: {getZoom, setZoom, settleZoom, flingZoom, toggleZoom},
    isZoomed,
  };
}
