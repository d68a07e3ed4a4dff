import {NO_LOCATION} from '@/domain/map/assetLocation';
import {createMapSource} from '@/domain/map/mapSource';
import {createAsset} from '@/test/support/createAsset';
import {createSourceAt} from '@/test/support/mapFixtures';

describe('createMapSource', () => {
  it('treats (0, 0) as no location, but not a single zero', () => {
    const source = createSourceAt([
      [0, 0],
      [null, null],
      [0, 32.5],
      [51.48, 0],
    ]);

    expect(source).toMatchObject({locatedCount: 2, unlocatedCount: 2});
  });

  it('treats NaN and out-of-range values as no location', () => {
    const source = createSourceAt([
      [NaN, 10],
      [10, NaN],
      [91, 10],
      [10, -181],
    ]);

    expect(source).toMatchObject({locatedCount: 0, unlocatedCount: 4});
  });

  it('does not count an unindexed asset as having no location', () => {
    const locationsById = {a: {latitude: 48, longitude: 11}, b: NO_LOCATION};
    const assets = ['a', 'b', 'unindexed'].map(id => createAsset({id}));

    const source = createMapSource(assets, {
      findLocation: asset => locationsById[asset.id],
    });

    expect(source).toMatchObject({locatedCount: 1, unlocatedCount: 1});
  });
});
