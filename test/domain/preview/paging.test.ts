import {getDragMode, getMountedPages} from '@/domain/preview/paging';
import {createAsset} from '@/test/support/createAsset';

describe('getDragMode', () => {
  const layout = {
    viewportSize: {width: 400, height: 800},
    contentSize: {width: 400, height: 300},
  };
  const leftEdgeZoom = {x: 200, y: 0, scale: 2};

  it.each([
    ['sideways without zoom', {x: -9, y: 3}, {x: 0, y: 0, scale: 1}, 'page'],
    ['down without zoom', {x: 3, y: 9}, {x: 0, y: 0, scale: 1}, 'vertical'],
    ['into zoomed content', {x: -9, y: 0}, leftEdgeZoom, 'pan'],
    ['past the edge of zoomed content', {x: 9, y: 0}, leftEdgeZoom, 'page'],
    ['down on zoomed content', {x: 1, y: 9}, leftEdgeZoom, 'pan'],
  ])('classifies a drag %s', (_description, movement, zoom, expectedMode) => {
    expect(getDragMode(movement, zoom, layout)).toBe(expectedMode);
  });
});

describe('getMountedPages', () => {
  const assets = [...'ABCDEF'].map(id => createAsset({id}));

  function describePages(assetIndex, displayedAsset) {
    return getMountedPages(assets, assetIndex, displayedAsset).map(
      page => `${page.asset.id}@${page.pageIndex}`,
    );
  }

  it('mounts only the current page until it has an image', () => {
    expect(describePages(2, null)).toEqual(['C@2']);
  });

  it('mounts the current page and its two neighbors', () => {
    expect(describePages(2, assets[2])).toEqual(['B@1', 'C@2', 'D@3']);
  });

  it('mounts no page before the first', () => {
    expect(describePages(0, assets[0])).toEqual(['A@0', 'B@1']);
  });

  it('mounts no page after the last', () => {
    expect(describePages(5, assets[4])).toEqual(['E@4', 'F@5']);
  });

  it('keeps the last image behind the current page after a jump', () => {
    expect(describePages(4, assets[0])).toEqual(['A@4', 'E@4']);
  });
});
