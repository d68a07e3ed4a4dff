import {chunk} from 'es-toolkit/array';
import {Asset, AssetField, Album as NativeAlbum} from 'expo-media-library';

import {type Album, areAlbumTitlesEqual} from '@/domain/album';
import type {AlbumLibrary} from '@/services/albumLibrary';
import {normalizeFileUri} from '@/services/device/fileUri';
import {
  describeDirectories,
  listAlbumAssetIds,
  listAlbums,
} from '@/services/device/mediaLibrary/androidAlbumListing';
import {
  isWritableDirectory,
  listDirectories,
  listDirectoriesByTitle,
  parseAlbumTitle,
} from '@/services/device/mediaLibrary/androidDirectories';
import {createAsset} from '@/services/device/mediaLibrary/assetWrites';
import {createPendingAlbumStorage} from '@/services/device/mediaLibrary/createPendingAlbumStorage';
import {
  createMediaQuery,
  findFirstAssetId,
} from '@/services/device/mediaLibrary/mediaQuery';
import {
  awaitConsent,
  MAX_ANDROID_REQUEST_ASSET_COUNT,
} from '@/services/device/mediaLibrary/nativeRequests';
import {requireValidTitle} from '@/services/device/mediaLibrary/requireValidTitle';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';

function requireAlbumTitle(albumId: string): string {
  const title = parseAlbumTitle(albumId);
  if (title === null) {
    throw new Error(`Expected a directory album, albumId=${albumId}`);
  }
  return title;
}

export function createAndroidAlbumLibrary(
  keyValueStorage: KeyValueStorage,
  logger: Logger,
): AlbumLibrary {
  const pendingAlbums = createPendingAlbumStorage(keyValueStorage);
  // Listing directories scans every asset: too slow for each imported file.
  const writableDirectoriesByTitle = new Map<string, NativeAlbum>();

  async function findWritableDirectory(
    title: string,
  ): Promise<NativeAlbum | null> {
    const cachedDirectory = writableDirectoriesByTitle.get(title);
    if (cachedDirectory && (await isWritableDirectory(cachedDirectory))) {
      return cachedDirectory;
    }
    for (const directory of await listDirectories(title)) {
      if (await isWritableDirectory(directory)) {
        writableDirectoriesByTitle.set(title, directory);
        return directory;
      }
    }
    return null;
  }

  /** Creates `Pictures/<title>`. It moves assets there and copies file URIs. */
  async function createDirectory(
    title: string,
    contents: Asset[] | string[],
  ): Promise<NativeAlbum> {
    const directory = await NativeAlbum.create(title, contents);
    await pendingAlbums
      .removeTitle(title)
      .catch((error: unknown) =>
        logger.logError(`Failed to remove pending album title=${title}`, error),
      );
    return directory;
  }

  async function createAlbum(requestedTitle: string): Promise<Album> {
    const title = requireValidTitle(requestedTitle, {isDirectoryBased: true});
    const directoriesByTitle = await listDirectoriesByTitle();
    const existingTitle = [
      ...directoriesByTitle.keys(),
      ...(await pendingAlbums.listTitles()),
    ].find(otherTitle =>
      areAlbumTitlesEqual(otherTitle, title, {isDirectoryBased: true}),
    );
    const albumTitle = existingTitle ?? title;
    const album = await describeDirectories(
      albumTitle,
      directoriesByTitle.get(albumTitle) ?? [],
    );
    if (album.assetCount === 0) {
      await pendingAlbums.addTitle(albumTitle);
    }
    return album;
  }

  async function addAssetsToAlbum(
    albumId: string,
    assetIds: readonly string[],
  ): Promise<'added' | 'cancelled'> {
    const title = requireAlbumTitle(albumId);
    for (const batchIds of chunk(assetIds, MAX_ANDROID_REQUEST_ASSET_COUNT)) {
      const assets = batchIds.map(assetId => new Asset(assetId));
      const directory = await findWritableDirectory(title);
      const hasConsent = await awaitConsent(
        directory ? directory.add(assets) : createDirectory(title, assets),
      );
      if (!hasConsent) {
        return 'cancelled';
      }
    }
    return 'added';
  }

  async function createAssetInAlbum(
    fileUri: string,
    albumId: string,
  ): Promise<string> {
    const title = requireAlbumTitle(albumId);
    const existingDirectory = await findWritableDirectory(title);
    if (existingDirectory) {
      return createAsset(fileUri, existingDirectory);
    }
    const directory = await createDirectory(title, [normalizeFileUri(fileUri)]);
    const assetId = await findFirstAssetId(
      createMediaQuery(AssetField.MODIFICATION_TIME).album(directory),
    );
    if (assetId === null) {
      throw new Error(`MediaStore lists no asset for fileUri=${fileUri}`);
    }
    return assetId;
  }

  return {
    isDirectoryBased: true,
    isFullAccessRequired: false,
    listAlbums: async () => listAlbums(await pendingAlbums.listTitles()),
    listAlbumAssetIds,
    createAlbum,
    addAssetsToAlbum,
    createAssetInAlbum,
  };
}
