import type {ImportFile} from '@/domain/import/importFile';

export type DirectoryEntry = {name: string; uri: string; isDirectory: boolean};

export type ScanLimit = 'fileCount' | 'depth';

type ScanResult =
  | {status: 'complete'; files: ImportFile[]}
  | {status: 'refused'; exceededLimit: ScanLimit};

export const MAX_IMPORT_FILE_COUNT = 50_000;
export const MAX_IMPORT_DEPTH = 32;

/**
 * Lists the files under `rootUri`, except hidden ones and those in hidden
 * directories. Stops as soon as a limit is exceeded.
 */
export async function scanDirectory(
  rootUri: string,
  listEntries: (directoryUri: string) => Promise<DirectoryEntry[]>,
): Promise<ScanResult> {
  const files: ImportFile[] = [];
  const directories = [{uri: rootUri, pathPrefix: '', depth: 0}];

  // The loop also visits the directories that it appends.
  for (let index = 0; index < directories.length; index++) {
    const directory = directories[index];
    for (const {name, uri, isDirectory} of await listEntries(directory.uri)) {
      if (name.startsWith('.')) {
        continue;
      }
      const path = directory.pathPrefix + name;
      if (!isDirectory) {
        files.push({path, name, uri});
      } else if (directory.depth < MAX_IMPORT_DEPTH) {
        directories.push({
          uri,
          pathPrefix: `${path}/`,
          depth: directory.depth + 1,
        });
      } else {
        return {status: 'refused', exceededLimit: 'depth'};
      }
    }
    if (files.length > MAX_IMPORT_FILE_COUNT) {
      return {status: 'refused', exceededLimit: 'fileCount'};
    }
  }
  return {status: 'complete', files};
}
