import type {Album} from '@/domain/album';
import type {ImportFile} from '@/domain/import/importFile';
import type {FailureReason} from '@/domain/import/importJob';
import type {StagedFile} from '@/services/importDirectory';
import {findOrCreateAsset} from '@/store/import/findOrCreateAsset';
import type {ImportJobServices} from '@/store/import/importJobServices';
import {deleteJournalEntry} from '@/store/import/importJournal';

type FileResult =
  | {status: 'imported'; assetId: string; album: Album | null}
  | {status: 'failed'; reason: FailureReason};

async function ensureAlbumMembership(
  {albumLibrary, assetVerifier}: ImportJobServices,
  assetId: string,
  albumId: string,
): Promise<void> {
  if (await assetVerifier.isInAlbum(assetId, albumId)) {
    return;
  }
  if ((await albumLibrary.addAssetsToAlbum(albumId, [assetId])) !== 'added') {
    throw new Error(
      `Adding assetId=${assetId} to albumId=${albumId} was refused`,
    );
  }
}

/**
 * Moves one file into the library. The source is deleted last, once its asset
 * exists and is in its album. Never rejects.
 */
export async function moveFileToLibrary(
  services: ImportJobServices,
  file: ImportFile,
  getAlbum: () => Promise<Album | null>,
): Promise<FileResult> {
  const {assetVerifier, importDirectory, keyValueStorage, logger} = services;
  let stagedFile: StagedFile | null = null;
  // Names the running step, for the case that it rejects.
  let reason: FailureReason = 'unreadable';

  try {
    stagedFile = await importDirectory.stageFile(file);
    if (stagedFile.defect) {
      return {status: 'failed', reason: stagedFile.defect};
    }

    reason = 'albumNotCreated';
    const album = await getAlbum();
    const albumId = album?.id ?? null;

    reason = 'assetNotCreated';
    const assetId = await findOrCreateAsset(services, {
      file,
      stagedFile,
      albumId,
    });
    if (!(await assetVerifier.hasAsset(assetId, stagedFile))) {
      throw new Error(`The library does not hold assetId=${assetId}`);
    }

    reason = 'notAddedToAlbum';
    if (albumId !== null) {
      await ensureAlbumMembership(services, assetId, albumId);
    }

    reason = 'sourceNotDeleted';
    const deletion = await importDirectory.deleteFile(file, stagedFile.digest);
    if (deletion === 'changed') {
      return {status: 'failed', reason: 'sourceChanged'};
    }
    await deleteJournalEntry(keyValueStorage, file).catch((error: unknown) =>
      logger.logError(`Failed to clear the journal, path=${file.path}`, error),
    );
    return {status: 'imported', assetId, album};
  } catch (error) {
    logger.logError(
      `Failed to import path=${file.path}, reason=${reason}`,
      error,
    );
    return {status: 'failed', reason};
  } finally {
    stagedFile?.deleteCopy();
  }
}
