import type {ImportFile} from '@/domain/import/importFile';
import type {StagedFile} from '@/services/importDirectory';
import type {ImportJobServices} from '@/store/import/importJobServices';
import {
  deleteJournalEntry,
  readJournalEntry,
  writeJournalEntry,
} from '@/store/import/importJournal';

type AssetRequest = {
  file: ImportFile;
  stagedFile: StagedFile;
  albumId: string | null;
};

/** Finds the asset of a creation that began but whose id was not recorded. */
async function findUnrecordedAsset(
  {albumLibrary, assetVerifier}: ImportJobServices,
  {stagedFile, albumId}: AssetRequest,
  startTimeMs: number,
): Promise<string | null> {
  const isCreatedInAlbum =
    albumId !== null && albumLibrary.createAssetInAlbum !== null;
  for (const assetId of await assetVerifier.findCopies(
    stagedFile,
    startTimeMs,
  )) {
    // Reusing a copy from another directory would move it out of that album.
    if (
      !isCreatedInAlbum ||
      (await assetVerifier.isInAlbum(assetId, albumId))
    ) {
      return assetId;
    }
  }
  return null;
}

async function findAssetOfEarlierJob(
  services: ImportJobServices,
  request: AssetRequest,
): Promise<string | null> {
  const {file, stagedFile} = request;
  const entry = await readJournalEntry(services.keyValueStorage, file);
  if (entry?.digest !== stagedFile.digest) {
    return null;
  }
  if (entry.assetId === null) {
    return findUnrecordedAsset(services, request, entry.startTimeMs);
  }
  const hasAsset = await services.assetVerifier.hasAsset(
    entry.assetId,
    stagedFile,
  );
  return hasAsset ? entry.assetId : null;
}

async function createAsset(
  services: ImportJobServices,
  request: AssetRequest,
  startTimeMs: number,
): Promise<string> {
  const {albumLibrary, keyValueStorage, photoLibrary} = services;
  const {file, stagedFile, albumId} = request;
  try {
    return albumId !== null && albumLibrary.createAssetInAlbum
      ? await albumLibrary.createAssetInAlbum(stagedFile.uri, albumId)
      : await photoLibrary.createAsset(stagedFile.uri);
  } catch (error) {
    // The call can reject after it took effect. Checking that now compares a
    // few assets; the next job would compare every asset written since.
    const assetId = await findUnrecordedAsset(services, request, startTimeMs);
    if (assetId !== null) {
      return assetId;
    }
    await deleteJournalEntry(keyValueStorage, file);
    throw error;
  }
}

/**
 * Resolves to the id of the one asset for the staged file, at whichever step an
 * earlier job was interrupted.
 */
export async function findOrCreateAsset(
  services: ImportJobServices,
  request: AssetRequest,
): Promise<string> {
  const existingAssetId = await findAssetOfEarlierJob(services, request);
  if (existingAssetId !== null) {
    return existingAssetId;
  }
  const {keyValueStorage} = services;
  const {file, stagedFile} = request;
  const intent = {digest: stagedFile.digest, startTimeMs: Date.now()};
  await writeJournalEntry(keyValueStorage, file, {...intent, assetId: null});
  const assetId = await createAsset(services, request, intent.startTimeMs);
  await writeJournalEntry(keyValueStorage, file, {...intent, assetId});
  return assetId;
}
