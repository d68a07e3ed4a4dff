import type {ImportFile} from '@/domain/import/importFile';

export type FileDefect = 'empty' | 'undecodable';

/** Why a photo or video is still in the import directory. */
export type FailureReason =
  | FileDefect
  | 'unreadable'
  | 'albumNotCreated'
  | 'assetNotCreated'
  | 'notAddedToAlbum'
  | 'sourceChanged'
  | 'sourceNotDeleted';

export type ImportFailure = {file: ImportFile; reason: FailureReason};

/** The assets of one `ImportGroup`. `album` is null for files at the root. */
export type ImportedGroup = {
  album: {id: string; title: string} | null;
  assetIds: string[];
};

export type ImportProgress = {
  importedCount: number;
  failedCount: number;
  currentPath: string;
};

export type ImportOutcome =
  'completed' | 'stopped' | 'accessChanged' | 'libraryUnavailable';

export type ImportResult = {
  outcome: ImportOutcome;
  importedCount: number;
  importedGroups: ImportedGroup[];
  failures: ImportFailure[];
  skippedFiles: readonly ImportFile[];
  /** The photos and videos that were still pending when the job ended. */
  remainingFiles: ImportFile[];
};

/** Whether a change of access or a library error ended the job. */
export function isJobAborted({outcome}: ImportResult): boolean {
  return outcome === 'accessChanged' || outcome === 'libraryUnavailable';
}
