import {delay} from 'es-toolkit/promise';

import {normalizeAsset, type RawAsset} from '@/domain/asset';
import {
  type AssetCollection,
  type CollectionBuilder,
  createCollectionBuilder,
} from '@/domain/assetCollection';
import type {AssetPage, PhotoLibrary} from '@/services/photoLibrary';

/** Android lists everything in one page; input is handled between batches. */
const BATCH_ASSET_COUNT = 5_000;

async function addRawAssets(
  builder: CollectionBuilder,
  rawAssets: readonly RawAsset[],
): Promise<void> {
  for (let index = 0; index < rawAssets.length; index += BATCH_ASSET_COUNT) {
    if (index > 0) {
      await delay(0);
    }
    rawAssets
      .slice(index, index + BATCH_ASSET_COUNT)
      .forEach(rawAsset => builder.addAsset(normalizeAsset(rawAsset)));
  }
}

export async function listNewestAssets(
  photoLibrary: PhotoLibrary,
): Promise<AssetCollection> {
  const builder = createCollectionBuilder();
  await addRawAssets(builder, await photoLibrary.listNewestAssets());
  return builder.buildCollection();
}

/** Stops early, with a partial result, once `isCancelled` returns true. */
export async function listAllAssets(
  photoLibrary: PhotoLibrary,
  isCancelled: () => boolean,
): Promise<AssetCollection> {
  const builder = createCollectionBuilder();
  let cursor: string | null = null;
  do {
    const page: AssetPage = await photoLibrary.listAssetPage(cursor);
    await addRawAssets(builder, page.assets);
    cursor = page.nextCursor;
  } while (cursor !== null && !isCancelled());
  return builder.buildCollection();
}
