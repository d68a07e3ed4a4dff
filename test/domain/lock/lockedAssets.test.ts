import {shrinkLockedAssets} from '@/domain/lock/lockedAssets';
import {createAsset} from '@/test/support/createAsset';

const assets = ['a', 'b', 'c', 'd'].map(id => createAsset({id}));
const lockedAssets = {assets, assetIndex: 2};

function removeAssets(removedIds) {
  return shrinkLockedAssets(lockedAssets, asset =>
    removedIds.includes(asset.id) ? undefined : asset,
  );
}

it.each([
  [['a'], 'c'],
  [['d'], 'c'],
  [['a', 'c'], 'd'],
  [['c', 'd'], 'b'],
])('on asset c, removing %j displays %s', (removedIds, expectedId) => {
  const result = removeAssets(removedIds);

  expect(result.assets[result.assetIndex].id).toBe(expectedId);
});

it('has index 0 once every asset is removed', () => {
  expect(removeAssets(['a', 'b', 'c', 'd'])).toEqual({
    assets: [],
    assetIndex: 0,
  });
});

it('returns its input if nothing changed', () => {
  expect(removeAssets([])).toBe(lockedAssets);
});
