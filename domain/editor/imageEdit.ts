import {isEqual} from 'es-toolkit/predicate';

import {
  applyAspect,
  type CropConstraints,
  dragCropRect,
  getPixelRect,
  MOVE_HANDLE,
} from '@/domain/editor/cropGeometry';
import {
  type FlipDirection,
  flipOrientation,
  getOrientedSize,
  getSourceVector,
  IDENTITY_ORIENTATION,
  isIdentityOrientation,
  type Orientation,
  resetOrientation,
  rotateCounterclockwise,
  transposeSize,
} from '@/domain/editor/orientation';
import type {Point, Rect, Size} from '@/domain/geometry';

export const ASPECT_PRESETS = [
  'free',
  'original',
  'square',
  '4:3',
  '16:9',
] as const;

export type AspectPreset = (typeof ASPECT_PRESETS)[number];

export type ImageEdit = {
  /** In pixels, with the EXIF orientation applied. */
  sourceSize: Size;
  /** In source pixels, so that it rotates and flips with the image. */
  cropRect: Rect;
  orientation: Orientation;
  aspectPreset: AspectPreset;
};

/** Each `direction` and `axis` is as seen on screen; a `Point` is a unit vector. */
export type EditAction =
  | {type: 'rotate'}
  | {type: 'flip'; direction: FlipDirection}
  | {type: 'selectAspect'; aspectPreset: AspectPreset}
  | {type: 'transposeCrop'}
  | {type: 'setCrop'; cropRect: Rect}
  | {type: 'moveCrop'; direction: Point}
  | {type: 'resizeCrop'; axis: Point; stepCount: number}
  | {type: 'reset'};

const LANDSCAPE_ASPECTS = {
  square: {width: 1, height: 1},
  '4:3': {width: 4, height: 3},
  '16:9': {width: 16, height: 9},
};

/** Of the image's length along the axis of a `moveCrop` or `resizeCrop`. */
const STEP_FRACTION = 0.05;

export function createImageEdit({width, height}: Size): ImageEdit {
  return {
    sourceSize: {width, height},
    cropRect: {x: 0, y: 0, width, height},
    orientation: IDENTITY_ORIENTATION,
    aspectPreset: 'free',
  };
}

export function getCropConstraints(edit: ImageEdit): CropConstraints {
  return {
    bounds: edit.sourceSize,
    isAspectLocked: edit.aspectPreset !== 'free',
  };
}

function roundCropRect({cropRect, sourceSize}: ImageEdit): Rect {
  return getPixelRect(cropRect, sourceSize, sourceSize);
}

/** As seen on screen. For a square crop, the image's proportions decide. */
export function isPortraitCrop(edit: ImageEdit): boolean {
  const cropRect = roundCropRect(edit);
  const {width, height} = getOrientedSize(
    cropRect.width === cropRect.height ? edit.sourceSize : cropRect,
    edit.orientation,
  );
  return height > width;
}

/** The proportions of `aspectPreset` along the source's axes. */
function getAspect(edit: ImageEdit, aspectPreset: AspectPreset): Size {
  if (aspectPreset === 'free') {
    return edit.cropRect;
  }
  if (aspectPreset === 'original') {
    return edit.sourceSize;
  }
  const aspect = LANDSCAPE_ASPECTS[aspectPreset];
  return getOrientedSize(
    isPortraitCrop(edit) ? transposeSize(aspect) : aspect,
    edit.orientation,
  );
}

function cropToAspect(edit: ImageEdit, aspect: Size): ImageEdit {
  return {
    ...edit,
    cropRect: applyAspect(edit.cropRect, aspect, edit.sourceSize),
  };
}

function getStepTranslation(
  {sourceSize}: ImageEdit,
  sourceDirection: Point,
  stepCount: number,
): Point {
  return {
    x: sourceDirection.x * stepCount * STEP_FRACTION * sourceSize.width,
    y: sourceDirection.y * stepCount * STEP_FRACTION * sourceSize.height,
  };
}

function moveCrop(edit: ImageEdit, direction: Point): Rect {
  return dragCropRect(
    edit.cropRect,
    MOVE_HANDLE,
    getStepTranslation(edit, getSourceVector(direction, edit.orientation), 1),
    getCropConstraints(edit),
  );
}

/** Moves both edges on `axis` outwards, each by half of `stepCount`. */
function resizeCrop(edit: ImageEdit, axis: Point, stepCount: number): Rect {
  const edge = getSourceVector(axis, edit.orientation);
  const oppositeEdge = {x: -edge.x, y: -edge.y};
  return [edge, oppositeEdge].reduce<Rect>(
    (cropRect, handle) =>
      dragCropRect(
        cropRect,
        handle,
        getStepTranslation(edit, handle, stepCount / 2),
        getCropConstraints(edit),
      ),
    edit.cropRect,
  );
}

export function reduceImageEdit(
  edit: ImageEdit,
  action: EditAction,
): ImageEdit {
  const {orientation} = edit;

  switch (action.type) {
    case 'rotate':
      return {...edit, orientation: rotateCounterclockwise(orientation)};
    case 'flip':
      return {
        ...edit,
        orientation: flipOrientation(orientation, action.direction),
      };
    case 'selectAspect':
      return {
        ...cropToAspect(edit, getAspect(edit, action.aspectPreset)),
        aspectPreset: action.aspectPreset,
      };
    case 'transposeCrop':
      return cropToAspect(edit, transposeSize(edit.cropRect));
    case 'setCrop':
      return {...edit, cropRect: action.cropRect};
    case 'moveCrop':
      return {...edit, cropRect: moveCrop(edit, action.direction)};
    case 'resizeCrop':
      return {
        ...edit,
        cropRect: resizeCrop(edit, action.axis, action.stepCount),
      };
    case 'reset':
      return {
        ...createImageEdit(edit.sourceSize),
        orientation: resetOrientation(orientation),
      };
  }
}

/** Whether `action` would move an edge of the crop by a pixel or more. */
export function isCropChangedBy(edit: ImageEdit, action: EditAction): boolean {
  return !isEqual(
    roundCropRect(edit),
    roundCropRect(reduceImageEdit(edit, action)),
  );
}

/** Whether a saved copy would differ from the source. */
export function hasChanges(edit: ImageEdit): boolean {
  return (
    !isIdentityOrientation(edit.orientation) ||
    isCropChangedBy(edit, {type: 'reset'})
  );
}
