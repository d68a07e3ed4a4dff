import {createAsset} from '@/test/support/createAsset';
import {
  formatCompactCount,
  formatCoordinate,
  formatDateRange,
} from '@/utils/mapLabels';

describe('map labels', () => {
  it.each([
    [999, '999'],
    [1_000, '1k'],
    [1_299, '1.2k'],
    [12_900, '12k'],
    [999_999, '999k'],
    [1_500_000, '1.5M'],
  ])('abbreviates a count of %d as %s', (count, expected) => {
    expect(formatCompactCount(count, 'en-US')).toBe(expected);
  });

  it.each([
    [47.55762, 10.74979, '47.5576°\u00a0N, 10.7498°\u00a0E'],
    [-22.9519, -43.2105, '22.9519°\u00a0S, 43.2105°\u00a0W'],
    [47.558, 10.75, '47.5580°\u00a0N, 10.7500°\u00a0E'],
  ])('formats (%d, %d) as %s', (latitude, longitude, expected) => {
    expect(formatCoordinate({latitude, longitude}, 'en-US')).toBe(expected);
  });

  it.each([
    ['2026-06-26T08:00', 'June 26, 2026'],
    ['2026-06-01T08:00', 'June 2026'],
    ['2026-01-01T08:00', '2026'],
    ['2019-06-26T08:00', '2019 – 2026'],
  ])('labels the range from %s to June 26, 2026 as %s', (date, expected) => {
    const assets = [
      createAsset({date: '2026-06-26T20:00'}),
      createAsset({date}),
    ];

    expect(formatDateRange(assets, 'en-US')).toBe(expected);
  });
});
