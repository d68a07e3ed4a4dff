import {partition, union} from 'es-toolkit/array';
import {
  AssetField,
  MediaType,
  type Album as NativeAlbum,
} from 'expo-media-library';
import {getAssetsAsync} from 'expo-media-library/legacy';

import {type Album, SCREENSHOTS_TITLE} from '@/domain/album';
import {
  createAlbumId,
  listAssetIdsByTitle,
  listDirectoriesByTitle,
  parseAlbumTitle,
} from '@/services/device/mediaLibrary/androidDirectories';
import {
  createFavoritesQuery,
  createMediaQuery,
  findFirstAssetId,
  listAssetIds,
} from '@/services/device/mediaLibrary/mediaQuery';
import {readEach} from '@/services/device/mediaLibrary/nativeRequests';

/** With the Screenshots directories, these replace the system smart albums. */
const QUERY_ALBUMS = [
  {
    id: 'smart:favorites',
    title: 'Favorites',
    createQuery: createFavoritesQuery,
  },
  {
    id: 'smart:videos',
    title: 'Videos',
    createQuery: () =>
      createMediaQuery().eq(AssetField.MEDIA_TYPE, MediaType.VIDEO),
  },
];

/** The album counts of both APIs include audio files and documents. */
async function countAssets(directory: NativeAlbum): Promise<number> {
  const page = await getAssetsAsync({
    album: directory.id,
    first: 1,
    mediaType: ['photo', 'video'],
  });
  return page.totalCount;
}

export async function describeDirectories(
  title: string,
  directories: readonly NativeAlbum[],
): Promise<Album> {
  let assetCount = 0;
  let coverAssetId: string | null = null;
  for (const directory of directories) {
    assetCount += await countAssets(directory);
    coverAssetId ??= await findFirstAssetId(
      createMediaQuery().album(directory),
    );
  }
  const kind = title === SCREENSHOTS_TITLE ? 'smart' : 'user';
  return {id: createAlbumId(title), title, kind, assetCount, coverAssetId};
}

async function listDirectoryAlbums(
  pendingTitles: readonly string[],
): Promise<Album[]> {
  const directoriesByTitle = await listDirectoriesByTitle();
  const titles = union(Array.from(directoriesByTitle.keys()), pendingTitles);
  return readEach(titles.sort(new Intl.Collator().compare), title =>
    describeDirectories(title, directoriesByTitle.get(title) ?? []),
  );
}

function listQueryAlbums(): Promise<Album[]> {
  return readEach(QUERY_ALBUMS, async ({id, title, createQuery}) => {
    const assetIds = await listAssetIds(createQuery());
    return {
      id,
      title,
      kind: 'smart',
      assetCount: assetIds.length,
      coverAssetId: assetIds[0] ?? null,
    };
  });
}

export async function listAlbums(
  pendingTitles: readonly string[],
): Promise<Album[]> {
  const albumLists = await Promise.all([
    listQueryAlbums(),
    listDirectoryAlbums(pendingTitles),
  ]);
  const [userAlbums, smartAlbums] = partition(
    albumLists.flat(),
    album => album.kind === 'user',
  );
  return [
    ...userAlbums.filter(
      album => album.assetCount > 0 || pendingTitles.includes(album.title),
    ),
    ...smartAlbums.filter(album => album.assetCount > 0),
  ];
}

export async function listAlbumAssetIds(albumId: string): Promise<string[]> {
  const title = parseAlbumTitle(albumId);
  if (title !== null) {
    return listAssetIdsByTitle(title);
  }
  const queryAlbum = QUERY_ALBUMS.find(album => album.id === albumId);
  return queryAlbum ? listAssetIds(queryAlbum.createQuery()) : [];
}
