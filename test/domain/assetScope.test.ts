import {getScopeAssets} from '@/domain/assetScope';
import {createDayKey} from '@/domain/dayKey';
import {createAsset} from '@/test/support/createAsset';

const ASSETS = [
  createAsset({id: 'photo', date: '2026-06-26T12:00'}),
  createAsset({id: 'video', date: '2026-06-25T12:00', mediaType: 'video'}),
  createAsset({id: 'live', date: '2026-06-25T11:00', subtypes: ['livePhoto']}),
  createAsset({
    id: 'screenshot',
    date: '2026-06-24T12:00',
    subtypes: ['screenshot'],
  }),
];

function getScopeIds(scope, {assets = ASSETS, albumAssetIds = []} = {}) {
  const collection = {
    assets,
    assetsById: new Map(assets.map(asset => [asset.id, asset])),
  };
  return getScopeAssets(
    collection,
    {mediaFilter: 'all', ...scope},
    albumAssetIds,
  ).map(asset => asset.id);
}

describe('getScopeAssets', () => {
  it.each([
    ['photos', ['photo', 'live', 'screenshot']],
    ['videos', ['video']],
    ['live', ['live']],
    ['screenshots', ['screenshot']],
  ])('applies mediaFilter=%s', (mediaFilter, expectedIds) => {
    expect(getScopeIds({kind: 'library', mediaFilter})).toEqual(expectedIds);
  });

  it('limits Latest to 100 assets after filtering', () => {
    const assets = Array.from({length: 300}, (_, index) =>
      createAsset({
        id: `a${index}`,
        creationTimeMs: 1000 - index,
        mediaType: index % 2 === 0 ? 'photo' : 'video',
      }),
    );

    const assetIds = getScopeIds(
      {kind: 'latest', mediaFilter: 'videos'},
      {assets},
    );

    expect([assetIds.length, assetIds[0], assetIds[99]]).toEqual([
      100,
      'a1',
      'a199',
    ]);
  });

  it('selects one day', () => {
    expect(
      getScopeIds({
        kind: 'day',
        dayKey: createDayKey({year: 2026, month: 6, day: 25}),
      }),
    ).toEqual(['video', 'live']);
  });

  it('is empty for an album without members', () => {
    expect(getScopeIds({kind: 'album', albumId: 'deleted'})).toEqual([]);
  });
});
