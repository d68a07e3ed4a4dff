import {noop} from 'es-toolkit/function';

import {
  createFakeAssetVerifier,
  getRecordDigest,
} from '@/dev/fakes/createFakeAssetVerifier';
import {createFakeImportDirectory} from '@/dev/fakes/createFakeImportDirectory';
import {createFakeSystemServices} from '@/dev/fakes/createFakeSystemServices';
import {scanDirectory} from '@/domain/import/directoryScan';
import {buildImportPlan} from '@/domain/import/importPlan';
import {runImportJob} from '@/store/import/runImportJob';
import {createTestDevice} from '@/test/support/createTestDevice';
import {injectFault} from '@/test/support/import/injectFault';

/** The fakes treat `uri` as the content, so each file's content is its path. */
export function createImportFiles(paths) {
  return paths.map(path => ({path, uri: path.replaceAll('#', '%23')}));
}

export function createImportFixture(paths, deviceOptions = {}) {
  const device = createTestDevice({
    importFiles: createImportFiles(paths),
    ...deviceOptions,
  });
  const services = {
    ...createFakeSystemServices(device),
    assetVerifier: createFakeAssetVerifier(device),
    importDirectory: createFakeImportDirectory(device),
    logger: {logError: noop},
  };
  return {device, services};
}

export async function loadPlan({importDirectory}) {
  const {files} = await scanDirectory(
    importDirectory.sharedDirectoryUri ?? 'content://picked',
    importDirectory.listEntries,
  );
  return buildImportPlan(files);
}

export async function runImport(services, options = {}) {
  return runImportJob(services, await loadPlan(services), {
    permissionStatus: 'granted',
    isStopRequested: () => false,
    onProgress: noop,
    ...options,
  });
}

/** Kills the app at the first call of `targetMethodName`. */
export function runKilledImport(services, targetMethodName, {hasEffect}) {
  return runImport(
    injectFault(services, {
      isTarget: ({methodName}) => methodName === targetMethodName,
      hasEffect,
      isKill: true,
    }),
  );
}

export function listSourcePaths(device) {
  return device.importFiles.map(file => file.path);
}

export function listLibraryContents({mediaStore}) {
  return mediaStore.listRecords().map(getRecordDigest).sort();
}

/** `[title, contents]` for each album, in the order of creation. */
export function listAlbumContents({mediaStore}) {
  return mediaStore.albums.map(({title, assetIds}) => [
    title,
    assetIds.map(mediaStore.getRecord).filter(Boolean).map(getRecordDigest),
  ]);
}
