/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  buildCell,
  buildMonthCells,
  buildYearCells,
  listWeeks,
} from '@/domain/calendar/calendarCells';
import {getPeriod} from '@/domain/calendar/period';
import {getDaySections} from '@/domain/daySections';
import {createAssetsOn, parseDayKey} from '@/test/support/calendarDates';
import {createAsset} from '@/test/support/createAsset';

const JUNE_1 = parseDayKey('2025-06-01');
const JUNE = getPeriod(JUNE_1, 'month');

describe('listWeeks', () => {
  it.each([
    {firstWeekday: 0, expectedColumn: 1},
    {firstWeekday: 1, expectedColumn: 7},
    {firstWeekday: 6, expectedColumn: 2},
  ])(
    'puts June 1, 2025 in column $expectedColumn for firstWeekday $firstWeekday',
    ({firstWeekday, expectedColumn}) => {
      const [firstWeek] = listWeeks(JUNE, firstWeekday);

      expect(firstWeek.indexOf(JUNE_1) + 1).toBe(expectedColumn);
    },
  );

  it('starts the weeks of a month before 1970 on firstWeekday', () => {
    const weeks = listWeeks(getPeriod(parseDayKey('1969-07-20'), 'month'), 0);

    expect(weeks[0][0]).toBe(parseDayKey('1969-06-29'));
  });

  it.each([
    ['2026-02-01', 4],
    ['2026-08-01', 6],
  ])('gives the month of %s %i weeks', (date, expectedCount) => {
    const weeks = listWeeks(getPeriod(parseDayKey(date), 'month'), 0);

    expect(weeks).toHaveLength(expectedCount);
  });
});

describe('buildCell', () => {
  const assets = createAssetsOn(
    '2025-07-01',
    '2025-06-30',
    '2025-06-01',
    '2025-05-31',
  );

  it('holds the assets from the last to the first day of its period', () => {
    const cell = buildCell({assets, isComplete: true}, JUNE);

    expect(cell).toMatchObject({
      assetCount: 2,
      newestAssets: [{id: 'a1'}, {id: 'a2'}],
    });
  });

  it('has no count while the source is incomplete', () => {
    expect(buildCell({assets, isComplete: false}, JUNE).assetCount).toBeNull();
  });

  it('reads only 4 assets of a period that has 5,000', () => {
    const readIndices = new Set();
    const observedAssets = new Proxy(Array(5_000).fill(assets[1]), {
      get: (target, key) => {
        if (/^\d+$/.test(String(key))) {
          readIndices.add(key);
        }
        return target[key];
      },
    });
    getDaySections(observedAssets);
    readIndices.clear();

    buildCell({assets: observedAssets, isComplete: true}, JUNE);

    expect(readIndices.size).toBe(4);
  });
});

describe('buildMonthCells', () => {
  it('counts each of the 12 months', () => {
    const assets = createAssetsOn(
      '2026-01-01',
      '2025-12-31',
      '2025-01-09',
      '2025-01-01',
    );

    const cells = buildMonthCells({assets, isComplete: true}, JUNE_1);

    expect(cells.map(cell => cell.assetCount)).toEqual([
      2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });
});

describe('buildYearCells', () => {
  it('lists the years that have assets, newest first', () => {
    const assets = createAssetsOn(
      '2076-01-05',
      '2025-12-31',
      '2025-01-01',
      '1962-07-04',
    );

    expect(buildYearCells({assets, isComplete: true})).toMatchObject([
      {firstDayKey: parseDayKey('2076-01-01'), assetCount: 1},
      {firstDayKey: parseDayKey('2025-01-01'), assetCount: 2},
      {firstDayKey: parseDayKey('1962-01-01'), assetCount: 1},
    ]);
  });
});

describe('a day cell', () => {
  it.each([
    [
      'America/Los_Angeles',
      '2023-11-23',
      ['2023-11-24T00:09Z', '2023-11-23T23:52Z'],
    ],
    ['Europe/London', '2025-10-26', ['2025-10-26T23:30Z', '2025-10-25T23:30Z']],
    ['Asia/Shanghai', '2025-01-01', ['2025-01-01T15:30Z', '2024-12-31T16:30Z']],
  ])('in %s holds both assets of the local day %s', (timeZone, day, dates) => {
    setTimeZone(timeZone);
    const assets = dates.map(date => createAsset({date}));

    const cell = buildCell(
      {assets, isComplete: true},
      getPeriod(parseDayKey(day), 'day'),
    );

    expect(cell.assetCount).toBe(2);
  });
});
