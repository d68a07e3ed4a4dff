import {range} from 'es-toolkit/math';
import fc from 'fast-check';

import {createDayKey} from '@/domain/dayKey';
import {getGridMetrics} from '@/domain/grid/gridMetrics';
import {
  buildIndexColumns,
  findSectionIndexAt,
  getCalloutFrame,
  getLabelOffset,
  isLabelVisible,
} from '@/domain/grid/indexColumns';

/** One section for every day, from the end of 2026 back to `firstYear`. */
function createDailySections(firstYear) {
  const lastDayKey = createDayKey({year: 2026, month: 12, day: 31});
  const firstDayKey = createDayKey({year: firstYear, month: 1, day: 1});
  return range(lastDayKey - firstDayKey + 1).map(index => ({
    dayKey: lastDayKey - index,
    startIndex: index,
    endIndex: index + 1,
  }));
}

const TWENTY_YEARS = createDailySections(2007);
const METRICS = getGridMetrics(1);

function buildColumns(sectionIndex, height, metrics = METRICS) {
  return buildIndexColumns(TWENTY_YEARS, sectionIndex, height, metrics);
}

describe('buildIndexColumns', () => {
  it('lists the months and days around the active section', () => {
    const leapDayKey = createDayKey({year: 2024, month: 2, day: 29});
    const sectionIndex = TWENTY_YEARS.findIndex(
      ({dayKey}) => dayKey === leapDayKey,
    );

    const {year, month, day} = buildColumns(sectionIndex, 600);

    expect([year, month, day].map(({entries}) => entries.length)).toEqual([
      20, 12, 29,
    ]);
  });

  it('keeps the months of the last year above the bottom edge', () => {
    const {month} = buildColumns(7_300, 600);

    expect(month.frame.y + month.frame.height).toBe(588);
  });

  it('keeps the months of the first year below the sticky day header', () => {
    expect(buildColumns(0, 600).month.frame.y).toBe(44);
  });

  it('keeps a label that is taller than its slot below the top edge', () => {
    const {year} = buildColumns(0, 140);

    expect(getLabelOffset(year, 0)).toBeCloseTo(11, 0);
  });

  it('widens the columns for 200% text', () => {
    const {day} = buildColumns(0, 600, getGridMetrics(2));

    expect(day.frame).toMatchObject({x: 138, width: 72});
  });
});

describe('getCalloutFrame', () => {
  it.each([
    ['below the sticky day header', 0, 44],
    ['above the bottom edge', 7_300, 556],
  ])('stays %s', (_name, sectionIndex, expectedTop) => {
    const {year} = buildColumns(sectionIndex, 600);

    expect(getCalloutFrame(year, 600, METRICS).top).toBe(expectedTop);
  });
});

describe('findSectionIndexAt', () => {
  it('reaches any day of twenty years in three touches, at any height and text size', () => {
    const property = fc.property(
      fc.nat(TWENTY_YEARS.length - 1),
      fc.integer({min: 0, max: 1_200}),
      fc.constantFrom(1, 1.35, 2).map(getGridMetrics),
      (targetIndex, height, metrics) => {
        let sectionIndex = 0;
        for (const level of ['year', 'month', 'day']) {
          const columns = buildColumns(sectionIndex, height, metrics);
          const column = columns[level];
          const entryIndex = column.entries.findIndex(
            entry => targetIndex < entry.endIndex,
          );
          sectionIndex = findSectionIndexAt(columns, {
            x: column.frame.x + 20,
            y: column.frame.y + getLabelOffset(column, entryIndex),
          });
        }
        return sectionIndex === targetIndex;
      },
    );

    fc.assert(property, {seed: 1});
  });

  it('passes through the days of a year along its track', () => {
    const columns = buildIndexColumns(
      createDailySections(2026),
      0,
      644,
      METRICS,
    );

    expect(findSectionIndexAt(columns, {x: 20, y: 344})).toBe(182);
  });

  it('stays on the oldest day below the bottom edge', () => {
    const columns = buildIndexColumns(
      createDailySections(2026),
      0,
      644,
      METRICS,
    );

    expect(findSectionIndexAt(columns, {x: 20, y: 700})).toBe(364);
  });

  it('stays on the newest day above the top edge', () => {
    const columns = buildColumns(4_000, 600);

    expect(findSectionIndexAt(columns, {x: 20, y: -80})).toBe(0);
  });
});

describe('isLabelVisible', () => {
  function listVisibleYearIndices(sectionIndex, height, metrics = METRICS) {
    const {year} = buildColumns(sectionIndex, height, metrics);
    return range(20).filter(entryIndex =>
      isLabelVisible(year, entryIndex, metrics),
    );
  }

  it('shows all twenty years in a tall column', () => {
    expect(listVisibleYearIndices(0, 600)).toHaveLength(20);
  });

  it('shows half of the years with 200% text', () => {
    expect(listVisibleYearIndices(0, 500, getGridMetrics(2))).toHaveLength(10);
  });

  it('shows every third year in a short column', () => {
    expect(listVisibleYearIndices(0, 140)).toEqual([0, 3, 6, 9, 12, 15, 18]);
  });

  it('shows the active year instead of its neighbors', () => {
    const sectionIndexIn2019 = 7 * 366;

    expect(listVisibleYearIndices(sectionIndexIn2019, 140)).toEqual([
      0, 3, 7, 12, 15, 18,
    ]);
  });
});
