import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {WidgetSnapshot} from '@/domain/widget/widgetSnapshot';
import type {ThumbnailRequest, WidgetStorage} from '@/services/widgetStorage';

export type FakeWidgetStorage = WidgetStorage & {
  getSnapshot: () => WidgetSnapshot | null;
  /** The request that wrote each existing file. */
  listThumbnails: () => ThumbnailRequest[];
};

/** PhotoKit downloads a cloud-only asset to serve a larger image. */
const MAX_LOCAL_SIZE_PX = 256;

export function createFakeWidgetStorage(device: FakeDevice): FakeWidgetStorage {
  const thumbnailsByFilename = new Map<string, ThumbnailRequest>();
  let currentSnapshot: WidgetSnapshot | null = null;

  return {
    listThumbnailFilenames: () => Array.from(thumbnailsByFilename.keys()),
    writeThumbnail: async request => {
      await beginLibraryCall(device, 'writeThumbnail');
      const {assetId, filename, maxSizePx} = request;
      const {isCloudOnly} = getAccessibleRecord(device, assetId);
      const isDownloadRequired = isCloudOnly && maxSizePx > MAX_LOCAL_SIZE_PX;
      if (isDownloadRequired && !device.state.getState().isOnline) {
        throw new Error(`Failed to download assetId=${assetId} while offline`);
      }
      if (thumbnailsByFilename.has(filename)) {
        throw new Error(`A file already has filename=${filename}`);
      }
      thumbnailsByFilename.set(filename, request);
    },
    deleteThumbnail: filename => {
      if (!thumbnailsByFilename.delete(filename)) {
        throw new Error(`No file has filename=${filename}`);
      }
    },
    writeSnapshot: snapshot => {
      currentSnapshot = snapshot;
    },
    getSnapshot: () => currentSnapshot,
    listThumbnails: () => Array.from(thumbnailsByFilename.values()),
  };
}
