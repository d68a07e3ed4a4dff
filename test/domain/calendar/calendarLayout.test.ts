import {
  getCardWidth,
  getDayPageLayout,
  getMonthColumnCount,
} from '@/domain/calendar/calendarLayout';

describe('getDayPageLayout', () => {
  it('puts On this day beside the grid on a wide landscape page', () => {
    expect(getDayPageLayout({width: 1180, height: 670})).toEqual({
      panelWidth: 400,
      sheetHeight: 0,
    });
  });

  it('puts On this day under the grid on a wide portrait page', () => {
    expect(getDayPageLayout({width: 820, height: 1030})).toEqual({
      panelWidth: 0,
      sheetHeight: 330,
    });
  });

  it('lowers the sheet on a short page to leave room for six weeks', () => {
    expect(getDayPageLayout({width: 320, height: 400}).sheetHeight).toBe(136);
  });
});

describe('getCardWidth', () => {
  it.each([
    [1, 358],
    [2, 175],
    [9, 132],
  ])('gives each of %i cards a width of %i', (cardCount, expectedWidth) => {
    expect(getCardWidth(cardCount, {width: 390, height: 240})).toBe(
      expectedWidth,
    );
  });
});

describe('getMonthColumnCount', () => {
  it.each([
    [320, 465, 3],
    [390, 608, 3],
    [820, 1030, 3],
    [1180, 670, 4],
    [750, 264, 6],
  ])('gives a page of %i by %i %i columns', (width, height, expectedCount) => {
    expect(getMonthColumnCount({width, height})).toBe(expectedCount);
  });
});
