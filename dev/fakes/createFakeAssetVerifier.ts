import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {AssetRecord} from '@/dev/library/assetRecord';
import type {AssetVerifier} from '@/services/assetVerifier';

/** The URI without the fragment that holds the file name. */
export function getRecordDigest({uri, videoUri = uri}: AssetRecord): string {
  return videoUri.split('#')[0];
}

export function createFakeAssetVerifier(device: FakeDevice): AssetVerifier {
  const {mediaStore} = device;

  return {
    hasAsset: async (assetId, file) => {
      await beginLibraryCall(device, 'hasAsset');
      // Android's ids can be reassigned, so its adapter compares the content.
      return (
        device.isAccessible(assetId) &&
        (device.info.platform === 'ios' ||
          getRecordDigest(getAccessibleRecord(device, assetId)) === file.digest)
      );
    },
    findCopies: async (file, sinceTimeMs) => {
      await beginLibraryCall(device, 'findCopies');
      return mediaStore
        .listRecords()
        .filter(
          record =>
            (record.modificationTimeMs ?? 0) >= sinceTimeMs &&
            getRecordDigest(record) === file.digest,
        )
        .map(record => record.id)
        .filter(device.isAccessible);
    },
    isInAlbum: async (assetId, albumId) => {
      await beginLibraryCall(device, 'isInAlbum');
      return mediaStore.albums.some(
        album => album.id === albumId && album.assetIds.includes(assetId),
      );
    },
  };
}
