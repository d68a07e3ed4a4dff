import {chunk, unzip} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import fc from 'fast-check';

import {getCanvasLayout, getSourcePoint} from '@/domain/editor/canvasLayout';
import {findCropHandle} from '@/domain/editor/cropGeometry';
import {
  createImageEdit,
  hasChanges,
  reduceImageEdit,
} from '@/domain/editor/imageEdit';
import {getImageOperations} from '@/domain/editor/imageOperations';
import {getOutputSize} from '@/domain/editor/outputSize';
import {
  applyDrag,
  orientationActionArbitrary,
  PROPERTY_OPTIONS,
} from '@/test/support/editArbitraries';

const SOURCE_SIZE = {width: 17, height: 14};
/** Rows of distinct pixels. In a shown image, null is a pixel outside the crop. */
const SOURCE = chunk(range(17 * 14), 17);
const CANVAS_SIZE = {width: 390, height: 560};

function flipImage(rows, direction) {
  return direction === 'vertical'
    ? rows.toReversed()
    : rows.map(row => row.toReversed());
}

function rotateClockwise(rows, degrees) {
  return degrees === 0
    ? rows
    : rotateClockwise(unzip(rows.toReversed()), degrees - 90);
}

function runOperation(rows, {type, rect, direction, degrees}) {
  if (type === 'crop') {
    return rows
      .slice(rect.y, rect.y + rect.height)
      .map(row => row.slice(rect.x, rect.x + rect.width));
  }
  return type === 'flip'
    ? flipImage(rows, direction)
    : rotateClockwise(rows, degrees);
}

function isInCrop(pixel) {
  return pixel !== null;
}

function getCroppedImage(shownRows) {
  return shownRows
    .map(row => row.filter(isInCrop))
    .filter(row => row.length > 0);
}

/** Touches the crop's top left corner on the canvas and drags it by pixels. */
function dragCorner({edit, shownRows}, {columnCount, rowCount}) {
  const layout = getCanvasLayout(edit, CANVAS_SIZE);
  const top = shownRows.findIndex(row => row.some(isInCrop));
  const left = shownRows[top].findIndex(isInCrop);

  function touchPixel(x, y) {
    const canvasPoint = {
      x: layout.center.x + (x - shownRows[0].length / 2) * layout.scale,
      y: layout.center.y + (y - shownRows.length / 2) * layout.scale,
    };
    return getSourcePoint(canvasPoint, layout);
  }

  const start = touchPixel(left, top);
  const end = touchPixel(left + columnCount, top + rowCount);
  return {
    edit: applyDrag(edit, {
      handle: findCropHandle(edit.cropRect, start, 1),
      translation: {x: end.x - start.x, y: end.y - start.y},
    }),
    shownRows: shownRows.map((row, y) =>
      row.map((pixel, x) =>
        x < left + columnCount || y < top + rowCount ? null : pixel,
      ),
    ),
  };
}

/** Applies `step` to the edit, and separately to the pixels that a user sees. */
function applyStep(session, step) {
  if (step.type === 'drag') {
    return dragCorner(session, step);
  }
  return {
    edit: reduceImageEdit(session.edit, step),
    shownRows:
      step.type === 'flip'
        ? flipImage(session.shownRows, step.direction)
        : rotateClockwise(session.shownRows, 270),
  };
}

const dragStepArbitrary = fc.record({
  type: fc.constant('drag'),
  columnCount: fc.nat(1),
  rowCount: fc.nat(1),
});

const sessionArbitrary = fc
  .array(fc.oneof(orientationActionArbitrary, dragStepArbitrary), {
    maxLength: 10,
  })
  .map(steps =>
    steps.reduce(applyStep, {
      edit: createImageEdit(SOURCE_SIZE),
      shownRows: SOURCE,
    }),
  );

describe('after any sequence of crops, flips and rotations', () => {
  it('saves the pixels that are shown', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({edit, shownRows}) => {
        const operations = getImageOperations(edit, SOURCE_SIZE);

        expect(operations.reduce(runOperation, SOURCE)).toEqual(
          getCroppedImage(shownRows),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reports the size of the pixels that are shown', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({edit, shownRows}) => {
        const rows = getCroppedImage(shownRows);

        expect(getOutputSize(edit)).toEqual({
          width: rows[0].length,
          height: rows.length,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has changes only if the shown pixels differ from the source', () => {
    fc.assert(
      fc.property(sessionArbitrary, ({edit, shownRows}) => {
        expect(hasChanges(edit)).toBe(String(shownRows) !== String(SOURCE));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
