import {findUnlockCorner} from '@/domain/lock/unlockCorner';

const WINDOW_SIZE = {width: 390, height: 844};
const INSETS = {top: 47, right: 10, bottom: 34, left: 0};

it.each([
  [0, 0, {x: 88, y: 135}],
  [292, 135, {x: 292, y: 135}],
  [88, 722, {x: 88, y: 722}],
  [390, 844, {x: 292, y: 722}],
])('maps x=%d, y=%d to the corner at %j', (x, y, expectedPoint) => {
  expect(findUnlockCorner({x, y}, WINDOW_SIZE, INSETS)).toEqual(expectedPoint);
});

it.each([
  [89, 0],
  [0, 136],
  [291, 844],
  [390, 721],
])('finds no corner at x=%d, y=%d', (x, y) => {
  expect(findUnlockCorner({x, y}, WINDOW_SIZE, INSETS)).toBeNull();
});
