import {createMapSource} from '@/domain/map/mapSource';
import {filterByYear, listLocatedYears} from '@/domain/map/yearFilter';
import {createAsset} from '@/test/support/createAsset';

const LOCATION = {latitude: 48, longitude: 11};
const SOURCE = createMapSource(
  [
    createAsset({id: 'a', date: '2026-01-01T00:00:00', ...LOCATION}),
    createAsset({id: 'b', date: '2025-12-31T23:59:59', ...LOCATION}),
    createAsset({id: 'c', date: '2025-01-01T00:00:00', ...LOCATION}),
    createAsset({id: 'd', date: '2024-06-01T12:00:00'}),
    createAsset({id: 'e', date: '1965-06-01T12:00:00', ...LOCATION}),
  ],
  null,
);

describe('year filter', () => {
  it('selects a year by local midnight', () => {
    const {assets} = filterByYear(SOURCE, 2025);

    expect(assets.map(asset => asset.id)).toEqual(['b', 'c']);
  });

  it('lists only the years that have a located asset', () => {
    expect(listLocatedYears(SOURCE)).toEqual([
      {year: 2026, locatedCount: 1},
      {year: 2025, locatedCount: 2},
      {year: 1965, locatedCount: 1},
    ]);
  });
});
