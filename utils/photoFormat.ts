import type {Size} from '@/domain/geometry';
import {formatNumber} from '@/utils/numberFormat';

/** Cameras show longer times as decimals (0.3, 0.4), apart from 1/3 and 1/2. */
const MAX_FRACTION_EXPOSURE_SEC = 0.25;
const DENOMINATOR_TOLERANCE = 0.05;
/** Decimal units, as both platforms' own apps use. */
const FILE_SIZE_UNITS = [
  {label: 'B', byteCount: 1, fractionDigits: 0},
  {label: 'KB', byteCount: 1e3, fractionDigits: 0},
  {label: 'MB', byteCount: 1e6, fractionDigits: 1},
];
const LARGEST_FILE_SIZE_UNIT = {label: 'GB', byteCount: 1e9, fractionDigits: 2};

/** "f/2.6", "f/0.95" */
export function formatAperture(fNumber: number, locale: string): string {
  return `f/${formatNumber(fNumber, locale, fNumber < 1 ? 2 : 1)}`;
}

/** "1/1250 s", "0.4 s", "16 s" */
export function formatExposureTime(timeSec: number, locale: string): string {
  const denominator = Math.round(1 / timeSec);
  const isUnitFraction =
    denominator > 1 &&
    Math.abs(1 / timeSec - denominator) < DENOMINATOR_TOLERANCE;
  return timeSec <= MAX_FRACTION_EXPOSURE_SEC || isUnitFraction
    ? `1/${denominator} s`
    : `${formatNumber(timeSec, locale, 1)} s`;
}

export function formatFocalLength(lengthMm: number, locale: string): string {
  return `${formatNumber(lengthMm, locale, 1)} mm`;
}

export function formatDimensions({width, height}: Size): string {
  return `${width} × ${height}`;
}

/** "12 MP", "0.3 MP"; null for an image that would read "0 MP". */
export function formatMegapixels(size: Size, locale: string): string | null {
  const megapixelCount = (size.width * size.height) / 1e6;
  if (megapixelCount < 0.05) {
    return null;
  }
  return `${formatNumber(megapixelCount, locale, megapixelCount < 10 ? 1 : 0)} MP`;
}

/** "821 B", "338 KB", "2.4 MB" */
export function formatFileSize(sizeBytes: number, locale: string): string {
  const {label, byteCount, fractionDigits} =
    FILE_SIZE_UNITS.find(
      unit => Math.round(sizeBytes / unit.byteCount) < 1000,
    ) ?? LARGEST_FILE_SIZE_UNIT;
  return `${formatNumber(sizeBytes / byteCount, locale, fractionDigits)} ${label}`;
}
