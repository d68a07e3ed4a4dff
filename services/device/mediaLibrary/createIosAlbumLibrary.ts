import {Asset, Album as NativeAlbum} from 'expo-media-library';

import type {Album} from '@/domain/album';
import type {AlbumLibrary} from '@/services/albumLibrary';
import {
  createMediaQuery,
  findFirstAssetId,
  listAssetIds,
} from '@/services/device/mediaLibrary/mediaQuery';
import {
  awaitConsent,
  readEach,
  readIfExists,
} from '@/services/device/mediaLibrary/nativeRequests';
import {requireValidTitle} from '@/services/device/mediaLibrary/requireValidTitle';

/** PhotoKit's title can be nil, which `getAlbumsMetadata` reports as empty. */
const UNTITLED_ALBUM_TITLE = 'Untitled';

async function readContents(
  album: NativeAlbum,
): Promise<Pick<Album, 'assetCount' | 'coverAssetId'>> {
  const assetCount = await album.getAssetCount();
  const coverAssetId =
    assetCount > 0
      ? await findFirstAssetId(createMediaQuery().album(album))
      : null;
  return {assetCount, coverAssetId};
}

async function listUserAlbums(): Promise<Album[]> {
  return readEach(
    await NativeAlbum.getAlbumsMetadata(),
    async ({id, title}) => ({
      id,
      title: title || UNTITLED_ALBUM_TITLE,
      kind: 'user',
      ...(await readContents(new NativeAlbum(id))),
    }),
  );
}

async function listSmartAlbums(): Promise<Album[]> {
  return readEach(await NativeAlbum.getSmartAlbums(), async album => {
    const contents = await readContents(album);
    if (contents.coverAssetId === null) {
      return null;
    }
    const title = await album.getTitle();
    return {id: album.id, title, kind: 'smart', ...contents};
  });
}

export async function isInIosAlbum(
  assetId: string,
  albumId: string,
): Promise<boolean> {
  const albums = await new Asset(assetId).getAlbums();
  return albums.some(album => album.id === albumId);
}

async function addAssetsToAlbum(
  albumId: string,
  assetIds: readonly string[],
): Promise<'added' | 'cancelled'> {
  const assets = assetIds.map(assetId => new Asset(assetId));
  if (!(await awaitConsent(new NativeAlbum(albumId).add(assets)))) {
    return 'cancelled';
  }
  // For a read-only album, the call resolves and adds none of the assets.
  if (!(await isInIosAlbum(assetIds[0], albumId))) {
    throw new Error(`PhotoKit added no asset to albumId=${albumId}`);
  }
  return 'added';
}

export function createIosAlbumLibrary(): AlbumLibrary {
  return {
    isDirectoryBased: false,
    isFullAccessRequired: true,
    listAlbums: async () =>
      (await Promise.all([listUserAlbums(), listSmartAlbums()])).flat(),
    listAlbumAssetIds: async albumId => {
      // The legacy listing returns the whole library for an unknown album.
      const query = createMediaQuery().album(new NativeAlbum(albumId));
      return (await readIfExists(listAssetIds(query))) ?? [];
    },
    createAlbum: async requestedTitle => {
      const title = requireValidTitle(requestedTitle, {
        isDirectoryBased: false,
      });
      const {id} = await NativeAlbum.create(title, []);
      return {id, title, kind: 'user', assetCount: 0, coverAssetId: null};
    },
    addAssetsToAlbum,
    createAssetInAlbum: null,
  };
}
