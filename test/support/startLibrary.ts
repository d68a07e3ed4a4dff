import {createRawAsset} from '@/test/support/createAsset';
import {startStores} from '@/test/support/startStores';

/** The ids are `a0`, `a1`, …, newest first. */
export function createRawAssets(assetCount) {
  return Array.from({length: assetCount}, (_, index) =>
    createRawAsset({id: `a${index}`, creationTimeMs: 1e12 - index}),
  );
}

/** Starts the stores on three assets, unless `options` has others. */
export async function startLibrary(options) {
  const context = await startStores({assets: createRawAssets(3), ...options});
  const {getState} = context.libraryStore;
  return {
    ...context,
    getState,
    getAssetIds: () => getState().collection.assets.map(asset => asset.id),
  };
}
