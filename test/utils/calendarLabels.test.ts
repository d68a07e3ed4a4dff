import {formatCompactCount} from '@/utils/calendarLabels';

describe('formatCompactCount', () => {
  it.each([
    [999, '999'],
    [1_000, '1K'],
    [5_999, '5K'],
  ])('formats %i as %s', (count, expectedLabel) => {
    expect(formatCompactCount(count, 'en-US')).toBe(expectedLabel);
  });
});
