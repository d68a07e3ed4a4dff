import {ImageManipulator} from 'expo-image-manipulator';

import {isOverPixelLimit} from '@/domain/editor/outputSize';
import {createImageEditor} from '@/services/device/createImageEditor';
import {createAsset} from '@/test/support/createAsset';
import {applyActions} from '@/test/support/editArbitraries';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
}));

const FILE_SIZE = {width: 4000, height: 3000};
const OVERSIZED_FILE_SIZE = {width: 20_000, height: 10_000};

const imageEditor = createImageEditor(
  async (_fileUri, filename) => `file:///temporary/${filename}`,
);

/** Decodes within bounds as both platforms do. Returns the native objects. */
function mockImageFile(fileSize, {renderAsync, saveAsync} = {}) {
  const contexts = [];
  const images = [];

  function createImage({width, height}, bounds = {}) {
    const {maxWidth = width, maxHeight = height} = bounds;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    images.push({
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      saveAsync: saveAsync ?? (async () => ({uri: 'file:///cache/uuid.jpg'})),
      release: jest.fn(),
    });
    return images.at(-1);
  }

  ImageManipulator.manipulate.mockImplementation((source, bounds) => {
    const sourceSize = typeof source === 'string' ? fileSize : source;
    contexts.push({
      crop: jest.fn(),
      renderAsync: renderAsync ?? (async () => createImage(sourceSize, bounds)),
      release: jest.fn(),
    });
    return contexts.at(-1);
  });
  return {contexts, images};
}

describe('measureImage', () => {
  it('decodes only a small probe if the listed dimensions agree with it', async () => {
    const {images} = mockImageFile(FILE_SIZE);

    await imageEditor.measureImage(createAsset(FILE_SIZE));

    expect(images).toMatchObject([{width: 512, height: 384}]);
  });

  it.each([
    ['correct', 4000, 3000],
    ['missing', 0, 0],
    ['swapped', 3000, 4000],
    ['unrelated', 1920, 1080],
  ])(
    'finds the size if the listed dimensions are %s',
    async (_description, width, height) => {
      mockImageFile(FILE_SIZE);

      const size = await imageEditor.measureImage(createAsset({width, height}));

      expect(size).toEqual({width: 4000, height: 3000});
    },
  );

  it('detects an oversized image that has no listed dimensions', async () => {
    mockImageFile(OVERSIZED_FILE_SIZE);
    const asset = createAsset({width: 0, height: 0});

    const size = await imageEditor.measureImage(asset);

    expect(isOverPixelLimit(size)).toBe(true);
  });
});

describe('renderEdit', () => {
  const asset = createAsset({filename: 'IMG_1.HEIC'});
  const edit = applyActions(FILE_SIZE);

  afterEach(() => jest.useRealTimers());

  it('names the copy after its source', async () => {
    mockImageFile(FILE_SIZE);

    const fileUri = await imageEditor.renderEdit(asset, edit);

    expect(fileUri).toBe('file:///temporary/IMG_1-edited.jpg');
  });

  it('crops an oversized source as it was decoded at 50 megapixels', async () => {
    const {contexts} = mockImageFile(OVERSIZED_FILE_SIZE);
    const squareEdit = applyActions(OVERSIZED_FILE_SIZE, {
      type: 'selectAspect',
      aspectPreset: 'square',
    });

    await imageEditor.renderEdit(asset, squareEdit);

    expect(contexts[1].crop).toHaveBeenCalledWith({
      originX: 2500,
      originY: 0,
      width: 5000,
      height: 5000,
    });
  });

  it('releases every native object when the file cannot be written', async () => {
    const {contexts, images} = mockImageFile(FILE_SIZE, {
      saveAsync: () => Promise.reject(new Error('ENOSPC')),
    });

    await expect(imageEditor.renderEdit(asset, edit)).rejects.toThrow('ENOSPC');

    expect(
      [...contexts, ...images].map(object => object.release.mock.calls.length),
    ).toEqual([1, 1, 1, 1]);
  });

  it('rejects if the source has not loaded after 60 s', async () => {
    jest.useFakeTimers();
    mockImageFile(FILE_SIZE, {renderAsync: () => new Promise(() => {})});

    const rendering = imageEditor.renderEdit(asset, edit);
    jest.advanceTimersByTime(60_000);

    await expect(rendering).rejects.toThrow('timed out');
  });
});
