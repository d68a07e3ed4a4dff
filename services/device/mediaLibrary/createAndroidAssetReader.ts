import {File} from 'expo-file-system';
import {Asset} from 'expo-media-library';

import type {AssetReader} from '@/services/assetReader';

export function createAndroidAssetReader(): AssetReader {
  return {
    isCloudOnly: async () => false,
    getFileUri: assetId => new Asset(assetId).getUri(),
    getExif: assetId => new Asset(assetId).getExif(),
    getFileSize: async assetId => {
      // The size of an unreadable file is 0.
      const {size} = new File(await new Asset(assetId).getUri());
      return size > 0 ? size : null;
    },
    getLivePhotoVideoUri: async () => null,
  };
}
