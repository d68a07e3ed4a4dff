import {randomUUID} from 'expo-crypto';
import {Directory, Paths} from 'expo-file-system';

import type {Logger} from '@/services/logger';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where expo-image-manipulator saves its results. */
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

/** Creates an empty directory that lasts until the next launch. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(
    Paths.cache,
    TEMPORARY_DIRECTORY_NAME,
    randomUUID(),
  );
  directory.create({intermediates: true});
  return directory;
}

/** Removes every copy of a photo that an earlier run left on disk. Never throws. */
export function deleteTemporaryDirectories(logger: Logger): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, MANIPULATOR_DIRECTORY_NAME]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    } catch (error) {
      logger.logError(`Failed to delete cache directory name=${name}`, error);
    }
  }
}
