import {selectWidgetAssets} from '@/domain/widget/widgetAssets';
import {createAsset} from '@/test/support/createAsset';

function selectIds(datesById) {
  const assets = Object.entries(datesById).map(([id, date]) =>
    createAsset({id, date}),
  );
  const nowMs = Date.parse('2026-06-28T12:00:00Z');
  return selectWidgetAssets(assets, nowMs).map(asset => asset.id);
}

describe('selectWidgetAssets', () => {
  it('selects the 6 newest of 7 recent assets', () => {
    const assetIds = selectIds({
      a: '2026-06-28T07:00Z',
      b: '2026-06-28T06:00Z',
      c: '2026-06-28T05:00Z',
      d: '2026-06-27T04:00Z',
      e: '2026-06-27T03:00Z',
      f: '2026-06-26T02:00Z',
      g: '2026-06-26T01:00Z',
    });

    expect(assetIds).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });

  it('omits an asset from the moment that it is 72 hours old', () => {
    const assetIds = selectIds({
      recent: '2026-06-25T12:00:00.001Z',
      expired: '2026-06-25T12:00:00.000Z',
    });

    expect(assetIds).toEqual(['recent']);
  });

  it('omits an asset dated 2076', () => {
    const assetIds = selectIds({
      future: '2076-01-01T00:00Z',
      today: '2026-06-28T12:00Z',
    });

    expect(assetIds).toEqual(['today']);
  });

  it('selects nothing from an empty library', () => {
    expect(selectIds({})).toEqual([]);
  });
});
