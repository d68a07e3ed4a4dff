import {getAlbumGridLayout} from '@/domain/albumGridLayout';

describe('getAlbumGridLayout', () => {
  it.each([
    [288, 1, 2],
    [788, 1, 4],
    [1_334, 1, 5],
    [358, 1.5, 2],
    [358, 2, 1],
    [788, 2, 3],
  ])(
    'divides gridWidth=%d at fontScale=%d into %d columns',
    (gridWidth, fontScale, expectedCount) => {
      expect(getAlbumGridLayout(gridWidth, fontScale).columnCount).toBe(
        expectedCount,
      );
    },
  );

  it('fills the width with square covers', () => {
    expect(getAlbumGridLayout(358, 1).coverSize).toEqual({
      width: 173,
      height: 173,
    });
  });

  it('halves the height of a cover that large text widens', () => {
    expect(getAlbumGridLayout(358, 2).coverSize).toEqual({
      width: 358,
      height: 179,
    });
  });
});
