import {type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {ImageLayer} from '@/components/pager/ImageLayer';
import type {Asset} from '@/domain/asset';
import {fitSize, type Size} from '@/domain/geometry';
import type {Page} from '@/domain/preview/paging';
import type {PageActionProps} from '@/hooks/preview/usePageActions';
import type {ZoomValues} from '@/hooks/preview/useZoom';
import {useLocale} from '@/hooks/useLocale';
import {useTimeout} from '@/hooks/useTimeout';
import {formatAssetLabel} from '@/utils/assetLabels';

type AssetPageProps = Page & {
  isCurrent: boolean;
  isLocked: boolean;
  isZoomed: boolean;
  viewportSize: Size;
  pageStride: number;
  pageOffset: SharedValue<number>;
  zoomValues: ZoomValues;
  actionProps: PageActionProps;
  /** Called once the page is both current and ready. */
  onDisplay: (asset: Asset) => void;
  /** Drawn over the image, and zoomed with it. */
  children: ReactNode;
};

/** An image that never loads must not block the opening transition. */
const READY_TIMEOUT_MS = 200;

export function AssetPage({
  asset,
  pageIndex,
  isCurrent,
  isLocked,
  isZoomed,
  viewportSize,
  pageStride,
  pageOffset,
  zoomValues,
  actionProps,
  onDisplay,
  children,
}: AssetPageProps): ReactNode {
  const locale = useLocale();
  const [isReady, setIsReady] = useState(false);
  const assetId = asset.id;
  const contentSize = fitSize(asset, viewportSize);

  useTimeout(() => setIsReady(true), isReady ? null : READY_TIMEOUT_MS);

  useEffect(() => {
    if (isCurrent && isReady) {
      onDisplay(asset);
    }
  }, [isCurrent, isReady, asset, onDisplay]);

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (pageIndex - pageOffset.get()) * pageStride}],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const hasZoom = zoomValues.assetId.get() === assetId;
    return {
      transform: [
        {translateX: hasZoom ? zoomValues.x.get() : 0},
        {translateY: hasZoom ? zoomValues.y.get() : 0},
        {scale: hasZoom ? zoomValues.scale.get() : 1},
      ],
    };
  });

  return (
    <Animated.View
      testID={`page-${assetId}`}
      accessible
      role="img"
      aria-label={formatAssetLabel(asset, locale)}
      aria-hidden={!isCurrent}
      {...actionProps}
      style={[styles.page, pageStyle]}
    >
      <Animated.View
        testID={`content-${assetId}`}
        style={[styles.content, contentSize, zoomStyle]}
      >
        <ImageLayer
          asset={asset}
          contentSize={contentSize}
          isCurrent={isCurrent}
          isLocked={isLocked}
          isZoomed={isCurrent && isZoomed}
          onDisplay={() => setIsReady(true)}
        />
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {overflow: 'hidden', pointerEvents: 'none'},
});
