import {type Album, Asset} from 'expo-media-library';

import {normalizeFileUri} from '@/services/device/fileUri';
import {awaitConsent} from '@/services/device/mediaLibrary/nativeRequests';

export async function setFavorite(
  assetId: string,
  isFavorite: boolean,
): Promise<'updated' | 'cancelled'> {
  const hasConsent = await awaitConsent(
    new Asset(assetId).setFavorite(isFavorite),
  );
  return hasConsent ? 'updated' : 'cancelled';
}

/** Shows one system confirmation. Resolves to false if the user refuses. */
export function requestDeletion(assetIds: readonly string[]): Promise<boolean> {
  return awaitConsent(
    Asset.delete(assetIds.map(assetId => new Asset(assetId))),
  );
}

export async function createAsset(
  fileUri: string,
  album?: Album,
): Promise<string> {
  const asset = await Asset.create(normalizeFileUri(fileUri), album);
  return asset.id;
}
