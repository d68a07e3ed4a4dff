import {Album, Asset} from 'expo-media-library';
import {getAlbumsAsync} from 'expo-media-library/legacy';

import {normalizeAlbumTitle} from '@/domain/album';
import {
  createMediaQuery,
  createUnorderedMediaQuery,
  findFirstAssetId,
  listAssetIds,
} from '@/services/device/mediaLibrary/mediaQuery';
import {readEach} from '@/services/device/mediaLibrary/nativeRequests';

const ALBUM_ID_PREFIX = 'directory:';
const PHOTO_DIRECTORY_PATTERN =
  /^file:\/\/\/storage\/(emulated\/)?[^/]+\/(DCIM|Pictures)\//i;

/**
 * An album is every directory with its title. MediaStore has no id for a
 * directory without files, so the title is also the album's identity.
 */
export function createAlbumId(title: string): string {
  return ALBUM_ID_PREFIX + title;
}

export function parseAlbumTitle(albumId: string): string | null {
  return albumId.startsWith(ALBUM_ID_PREFIX)
    ? albumId.slice(ALBUM_ID_PREFIX.length)
    : null;
}

/** MediaStore creates and moves photos only under DCIM and Pictures. */
export function isInPhotoDirectory(fileUri: string): boolean {
  return PHOTO_DIRECTORY_PATTERN.test(fileUri);
}

/** The library reveals a directory's path only through one of its files. */
export async function isWritableDirectory(directory: Album): Promise<boolean> {
  const assetId = await findFirstAssetId(
    createUnorderedMediaQuery().album(directory),
  );
  return (
    assetId !== null && isInPhotoDirectory(await new Asset(assetId).getUri())
  );
}

/** `Album.getAlbumsMetadata` would return one entry per file. */
export async function listDirectoriesByTitle(): Promise<Map<string, Album[]>> {
  const directoriesByTitle = new Map<string, Album[]>();
  for (const legacyAlbum of await getAlbumsAsync()) {
    const title = normalizeAlbumTitle(legacyAlbum.title);
    const directories = directoriesByTitle.get(title) ?? [];
    directoriesByTitle.set(title, [...directories, new Album(legacyAlbum.id)]);
  }
  return directoriesByTitle;
}

export async function listDirectories(title: string): Promise<Album[]> {
  return (await listDirectoriesByTitle()).get(title) ?? [];
}

export async function listAssetIdsByTitle(title: string): Promise<string[]> {
  const assetIdLists = await readEach(await listDirectories(title), directory =>
    listAssetIds(createMediaQuery().album(directory)),
  );
  return assetIdLists.flat();
}

export async function getDirectoryTitle(
  assetId: string,
): Promise<string | null> {
  const [directory] = await new Asset(assetId).getAlbums();
  return directory ? normalizeAlbumTitle(await directory.getTitle()) : null;
}
