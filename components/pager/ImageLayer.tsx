import type {ImageProgressEventData} from 'expo-image';
import {type ReactNode, useState} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {MediaStatus} from '@/components/pager/MediaStatus';
import {MissingImage} from '@/components/pager/MissingImage';
import {ResampledImage} from '@/components/pager/ResampledImage';
import type {Asset} from '@/domain/asset';
import type {Size} from '@/domain/geometry';
import {
  getDetailLayoutScale,
  getThumbnailLayoutScale,
} from '@/domain/preview/imageResolution';
import {usePhotoDownload} from '@/hooks/preview/usePhotoDownload';

type ImageLayerProps = {
  asset: Asset;
  contentSize: Size;
  isCurrent: boolean;
  isLocked: boolean;
  isZoomed: boolean;
  onDisplay: () => void;
};

/** For `ph://`, expo-image sends an untyped `progress` and no byte counts. */
function readProgress(event: ImageProgressEventData): number | null {
  return 'progress' in event && typeof event.progress === 'number'
    ? event.progress
    : null;
}

/**
 * A photo or a video's poster in up to three resolutions, each covering the one
 * before as it decodes: a thumbnail, the screen's, and the original's.
 */
export function ImageLayer({
  asset,
  contentSize,
  isCurrent,
  isLocked,
  isZoomed,
  onDisplay,
}: ImageLayerProps): ReactNode {
  const isCurrentPhoto = isCurrent && asset.mediaType !== 'video';
  const {downloadStatus, retryDownload} = usePhotoDownload(
    asset.id,
    isCurrentPhoto,
  );
  const [isDisplayed, setIsDisplayed] = useState(false);
  const [hasError, setHasError] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [requestCount, setRequestCount] = useState(1);

  // A failed request stays blank until the image is mounted again.
  function reloadImage(): void {
    setRequestCount(requestCount + 1);
    setHasError(false);
    setProgress(null);
  }

  const [previousStatus, setPreviousStatus] = useState(downloadStatus);
  if (!isDisplayed && downloadStatus !== previousStatus) {
    setPreviousStatus(downloadStatus);
    reloadImage();
  }

  const pixelRatio = PixelRatio.get();
  const detailScale = getDetailLayoutScale(asset, contentSize, pixelRatio);
  const hasDetail = isCurrentPhoto && !downloadStatus && detailScale > 1;
  const status = downloadStatus ?? (hasError ? 'decodeFailed' : null);

  return (
    <>
      {hasError && !isDisplayed && <MissingImage />}
      {!isDisplayed && (
        <ResampledImage
          asset={asset}
          contentSize={contentSize}
          layoutScale={getThumbnailLayoutScale(contentSize, pixelRatio)}
          onDisplay={onDisplay}
        />
      )}
      <AssetImage
        key={requestCount}
        asset={asset}
        contentFit="contain"
        onDisplay={() => {
          setIsDisplayed(true);
          setHasError(false);
          onDisplay();
        }}
        onError={() => setHasError(true)}
        onProgress={event => setProgress(readProgress(event))}
        style={StyleSheet.absoluteFill}
      />
      {isZoomed && hasDetail && (
        <ResampledImage
          asset={asset}
          contentSize={contentSize}
          layoutScale={detailScale}
        />
      )}
      {isCurrentPhoto && status && (
        <MediaStatus
          status={status}
          progress={progress}
          isLocked={isLocked}
          onRetry={downloadStatus ? retryDownload : reloadImage}
        />
      )}
    </>
  );
}
