/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import {sortAssets} from '@/domain/assetOrder';
import {createDayKey} from '@/domain/dayKey';
import {buildDaySections, findAssetRange} from '@/domain/daySections';
import {createAsset} from '@/test/support/createAsset';
import {formatDateTime, formatDay} from '@/utils/dateFormat';

function createAssets(dates) {
  return sortAssets(
    dates.map((date, index) => createAsset({id: `a${index}`, date})),
  );
}

function describeSections(dates) {
  return buildDaySections(createAssets(dates)).map(section => [
    formatDay(section.dayKey, 'long', 'en-US'),
    section.endIndex - section.startIndex,
  ]);
}

describe('buildDaySections', () => {
  it('groups by the local day, not the UTC day', () => {
    setTimeZone('America/Los_Angeles');

    expect(
      describeSections(['2023-11-23T23:52Z', '2023-11-24T00:09Z']),
    ).toEqual([['November 23, 2023', 2]]);
  });

  it('agrees with the label of an asset', () => {
    setTimeZone('America/Los_Angeles');

    expect(formatDateTime(Date.parse('2023-11-24T00:09Z'), 'en-US')).toMatch(
      /^November 23, 2023, 4:09\sPM$/,
    );
  });

  it('keeps a 25-hour day in one section', () => {
    setTimeZone('Europe/London');

    expect(
      describeSections(['2025-10-25T23:30Z', '2025-10-26T23:30Z']),
    ).toEqual([['October 26, 2025', 2]]);
  });

  it('ends a day that has no midnight at its first hour', () => {
    setTimeZone('America/Sao_Paulo');

    expect(
      describeSections(['2018-11-04T01:10-02:00', '2018-11-03T23:50-03:00']),
    ).toEqual([
      ['November 4, 2018', 1],
      ['November 3, 2018', 1],
    ]);
  });

  it('starts a new year at local midnight', () => {
    setTimeZone('Asia/Shanghai');

    expect(
      describeSections([
        '2024-12-31T16:30Z',
        '2024-12-31T16:00Z',
        '2024-12-31T15:59:59.999Z',
      ]),
    ).toEqual([
      ['January 1, 2025', 2],
      ['December 31, 2024', 1],
    ]);
  });

  it('groups a scan from before 1970 on its day', () => {
    setTimeZone('America/New_York');

    expect(describeSections(['1954-08-02T01:00Z'])).toEqual([
      ['August 1, 1954', 1],
    ]);
  });

  it.each([
    ['Europe/London', '2025-03-30'],
    ['America/Sao_Paulo', '2018-02-18'],
    ['America/Havana', '2024-11-03'],
    ['Australia/Lord_Howe', '2024-10-06'],
    ['Pacific/Apia', '2011-12-30'],
  ])("matches Date's calendar in %s around %s", (timeZone, transitionDate) => {
    setTimeZone(timeZone);
    const timeArbitrary = fc
      .integer({min: -200, max: 200})
      .map(step => Date.parse(transitionDate) + step * 15 * 60_000);

    fc.assert(
      fc.property(
        fc.array(timeArbitrary, {maxLength: 60, size: 'max'}),
        times => {
          const expectedCounts = new Map();
          for (const {timeMs} of createAssets(times)) {
            const label = new Date(timeMs).toLocaleDateString('en-US', {
              dateStyle: 'long',
            });
            expectedCounts.set(label, (expectedCounts.get(label) ?? 0) + 1);
          }

          expect(describeSections(times)).toEqual([...expectedCounts]);
        },
      ),
      {seed: 1},
    );
  });
});

describe('findAssetRange', () => {
  function findMonthRange(month) {
    const sections = buildDaySections(
      createAssets([
        '2025-07-01T00:00',
        '2025-06-30T23:59',
        '2025-06-01T00:00',
        '2025-04-10T12:00',
      ]),
    );
    return findAssetRange(
      sections,
      createDayKey({year: 2025, month, day: 1}),
      createDayKey({year: 2025, month: month + 1, day: 0}),
    );
  }

  it('includes the first and the last day', () => {
    expect(findMonthRange(6)).toEqual({startIndex: 1, endIndex: 3});
  });

  it('is empty for a period without assets', () => {
    expect(findMonthRange(5)).toEqual({startIndex: 3, endIndex: 3});
  });
});
