import {normalizeAsset} from '@/domain/asset';
import {createRawAsset} from '@/test/support/createAsset';

/**
 * `assetCountsByDate` lists local dates, newest first. The assets are `a0`,
 * `a1` and so on, in the same order.
 */
export function createRawGridAssets(assetCountsByDate) {
  return Object.entries(assetCountsByDate)
    .flatMap(([date, assetCount]) => Array(assetCount).fill(date))
    .map((date, index) =>
      createRawAsset({
        id: `a${index}`,
        creationTimeMs: new Date(`${date}T12:00:59`).getTime() - index,
      }),
    );
}

export function createGridAssets(assetCountsByDate) {
  return createRawGridAssets(assetCountsByDate).map(normalizeAsset);
}
