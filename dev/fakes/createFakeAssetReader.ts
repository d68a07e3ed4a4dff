import {delay} from 'es-toolkit/promise';

import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {AssetRecord} from '@/dev/library/assetRecord';
import type {AssetReader} from '@/services/assetReader';

const DOWNLOAD_DURATION_MS = 900;

export function createFakeAssetReader(device: FakeDevice): AssetReader {
  const downloadedIds = new Set<string>();

  function isCloudOnly(assetId: string): boolean {
    return (
      device.info.platform === 'ios' &&
      device.mediaStore.getRecord(assetId)?.isCloudOnly === true &&
      !downloadedIds.has(assetId)
    );
  }

  async function readOriginal(
    methodName: string,
    assetId: string,
  ): Promise<AssetRecord> {
    await beginLibraryCall(device, methodName);
    if (isCloudOnly(assetId)) {
      await delay(DOWNLOAD_DURATION_MS);
      if (!device.state.getState().isOnline) {
        throw new Error(`Failed to download assetId=${assetId} while offline`);
      }
      downloadedIds.add(assetId);
    }
    return getAccessibleRecord(device, assetId);
  }

  return {
    isCloudOnly: async assetId => {
      await device.beginCall('isCloudOnly');
      return isCloudOnly(assetId);
    },
    getFileUri: async assetId => {
      const {
        mediaType,
        uri,
        videoUri = uri,
      } = await readOriginal('getFileUri', assetId);
      return mediaType === 'video' ? videoUri : uri;
    },
    getExif: async assetId =>
      (await readOriginal('getExif', assetId)).exif ?? {},
    getFileSize: async assetId => {
      await beginLibraryCall(device, 'getFileSize');
      return isCloudOnly(assetId)
        ? null
        : (getAccessibleRecord(device, assetId).fileSize ?? null);
    },
    getLivePhotoVideoUri: async assetId =>
      (await readOriginal('getLivePhotoVideoUri', assetId)).videoUri ?? null,
  };
}
