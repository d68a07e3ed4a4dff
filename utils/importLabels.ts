import {compact} from 'es-toolkit/array';

import type {
  FailureReason,
  ImportOutcome,
  ImportResult,
} from '@/domain/import/importJob';
import {formatCount, formatNumber} from '@/utils/numberFormat';

export const ROOT_GROUP_LABEL = 'Not in an album';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  empty: 'The file is empty. Left in the folder.',
  undecodable: "The file is damaged and can't be opened. Left in the folder.",
  unreadable: "Couldn't be read. It may have moved, or storage may be full.",
  albumNotCreated:
    "Couldn't create its album. Try again, or rename its folder.",
  assetNotCreated:
    "The library didn't accept it. It may be damaged, or storage may be full.",
  notAddedToAlbum:
    'In your library, but not in its album yet. Import again to finish.',
  sourceChanged: 'Changed during the import. The new version is in the folder.',
  sourceNotDeleted:
    "In your library, but couldn't be removed. Import again to finish.",
};

const INTERRUPTION_MESSAGES: Partial<Record<ImportOutcome, string>> = {
  accessChanged: 'Photo access changed during the import.',
  libraryUnavailable: 'The photo library stopped answering.',
};

/** Common formats that are skipped although they are photos or videos. */
const OTHER_MEDIA_NAME_PATTERN =
  /\.(heif|webp|avif|tiff?|bmp|dng|cr[23]|nef|arw|raf|orf|rw2|avi|mkv|webm|mpe?g|mts|wmv|3gp)$/i;

/** One line about a job whose result is not on screen. */
export function formatImportSummary(
  {outcome, importedCount, failures}: ImportResult,
  locale: string,
): string {
  if (outcome === 'accessChanged') {
    return 'Import stopped because photo access changed';
  }
  const itemCount = formatCount(importedCount, 'item', locale);
  if (outcome !== 'completed') {
    return `Import stopped after ${itemCount}`;
  }
  return failures.length > 0
    ? `${itemCount} imported, ${formatNumber(failures.length, locale)} failed`
    : `${itemCount} imported`;
}

/** Why the job ended, and what it left in the directory that `directoryLabel` names. */
export function formatImportOutcome(
  {outcome, importedCount, failures, remainingFiles}: ImportResult,
  directoryLabel: string,
  locale: string,
): string {
  if (outcome === 'completed' && importedCount > 0) {
    return `Imported files were removed from ${directoryLabel}`;
  }
  const unfinishedCount = failures.length + remainingFiles.length;
  return compact([
    INTERRUPTION_MESSAGES[outcome],
    unfinishedCount > 0 &&
      `${formatCount(unfinishedCount, 'file', locale)} stayed in ${directoryLabel}.`,
  ]).join(' ');
}

export function getSkipMessage(filename: string): string {
  return OTHER_MEDIA_NAME_PATTERN.test(filename)
    ? 'Unsupported format. Left in the folder.'
    : 'Not a photo or video. Left in the folder.';
}
