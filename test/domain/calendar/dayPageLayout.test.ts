import {
  getDayCellSize,
  getDayPageLayout,
} from '@/domain/calendar/dayPageLayout';

describe('getDayPageLayout', () => {
  it('puts On this day beside the grid on a wide landscape page', () => {
    expect(getDayPageLayout({width: 1180, height: 670}, 1)).toMatchObject({
      gridSize: {width: 780, height: 670},
      panelWidth: 400,
    });
  });

  it('puts On this day under the grid on a wide portrait page', () => {
    expect(getDayPageLayout({width: 820, height: 1030}, 1)).toMatchObject({
      gridSize: {width: 820, height: 700},
      sheetHeight: 330,
    });
  });

  it('raises the sheet for large text', () => {
    expect(getDayPageLayout({width: 820, height: 1030}, 2).sheetHeight).toBe(
      380,
    );
  });

  it.each([
    {height: 400, fontScale: 1},
    {height: 600, fontScale: 2},
  ])(
    'collapses the sheet to its title at height $height and fontScale $fontScale',
    ({height, fontScale}) => {
      expect(getDayPageLayout({width: 390, height}, fontScale)).toMatchObject({
        sheetHeight: 80,
        isSheetTitleOnly: true,
      });
    },
  );
});

describe('getDayCellSize', () => {
  it.each([
    [320, 275, 1, 'regular'],
    [390, 360, 1.3, 'regular'],
    [390, 430, 1.35, 'narrow'],
    [420, 264, 1, 'regular'],
    [780, 670, 2, 'large'],
    [620, 670, 2, 'regular'],
  ])(
    'gives a grid of %i by %i at fontScale %d %s cells',
    (width, height, fontScale, expectedSize) => {
      expect(getDayCellSize({width, height}, fontScale)).toBe(expectedSize);
    },
  );
});
