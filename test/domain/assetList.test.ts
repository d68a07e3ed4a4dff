import {createAssetList, getAssetAt} from '@/domain/assetList';
import {createAsset} from '@/test/support/createAsset';

const assets = [...'ABC'].map(id => createAsset({id}));

it('reads an asset by its index', () => {
  expect(getAssetAt(createAssetList(assets), 2).id).toBe('C');
});

it('has no enumerable asset for React to diff', () => {
  expect(Object.keys(createAssetList(assets))).toEqual([
    'length',
    'slice',
    'toArray',
  ]);
});

it('returns the same list for the same array', () => {
  expect(createAssetList(assets)).toBe(createAssetList(assets));
});
