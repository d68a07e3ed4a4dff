import {noop} from 'es-toolkit/function';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {ImportFileRecord} from '@/dev/library/assetRecord';
import type {DirectoryEntry} from '@/domain/import/directoryScan';
import {getFileMediaType, type ImportFile} from '@/domain/import/importFile';
import type {FileDefect} from '@/domain/import/importJob';
import type {ImportDirectory} from '@/services/importDirectory';

const SHARED_DIRECTORY_URI = 'file:///Documents/';
const SUBDIRECTORY_URI_PREFIX = 'directory:';
const TREE_URI_PREFIX =
  'content://com.android.externalstorage.documents/tree/primary%3A';
const EMPTY_FILE_URI_PATTERN = /^data:[^,]*,$/;

function generateFiles(fileCount: number): ImportFileRecord[] {
  return Array.from({length: fileCount}, (_, index) => ({
    path: `Catalog/Item ${index + 1}.jpg`,
    uri: `/photos/wall-clock.jpg?index=${index}`,
  }));
}

/**
 * Serves `device.importFiles` as the shared directory and as any picked one. A
 * record's `uri` stands for its content, so it is also the digest.
 */
export function createFakeImportDirectory(device: FakeDevice): ImportDirectory {
  const isIos = device.info.platform === 'ios';
  const {importFileCount} = device.parameters;
  if (importFileCount !== undefined) {
    device.importFiles = generateFiles(Number(importFileCount));
  }

  function getRecord({path}: ImportFile): ImportFileRecord {
    const record = device.importFiles.find(other => other.path === path);
    if (!record) {
      throw new Error(`No import file has path=${path}`);
    }
    return record;
  }

  async function findDefect(
    uri: string,
    name: string,
  ): Promise<FileDefect | null> {
    if (EMPTY_FILE_URI_PATTERN.test(uri)) {
      return 'empty';
    }
    if (isIos) {
      return null;
    }
    return device.decodeMedia(uri, getFileMediaType(name) ?? 'photo').then(
      () => null,
      () => 'undecodable',
    );
  }

  return {
    sharedDirectoryUri: isIos ? SHARED_DIRECTORY_URI : null,
    pickDirectory: async () => {
      await device.beginCall('pickDirectory');
      const choice = await device.showPrompt({
        title: 'Use this folder?',
        message: 'Vitrine can read and delete the files in it.',
        choices: ['Documents/Vitrine', 'DCIM/Camera', 'Cancel'],
      });
      return choice === 'Cancel'
        ? null
        : `${TREE_URI_PREFIX}${encodeURIComponent(choice)}/`;
    },
    listEntries: async directoryUri => {
      await device.beginCall('listEntries');
      const pathPrefix = directoryUri.startsWith(SUBDIRECTORY_URI_PREFIX)
        ? directoryUri.slice(SUBDIRECTORY_URI_PREFIX.length)
        : '';
      const entriesByName = new Map<string, DirectoryEntry>();
      for (const record of device.importFiles) {
        if (record.path.startsWith(pathPrefix)) {
          const segments = record.path.slice(pathPrefix.length).split('/');
          const [name] = segments;
          const isDirectory = segments.length > 1;
          const uri = isDirectory
            ? `${SUBDIRECTORY_URI_PREFIX}${pathPrefix}${name}/`
            : record.uri;
          entriesByName.set(name, {name, uri, isDirectory});
        }
      }
      // A file system promises no order.
      return Array.from(entriesByName.values()).reverse();
    },
    stageFile: async file => {
      await device.beginCall('stageFile');
      const {uri} = getRecord(file);
      return {
        uri: `${uri}#${encodeURIComponent(file.name)}`,
        digest: uri,
        defect: await findDefect(uri, file.name),
        deleteCopy: noop,
      };
    },
    deleteFile: async (file, digest) => {
      await device.beginCall('deleteFile');
      const record = getRecord(file);
      if (record.uri !== digest) {
        return 'changed';
      }
      device.importFiles.splice(device.importFiles.indexOf(record), 1);
      return 'deleted';
    },
  };
}
