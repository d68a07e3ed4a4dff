import type {Album} from '@/domain/album';
import type {
  ImportedGroup,
  ImportFailure,
  ImportOutcome,
  ImportProgress,
  ImportResult,
} from '@/domain/import/importJob';
import type {ImportPlan} from '@/domain/import/importPlan';
import type {PermissionStatus} from '@/services/photoPermission';
import {createAlbumResolver} from '@/store/import/createAlbumResolver';
import type {ImportJobServices} from '@/store/import/importJobServices';
import {moveFileToLibrary} from '@/store/import/moveFileToLibrary';

type ImportJobOptions = {
  /** The job ends when the status differs from this one. */
  permissionStatus: PermissionStatus;
  isStopRequested: () => boolean;
  /** Called before each file. */
  onProgress: (progress: ImportProgress) => void;
};

async function detectAccessChange(
  {photoPermission, logger}: ImportJobServices,
  expectedStatus: PermissionStatus,
): Promise<ImportOutcome | null> {
  try {
    const status = await photoPermission.getStatus();
    return status === expectedStatus ? null : 'accessChanged';
  } catch (error) {
    logger.logError('Failed to read the permission during an import', error);
    return 'libraryUnavailable';
  }
}

/** Imports the files of `plan` one at a time, in order. Never rejects. */
export async function runImportJob(
  services: ImportJobServices,
  plan: ImportPlan,
  {permissionStatus, isStopRequested, onProgress}: ImportJobOptions,
): Promise<ImportResult> {
  const resolveAlbum = createAlbumResolver(services);
  const groupsByAlbumId = new Map<string | null, ImportedGroup>();
  const failures: ImportFailure[] = [];
  let importedCount = 0;

  function createResult(outcome: ImportOutcome): ImportResult {
    return {
      outcome,
      importedCount,
      importedGroups: Array.from(groupsByAlbumId.values()),
      failures,
      skippedFiles: plan.skippedFiles,
      remainingFiles: plan.groups
        .flatMap(group => group.files)
        .slice(importedCount + failures.length),
    };
  }

  function recordAsset(assetId: string, album: Album | null): void {
    const albumId = album?.id ?? null;
    const group = groupsByAlbumId.get(albumId) ?? {album, assetIds: []};
    group.assetIds.push(assetId);
    groupsByAlbumId.set(albumId, group);
    importedCount++;
  }

  for (const {albumTitle, files} of plan.groups) {
    for (const file of files) {
      if (isStopRequested()) {
        return createResult('stopped');
      }
      onProgress({
        importedCount,
        failedCount: failures.length,
        currentPath: file.path,
      });

      const result = await moveFileToLibrary(services, file, () =>
        resolveAlbum(albumTitle),
      );
      if (result.status === 'imported') {
        recordAsset(result.assetId, result.album);
      }
      // A file that failed because access changed counts as remaining.
      const outcome = await detectAccessChange(services, permissionStatus);
      if (outcome !== null) {
        return createResult(outcome);
      }
      if (result.status === 'failed') {
        failures.push({file, reason: result.reason});
      }
    }
  }
  return createResult('completed');
}
