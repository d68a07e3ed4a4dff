import {clampPinchScale, getPinchColumnCount} from '@/domain/grid/gridPinch';

describe('getPinchColumnCount', () => {
  it.each([
    ['halves the columns at twice the size', 6, 2, 3],
    ['doubles the columns at half the size', 3, 0.5, 6],
    ['ignores a very small pinch', 3, 1.05, 3],
    ['removes a column after a short pinch out', 3, 1.15, 2],
    ['adds a column after a short pinch in', 2, 0.88, 3],
    ['stops at 2 columns', 3, 9, 2],
    ['stops at 10 columns', 8, 0.1, 10],
  ])('%s', (_name, columnCount, scale, expectedCount) => {
    expect(getPinchColumnCount(columnCount, scale)).toBe(expectedCount);
  });
});

describe('clampPinchScale', () => {
  it('grows only slightly beyond the size of 2 columns', () => {
    expect(clampPinchScale(4, 9)).toBeCloseTo(2.24);
  });

  it('shrinks only slightly below the size of 10 columns', () => {
    expect(clampPinchScale(10, 0.1)).toBeCloseTo(0.89);
  });
});
