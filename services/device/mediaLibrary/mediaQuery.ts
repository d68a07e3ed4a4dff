import {
  type Asset,
  AssetField,
  type AssetMetadata,
  MediaType,
  Query,
  type SortableAssetField,
} from 'expo-media-library';

import type {RawAsset} from '@/domain/asset';

const NEWEST_PAGE_SIZE = 200;

/** Without the media types, an Android query includes non-media files. */
export function createUnorderedMediaQuery(): Query {
  return new Query().within(AssetField.MEDIA_TYPE, [
    MediaType.IMAGE,
    MediaType.VIDEO,
  ]);
}

/** Photos and videos, newest first. */
export function createMediaQuery(
  sortField: SortableAssetField = AssetField.CREATION_TIME,
): Query {
  return createUnorderedMediaQuery().orderBy({
    key: sortField,
    ascending: false,
  });
}

export function createFavoritesQuery(): Query {
  return createMediaQuery().eq(AssetField.IS_FAVORITE, true);
}

export function convertMetadata(metadata: AssetMetadata): RawAsset {
  return {
    id: metadata.id,
    uri: metadata.id,
    filename: metadata.filename,
    mediaType: metadata.mediaType === MediaType.VIDEO ? 'video' : 'photo',
    subtypes: metadata.mediaSubtypes ?? [],
    creationTimeMs: metadata.creationTime,
    modificationTimeMs: metadata.modificationTime,
    latitude: null,
    longitude: null,
    width: metadata.width,
    height: metadata.height,
    durationMs: metadata.duration,
    isFavorite: metadata.isFavorite,
  };
}

/** `exe()` would allocate a native object per row. */
export async function listAssetIds(query: Query): Promise<string[]> {
  const rows = await query.exeForMetadata();
  return rows.map(row => row.id);
}

export async function findFirstAssetId(query: Query): Promise<string | null> {
  const [assetId = null] = await listAssetIds(query.limit(1));
  return assetId;
}

export async function listNewestPage(
  sortField: SortableAssetField,
): Promise<RawAsset[]> {
  const rows = await createMediaQuery(sortField)
    .limit(NEWEST_PAGE_SIZE)
    .exeForMetadata();
  return rows.map(convertMetadata);
}

/**
 * A query cannot select by id, so this selects by the asset's time. Unlike
 * `Asset.getInfo`, it downloads nothing and does not find a hidden asset.
 */
export async function findListedAsset(asset: Asset): Promise<RawAsset | null> {
  const creationTimeMs = await asset.getCreationTime();
  const timeMs = creationTimeMs ?? (await asset.getModificationTime());
  if (typeof timeMs !== 'number') {
    return null;
  }
  const timeField =
    timeMs === creationTimeMs
      ? AssetField.CREATION_TIME
      : AssetField.MODIFICATION_TIME;
  // PhotoKit compares fractional times, which the getters round.
  const rows = await createMediaQuery()
    .gte(timeField, timeMs - 1)
    .lte(timeField, timeMs + 1)
    .exeForMetadata();
  const metadata = rows.find(row => row.id === asset.id);
  return metadata ? convertMetadata(metadata) : null;
}
