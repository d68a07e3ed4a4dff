import {
  getMaxTopIndex,
  getMonthGridLayout,
  getSheetCardWidth,
  getYearListLayout,
} from '@/domain/calendar/cardLayout';

describe('getSheetCardWidth', () => {
  it.each([
    [1, 358],
    [2, 175],
    [9, 132],
  ])('gives each of %i cards a width of %i', (cardCount, expectedWidth) => {
    expect(getSheetCardWidth(cardCount, {width: 390, height: 240})).toBe(
      expectedWidth,
    );
  });
});

describe('getMonthGridLayout', () => {
  it.each([
    [320, 465, 1, 3, 'compact'],
    [390, 608, 1, 3, 'small'],
    [820, 1030, 1, 3, 'medium'],
    [1180, 670, 1, 4, 'medium'],
    [750, 264, 1, 6, 'small'],
    [320, 370, 2, 1, 'small'],
    [390, 510, 2, 2, 'compact'],
  ])(
    'gives a page of %i by %i at fontScale %d %i columns of %s cards',
    (width, height, fontScale, columnCount, cardSize) => {
      expect(getMonthGridLayout({width, height}, fontScale)).toEqual({
        columnCount,
        cardSize,
      });
    },
  );
});

describe('getYearListLayout', () => {
  it('adds columns on a wide page', () => {
    expect(getYearListLayout({width: 1180, height: 670}, 1).columnCount).toBe(
      3,
    );
  });

  it('makes rows taller for large text', () => {
    expect(getYearListLayout({width: 390, height: 510}, 2).rowHeight).toBe(210);
  });
});

describe('getMaxTopIndex', () => {
  it.each([
    [1, 0],
    [9, 0],
    [10, 3],
  ])(
    'for %i cards in 3 by 3 visible ones is %i',
    (cardCount, expectedIndex) => {
      const layout = getYearListLayout({width: 1180, height: 670}, 1);

      expect(getMaxTopIndex(cardCount, layout)).toBe(expectedIndex);
    },
  );
});
