import type {DirectoryEntry} from '@/domain/import/directoryScan';
import type {ImportFile} from '@/domain/import/importFile';
import type {FileDefect} from '@/domain/import/importJob';

/** A private copy of a source file, which a computer can change at any time. */
export type StagedFile = {
  /** A `file://` URI with the name of the source. */
  uri: string;
  /** Identifies the content. */
  digest: string;
  /** Android's library would accept such a file as an asset. */
  defect: FileDefect | null;
  /** Never throws. */
  deleteCopy: () => void;
};

/** The directory whose files Read In moves into the photo library. */
export type ImportDirectory = {
  /** The directory that iOS shares with a computer. Null on Android. */
  sharedDirectoryUri: string | null;
  /** Resolves to an Android tree URI, or to null if the user cancels. */
  pickDirectory: () => Promise<string | null>;
  /** Includes hidden entries. Rejects if the directory is not accessible. */
  listEntries: (directoryUri: string) => Promise<DirectoryEntry[]>;
  stageFile: (file: ImportFile) => Promise<StagedFile>;
  /** Deletes `file` unless its content no longer has `digest`. */
  deleteFile: (
    file: ImportFile,
    digest: string,
  ) => Promise<'deleted' | 'changed'>;
};
