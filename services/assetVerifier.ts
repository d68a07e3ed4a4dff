import type {StagedFile} from '@/services/importDirectory';

/**
 * Establishes that a file is in the library before its source is deleted. No
 * method compares file names, which both platforms may change.
 */
export type AssetVerifier = {
  /** Whether the asset that was created from `file` is still in the library. */
  hasAsset: (assetId: string, file: StagedFile) => Promise<boolean>;
  /**
   * The ids of assets with the content of `file`. It searches at least those
   * written since `sinceTimeMs`. Android also lists a source file as an asset,
   * which is never included.
   */
  findCopies: (file: StagedFile, sinceTimeMs: number) => Promise<string[]>;
  isInAlbum: (assetId: string, albumId: string) => Promise<boolean>;
};
