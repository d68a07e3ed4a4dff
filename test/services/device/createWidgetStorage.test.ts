import {ExtensionStorage} from '@bacons/apple-targets';
import {Directory, File, Paths} from 'expo-file-system';
import {ImageManipulator} from 'expo-image-manipulator';

import {createWidgetStorage} from '@/services/device/createWidgetStorage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const CONTAINER_DIRECTORY = new Directory('file:///mock/group');
const REQUEST = {assetId: 'ph://a', filename: 'a.jpg', maxSizePx: 256};

function createStorageInAppGroup() {
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({'group.example': CONTAINER_DIRECTORY});
  return createWidgetStorage();
}

function mockManipulatorContext() {
  const jpegFile = new File(Paths.cache, 'rendered.jpg');
  jpegFile.create({overwrite: true});
  const image = {
    saveAsync: async () => ({uri: jpegFile.uri}),
    release: jest.fn(),
  };
  const context = {renderAsync: jest.fn(async () => image), release: jest.fn()};
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => CONTAINER_DIRECTORY.create({intermediates: true}));

afterEach(() => {
  CONTAINER_DIRECTORY.delete();
  jest.restoreAllMocks();
});

describe('createWidgetStorage', () => {
  it('returns null without an app group', () => {
    expect(createWidgetStorage()).toBeNull();
  });

  it('lists no thumbnails before the directory exists', () => {
    expect(createStorageInAppGroup().listThumbnailFilenames()).toEqual([]);
  });

  it('asks PhotoKit for no more than the requested size', async () => {
    mockManipulatorContext();

    await createStorageInAppGroup().writeThumbnail(REQUEST);

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('ph://a', {
      maxWidth: 256,
      maxHeight: 256,
    });
  });

  it('moves the JPEG from the cache into the app group', async () => {
    mockManipulatorContext();

    await createStorageInAppGroup().writeThumbnail(REQUEST);

    expect(Paths.cache.list()).toEqual([]);
    expect(
      new File('file:///mock/group/Library/Caches/WidgetThumbnails/a.jpg')
        .exists,
    ).toBe(true);
  });

  it('releases the context of a failed render', async () => {
    const context = mockManipulatorContext();
    context.renderAsync.mockRejectedValue(new Error('Image not found'));

    await expect(
      createStorageInAppGroup().writeThumbnail(REQUEST),
    ).rejects.toThrow('Image not found');

    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('deletes a thumbnail', async () => {
    mockManipulatorContext();
    const storage = createStorageInAppGroup();
    await storage.writeThumbnail(REQUEST);

    storage.deleteThumbnail('a.jpg');

    expect(storage.listThumbnailFilenames()).toEqual([]);
  });

  it('stores the snapshot as one JSON string', () => {
    const setValue = jest.spyOn(ExtensionStorage.prototype, 'set');

    createStorageInAppGroup().writeSnapshot({entries: []});

    expect(setValue).toHaveBeenCalledWith('widgetSnapshot', '{"entries":[]}');
  });

  it('reloads the widget after writing a snapshot', () => {
    const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget');

    createStorageInAppGroup().writeSnapshot({entries: []});

    expect(reloadWidget).toHaveBeenCalledTimes(1);
  });
});
