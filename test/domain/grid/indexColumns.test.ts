import {range} from 'es-toolkit/math';
import fc from 'fast-check';

import {createDayKey} from '@/domain/dayKey';
import {
  buildIndexColumns,
  findSectionIndexAt,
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

describe('buildIndexColumns', () => {
  it('lists the months and days around the active section', () => {
    const leapDayKey = createDayKey({year: 2024, month: 2, day: 29});
    const sectionIndex = TWENTY_YEARS.findIndex(
      ({dayKey}) => dayKey === leapDayKey,
    );

    const {year, month, day} = buildIndexColumns(
      TWENTY_YEARS,
      sectionIndex,
      600,
    );

    expect([year, month, day].map(({entries}) => entries.length)).toEqual([
      20, 12, 29,
    ]);
  });

  it('keeps the months of the last year above the bottom edge', () => {
    const {month} = buildIndexColumns(TWENTY_YEARS, 7_300, 600);

    expect(month.top + 12 * month.slotHeight).toBe(588);
  });
});

describe('findSectionIndexAt', () => {
  it('reaches any day of twenty years in three touches, at any height', () => {
    const property = fc.property(
      fc.nat(TWENTY_YEARS.length - 1),
      fc.integer({min: 150, max: 1_200}),
      (targetIndex, height) => {
        let sectionIndex = 0;
        for (const level of ['year', 'month', 'day']) {
          const columns = buildIndexColumns(TWENTY_YEARS, sectionIndex, height);
          const column = columns[level];
          const entryIndex = column.entries.findIndex(
            entry => targetIndex < entry.endIndex,
          );
          sectionIndex = findSectionIndexAt(columns, {
            x: column.left + 20,
            y: column.top + getLabelOffset(column, entryIndex),
          });
        }
        return sectionIndex === targetIndex;
      },
    );

    fc.assert(property, {seed: 1});
  });

  it('passes through the days of a year along its track', () => {
    const columns = buildIndexColumns(createDailySections(2026), 0, 644);

    expect(findSectionIndexAt(columns, {x: 20, y: 344})).toBe(182);
  });

  it('stays on the newest day above the top edge', () => {
    const columns = buildIndexColumns(TWENTY_YEARS, 4_000, 600);

    expect(findSectionIndexAt(columns, {x: 20, y: -80})).toBe(0);
  });
});

describe('isLabelVisible', () => {
  function listVisibleYearIndices(sectionIndex, height) {
    const {year} = buildIndexColumns(TWENTY_YEARS, sectionIndex, height);
    return range(20).filter(entryIndex => isLabelVisible(year, entryIndex));
  }

  it('shows all twenty years in a tall column', () => {
    expect(listVisibleYearIndices(0, 600)).toHaveLength(20);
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
