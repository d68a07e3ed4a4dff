import type {Asset} from '@/domain/asset';
import {type AssetDetail, getPixelSize} from '@/domain/exif/assetDetail';
import {formatDateTime} from '@/utils/dateFormat';
import type {DetailRow} from '@/utils/exifFormat';
import {formatDuration} from '@/utils/numberFormat';
import {
  formatAperture,
  formatDimensions,
  formatExposureTime,
  formatFileSize,
  formatFocalLength,
  formatMegapixels,
} from '@/utils/photoFormat';

type FileSummary = Record<
  'dimensions' | 'megapixels' | 'duration' | 'fileSize',
  string | null
>;

/** A field is null if it is unknown or does not apply to the media type. */
export function formatFileSummary(
  asset: Asset,
  detail: AssetDetail,
  locale: string,
): FileSummary {
  const pixelSize = getPixelSize(asset, detail);
  const {fileSizeBytes} = detail;
  const isVideo = asset.mediaType === 'video';

  return {
    dimensions: pixelSize && formatDimensions(pixelSize),
    megapixels:
      pixelSize && !isVideo ? formatMegapixels(pixelSize, locale) : null,
    duration:
      isVideo && asset.durationMs > 0 ? formatDuration(asset.durationMs) : null,
    fileSize: fileSizeBytes ? formatFileSize(fileSizeBytes, locale) : null,
  };
}

/** Leaves out the labels that have no value. */
function createRows(valuesByLabel: Record<string, string | null>): DetailRow[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{label, value}] : [],
  );
}

export function formatFileRows(
  asset: Asset,
  detail: AssetDetail,
  locale: string,
): DetailRow[] {
  const {modificationTimeMs} = asset;
  const summary = formatFileSummary(asset, detail, locale);

  return createRows({
    Name: asset.filename,
    Date: formatDateTime(asset.timeMs, locale),
    Modified: modificationTimeMs
      ? formatDateTime(modificationTimeMs, locale)
      : null,
    Dimensions: summary.dimensions,
    Duration: summary.duration,
    Size: summary.fileSize,
  });
}

export function formatExposureSettings(
  {fNumber, exposureTimeSec, iso, focalLengthMm}: AssetDetail,
  locale: string,
): DetailRow[] {
  return createRows({
    Aperture: fNumber ? formatAperture(fNumber, locale) : null,
    Shutter: exposureTimeSec
      ? formatExposureTime(exposureTimeSec, locale)
      : null,
    ISO: iso ? String(iso) : null,
    'Focal length': focalLengthMm
      ? formatFocalLength(focalLengthMm, locale)
      : null,
  });
}
