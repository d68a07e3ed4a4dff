import {difference} from 'es-toolkit/array';
import {limitAsync, withTimeout} from 'es-toolkit/promise';

import type {Asset} from '@/domain/asset';
import {
  createWidgetSnapshot,
  getThumbnailFilename,
} from '@/domain/widget/widgetSnapshot';
import type {Services} from '@/services/services';
import type {WidgetStorage} from '@/services/widgetStorage';
import {formatAssetLabel} from '@/utils/assetLabels';

/** The app and the background task share one instance. */
export type WidgetPublisher = {
  /**
   * Removes every other asset from the widget at once, then adds each of
   * `assets` as its thumbnail is written. The latest call decides the result.
   */
  publishAssets: (assets: readonly Asset[]) => Promise<void>;
};

export type WidgetPublisherServices = Pick<
  Services,
  'assetReader' | 'deviceInfo' | 'logger'
>;

/** Six of these decode to under 6 MB; a widget may use about 30 MB. */
const THUMBNAIL_SIZE_PX = 480;
/** PhotoKit serves this size for a cloud-only asset without a download. */
const CLOUD_THUMBNAIL_SIZE_PX = 256;
/** A stalled cloud download would otherwise block every later thumbnail. */
const THUMBNAIL_TIMEOUT_MS = 10_000;

export function createWidgetPublisher(
  storage: WidgetStorage,
  {assetReader, deviceInfo, logger}: WidgetPublisherServices,
): WidgetPublisher {
  let currentAssets: readonly Asset[] = [];

  function publishWrittenThumbnails(): void {
    const filenames = storage.listThumbnailFilenames();
    const assets = currentAssets.filter(asset =>
      filenames.includes(getThumbnailFilename(asset)),
    );
    storage.writeSnapshot(
      createWidgetSnapshot(assets, Date.now(), asset =>
        formatAssetLabel(asset, deviceInfo.locale),
      ),
    );
    const unusedFilenames = difference(
      filenames,
      assets.map(getThumbnailFilename),
    );
    unusedFilenames.forEach(filename => storage.deleteThumbnail(filename));
  }

  async function addThumbnail(asset: Asset): Promise<void> {
    const isCloudOnly = await assetReader.isCloudOnly(asset.id);
    await storage.writeThumbnail({
      assetId: asset.id,
      filename: getThumbnailFilename(asset),
      maxSizePx: isCloudOnly ? CLOUD_THUMBNAIL_SIZE_PX : THUMBNAIL_SIZE_PX,
    });
    publishWrittenThumbnails();
  }

  // One at a time, so that overlapping calls never write the same file.
  const addMissingThumbnail = limitAsync(
    async (asset: Asset): Promise<void> => {
      const filename = getThumbnailFilename(asset);
      if (
        !currentAssets.map(getThumbnailFilename).includes(filename) ||
        storage.listThumbnailFilenames().includes(filename)
      ) {
        return;
      }
      try {
        await withTimeout(() => addThumbnail(asset), THUMBNAIL_TIMEOUT_MS);
      } catch (error) {
        logger.logError(
          `Failed to add the widget thumbnail of assetId=${asset.id}`,
          error,
        );
      }
    },
    1,
  );

  return {
    publishAssets: async assets => {
      currentAssets = assets;
      publishWrittenThumbnails();
      await Promise.all(assets.map(asset => addMissingThumbnail(asset)));
    },
  };
}
