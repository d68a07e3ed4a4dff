import fc from 'fast-check';

import {
  buildGridLayout,
  findAssetIndexInRow,
  findNearestCell,
  getCellSize,
  getRowAssets,
  hasSameRowHeights,
} from '@/domain/grid/gridLayout';
import {createGridAssets} from '@/test/support/createGridAssets';

const ASSETS = createGridAssets({'2026-06-28': 4, '2026-06-26': 3});

function createLayout(assets, dimensions) {
  return buildGridLayout(assets, {
    columnCount: 3,
    cellSize: {width: 98, height: 98},
    headerHeight: 44,
    ...dimensions,
  });
}

describe('getCellSize', () => {
  it('fills the width and rounds only the height', () => {
    expect(getCellSize(341, 4)).toEqual({width: 83.75, height: 84});
  });
});

describe('getRowAssets', () => {
  it('ends the last row of a day before the next day', () => {
    expect(getRowAssets(createLayout(ASSETS), 3)).toEqual([ASSETS[3]]);
  });
});

describe('findAssetIndexInRow', () => {
  it('gives the last asset for the empty part of a row', () => {
    expect(findAssetIndexInRow(createLayout(ASSETS), 3, 250)).toBe(3);
  });

  it('gives the first asset of the day for a header', () => {
    const layout = createLayout(ASSETS);

    expect(findAssetIndexInRow(layout, layout.sections[1], 250)).toBe(4);
  });
});

describe('findNearestCell', () => {
  it('gives each asset a cell that contains it, at any column count', () => {
    const assetCount = fc.integer({min: 1, max: 25});
    const assetCountsByDate = fc.record({
      '2026-06-28': assetCount,
      '2026-06-26': assetCount,
    });
    const property = fc.property(
      assetCountsByDate,
      fc.integer({min: 2, max: 10}),
      (counts, columnCount) => {
        const layout = createLayout(createGridAssets(counts), {columnCount});
        return layout.assets.every((asset, assetIndex) => {
          const {rowIndex, x} = findNearestCell(layout, asset);
          const row = layout.rows[rowIndex];
          return findAssetIndexInRow(layout, row, x) === assetIndex;
        });
      },
    );

    fc.assert(property, {seed: 1});
  });

  it('falls back to the next older asset', () => {
    const layout = createLayout(ASSETS.filter(asset => asset.id !== 'a3'));

    expect(findNearestCell(layout, ASSETS[3])).toEqual({
      rowIndex: 3,
      x: 0,
    });
  });

  it('falls back to the oldest asset if none is older', () => {
    const layout = createLayout(ASSETS.slice(0, 2));

    expect(findNearestCell(layout, ASSETS[6])).toEqual({
      rowIndex: 1,
      x: 100,
    });
  });
});

describe('hasSameRowHeights', () => {
  it('is true when older assets are appended', () => {
    const firstPage = createLayout(ASSETS.slice(0, 2));

    expect(hasSameRowHeights(firstPage, createLayout(ASSETS))).toBe(true);
  });

  it('is false when a header moves to another row', () => {
    const nextLayout = createLayout(ASSETS.slice(1));

    expect(hasSameRowHeights(createLayout(ASSETS), nextLayout)).toBe(false);
  });

  it('is false when the cell height changes', () => {
    const nextLayout = createLayout(ASSETS, {
      cellSize: {width: 200, height: 200},
    });

    expect(hasSameRowHeights(createLayout(ASSETS), nextLayout)).toBe(false);
  });

  it('is false when the header height changes', () => {
    const nextLayout = createLayout(ASSETS, {headerHeight: 58});

    expect(hasSameRowHeights(createLayout(ASSETS), nextLayout)).toBe(false);
  });
});
