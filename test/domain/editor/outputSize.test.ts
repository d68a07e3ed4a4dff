import fc from 'fast-check';

import {createImageEdit} from '@/domain/editor/imageEdit';
import {getOutputSize} from '@/domain/editor/outputSize';
import {editArbitrary, PROPERTY_OPTIONS} from '@/test/support/editArbitraries';

describe('getOutputSize', () => {
  it('keeps the resolution of a source of exactly 50 megapixels', () => {
    const edit = createImageEdit({width: 10_000, height: 5_000});

    expect(getOutputSize(edit)).toEqual({width: 10_000, height: 5_000});
  });

  it('scales a larger source down to 50 megapixels', () => {
    const edit = createImageEdit({width: 16_000, height: 3_600});

    expect(getOutputSize(edit)).toEqual({width: 14_907, height: 3_354});
  });

  it('never exceeds 50 megapixels', () => {
    fc.assert(
      fc.property(editArbitrary, edit => {
        const {width, height} = getOutputSize(edit);

        expect(width * height).toBeLessThanOrEqual(50_000_000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
