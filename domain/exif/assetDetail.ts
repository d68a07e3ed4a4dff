import {getCameraName, getLensName} from '@/domain/exif/equipmentNames';
import {
  type ExifTag,
  findPositiveNumber,
  findText,
  listExifTags,
} from '@/domain/exif/exifTags';
import {isKnownSize, type Size} from '@/domain/geometry';

/** What only the file reveals. A field is null if the file does not record it. */
export type AssetDetail = {
  cameraName: string | null;
  lensName: string | null;
  fNumber: number | null;
  exposureTimeSec: number | null;
  iso: number | null;
  focalLengthMm: number | null;
  /** In display orientation. */
  pixelSize: Size | null;
  fileSizeBytes: number | null;
  tags: readonly ExifTag[];
};

/** EXIF orientations 5 to 8 swap the stored width and height. */
const MIN_TRANSPOSED_ORIENTATION = 5;

function findPixelSize(tags: readonly ExifTag[]): Size | null {
  const width = findPositiveNumber(tags, 'PixelWidth', 'ImageWidth');
  const height = findPositiveNumber(tags, 'PixelHeight', 'ImageLength');
  if (width === null || height === null) {
    return null;
  }
  const orientation = findPositiveNumber(tags, 'Orientation') ?? 1;
  return orientation >= MIN_TRANSPOSED_ORIENTATION
    ? {width: height, height: width}
    : {width, height};
}

export function createAssetDetail(
  rawExif: Record<string, unknown>,
  fileSizeBytes: number | null,
): AssetDetail {
  const tags = listExifTags(rawExif);
  const model = findText(tags, 'Model');

  return {
    cameraName: getCameraName(findText(tags, 'Make'), model),
    lensName: getLensName(findText(tags, 'LensModel'), model),
    fNumber: findPositiveNumber(tags, 'FNumber'),
    exposureTimeSec: findPositiveNumber(tags, 'ExposureTime'),
    iso: findPositiveNumber(
      tags,
      'ISOSpeedRatings',
      'PhotographicSensitivity',
      'ISO',
    ),
    focalLengthMm: findPositiveNumber(tags, 'FocalLength'),
    pixelSize: findPixelSize(tags),
    fileSizeBytes,
    tags,
  };
}

/** Falls back to EXIF if `listedSize` is unknown. */
export function getPixelSize(
  listedSize: Size,
  detail: AssetDetail,
): Size | null {
  return isKnownSize(listedSize) ? listedSize : detail.pixelSize;
}
