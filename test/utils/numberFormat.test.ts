import {formatCount, formatDuration} from '@/utils/numberFormat';

it.each([
  [0, 'en-US', '0 items'],
  [1, 'en-US', '1 item'],
  [1204, 'en-US', '1,204 items'],
  [1204, 'de-DE', '1.204 items'],
])('formats count=%p in %s as %p', (count, locale, expectedLabel) => {
  expect(formatCount(count, 'item', locale)).toBe(expectedLabel);
});

it.each([
  [24_000, '0:24'],
  [59_600, '1:00'],
  [3_723_000, '1:02:03'],
])('formats durationMs=%p as %p', (durationMs, expectedLabel) => {
  expect(formatDuration(durationMs)).toBe(expectedLabel);
});
