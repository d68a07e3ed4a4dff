import fc from 'fast-check';

import {dragCropRect} from '@/domain/editor/cropGeometry';
import {
  ASPECT_PRESETS,
  createImageEdit,
  getCropConstraints,
  reduceImageEdit,
} from '@/domain/editor/imageEdit';

export const PROPERTY_OPTIONS = {seed: 3, numRuns: 500};

export function applyActions(sourceSize, ...actions) {
  return actions.reduce(reduceImageEdit, createImageEdit(sourceSize));
}

export function applyDrag(edit, {handle, translation}) {
  return reduceImageEdit(edit, {
    type: 'setCrop',
    cropRect: dragCropRect(
      edit.cropRect,
      handle,
      translation,
      getCropConstraints(edit),
    ),
  });
}

const lengthArbitrary = fc.integer({min: 1, max: 16_000});
const distanceArbitrary = fc.integer({min: -8_000, max: 8_000});
const edgeArbitrary = fc.constantFrom(-1, 0, 1);
const directionArbitrary = fc.constantFrom(
  {x: 1, y: 0},
  {x: -1, y: 0},
  {x: 0, y: 1},
  {x: 0, y: -1},
);

export const sizeArbitrary = fc.record({
  width: lengthArbitrary,
  height: lengthArbitrary,
});

export const dragArbitrary = fc.record({
  handle: fc.record({x: edgeArbitrary, y: edgeArbitrary}),
  translation: fc.record({x: distanceArbitrary, y: distanceArbitrary}),
});

export const orientationActionArbitrary = fc.constantFrom(
  {type: 'rotate'},
  {type: 'flip', direction: 'horizontal'},
  {type: 'flip', direction: 'vertical'},
);

const stepArbitrary = fc.oneof(
  dragArbitrary,
  orientationActionArbitrary,
  fc.constant({type: 'transposeCrop'}),
  fc
    .constantFrom(...ASPECT_PRESETS)
    .map(aspectPreset => ({type: 'selectAspect', aspectPreset})),
  directionArbitrary.map(direction => ({type: 'moveCrop', direction})),
  fc.record({
    type: fc.constant('resizeCrop'),
    axis: directionArbitrary,
    stepCount: fc.constantFrom(-1, 1),
  }),
);

/** Any edit that drags and buttons can reach. */
export const editArbitrary = fc
  .tuple(sizeArbitrary, fc.array(stepArbitrary))
  .map(([sourceSize, steps]) =>
    steps.reduce(
      (edit, step) =>
        step.handle ? applyDrag(edit, step) : reduceImageEdit(edit, step),
      createImageEdit(sourceSize),
    ),
  );
