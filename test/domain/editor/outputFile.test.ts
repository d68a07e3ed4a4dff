import {getOutputFile, hasMotion} from '@/domain/editor/outputFile';

describe('getOutputFile', () => {
  it.each(['IMG_1.HEIC', 'a.jpeg', 'raw.DNG'])('saves %s as JPEG', filename => {
    expect(getOutputFile(filename).format).toBe('jpeg');
  });

  it.each(['logo.PNG', 'a.gif', 'sticker.webp', 'no extension', ''])(
    'saves "%s" as PNG, because it may be transparent',
    filename => {
      expect(getOutputFile(filename).format).toBe('png');
    },
  );

  it.each([
    ['IMG_4821.HEIC', 'IMG_4821-edited.jpg'],
    ['IMG_4821-edited.jpg', 'IMG_4821-edited.jpg'],
    ['Sale: 1/2 off?.png', 'Sale_ 1_2 off_-edited.png'],
    ['花瓶.v2.jpg', '花瓶.v2-edited.jpg'],
    ['', 'Photo-edited.png'],
  ])('names the copy of "%s" "%s"', (filename, expectedFilename) => {
    expect(getOutputFile(filename).filename).toBe(expectedFilename);
  });

  it('keeps the name within the file system limit of 255 bytes', () => {
    const {filename} = getOutputFile(`${'😀'.repeat(62)}.jpg`);

    expect(Buffer.byteLength(filename)).toBe(251);
  });
});

describe('hasMotion', () => {
  it.each([
    [true, 'live', 'IMG_1.HEIC'],
    [true, 'photo', 'loop.GIF'],
    [false, 'photo', 'gif.jpg'],
  ])('is %s for a %s asset named %s', (expectedResult, mediaType, filename) => {
    expect(hasMotion({mediaType, filename})).toBe(expectedResult);
  });
});
