import {type ReactNode, useState} from 'react';

import type {AssetReader} from '@/services/assetReader';
import {ExpoVideoView} from '@/services/device/ExpoVideoView';
import type {VideoView, VideoViewProps} from '@/services/videoView';

type FallbackProps = VideoViewProps & {
  assetReader: AssetReader;
  /** The file URI of each pending or complete export. */
  exportCache: Map<string, Promise<string>>;
};

const PHOTO_KIT_SCHEME = 'ph://';

/**
 * expo-video cannot play a slow-motion composition from its `ph://` URI, which
 * is also its asset id. `getFileUri` exports it to a file that plays.
 */
function VideoViewWithFallback({
  assetReader,
  exportCache,
  uri,
  modificationTimeMs,
  onError,
  ...videoProps
}: FallbackProps): ReactNode {
  const [sourceUri, setSourceUri] = useState(uri);
  const cacheKey = `${uri}@${modificationTimeMs}`;

  function reportError(): void {
    // The system may have purged the exported file.
    exportCache.delete(cacheKey);
    onError?.();
  }

  function retryWithFileUri(): void {
    const fileExport = exportCache.get(cacheKey) ?? assetReader.getFileUri(uri);
    exportCache.set(cacheKey, fileExport);
    fileExport.then(setSourceUri, reportError);
  }

  return (
    <ExpoVideoView
      key={sourceUri}
      {...videoProps}
      uri={sourceUri}
      onError={
        sourceUri.startsWith(PHOTO_KIT_SCHEME) ? retryWithFileUri : reportError
      }
    />
  );
}

export function createVideoView(assetReader: AssetReader): VideoView {
  // Each export writes a file that stays until the next launch, so without a
  // cache a looping slideshow would fill the disk.
  const exportCache = new Map<string, Promise<string>>();

  return function DeviceVideoView(props) {
    return (
      <VideoViewWithFallback
        {...props}
        assetReader={assetReader}
        exportCache={exportCache}
      />
    );
  };
}
