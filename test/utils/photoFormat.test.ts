import {
  formatAperture,
  formatExposureTime,
  formatFileSize,
  formatFocalLength,
  formatMegapixels,
} from '@/utils/photoFormat';

it.each([
  [2.638671875, 'f/2.6'],
  [1.89, 'f/1.9'],
  [2, 'f/2'],
  [22, 'f/22'],
  [0.95, 'f/0.95'],
])('formats an f-number of %d as %s', (fNumber, expectedText) => {
  expect(formatAperture(fNumber, 'en-US')).toBe(expectedText);
});

it("uses the locale's decimal separator", () => {
  expect(formatAperture(2.8, 'de-DE')).toBe('f/2,8');
});

it.each([
  [0.00025, '1/4000 s'],
  [0.002028397566, '1/493 s'],
  [0.06666666667, '1/15 s'],
  [0.07433217189, '1/13 s'],
  [0.3, '0.3 s'],
  [0.3333, '1/3 s'],
  [0.5, '1/2 s'],
  [0.8, '0.8 s'],
  [1, '1 s'],
  [16, '16 s'],
])('formats an exposure time of %d as %s', (timeSec, expectedText) => {
  expect(formatExposureTime(timeSec, 'en-US')).toBe(expectedText);
});

it.each([
  [3.79, '3.8 mm'],
  [3.99, '4 mm'],
  [500, '500 mm'],
])('formats a focal length of %d as %s', (lengthMm, expectedText) => {
  expect(formatFocalLength(lengthMm, 'en-US')).toBe(expectedText);
});

it.each([
  [4032, 3024, '12 MP'],
  [640, 480, '0.3 MP'],
  [10, 10, null],
])('formats %d × %d pixels as %s', (width, height, expectedText) => {
  expect(formatMegapixels({width, height}, 'en-US')).toBe(expectedText);
});

it.each([
  [821, '821 B'],
  [338_025, '338 KB'],
  [999_700, '1 MB'],
  [1_499_892, '1.5 MB'],
  [3_250_000_000, '3.25 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes, 'en-US')).toBe(expectedText);
});
