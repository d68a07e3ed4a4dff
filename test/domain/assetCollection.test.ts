import fc from 'fast-check';

import {
  applyAssetChanges,
  createCollectionBuilder,
  getAssetsByIds,
} from '@/domain/assetCollection';
import {compareAssets, findAssetIndex} from '@/domain/assetOrder';
import {createAsset} from '@/test/support/createAsset';

function buildCollection(assets) {
  const builder = createCollectionBuilder();
  assets.forEach(builder.addAsset);
  return builder.buildCollection();
}

const idArbitrary = fc.integer({min: 0, max: 20}).map(String);
const assetArbitrary = fc
  .record({id: idArbitrary, creationTimeMs: fc.integer({min: 1, max: 8})})
  .map(createAsset);
const assetsArbitrary = fc.uniqueArray(assetArbitrary, {
  selector: asset => asset.id,
});

describe('createCollectionBuilder', () => {
  it('sorts any listing newest first', () => {
    fc.assert(
      fc.property(assetsArbitrary, assets => {
        expect(buildCollection(assets).assets).toEqual(
          [...assets].sort(compareAssets),
        );
      }),
      {seed: 1},
    );
  });

  it('keeps an asset that two pages list only once', () => {
    expect(
      buildCollection([createAsset({id: 'a'}), createAsset({id: 'a'})]).assets,
    ).toHaveLength(1);
  });
});

describe('applyAssetChanges', () => {
  it('equals a fresh sort after any additions, updates and deletions', () => {
    fc.assert(
      fc.property(
        assetsArbitrary,
        fc.array(assetArbitrary, {maxLength: 4}),
        fc.array(idArbitrary, {maxLength: 4}),
        (assets, changedAssets, deletedIds) => {
          const changes = new Map([
            ...changedAssets.map(asset => [asset.id, asset]),
            ...deletedIds.map(id => [id, null]),
          ]);
          const expectedAssets = [
            ...assets.filter(asset => !changes.has(asset.id)),
            ...changes.values(),
          ]
            .filter(Boolean)
            .sort(compareAssets);

          const collection = applyAssetChanges(
            buildCollection(assets),
            changes,
          );

          expect(collection).toEqual({
            assets: expectedAssets,
            assetsById: new Map(expectedAssets.map(asset => [asset.id, asset])),
          });
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('findAssetIndex', () => {
  it('finds each asset among others with the same time', () => {
    const {assets} = buildCollection(
      ['b', 'a', 'c'].map(id => createAsset({id})),
    );

    expect(assets.map(asset => findAssetIndex(assets, asset))).toEqual([
      0, 1, 2,
    ]);
  });

  it('returns -1 for an asset that is not in the array', () => {
    expect(
      findAssetIndex([createAsset({id: 'a'})], createAsset({id: 'b'})),
    ).toBe(-1);
  });
});

describe('getAssetsByIds', () => {
  it('returns the existing assets newest first', () => {
    const collection = buildCollection([
      createAsset({id: 'old', date: '2020-01-01'}),
      createAsset({id: 'new', date: '2024-01-01'}),
    ]);

    expect(
      getAssetsByIds(collection, ['old', 'deleted', 'new']).map(
        asset => asset.id,
      ),
    ).toEqual(['new', 'old']);
  });
});
