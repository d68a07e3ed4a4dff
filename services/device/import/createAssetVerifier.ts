import {union} from 'es-toolkit/array';
import {File} from 'expo-file-system';
import {Asset, AssetField, AssetUriVersion} from 'expo-media-library';
import {getAssetsAsync} from 'expo-media-library/legacy';
import {Platform} from 'react-native';

import type {AssetVerifier} from '@/services/assetVerifier';
import {computeDigest} from '@/services/device/import/fileContent';
import {
  createAlbumId,
  getDirectoryTitle,
  isInPhotoDirectory,
} from '@/services/device/mediaLibrary/androidDirectories';
import {isInIosAlbum} from '@/services/device/mediaLibrary/createIosAlbumLibrary';
import {
  createMediaQuery,
  listAssetIds,
} from '@/services/device/mediaLibrary/mediaQuery';
import {
  readEach,
  readIfExists,
} from '@/services/device/mediaLibrary/nativeRequests';
import type {StagedFile} from '@/services/importDirectory';

const LAST_ADDED_ASSET_COUNT = 50;

async function hasSameContent(
  assetFileUri: string,
  file: StagedFile,
): Promise<boolean> {
  const assetFile = new File(assetFileUri);
  return (
    assetFile.size === new File(file.uri).size &&
    (await computeDigest(assetFile)) === file.digest
  );
}

async function isIosCopy(assetId: string, file: StagedFile): Promise<boolean> {
  const asset = new Asset(assetId);
  // `getUri` would download it.
  if (await asset.getIsInCloud()) {
    return false;
  }
  const originalUri = await asset.getUri({version: AssetUriVersion.ORIGINAL});
  return hasSameContent(originalUri, file);
}

/** An import directory is never in a photo directory, and a copy always is. */
async function isAndroidCopy(
  assetId: string,
  file: StagedFile,
): Promise<boolean> {
  const assetFileUri = await readIfExists(new Asset(assetId).getUri());
  return (
    assetFileUri !== null &&
    isInPhotoDirectory(assetFileUri) &&
    hasSameContent(assetFileUri, file)
  );
}

function listModifiedAssetIds(sinceTimeMs: number): Promise<string[]> {
  const timeField = AssetField.MODIFICATION_TIME;
  return listAssetIds(createMediaQuery(timeField).gte(timeField, sinceTimeMs));
}

async function findIosCopies(
  file: StagedFile,
  sinceTimeMs: number,
): Promise<string[]> {
  // PhotoKit may date a new asset by its file. An unsorted legacy listing
  // starts with the assets that were added last.
  const {assets: lastAddedAssets} = await getAssetsAsync({
    first: LAST_ADDED_ASSET_COUNT,
    mediaType: ['photo', 'video'],
  });
  const candidateIds = union(
    await listModifiedAssetIds(sinceTimeMs),
    lastAddedAssets.map(asset => asset.uri),
  );
  return readEach(candidateIds, async assetId =>
    (await isIosCopy(assetId, file)) ? assetId : null,
  );
}

async function findAndroidCopies(
  file: StagedFile,
  sinceTimeMs: number,
): Promise<string[]> {
  return readEach(await listModifiedAssetIds(sinceTimeMs), async assetId =>
    (await isAndroidCopy(assetId, file)) ? assetId : null,
  );
}

export function createAssetVerifier(): AssetVerifier {
  if (Platform.OS === 'android') {
    return {
      // MediaStore reassigns its row ids when it rebuilds its database.
      hasAsset: isAndroidCopy,
      findCopies: findAndroidCopies,
      isInAlbum: async (assetId, albumId) => {
        const title = await getDirectoryTitle(assetId);
        return title !== null && createAlbumId(title) === albumId;
      },
    };
  }
  return {
    hasAsset: async assetId =>
      (await readIfExists(new Asset(assetId).getMediaType())) !== null,
    findCopies: findIosCopies,
    isInAlbum: isInIosAlbum,
  };
}
