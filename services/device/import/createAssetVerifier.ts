import {File} from 'expo-file-system';
import {Asset, AssetField, AssetUriVersion} from 'expo-media-library';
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

async function findRecentAssetIds(
  sinceTimeMs: number,
  isMatch: (assetId: string) => Promise<boolean>,
): Promise<string[]> {
  const timeField = AssetField.MODIFICATION_TIME;
  const assetIds = await listAssetIds(
    createMediaQuery(timeField).gte(timeField, sinceTimeMs),
  );
  return readEach(assetIds, async assetId =>
    (await isMatch(assetId)) ? assetId : null,
  );
}

export function createAssetVerifier(): AssetVerifier {
  if (Platform.OS === 'android') {
    return {
      // MediaStore reassigns its row ids when it rebuilds its database.
      hasAsset: isAndroidCopy,
      findCopies: (file, sinceTimeMs) =>
        findRecentAssetIds(sinceTimeMs, assetId =>
          isAndroidCopy(assetId, file),
        ),
      isInAlbum: async (assetId, albumId) => {
        const title = await getDirectoryTitle(assetId);
        return title !== null && createAlbumId(title) === albumId;
      },
    };
  }
  return {
    hasAsset: async assetId =>
      (await readIfExists(new Asset(assetId).getMediaType())) !== null,
    findCopies: (file, sinceTimeMs) =>
      findRecentAssetIds(sinceTimeMs, assetId => isIosCopy(assetId, file)),
    isInAlbum: isInIosAlbum,
  };
}
