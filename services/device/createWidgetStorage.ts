import {ExtensionStorage} from '@bacons/apple-targets';
import {Directory, File, Paths} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {
  SNAPSHOT_KEY,
  THUMBNAIL_DIRECTORY_PATH,
} from '@/domain/widget/widgetSnapshot';
import {renderImage} from '@/services/device/renderImage';
import type {WidgetStorage} from '@/services/widgetStorage';

/**
 * For a `ph://` id the manipulator asks PhotoKit for an image of this size,
 * which is the poster if the asset is a video. expo-image's `loadAsync` would
 * ask for the full size and keep it in its disk cache.
 */
async function renderJpeg(assetId: string, maxSizePx: number): Promise<File> {
  const context = ImageManipulator.manipulate(assetId, {
    maxWidth: maxSizePx,
    maxHeight: maxSizePx,
  });
  const {uri} = await renderImage(context, image =>
    image.saveAsync({format: SaveFormat.JPEG, compress: 0.8}),
  );
  return new File(uri);
}

/** Returns null on Android, which has no app group and no widget. */
export function createWidgetStorage(): WidgetStorage | null {
  const containers = Object.entries(Paths.appleSharedContainers);
  if (containers.length === 0) {
    return null;
  }
  // app.config.ts declares exactly one app group.
  const [appGroupId, containerDirectory] = containers[0];
  const userDefaults = new ExtensionStorage(appGroupId);
  const directory = new Directory(containerDirectory, THUMBNAIL_DIRECTORY_PATH);

  return {
    listThumbnailFilenames: () =>
      directory.exists ? directory.list().map(entry => entry.name) : [],
    writeThumbnail: async ({assetId, filename, maxSizePx}) => {
      const jpegFile = await renderJpeg(assetId, maxSizePx);
      directory.create({intermediates: true, idempotent: true});
      await jpegFile.move(new File(directory, filename));
    },
    deleteThumbnail: filename => new File(directory, filename).delete(),
    writeSnapshot: snapshot => {
      userDefaults.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}
