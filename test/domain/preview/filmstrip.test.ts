import {
  CELL_STRIDE,
  getCellIndexAt,
  getCellLayout,
} from '@/domain/preview/filmstrip';

function getCellEdges(assetIndex, stripOffset) {
  const {left, width} = getCellLayout(assetIndex, stripOffset);
  const center = (assetIndex - stripOffset) * CELL_STRIDE + left;
  return {start: center - width / 2, end: center + width / 2};
}

it('draws the current cell as a bordered square', () => {
  expect(getCellLayout(60_000, 60_000)).toEqual({
    left: 0,
    width: 52,
    height: 52,
    borderWidth: 2,
  });
});

it.each([10, 10.25, 10.5, 10.9])(
  'overlaps no cells at offset %d',
  stripOffset => {
    const gaps = [8, 9, 10, 11, 12].map(
      index =>
        getCellEdges(index + 1, stripOffset).start -
        getCellEdges(index, stripOffset).end,
    );

    expect(Math.min(...gaps)).toBeCloseTo(2);
  },
);

it.each([7, 9, 10, 11, 14])(
  'finds cell %d at both of its edges',
  assetIndex => {
    const {start, end} = getCellEdges(assetIndex, 10);

    expect([getCellIndexAt(start, 10), getCellIndexAt(end, 10)]).toEqual([
      assetIndex,
      assetIndex,
    ]);
  },
);
