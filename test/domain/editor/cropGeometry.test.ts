import fc from 'fast-check';

import {
  dragCropRect,
  findCropHandle,
  getPixelRect,
} from '@/domain/editor/cropGeometry';
import {
  applyDrag,
  dragArbitrary,
  editArbitrary,
  PROPERTY_OPTIONS,
  sizeArbitrary,
} from '@/test/support/editArbitraries';

const RECT = {x: 200, y: 100, width: 600, height: 400};
const FREE = {bounds: {width: 1200, height: 800}, isAspectLocked: false};
const LOCKED = {...FREE, isAspectLocked: true};
const EPSILON = 1e-6;

describe('dragCropRect', () => {
  it('moves the two edges of a dragged corner', () => {
    const rect = dragCropRect(RECT, {x: -1, y: 1}, {x: 50, y: 30}, FREE);

    expect(rect).toEqual({x: 250, y: 100, width: 550, height: 430});
  });

  it('stops a moved rectangle at the bounds', () => {
    const rect = dragCropRect(RECT, {x: 0, y: 0}, {x: 900, y: -900}, FREE);

    expect(rect).toEqual({x: 600, y: 0, width: 600, height: 400});
  });

  it('stops an edge before it crosses the opposite one', () => {
    const rect = dragCropRect(RECT, {x: -1, y: 0}, {x: 900, y: 0}, FREE);

    expect(rect).toEqual({x: 680, y: 100, width: 120, height: 400});
  });

  it('centers the other axis when an edge is dragged with a locked aspect', () => {
    const rect = dragCropRect(RECT, {x: 1, y: 0}, {x: -300, y: 0}, LOCKED);

    expect(rect).toEqual({x: 200, y: 200, width: 300, height: 200});
  });

  it('keeps a locked aspect ratio in any drag', () => {
    fc.assert(
      fc.property(editArbitrary, dragArbitrary, (edit, drag) => {
        const {cropRect} = applyDrag({...edit, aspectPreset: 'original'}, drag);

        expect(cropRect.width / edit.cropRect.width).toBeCloseTo(
          cropRect.height / edit.cropRect.height,
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the opposite corner fixed in any corner drag', () => {
    fc.assert(
      fc.property(editArbitrary, dragArbitrary, (edit, {translation}) => {
        const {x, y, height} = edit.cropRect;

        const {cropRect} = applyDrag(edit, {
          handle: {x: 1, y: -1},
          translation,
        });

        expect(cropRect.x).toBeCloseTo(x, 6);
        expect(cropRect.y + cropRect.height).toBeCloseTo(y + height, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays inside the image in any drag', () => {
    fc.assert(
      fc.property(editArbitrary, dragArbitrary, (edit, drag) => {
        const {x, y, width, height} = applyDrag(edit, drag).cropRect;

        expect(Math.min(x, y)).toBeGreaterThan(-EPSILON);
        expect(Math.min(width, height)).toBeGreaterThan(0);
        expect(x + width).toBeLessThan(edit.sourceSize.width + EPSILON);
        expect(y + height).toBeLessThan(edit.sourceSize.height + EPSILON);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findCropHandle', () => {
  it.each([
    ['a corner from outside', {x: 180, y: 85}, {x: -1, y: -1}],
    ['a corner from inside', {x: 790, y: 480}, {x: 1, y: 1}],
    ['an edge', {x: 400, y: 510}, {x: 0, y: 1}],
    ['the interior', {x: 400, y: 300}, {x: 0, y: 0}],
    ['nothing beyond the hit radius', {x: 170, y: 300}, null],
  ])('finds %s', (_description, point, expectedHandle) => {
    expect(findCropHandle(RECT, point, 25)).toEqual(expectedHandle);
  });

  it('finds the interior of a rectangle smaller than the hit radius', () => {
    expect(findCropHandle(RECT, {x: 500, y: 300}, 900)).toEqual({x: 0, y: 0});
  });
});

describe('getPixelRect', () => {
  it('scales to a source that was decoded at a lower resolution', () => {
    const rect = getPixelRect(RECT, FREE.bounds, {width: 300, height: 200});

    expect(rect).toEqual({x: 50, y: 25, width: 150, height: 100});
  });

  it('gives whole pixels inside the image for any edit and decoded size', () => {
    fc.assert(
      fc.property(editArbitrary, sizeArbitrary, (edit, decodedSize) => {
        const rect = getPixelRect(edit.cropRect, edit.sourceSize, decodedSize);

        expect(Object.values(rect).every(Number.isInteger)).toBe(true);
        expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
        expect(Math.min(rect.width, rect.height)).toBeGreaterThanOrEqual(1);
        expect(rect.x + rect.width).toBeLessThanOrEqual(decodedSize.width);
        expect(rect.y + rect.height).toBeLessThanOrEqual(decodedSize.height);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
