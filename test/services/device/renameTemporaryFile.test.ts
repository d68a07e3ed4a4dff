import {renameTemporaryFile} from '@/services/device/renameTemporaryFile';

const mockMoveFile = jest.fn();

jest.mock('@/services/device/temporaryDirectory', () => ({
  createTemporaryDirectory: () => ({uri: 'file:///cache/temporary/1/'}),
}));
jest.mock('expo-file-system', () => {
  const {Paths} = jest.requireActual('expo-file-system');
  return {
    File: class {
      constructor(...segments) {
        this.uri = Paths.join(...segments);
        this.move = destination => mockMoveFile(this.uri, destination.uri);
      }
    },
  };
});

const SOURCE_URI = 'file:///cache/ImageManipulator/uuid.jpg';

describe('renameTemporaryFile', () => {
  it('moves the file into a temporary directory', async () => {
    await renameTemporaryFile(SOURCE_URI, 'a.jpg');

    expect(mockMoveFile).toHaveBeenLastCalledWith(
      'file:///cache/ImageManipulator/uuid.jpg',
      'file:///cache/temporary/1/a.jpg',
    );
  });

  it.each([
    ['IMG_1-edited.jpg', 'IMG_1-edited.jpg'],
    ['50% off #2 [new].jpg', '50%25%20off%20%232%20%5Bnew%5D.jpg'],
    ["it's.jpg", 'it%27s.jpg'],
    ['花.jpg', '%E8%8A%B1.jpg'],
  ])(
    'resolves to a URI that names %p as %p',
    async (filename, expectedName) => {
      const fileUri = await renameTemporaryFile(SOURCE_URI, filename);

      expect(fileUri).toBe(`file:///cache/temporary/1/${expectedName}`);
    },
  );

  it('rejects when the move fails', async () => {
    mockMoveFile.mockRejectedValueOnce(new Error('No space left'));

    await expect(renameTemporaryFile(SOURCE_URI, 'a.jpg')).rejects.toThrow(
      'No space left',
    );
  });
});
