import {formatNarrowCellCount} from '@/utils/calendarLabels';

describe('formatNarrowCellCount', () => {
  it.each([
    [999, '999'],
    [1_000, '1k'],
    [5_999, '5k'],
  ])('formats %i as %s', (count, expectedLabel) => {
    expect(formatNarrowCellCount(count, 'en-US')).toBe(expectedLabel);
  });
});
