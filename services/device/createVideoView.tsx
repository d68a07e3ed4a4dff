import {type ReactNode, useState} from 'react';

import type {AssetReader} from '@/services/assetReader';
import {ExpoVideoView} from '@/services/device/ExpoVideoView';
import type {VideoView, VideoViewProps} from '@/services/videoView';

const PHOTO_KIT_SCHEME = 'ph://';

/**
 * expo-video cannot play a slow-motion composition from its `ph://` URI, which
 * is also its asset id. `getFileUri` exports it to a file that plays.
 */
function VideoViewWithFallback({
  assetReader,
  uri,
  onError,
  ...videoProps
}: VideoViewProps & {assetReader: AssetReader}): ReactNode {
  const [sourceUri, setSourceUri] = useState(uri);

  function retryWithFileUri(): void {
    if (sourceUri.startsWith(PHOTO_KIT_SCHEME)) {
      assetReader.getFileUri(sourceUri).then(setSourceUri, () => onError?.());
    } else {
      onError?.();
    }
  }

  return (
    <ExpoVideoView
      key={sourceUri}
      {...videoProps}
      uri={sourceUri}
      onError={retryWithFileUri}
    />
  );
}

export function createVideoView(assetReader: AssetReader): VideoView {
  return function DeviceVideoView(props) {
    return <VideoViewWithFallback {...props} assetReader={assetReader} />;
  };
}
