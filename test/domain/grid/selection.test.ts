import {
  getAutoScrollVelocity,
  getDragSelection,
  pruneSelection,
} from '@/domain/grid/selection';
import {createGridAssets} from '@/test/support/createGridAssets';

const ASSETS = createGridAssets({'2026-06-28': 6});

describe('getDragSelection', () => {
  it('adds the range to the earlier selection', () => {
    const selectedIds = getDragSelection(new Set(['a5']), ASSETS, 1, 3);

    expect(selectedIds).toEqual(new Set(['a1', 'a2', 'a3', 'a5']));
  });

  it('selects backwards from the origin', () => {
    const selectedIds = getDragSelection(new Set(), ASSETS, 2, 1);

    expect(selectedIds).toEqual(new Set(['a1', 'a2']));
  });

  it('deselects when it starts on a selected asset', () => {
    const initialIds = new Set(['a0', 'a1', 'a4']);

    expect(getDragSelection(initialIds, ASSETS, 0, 2)).toEqual(new Set(['a4']));
  });
});

describe('pruneSelection', () => {
  it('drops the ids that are not among the assets', () => {
    const selectedIds = pruneSelection(
      new Set(['a0', 'a1']),
      ASSETS.slice(1),
      () => false,
    );

    expect(selectedIds).toEqual(new Set(['a1']));
  });

  it('keeps the id of an asset that is still loading', () => {
    const selectedIds = pruneSelection(
      new Set(['a0', 'a1']),
      [],
      assetId => assetId === 'a0',
    );

    expect(selectedIds).toEqual(new Set(['a0']));
  });

  it('returns the same set when nothing is dropped', () => {
    const selectedIds = new Set(['a0']);

    expect(pruneSelection(selectedIds, ASSETS, () => false)).toBe(selectedIds);
  });
});

describe('getAutoScrollVelocity', () => {
  it.each([
    ['is 0 away from the edges', 300, 0],
    ['is negative near the top', 40, -0.6],
    ['is positive near the bottom', 560, 0.6],
    ['stops growing beyond the edge', 900, 1.2],
  ])('%s', (_name, y, expectedVelocity) => {
    expect(getAutoScrollVelocity(y, 600)).toBeCloseTo(expectedVelocity);
  });

  it('keeps an area without scrolling in a short viewport', () => {
    expect(getAutoScrollVelocity(50, 140)).toBe(0);
  });
});
