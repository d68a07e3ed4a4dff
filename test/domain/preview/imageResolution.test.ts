import {fitSize} from '@/domain/geometry';
import {
  getDetailLayoutScale,
  getThumbnailLayoutScale,
} from '@/domain/preview/imageResolution';

const PIXEL_RATIO = 3;

function getRequestedPixels({width, height}, layoutScale) {
  return [width, height].map(length =>
    Math.round(length * layoutScale * PIXEL_RATIO),
  );
}

it('requests a thumbnail small enough to exist offline', () => {
  const contentSize = {width: 390, height: 780};

  const layoutScale = getThumbnailLayoutScale(contentSize, PIXEL_RATIO);

  expect(getRequestedPixels(contentSize, layoutScale)).toEqual([125, 250]);
});

it.each([
  ['every pixel of a 12 MP photo', 4_032, 3_024, [4_032, 3_024]],
  ['20 MP of a 48 MP photo', 8_064, 6_048, [5_164, 3_873]],
  ['a texture-sized panorama', 16_000, 3_600, [8_192, 1_843]],
  ['20 MP if the size is unknown', 0, 0, [3_040, 6_579]],
])(
  'requests %s after zooming',
  (_description, width, height, expectedPixels) => {
    const contentSize = fitSize({width, height}, {width: 390, height: 844});

    const layoutScale = getDetailLayoutScale(
      {width, height},
      contentSize,
      PIXEL_RATIO,
    );

    expect(getRequestedPixels(contentSize, layoutScale)).toEqual(
      expectedPixels,
    );
  },
);
