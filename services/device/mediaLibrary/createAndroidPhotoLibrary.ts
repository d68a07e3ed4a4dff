import {chunk, uniqBy} from 'es-toolkit/array';
import {Asset, AssetField} from 'expo-media-library';

import {SCREENSHOTS_TITLE} from '@/domain/album';
import type {RawAsset} from '@/domain/asset';
import {
  getDirectoryTitle,
  listAssetIdsByTitle,
} from '@/services/device/mediaLibrary/androidDirectories';
import {
  createAsset,
  requestDeletion,
  setFavorite,
} from '@/services/device/mediaLibrary/assetWrites';
import {
  convertMetadata,
  createMediaQuery,
  findListedAsset,
  listNewestPage,
} from '@/services/device/mediaLibrary/mediaQuery';
import {
  MAX_ANDROID_REQUEST_ASSET_COUNT,
  readEach,
} from '@/services/device/mediaLibrary/nativeRequests';
import {subscribeToChanges} from '@/services/device/mediaLibrary/subscribeToChanges';
import type {PhotoLibrary} from '@/services/photoLibrary';

function markScreenshot(asset: RawAsset): RawAsset {
  return {...asset, subtypes: ['screenshot']};
}

/** Downloads and edits have no creation time, so they sort last by it. */
async function listNewestAssets(): Promise<RawAsset[]> {
  const pages = await Promise.all([
    listNewestPage(AssetField.CREATION_TIME),
    listNewestPage(AssetField.MODIFICATION_TIME),
  ]);
  return uniqBy(pages.flat(), asset => asset.id);
}

/** Unpaged, because offset pages have no tie-breaker and can skip rows. */
async function listAllAssets(): Promise<RawAsset[]> {
  const [rows, screenshotIds] = await Promise.all([
    createMediaQuery().exeForMetadata(),
    listAssetIdsByTitle(SCREENSHOTS_TITLE).then(assetIds => new Set(assetIds)),
  ]);
  return rows.map(row => {
    const asset = convertMetadata(row);
    return screenshotIds.has(asset.id) ? markScreenshot(asset) : asset;
  });
}

async function getAsset(assetId: string): Promise<RawAsset | null> {
  const asset = await findListedAsset(new Asset(assetId));
  if (asset && (await getDirectoryTitle(assetId)) === SCREENSHOTS_TITLE) {
    return markScreenshot(asset);
  }
  return asset;
}

async function deleteAssets(assetIds: readonly string[]): Promise<string[]> {
  const deletedIds: string[] = [];
  for (const batchIds of chunk(assetIds, MAX_ANDROID_REQUEST_ASSET_COUNT)) {
    if (!(await requestDeletion(batchIds))) {
      break;
    }
    deletedIds.push(...batchIds);
  }
  return deletedIds;
}

export function createAndroidPhotoLibrary(): PhotoLibrary {
  return {
    hasLivePhotos: false,
    hasIncrementalChanges: false,
    isDeletionPermanent: true,
    listNewestAssets,
    listAssetPage: async () => ({
      assets: await listAllAssets(),
      nextCursor: null,
    }),
    getAssets: assetIds => readEach(assetIds, getAsset),
    subscribeToChanges,
    setFavorite,
    deleteAssets,
    createAsset: fileUri => createAsset(fileUri),
  };
}
