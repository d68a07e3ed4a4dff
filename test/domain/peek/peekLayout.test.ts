import fc from 'fast-check';

import {getPeekLayout} from '@/domain/peek/peekLayout';
import {createAsset} from '@/test/support/createAsset';

describe('getPeekLayout', () => {
  it('keeps the aspect ratio of a single asset', () => {
    const asset = createAsset({width: 3000, height: 4000});

    expect(getPeekLayout([asset], {width: 330, height: 600})).toEqual({
      width: 330,
      coverHeight: 440,
      thumbnailHeight: 0,
    });
  });

  it('gives an asset of unknown size a landscape cover', () => {
    const asset = createAsset({width: 0, height: 0});

    const layout = getPeekLayout([asset], {width: 300, height: 600});

    expect(layout.coverHeight).toBe(219);
  });

  it('fits maxSize for any assets', () => {
    const assetSize = fc.record({
      width: fc.nat(16_000),
      height: fc.nat(16_000),
    });
    const sideLength = fc.integer({min: 200, max: 1_400});

    fc.assert(
      fc.property(
        fc.array(assetSize.map(createAsset), {minLength: 1, maxLength: 4}),
        fc.record({width: sideLength, height: sideLength}),
        (assets, maxSize) => {
          const layout = getPeekLayout(assets, maxSize);

          expect(layout.width).toBeLessThanOrEqual(maxSize.width);
          expect(
            layout.coverHeight + layout.thumbnailHeight,
          ).toBeLessThanOrEqual(maxSize.height);
        },
      ),
      {seed: 1},
    );
  });
});
