import {
  getDraggedGeometry,
  getOpeningGeometry,
} from '@/domain/preview/transition';

const WINDOW_FRAME = {x: 0, y: 0, width: 400, height: 800};

describe('getOpeningGeometry', () => {
  const thumbnailFrame = {x: 40, y: 300, width: 100, height: 100};
  const openGeometry = {frame: WINDOW_FRAME, contentScale: 1};
  const contentSize = {width: 400, height: 200};

  it('starts with the photo covering its thumbnail', () => {
    expect(
      getOpeningGeometry(thumbnailFrame, openGeometry, contentSize, 0),
    ).toEqual({frame: thumbnailFrame, contentScale: 0.5});
  });

  it('ends with the photo fitted to the window', () => {
    expect(
      getOpeningGeometry(thumbnailFrame, openGeometry, contentSize, 1),
    ).toEqual(openGeometry);
  });
});

describe('getDraggedGeometry', () => {
  it('shrinks about a center that follows a downward drag', () => {
    expect(getDraggedGeometry(WINDOW_FRAME, {x: 10, y: 360})).toEqual({
      frame: {x: 80, y: 500, width: 260, height: 520},
      contentScale: 0.65,
    });
  });

  it('keeps its size on an upward drag', () => {
    expect(getDraggedGeometry(WINDOW_FRAME, {x: 0, y: -90}).contentScale).toBe(
      1,
    );
  });
});
