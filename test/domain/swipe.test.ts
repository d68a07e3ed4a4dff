import {getSwipeSign} from '@/domain/swipe';

describe('getSwipeSign', () => {
  it.each([
    ['completes a long, slow drag', -150, 0, -1],
    ['completes a short fling', 20, 900, 1],
    ['cancels a short, slow drag', 60, 50, 0],
    ['cancels a long drag that is flung back', 200, -900, 0],
  ])('%s', (_description, translation, velocity, expectedSign) => {
    expect(getSwipeSign(translation, velocity, 100)).toBe(expectedSign);
  });
});
