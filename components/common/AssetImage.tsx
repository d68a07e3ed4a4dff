import {Image, type ImageProps} from 'expo-image';
import type {ReactNode} from 'react';

import type {Asset} from '@/domain/asset';

type AssetImageProps = Pick<
  ImageProps,
  | 'style'
  | 'contentFit'
  | 'contentPosition'
  | 'blurRadius'
  | 'priority'
  | 'onLoad'
  | 'onDisplay'
  | 'onError'
  | 'onProgress'
> & {asset: Asset};

/**
 * The only component that loads library images. It uses no disk cache, so an
 * asset that is hidden or revoked elsewhere cannot reappear.
 */
export function AssetImage({asset, ...imageProps}: AssetImageProps): ReactNode {
  return (
    <Image
      // The default cache key ignores edits made in other apps.
      source={{
        uri: asset.uri,
        cacheKey: `${asset.id}@${asset.modificationTimeMs}`,
      }}
      recyclingKey={asset.id}
      cachePolicy="memory"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
