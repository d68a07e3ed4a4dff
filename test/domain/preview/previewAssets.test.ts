import {includeAsset} from '@/domain/preview/previewAssets';
import {createAsset} from '@/test/support/createAsset';

const [newestAsset, middleAsset, oldestAsset] = [2026, 2025, 2024].map(year =>
  createAsset({id: `asset-${year}`, date: `${year}-06-26T07:42:00`}),
);

it('does not copy a scope that holds the shown asset', () => {
  const assets = [newestAsset, middleAsset];

  expect(includeAsset(assets, middleAsset)).toBe(assets);
});

it('keeps an asset that left the scope between its neighbors', () => {
  expect(includeAsset([newestAsset, oldestAsset], middleAsset)).toEqual([
    newestAsset,
    middleAsset,
    oldestAsset,
  ]);
});
