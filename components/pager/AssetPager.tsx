import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  type SingleGesture,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import type {EdgeInsets} from 'react-native-safe-area-context';
import {scheduleOnUI} from 'react-native-worklets';

import {AssetPage} from '@/components/pager/AssetPage';
import {LivePhotoLayer} from '@/components/pager/LivePhotoLayer';
import {PagerOverlayHost} from '@/components/pager/PagerOverlay';
import {VideoLayer} from '@/components/pager/VideoLayer';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {type AssetList, getAssetAt} from '@/domain/assetList';
import {fitSize} from '@/domain/geometry';
import {getMountedPages} from '@/domain/preview/paging';
import {
  useDragAndPinch,
  type VerticalDragHandlers,
} from '@/hooks/preview/useDragAndPinch';
import {useLivePhoto} from '@/hooks/preview/useLivePhoto';
import {usePageActions} from '@/hooks/preview/usePageActions';
import {usePaging} from '@/hooks/preview/usePaging';
import {usePressGestures} from '@/hooks/preview/usePressGestures';
import {useZoom} from '@/hooks/preview/useZoom';
import {useLayoutSize} from '@/hooks/useLayoutSize';

type AssetPagerProps = {
  /** Not empty, in any order. */
  assets: AssetList;
  assetIndex: number;
  onIndexChange: (assetIndex: number) => void;
  /** Leaves only paging and zooming. Videos loop, muted. */
  isLocked?: boolean;
  /** False zooms out and releases the player: the pager is covered or closing. */
  isActive?: boolean;
  /** False fades out the video controls and the Live button. */
  hasControls?: boolean;
  /** The edges that controls keep clear of; by default the safe area's. */
  controlInsets?: EdgeInsets;
  /** Follows the fractional index. It must start at `assetIndex`. */
  pageOffset?: SharedValue<number>;
  verticalDrag?: VerticalDragHandlers;
  /** An ancestor's gesture that a drag must not cancel. */
  simultaneousGesture?: SingleGesture;
  onTap?: () => void;
  /** Called at most once a second while a drag or a pinch moves. */
  onDrag?: () => void;
  onZoomChange?: (isZoomed: boolean) => void;
  /** The first page has an image, or has timed out waiting for one. */
  onReady?: () => void;
};

/** Pages and zooms over a transparent background. It fills its parent. */
export function AssetPager({
  assets,
  assetIndex,
  onIndexChange,
  isLocked = false,
  isActive = true,
  hasControls = true,
  controlInsets,
  pageOffset: externalPageOffset,
  verticalDrag,
  simultaneousGesture,
  onTap,
  onDrag,
  onZoomChange,
  onReady,
}: AssetPagerProps): ReactNode {
  const asset = getAssetAt(assets, assetIndex);
  const [displayedAsset, setDisplayedAsset] = useState<Asset | null>(null);
  const isReady = displayedAsset !== null;
  const livePhoto = useLivePhoto(asset.id, isActive);
  const isLivePhotoEnabled = asset.mediaType === 'live' && !isLocked;

  const windowSize = useWindowDimensions();
  const {size, onLayout} = useLayoutSize();
  const {width, height} = size ?? windowSize;
  const viewportSize = {width, height};
  const layout = {viewportSize, contentSize: fitSize(asset, viewportSize)};
  const pageStride = width + SPACING.xl;

  const internalPageOffset = useSharedValue(assetIndex);
  const pageOffset = externalPageOffset ?? internalPageOffset;
  const {zoomValues, zoomController, isZoomed} = useZoom(
    asset.id,
    layout,
    isActive,
  );
  const pagingController = usePaging({
    assetIndex,
    assetCount: assets.length,
    pageStride,
    pageOffset,
    onIndexChange,
  });
  const gesture = useCompetingGestures(
    useDragAndPinch(layout, zoomController, pagingController, {
      verticalDrag,
      simultaneousGesture,
      onDrag,
    }),
    usePressGestures({
      isLongPressEnabled: isLivePhotoEnabled,
      onTap,
      onDoubleTap: zoomController.toggleZoom,
      onLongPressStart: livePhoto.startPlayback,
      onLongPressEnd: livePhoto.stopPlayback,
    }),
  );

  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  useEffect(() => {
    onZoomChange?.(isZoomed);
  }, [isZoomed, onZoomChange]);

  function toggleZoomAtCenter(): void {
    scheduleOnUI(zoomController.toggleZoom, {x: width / 2, y: height / 2});
  }

  const actionProps = usePageActions(assets, assetIndex, onIndexChange, {
    'Zoom in': isZoomed ? undefined : toggleZoomAtCenter,
    'Zoom out': isZoomed ? toggleZoomAtCenter : undefined,
    'Play Live Photo': isLivePhotoEnabled ? livePhoto.startPlayback : undefined,
    'Show controls': hasControls ? undefined : onTap,
    'Hide controls': hasControls ? onTap : undefined,
  });

  const playerLayer = isActive && (
    <>
      {asset.mediaType === 'video' && (
        <VideoLayer asset={asset} isLocked={isLocked} />
      )}
      {isLivePhotoEnabled && <LivePhotoLayer playback={livePhoto} />}
    </>
  );

  return (
    <PagerOverlayHost hasControls={hasControls} insets={controlInsets}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
          {getMountedPages(assets, assetIndex, displayedAsset).map(page => (
            <AssetPage
              key={page.asset.id}
              {...page}
              isCurrent={page.asset.id === asset.id}
              isLocked={isLocked}
              isZoomed={isZoomed}
              viewportSize={viewportSize}
              pageStride={pageStride}
              pageOffset={pageOffset}
              zoomValues={zoomValues}
              actionProps={actionProps}
              onDisplay={setDisplayedAsset}
            >
              {page.asset.id === asset.id && playerLayer}
            </AssetPage>
          ))}
        </View>
      </GestureDetector>
    </PagerOverlayHost>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1, overflow: 'hidden'}});
