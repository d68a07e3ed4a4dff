import {chunk} from 'es-toolkit/array';
import {delay} from 'es-toolkit/promise';

import {
  areAssetsEqual,
  type Asset,
  normalizeAsset,
  type RawAsset,
} from '@/domain/asset';
import {
  type AssetChanges,
  type AssetCollection,
  createCollectionBuilder,
  createDeletions,
} from '@/domain/assetCollection';
import type {AssetPage, PhotoLibrary} from '@/services/photoLibrary';

type ListingOptions = {
  /** An unchanged asset keeps its object, so that its views do not render. */
  knownAssetsById: ReadonlyMap<string, Asset>;
  /** Once true, the listing stops early with a partial result. */
  isCancelled: () => boolean;
};

/** Android lists everything in one page; input is handled between batches. */
const BATCH_ASSET_COUNT = 5_000;

export async function listNewestAssets(
  photoLibrary: PhotoLibrary,
): Promise<AssetCollection> {
  const builder = createCollectionBuilder();
  for (const rawAsset of await photoLibrary.listNewestAssets()) {
    builder.addAsset(normalizeAsset(rawAsset));
  }
  return builder.buildCollection();
}

export async function listAllAssets(
  photoLibrary: PhotoLibrary,
  {knownAssetsById, isCancelled}: ListingOptions,
): Promise<AssetCollection> {
  const builder = createCollectionBuilder();

  function addRawAsset(rawAsset: RawAsset): void {
    const asset = normalizeAsset(rawAsset);
    const knownAsset = knownAssetsById.get(asset.id);
    builder.addAsset(
      knownAsset && areAssetsEqual(knownAsset, asset) ? knownAsset : asset,
    );
  }

  let cursor: string | null = null;
  do {
    const page: AssetPage = await photoLibrary.listAssetPage(cursor);
    const batches = chunk(page.assets, BATCH_ASSET_COUNT);
    for (const [batchIndex, batch] of batches.entries()) {
      if (batchIndex > 0) {
        await delay(0);
      }
      batch.forEach(addRawAsset);
    }
    cursor = page.nextCursor;
  } while (cursor !== null && !isCancelled());
  return builder.buildCollection();
}

/** An id that the library omits counts as deleted. */
export async function readAssetChanges(
  photoLibrary: PhotoLibrary,
  assetIds: readonly string[],
): Promise<AssetChanges> {
  const changes = createDeletions(assetIds);
  for (const rawAsset of await photoLibrary.getAssets(assetIds)) {
    changes.set(rawAsset.id, normalizeAsset(rawAsset));
  }
  return changes;
}
