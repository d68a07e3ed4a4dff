import {union, without} from 'es-toolkit/array';
import {limitAsync} from 'es-toolkit/promise';
import {z} from 'zod';

import {validateAlbumTitle} from '@/domain/album';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import {readStoredRecord} from '@/services/storedRecord';

/** The titles of the Android albums that have no directory yet. */
type PendingAlbumStorage = {
  listTitles: () => Promise<string[]>;
  addTitle: (title: string) => Promise<void>;
  removeTitle: (title: string) => Promise<void>;
};

const STORAGE_KEY = 'vitrine.pendingAlbums';
const VERSION = 1;

const schema = z.object({
  version: z.literal(VERSION),
  titles: z.array(z.string()),
});

export function createPendingAlbumStorage(
  keyValueStorage: KeyValueStorage,
): PendingAlbumStorage {
  async function listTitles(): Promise<string[]> {
    const record = await readStoredRecord(keyValueStorage, STORAGE_KEY, schema);
    return (record?.titles ?? []).filter(
      title => validateAlbumTitle(title, {isDirectoryBased: true}) === null,
    );
  }

  // Concurrent updates would overwrite each other.
  const updateTitles = limitAsync(
    async (getNextTitles: (titles: string[]) => string[]): Promise<void> => {
      const titles = getNextTitles(await listTitles());
      await keyValueStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({version: VERSION, titles}),
      );
    },
    1,
  );

  return {
    listTitles,
    addTitle: title => updateTitles(titles => union(titles, [title])),
    removeTitle: title => updateTitles(titles => without(titles, title)),
  };
}
