import fc from 'fast-check';

import {
  hasChanges,
  isCropChangedBy,
  reduceImageEdit,
} from '@/domain/editor/imageEdit';
import {getOutputSize} from '@/domain/editor/outputSize';
import {
  applyActions,
  editArbitrary,
  PROPERTY_OPTIONS,
} from '@/test/support/editArbitraries';

const SOURCE_SIZE = {width: 1200, height: 800};
const ROTATE = {type: 'rotate'};
const MOVE_UP = {type: 'moveCrop', direction: {x: 0, y: -1}};

function selectAspect(aspectPreset) {
  return {type: 'selectAspect', aspectPreset};
}

describe('aspect presets', () => {
  it('centers the largest crop that has the ratio', () => {
    const edit = applyActions(SOURCE_SIZE, selectAspect('square'));

    expect(edit.cropRect).toEqual({x: 200, y: 0, width: 800, height: 800});
  });

  it('centers the ratio on an existing crop', () => {
    const edit = applyActions(
      SOURCE_SIZE,
      {type: 'setCrop', cropRect: {x: 800, y: 300, width: 300, height: 200}},
      selectAspect('square'),
    );

    expect(edit.cropRect).toEqual({x: 800, y: 250, width: 300, height: 300});
  });

  it('returns to the whole image after other presets were tried', () => {
    const actions = ['square', '4:3', '16:9', 'original'].map(selectAspect);

    expect(hasChanges(applyActions(SOURCE_SIZE, ...actions))).toBe(false);
  });

  it('keeps the crop when the ratio is unlocked', () => {
    const actions = ['square', 'free'].map(selectAspect);

    const edit = applyActions(SOURCE_SIZE, ...actions);

    expect(getOutputSize(edit)).toEqual({width: 800, height: 800});
  });

  it('is portrait on an image that is shown in portrait', () => {
    const edit = applyActions(SOURCE_SIZE, ROTATE, selectAspect('16:9'));

    expect(getOutputSize(edit)).toEqual({width: 675, height: 1200});
  });

  it('turns a landscape ratio into its portrait one', () => {
    const edit = applyActions(SOURCE_SIZE, selectAspect('4:3'), {
      type: 'transposeCrop',
    });

    expect(getOutputSize(edit)).toEqual({width: 600, height: 800});
  });
});

describe('crop steps', () => {
  it('resizes about the center', () => {
    const edit = applyActions(SOURCE_SIZE, {
      type: 'resizeCrop',
      axis: {x: 1, y: 0},
      stepCount: -1,
    });

    expect(edit.cropRect).toEqual({x: 30, y: 0, width: 1140, height: 800});
  });

  it('moves in the direction seen on screen after a rotation', () => {
    const edit = applyActions(
      SOURCE_SIZE,
      selectAspect('square'),
      ROTATE,
      MOVE_UP,
    );

    expect(edit.cropRect).toEqual({x: 260, y: 0, width: 800, height: 800});
  });

  it('reports that a crop at the edge cannot move further', () => {
    expect(isCropChangedBy(applyActions(SOURCE_SIZE), MOVE_UP)).toBe(false);
  });
});

describe('reset', () => {
  it('undoes any edit', () => {
    fc.assert(
      fc.property(editArbitrary, edit => {
        expect(hasChanges(reduceImageEdit(edit, {type: 'reset'}))).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('completes three rotations instead of reversing them', () => {
    const edit = applyActions(SOURCE_SIZE, ROTATE, ROTATE, ROTATE, {
      type: 'reset',
    });

    expect(edit.orientation.rotationDegrees).toBe(-360);
  });
});
