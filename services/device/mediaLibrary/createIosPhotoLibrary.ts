import {Asset, AssetField} from 'expo-media-library';
import {
  getAssetsAsync,
  type Asset as LegacyAsset,
} from 'expo-media-library/legacy';

import type {RawAsset} from '@/domain/asset';
import {getUriFilename} from '@/services/device/fileUri';
import {
  createAsset,
  requestDeletion,
  setFavorite,
} from '@/services/device/mediaLibrary/assetWrites';
import {createFilenameStorage} from '@/services/device/mediaLibrary/createFilenameStorage';
import {
  createFavoritesQuery,
  findListedAsset,
  listAssetIds,
  listNewestPage,
} from '@/services/device/mediaLibrary/mediaQuery';
import {readEach} from '@/services/device/mediaLibrary/nativeRequests';
import {subscribeToChanges} from '@/services/device/mediaLibrary/subscribeToChanges';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';
import type {PhotoLibrary} from '@/services/photoLibrary';

/** The native module reserves memory for this many rows. */
const PAGE_SIZE = 5_000;

/** Legacy times are fractional and, despite their type, nullable. */
function roundTime(timeMs: number | null): number | null {
  return typeof timeMs === 'number' ? Math.round(timeMs) : null;
}

/** Rounds as the class API does, so that both describe an asset equally. */
function convertLegacyAsset(row: LegacyAsset, isFavorite: boolean): RawAsset {
  return {
    id: row.uri,
    uri: row.uri,
    filename: row.filename,
    mediaType: row.mediaType === 'video' ? 'video' : 'photo',
    subtypes: row.mediaSubtypes ?? [],
    creationTimeMs: roundTime(row.creationTime),
    modificationTimeMs: roundTime(row.modificationTime),
    latitude: row.location?.latitude ?? null,
    longitude: row.location?.longitude ?? null,
    width: row.width,
    height: row.height,
    durationMs: row.duration > 0 ? Math.trunc(row.duration * 1000) : null,
    isFavorite,
  };
}

async function getAsset(assetId: string): Promise<RawAsset | null> {
  const asset = new Asset(assetId);
  const listedAsset = await findListedAsset(asset);
  return listedAsset && {...listedAsset, ...(await asset.getLocation())};
}

export function createIosPhotoLibrary(
  keyValueStorage: KeyValueStorage,
  logger: Logger,
): PhotoLibrary {
  const filenameStorage = createFilenameStorage(keyValueStorage, logger);
  // Only legacy rows have a location, and only class rows the favorite flag.
  let favoriteIds = new Set<string>();

  async function restoreFilenames(assets: RawAsset[]): Promise<RawAsset[]> {
    const filenamesByAssetId = await filenameStorage.loadFilenames();
    return assets.map(asset => {
      const filename = filenamesByAssetId.get(asset.id);
      return filename === undefined ? asset : {...asset, filename};
    });
  }

  return {
    hasLivePhotos: true,
    hasIncrementalChanges: true,
    isDeletionPermanent: false,
    listNewestAssets: async () =>
      restoreFilenames(await listNewestPage(AssetField.CREATION_TIME)),
    listAssetPage: async cursor => {
      if (cursor === null) {
        favoriteIds = new Set(await listAssetIds(createFavoritesQuery()));
      }
      const page = await getAssetsAsync({
        first: PAGE_SIZE,
        after: cursor ?? undefined,
        mediaType: ['photo', 'video'],
        sortBy: 'creationTime',
      });
      const assets = page.assets.map(row =>
        convertLegacyAsset(row, favoriteIds.has(row.uri)),
      );
      return {
        assets: await restoreFilenames(assets),
        nextCursor: page.hasNextPage ? page.endCursor : null,
      };
    },
    getAssets: async assetIds =>
      restoreFilenames(await readEach(assetIds, getAsset)),
    subscribeToChanges,
    setFavorite,
    deleteAssets: async assetIds =>
      (await requestDeletion(assetIds)) ? [...assetIds] : [],
    createAsset: async fileUri => {
      const assetId = await createAsset(fileUri);
      await filenameStorage.saveFilename(assetId, getUriFilename(fileUri));
      return assetId;
    },
  };
}
