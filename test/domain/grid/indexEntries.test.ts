import {buildDaySections} from '@/domain/daySections';
import {
  findAdjacentSectionIndex,
  listIndexEntries,
} from '@/domain/grid/indexEntries';
import {createGridAssets} from '@/test/support/createGridAssets';

const SECTIONS = buildDaySections(
  createGridAssets({
    '2026-06-30': 1,
    '2026-06-01': 1,
    '2026-01-01': 1,
    '2025-12-31': 1,
    '1965-03-04': 1,
  }),
);

describe('listIndexEntries', () => {
  it('lists only the years that have assets', () => {
    const entries = listIndexEntries(
      SECTIONS,
      {startIndex: 0, endIndex: 5},
      'year',
    );

    expect(entries).toEqual([
      {startIndex: 0, endIndex: 3},
      {startIndex: 3, endIndex: 4},
      {startIndex: 4, endIndex: 5},
    ]);
  });

  it('lists the months of one year', () => {
    const entries = listIndexEntries(
      SECTIONS,
      {startIndex: 0, endIndex: 3},
      'month',
    );

    expect(entries).toEqual([
      {startIndex: 0, endIndex: 2},
      {startIndex: 2, endIndex: 3},
    ]);
  });
});

describe('findAdjacentSectionIndex', () => {
  it('skips months without assets', () => {
    expect(findAdjacentSectionIndex(SECTIONS, 0, 'month', 'older')).toBe(2);
  });

  it('lands on the first section of a newer period', () => {
    expect(findAdjacentSectionIndex(SECTIONS, 3, 'year', 'newer')).toBe(0);
  });

  it('is null before the newest period', () => {
    expect(findAdjacentSectionIndex(SECTIONS, 1, 'month', 'newer')).toBeNull();
  });

  it('is null after the oldest period', () => {
    expect(findAdjacentSectionIndex(SECTIONS, 4, 'day', 'older')).toBeNull();
  });
});
