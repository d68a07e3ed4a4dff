import {z} from 'zod';

import type {ImportFile} from '@/domain/import/importFile';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import {readStoredRecord} from '@/services/storedRecord';

const VERSION = 1;

const schema = z.object({
  version: z.literal(VERSION),
  /** The content that the entry is about; a file can be replaced. */
  digest: z.string(),
  startTimeMs: z.int(),
  /** Null until the library has returned the id. */
  assetId: z.string().nullable(),
});

/** Exists from before an asset is created until its source is deleted. */
type JournalEntry = Omit<z.infer<typeof schema>, 'version'>;

/** One key per file keeps the cost of a write independent of the job's size. */
function getStorageKey(file: ImportFile): string {
  return `vitrine.importJournal.${file.path}`;
}

export function readJournalEntry(
  storage: KeyValueStorage,
  file: ImportFile,
): Promise<JournalEntry | null> {
  return readStoredRecord(storage, getStorageKey(file), schema);
}

export function writeJournalEntry(
  storage: KeyValueStorage,
  file: ImportFile,
  entry: JournalEntry,
): Promise<void> {
  return storage.setItem(
    getStorageKey(file),
    JSON.stringify({version: VERSION, ...entry}),
  );
}

export function deleteJournalEntry(
  storage: KeyValueStorage,
  file: ImportFile,
): Promise<void> {
  return storage.removeItem(getStorageKey(file));
}
