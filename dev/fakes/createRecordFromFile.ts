import type {FakeDevice, MediaMetadata} from '@/dev/fakes/fakeDevice';
import type {AssetRecord} from '@/dev/library/assetRecord';

const VIDEO_FILENAME_PATTERN = /\.(mov|mp4|m4v)$/i;

let createdRecordCount = 0;

/** A `blob:` or `data:` URI has no file name, so a fragment may supply one. */
function getFilename(fileUri: string): string {
  return decodeURIComponent(
    fileUri.slice(
      Math.max(fileUri.lastIndexOf('/'), fileUri.lastIndexOf('#')) + 1,
    ),
  );
}

/** PhotoKit rejects an undecodable file, but MediaStore stores any bytes. */
async function readMetadata(
  device: FakeDevice,
  fileUri: string,
  mediaType: AssetRecord['mediaType'],
): Promise<MediaMetadata> {
  try {
    return await device.decodeMedia(fileUri, mediaType);
  } catch (error) {
    if (device.info.platform === 'ios') {
      throw error;
    }
    return {uri: fileUri, width: null, height: null, durationMs: null};
  }
}

/** Adds the file to the device's library and resolves to its asset id. */
export async function createRecordFromFile(
  device: FakeDevice,
  fileUri: string,
): Promise<string> {
  const filename = getFilename(fileUri);
  const mediaType = VIDEO_FILENAME_PATTERN.test(filename) ? 'video' : 'photo';
  const metadata = await readMetadata(device, fileUri, mediaType);
  const id = `created-${++createdRecordCount}`;

  device.mediaStore.addRecord({
    ...metadata,
    id,
    filename,
    mediaType,
    subtypes: [],
    creationTimeMs: device.info.platform === 'ios' ? Date.now() : null,
    modificationTimeMs: Date.now(),
    latitude: null,
    longitude: null,
    isFavorite: false,
  });
  // An app can always read the assets that it created.
  device.mediaStore.changeLimitedSelection([id], []);
  return id;
}
