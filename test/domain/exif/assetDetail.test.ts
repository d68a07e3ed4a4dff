import {createAssetDetail, getPixelSize} from '@/domain/exif/assetDetail';

describe('createAssetDetail', () => {
  it("reads iOS's nested dictionaries", () => {
    const rawExif = {
      '{TIFF}': {Make: 'Apple', Model: 'iPhone 6'},
      '{Exif}': {
        LensModel: 'iPhone 6 back camera 4.15mm f/2.2',
        FNumber: 2.2,
        ExposureTime: 0.025,
        ISOSpeedRatings: [32],
        FocalLength: 4.15,
      },
    };

    expect(createAssetDetail(rawExif, null)).toMatchObject({
      cameraName: 'Apple iPhone 6',
      lensName: 'Back camera 4.15 mm f/2.2',
      fNumber: 2.2,
      exposureTimeSec: 0.025,
      iso: 32,
      focalLengthMm: 4.15,
    });
  });

  it("reads Android's flat map", () => {
    const rawExif = {
      Make: 'Google',
      Model: 'Pixel',
      FNumber: 2,
      ExposureTime: 0.000376,
      PhotographicSensitivity: 50,
      FocalLength: 4.67,
    };

    expect(createAssetDetail(rawExif, null)).toMatchObject({
      cameraName: 'Google Pixel',
      lensName: null,
      fNumber: 2,
      exposureTimeSec: 0.000376,
      iso: 50,
      focalLengthMm: 4.67,
    });
  });

  it.each([0, -1, NaN, Infinity, null, '', 'n/a', []])(
    'treats an f-number of %p as missing',
    FNumber => {
      expect(createAssetDetail({FNumber}, null).fNumber).toBeNull();
    },
  );

  it('removes the padding of a fixed-length field', () => {
    const rawExif = {Make: 'PENTAX   ', Model: 'PENTAX K-7\0\0\0'};

    expect(createAssetDetail(rawExif, null).cameraName).toBe('Pentax K-7');
  });

  it('lists no tag for binary data', () => {
    const rawExif = {MakerNote: '??x?', '{MakerApple}': {2: new Uint8Array(9)}};

    expect(createAssetDetail(rawExif, null).tags).toEqual([]);
  });
});

describe('getPixelSize', () => {
  const detail = createAssetDetail(
    {ImageWidth: 640, ImageLength: 480, Orientation: 6},
    null,
  );

  it('prefers the listed dimensions', () => {
    const size = getPixelSize({width: 300, height: 400}, detail);

    expect(size).toEqual({width: 300, height: 400});
  });

  it('falls back to EXIF, in display orientation', () => {
    const size = getPixelSize({width: 0, height: 0}, detail);

    expect(size).toEqual({width: 480, height: 640});
  });
});
