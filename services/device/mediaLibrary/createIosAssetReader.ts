import {withTimeout} from 'es-toolkit/promise';
import {File} from 'expo-file-system';
import {Asset, AssetUriVersion, MediaSubtype} from 'expo-media-library';

import type {AssetReader} from '@/services/assetReader';
import {createTemporaryDirectory} from '@/services/device/temporaryDirectory';

/** PhotoKit requests cannot be cancelled and may never settle. */
const PROBE_TIMEOUT_MS = 10_000;
const PHOTO_DOWNLOAD_TIMEOUT_MS = 60_000;
/** An original may be a long video. */
const ORIGINAL_DOWNLOAD_TIMEOUT_MS = 300_000;

const MAX_CACHED_MOVIE_COUNT = 8;

/** Where `getUri` exports a slow-motion video, which has no playable file. */
const EXPORT_DIRECTORY_NAME = 'MediaLibraryUriExtractorDirectory';

/** The library leaves its exports in a directory that no launch clears. */
async function moveToTemporaryDirectory(fileUri: string): Promise<File> {
  const file = new File(fileUri);
  await file.move(createTemporaryDirectory());
  return file;
}

function isCloudOnly(assetId: string): Promise<boolean> {
  return withTimeout(() => new Asset(assetId).getIsInCloud(), PROBE_TIMEOUT_MS);
}

async function getFileUri(assetId: string): Promise<string> {
  const fileUri = await new Asset(assetId).getUri();
  return fileUri.includes(`/${EXPORT_DIRECTORY_NAME}/`)
    ? (await moveToTemporaryDirectory(fileUri)).uri
    : fileUri;
}

async function getFileSize(assetId: string): Promise<number | null> {
  if (await isCloudOnly(assetId)) {
    return null;
  }
  const asset = new Asset(assetId);
  const subtypes = await asset.getMediaSubtypes();
  // Requesting the current version of a slow-motion video would export it.
  const version = subtypes.includes(MediaSubtype.HIGH_FRAME_RATE)
    ? AssetUriVersion.ORIGINAL
    : AssetUriVersion.CURRENT;
  // The size of an unreadable file is 0.
  const {size} = new File(await asset.getUri({version}));
  return size > 0 ? size : null;
}

export function createIosAssetReader(): AssetReader {
  /** Oldest first. The library writes another movie on every call. */
  const moviesByAssetId = new Map<string, File>();

  function evictOldestMovie(): void {
    const [[assetId, movie]] = moviesByAssetId;
    moviesByAssetId.delete(assetId);
    if (movie.exists) {
      movie.parentDirectory.delete();
    }
  }

  async function getLivePhotoVideoUri(assetId: string): Promise<string | null> {
    const cachedMovie = moviesByAssetId.get(assetId);
    if (cachedMovie?.exists) {
      return cachedMovie.uri;
    }
    const exportedUri = await new Asset(assetId).getLivePhotoVideoUri();
    if (!exportedUri) {
      return null;
    }
    const movie = await moveToTemporaryDirectory(exportedUri);
    moviesByAssetId.set(assetId, movie);
    if (moviesByAssetId.size > MAX_CACHED_MOVIE_COUNT) {
      evictOldestMovie();
    }
    return movie.uri;
  }

  return {
    isCloudOnly,
    getFileUri: assetId =>
      withTimeout(() => getFileUri(assetId), ORIGINAL_DOWNLOAD_TIMEOUT_MS),
    getExif: assetId =>
      withTimeout(
        () => new Asset(assetId).getExif(),
        PHOTO_DOWNLOAD_TIMEOUT_MS,
      ),
    getFileSize: assetId =>
      withTimeout(() => getFileSize(assetId), PROBE_TIMEOUT_MS),
    getLivePhotoVideoUri: assetId =>
      withTimeout(
        () => getLivePhotoVideoUri(assetId),
        PHOTO_DOWNLOAD_TIMEOUT_MS,
      ),
  };
}
