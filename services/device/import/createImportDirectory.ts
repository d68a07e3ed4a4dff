import {delay} from 'es-toolkit/promise';
import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import type {DirectoryEntry} from '@/domain/import/directoryScan';
import type {ImportFile} from '@/domain/import/importFile';
import {encodePathSegment} from '@/services/device/fileUri';
import {hasErrorCode} from '@/services/device/hasErrorCode';
import {computeDigest, findDefect} from '@/services/device/import/fileContent';
import {createTemporaryDirectory} from '@/services/device/temporaryDirectory';
import type {ImportDirectory, StagedFile} from '@/services/importDirectory';
import type {Logger} from '@/services/logger';

async function pickDirectory(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
}

async function listEntries(directoryUri: string): Promise<DirectoryEntry[]> {
  // `list` is synchronous, so input is handled between directories.
  await delay(0);
  const directory = new Directory(directoryUri);
  // Android lists a deleted or revoked directory as empty.
  if (!directory.exists) {
    throw new Error(`No accessible directory has directoryUri=${directoryUri}`);
  }
  return directory.list().map(entry => ({
    name: entry.name,
    uri: entry.uri,
    isDirectory: entry instanceof Directory,
  }));
}

async function stageFile(
  file: ImportFile,
  logger: Logger,
): Promise<StagedFile> {
  const directory = createTemporaryDirectory();

  function deleteCopy(): void {
    try {
      directory.delete();
    } catch (error) {
      logger.logError(`Failed to delete the copy of path=${file.path}`, error);
    }
  }

  try {
    // Passing the name as a second argument would leave brackets unescaped.
    const copy = new File(directory.uri + encodePathSegment(file.name));
    await new File(file.uri).copy(copy);
    return {
      uri: copy.uri,
      digest: await computeDigest(copy),
      defect: await findDefect(copy),
      deleteCopy,
    };
  } catch (error) {
    deleteCopy();
    throw error;
  }
}

async function deleteFile(
  file: ImportFile,
  digest: string,
): Promise<'deleted' | 'changed'> {
  const source = new File(file.uri);
  if ((await computeDigest(source)) !== digest) {
    return 'changed';
  }
  source.delete();
  return 'deleted';
}

export function createImportDirectory(logger: Logger): ImportDirectory {
  return {
    sharedDirectoryUri: Platform.OS === 'android' ? null : Paths.document.uri,
    pickDirectory,
    listEntries,
    stageFile: file => stageFile(file, logger),
    deleteFile,
  };
}
