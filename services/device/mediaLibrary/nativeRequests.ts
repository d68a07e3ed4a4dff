import {mapAsync} from 'es-toolkit/array';

import {hasErrorCode} from '@/services/device/hasErrorCode';

/** The most assets that one MediaStore write or delete prompt accepts. */
export const MAX_ANDROID_REQUEST_ASSET_COUNT = 2_000;

const MAX_CONCURRENT_READ_COUNT = 8;

const NOT_FOUND_ERROR_CODES = [
  'ERR_ASSET_NOT_FOUND',
  'ERR_ALBUM_NOT_FOUND',
  // iOS, for an asset whose file is unavailable.
  'ERR_FAILED_TO_EXTRACT_URI',
  // iOS, for an album without a title.
  'ERR_FAILED_TO_GET_PROPERTY',
  // Android, for a deleted row and for one that limited access excludes.
  'ERR_ASSET_PROPERTY_NOT_FOUND',
  'ERR_PERMISSION',
];

/** `PHPhotosError.userCancelled` in a localized message, but not in an id. */
const IOS_CANCELLATION_PATTERN = /(?<![\w/-])3072\b/;

/** Resolves to null if the asset or album is deleted or not accessible. */
export async function readIfExists<Value>(
  request: Promise<Value>,
): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (NOT_FOUND_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      return null;
    }
    throw error;
  }
}

/**
 * Reads each asset or album with bounded concurrency. Omits those that do not
 * exist and those for which `readValue` resolves to null.
 */
export async function readEach<Source, Value>(
  sources: readonly Source[],
  readValue: (source: Source) => Promise<Value | null>,
): Promise<Value[]> {
  const values = await mapAsync(
    sources,
    source => readIfExists(readValue(source)),
    {concurrency: MAX_CONCURRENT_READ_COUNT},
  );
  return values.filter(value => value !== null);
}

/** Resolves to false if the user refuses the system prompt of `request`. */
export async function awaitConsent(
  request: Promise<unknown>,
): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    const isIosRefusal =
      error instanceof Error && IOS_CANCELLATION_PATTERN.test(error.message);
    if (isIosRefusal || hasErrorCode(error, 'ERR_PERMISSIONS')) {
      return false;
    }
    throw error;
  }
}
