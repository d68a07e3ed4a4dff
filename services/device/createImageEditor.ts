import {withTimeout} from 'es-toolkit/promise';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';

import type {Asset} from '@/domain/asset';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import {
  getImageOperations,
  type ImageOperation,
} from '@/domain/editor/imageOperations';
import {getOutputFile} from '@/domain/editor/outputFile';
import {MAX_PIXEL_COUNT, scaleToPixelCount} from '@/domain/editor/outputSize';
import {fitSize, isKnownSize, type Size} from '@/domain/geometry';
import {renderImage} from '@/services/device/renderImage';
import type {ImageEditor} from '@/services/imageEditor';

/** Resolves to the file's new URI. */
type RenameFile = (fileUri: string, filename: string) => Promise<string>;

const SAVE_OPTIONS = {
  jpeg: {format: SaveFormat.JPEG, compress: 0.95},
  png: {format: SaveFormat.PNG},
};
const PROBE_BOUNDS: Size = {width: 512, height: 512};
/** Decoders round a scaled size differently. */
const PROBE_TOLERANCE_PIXELS = 1;
/** Over the limit, so that an oversized image still measures as oversized. */
const MEASUREMENT_PIXEL_COUNT = MAX_PIXEL_COUNT * 1.05;
/** PhotoKit may wait for the network, and a request cannot be cancelled. */
const TIMEOUT_MS = 60_000;

function loadImage(uri: string, bounds: Size): ImageManipulatorContext {
  return ImageManipulator.manipulate(uri, {
    maxWidth: bounds.width,
    maxHeight: bounds.height,
  });
}

function decodeSize(uri: string, bounds: Size): Promise<Size> {
  return renderImage(loadImage(uri, bounds), ({width, height}) => ({
    width,
    height,
  }));
}

function matchesProbe(listedSize: Size, probeSize: Size): boolean {
  const expectedSize = fitSize(listedSize, PROBE_BOUNDS);
  return (
    isKnownSize(listedSize) &&
    Math.abs(expectedSize.width - probeSize.width) <= PROBE_TOLERANCE_PIXELS &&
    Math.abs(expectedSize.height - probeSize.height) <= PROBE_TOLERANCE_PIXELS
  );
}

/** Decodes in full only if a small probe contradicts the listed dimensions. */
async function measureImage({uri, width, height}: Asset): Promise<Size> {
  const listedSize = {width, height};
  const probeSize = await decodeSize(uri, PROBE_BOUNDS);
  return matchesProbe(listedSize, probeSize)
    ? listedSize
    : decodeSize(uri, scaleToPixelCount(probeSize, MEASUREMENT_PIXEL_COUNT));
}

function applyOperation(
  context: ImageManipulatorContext,
  operation: ImageOperation,
): ImageManipulatorContext {
  switch (operation.type) {
    case 'crop': {
      const {x, y, width, height} = operation.rect;
      return context.crop({originX: x, originY: y, width, height});
    }
    case 'flip':
      return context.flip(operation.direction);
    case 'rotate':
      return context.rotate(operation.degrees);
  }
}

async function renderEdit(
  asset: Asset,
  edit: ImageEdit,
  renameFile: RenameFile,
): Promise<string> {
  const {filename, format} = getOutputFile(asset.filename);
  const bounds = scaleToPixelCount(edit.sourceSize, MAX_PIXEL_COUNT);

  // The library does not check that a crop ends inside the image, so the source
  // is decoded first and the crop is computed from its actual size.
  const {uri} = await renderImage(loadImage(asset.uri, bounds), source => {
    const context = ImageManipulator.manipulate(source);
    for (const operation of getImageOperations(edit, source)) {
      applyOperation(context, operation);
    }
    return renderImage(context, copy => copy.saveAsync(SAVE_OPTIONS[format]));
  });
  return renameFile(uri, filename);
}

/** The library names its output with a UUID, which `renameFile` replaces. */
export function createImageEditor(renameFile: RenameFile): ImageEditor {
  return {
    measureImage: asset => withTimeout(() => measureImage(asset), TIMEOUT_MS),
    renderEdit: (asset, edit) =>
      withTimeout(() => renderEdit(asset, edit, renameFile), TIMEOUT_MS),
  };
}
