import {File, Paths} from 'expo-file-system';

import type {KeyValueStorage} from '@/services/keyValueStorage';

const DIRECTORY_NAME = 'locationCache';

/** Only Android uses the cache, and its document directory is private. */
function getFile(key: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${key}.json`);
}

/**
 * One file per key. Android's AsyncStorage holds 6 MB in all, which the
 * locations of a large library would fill, and settings could then not be saved.
 */
export function createLocationCacheStorage(): KeyValueStorage {
  return {
    getItem: async key => {
      const file = getFile(key);
      return file.exists ? file.text() : null;
    },
    setItem: async (key, value) => {
      const file = getFile(key);
      if (!file.exists) {
        file.create({intermediates: true});
      }
      await file.write(value);
    },
    removeItem: async key => {
      const file = getFile(key);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
