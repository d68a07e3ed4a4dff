import fc from 'fast-check';

import {fitSize} from '@/domain/geometry';
import {
  clampZoom,
  getDoubleTapZoom,
  getMaxScale,
  IDENTITY_ZOOM,
  scaleZoom,
} from '@/domain/preview/zoom';

const PROPERTY_OPTIONS = {seed: 20260626, numRuns: 500};
const TOLERANCE = 1e-6;
const PHONE_SIZE = {width: 390, height: 844};

function createLayout(pixelSize, viewportSize = PHONE_SIZE) {
  return {viewportSize, contentSize: fitSize(pixelSize, viewportSize)};
}

/** The content's edges in viewport coordinates. */
function getEdges(zoom, {contentSize, viewportSize}) {
  const width = contentSize.width * zoom.scale;
  const height = contentSize.height * zoom.scale;
  const left = (viewportSize.width - width) / 2 + zoom.x;
  const top = (viewportSize.height - height) / 2 + zoom.y;
  return {left, top, right: left + width, bottom: top + height, width, height};
}

/** Content either covers an axis of the viewport or is centered on it. */
function isAxisInBounds(start, end, viewportLength) {
  const isCovering = start <= TOLERANCE && end >= viewportLength - TOLERANCE;
  return isCovering || Math.abs(start + end - viewportLength) <= TOLERANCE;
}

function isInBounds(zoom, layout) {
  const {left, top, right, bottom} = getEdges(zoom, layout);
  return (
    isAxisInBounds(left, right, layout.viewportSize.width) &&
    isAxisInBounds(top, bottom, layout.viewportSize.height)
  );
}

function createSizeArbitrary(min, max) {
  return fc.record({
    width: fc.integer({min, max}),
    height: fc.integer({min, max}),
  });
}

function createNumberArbitrary(min, max) {
  return fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);
}

const layoutArbitrary = fc
  .tuple(createSizeArbitrary(0, 20_000), createSizeArbitrary(200, 1400))
  .map(([pixelSize, viewportSize]) => createLayout(pixelSize, viewportSize));
const zoomArbitrary = fc.record({
  x: createNumberArbitrary(-20_000, 20_000),
  y: createNumberArbitrary(-20_000, 20_000),
  scale: createNumberArbitrary(0.5, 50),
});
const pointArbitrary = fc.record({
  x: createNumberArbitrary(0, 1400),
  y: createNumberArbitrary(0, 1400),
});

describe('clampZoom', () => {
  it('leaves no gap at an edge that the content can cover', () => {
    fc.assert(
      fc.property(zoomArbitrary, layoutArbitrary, (zoom, layout) =>
        isInBounds(clampZoom(zoom, layout), layout),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the scale between 1 and the maximum', () => {
    fc.assert(
      fc.property(zoomArbitrary, layoutArbitrary, (zoom, layout) => {
        const {scale} = clampZoom(zoom, layout);
        return scale >= 1 && scale <= getMaxScale(layout);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not move a zoom that is in bounds', () => {
    const zoom = {x: 120, y: -40, scale: 4};

    expect(clampZoom(zoom, createLayout({width: 1200, height: 800}))).toEqual(
      zoom,
    );
  });

  it('pans a 16000×3600 panorama at 2× to both ends and no further', () => {
    const layout = createLayout({width: 16_000, height: 3_600});

    const startZoom = clampZoom({x: 9_999, y: 0, scale: 2}, layout);
    const endZoom = clampZoom({x: -9_999, y: 0, scale: 2}, layout);

    expect(getEdges(startZoom, layout).left).toBeCloseTo(0);
    expect(getEdges(endZoom, layout).right).toBeCloseTo(390);
  });

  it('pans a 1080×12000 screenshot at 2× to both ends and no further', () => {
    const layout = createLayout({width: 1_080, height: 12_000});

    const startZoom = clampZoom({x: 0, y: 9_999, scale: 2}, layout);
    const endZoom = clampZoom({x: 0, y: -9_999, scale: 2}, layout);

    expect(getEdges(startZoom, layout).top).toBeCloseTo(0);
    expect(getEdges(endZoom, layout).bottom).toBeCloseTo(844);
  });
});

describe('scaleZoom', () => {
  it('keeps the same content under the focal point', () => {
    fc.assert(
      fc.property(
        zoomArbitrary,
        createNumberArbitrary(0.25, 4),
        pointArbitrary,
        layoutArbitrary,
        (zoom, scaleFactor, {x, y}, layout) => {
          const before = getEdges(zoom, layout);

          const after = getEdges(
            scaleZoom(zoom, scaleFactor, {x, y}, layout),
            layout,
          );

          expect((x - after.left) / after.width).toBeCloseTo(
            (x - before.left) / before.width,
            5,
          );
          expect((y - after.top) / after.height).toBeCloseTo(
            (y - before.top) / before.height,
            5,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('stops at the maximum scale', () => {
    const layout = createLayout({width: 3_000, height: 4_000});

    expect(scaleZoom(IDENTITY_ZOOM, 100, {x: 0, y: 0}, layout).scale).toBe(6);
  });
});

describe('getDoubleTapZoom', () => {
  it('fills the viewport wherever the tap lands', () => {
    fc.assert(
      fc.property(pointArbitrary, layoutArbitrary, (point, layout) => {
        const {left, top, right, bottom} = getEdges(
          getDoubleTapZoom(IDENTITY_ZOOM, point, layout),
          layout,
        );
        const {width, height} = layout.viewportSize;
        return Math.max(left, top, width - right, height - bottom) <= TOLERANCE;
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('zooms out when zoomed in', () => {
    const layout = createLayout({width: 1200, height: 800});

    const zoom = getDoubleTapZoom(
      {x: 30, y: 0, scale: 1.5},
      {x: 9, y: 9},
      layout,
    );

    expect(zoom).toEqual({x: 0, y: 0, scale: 1});
  });
});
