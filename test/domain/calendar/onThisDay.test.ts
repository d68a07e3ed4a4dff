import {findOnThisDay, listPeriodAssets} from '@/domain/calendar/onThisDay';
import {createAssetsOn, parseDayKey} from '@/test/support/calendarDates';

const TODAY_KEY = parseDayKey('2026-06-28');

describe('findOnThisDay', () => {
  it("has a cell for each earlier year with assets on today's date", () => {
    const assets = createAssetsOn(
      '2025-06-28',
      '2025-06-28',
      '2024-06-27',
      '2017-06-28',
    );

    expect(findOnThisDay(assets, TODAY_KEY)).toMatchObject({
      unit: 'day',
      cells: [
        {elapsedYearCount: 1, assetCount: 2},
        {elapsedYearCount: 9, assetCount: 1},
      ],
    });
  });

  it('omits this year and later years', () => {
    const assets = createAssetsOn('2076-06-28', '2026-06-28');

    expect(findOnThisDay(assets, TODAY_KEY).cells).toEqual([]);
  });

  it('falls back to 3 days on each side of the date', () => {
    const assets = createAssetsOn(
      '2025-07-02',
      '2025-07-01',
      '2025-06-25',
      '2025-06-24',
    );

    expect(findOnThisDay(assets, TODAY_KEY)).toMatchObject({
      unit: 'week',
      cells: [{newestAssets: [{id: 'a1'}, {id: 'a2'}]}],
    });
  });

  it('includes late December in the week of January 1', () => {
    const assets = createAssetsOn('2023-12-30');

    const {cells} = findOnThisDay(assets, parseDayKey('2026-01-01'));

    expect(cells).toMatchObject([{elapsedYearCount: 2, assetCount: 1}]);
  });

  it('matches February 29 only in leap years', () => {
    const assets = createAssetsOn('2027-03-01', '2024-02-29');

    const {cells} = findOnThisDay(assets, parseDayKey('2028-02-29'));

    expect(cells).toMatchObject([{elapsedYearCount: 4}]);
  });
});

describe('listPeriodAssets', () => {
  it('concatenates the assets of the periods', () => {
    const assets = createAssetsOn('2025-06-28', '2025-01-01', '2017-06-28');
    const {cells} = findOnThisDay(assets, TODAY_KEY);

    expect(listPeriodAssets(assets, cells)).toMatchObject([
      {id: 'a0'},
      {id: 'a2'},
    ]);
  });
});
