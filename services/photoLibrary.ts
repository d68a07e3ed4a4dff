import type {RawAsset} from '@/domain/asset';

export type LibraryChange =
  /** `changedIds` holds inserted and updated assets. */
  | {kind: 'incremental'; changedIds: string[]; deletedIds: string[]}
  /** The platform names no ids: only a full listing shows what changed. */
  | {kind: 'unspecified'};

export type AssetPage = {assets: RawAsset[]; nextCursor: string | null};

/** Lists and changes assets. No method downloads a cloud original. */
export type PhotoLibrary = {
  hasLivePhotos: boolean;
  /** False on Android, whose events name no ids and omit updates. */
  hasIncrementalChanges: boolean;
  /** True on Android, which has no Recently Deleted for these requests. */
  isDeletionPermanent: boolean;
  /** A fast, provisional page of the newest assets. It may lack locations. */
  listNewestAssets: () => Promise<RawAsset[]>;
  /**
   * One page of the full listing, newest first by creation time; `cursor` is
   * null for the first. Pages may overlap, and a cursor that the library no
   * longer holds rejects.
   */
  listAssetPage: (cursor: string | null) => Promise<AssetPage>;
  /** Omits ids that do not exist or are not accessible. */
  getAssets: (assetIds: readonly string[]) => Promise<RawAsset[]>;
  /** Requires photo access. Returns the function that unsubscribes. */
  subscribeToChanges: (listener: (change: LibraryChange) => void) => () => void;
  /** Resolves to `cancelled` if the user refuses the system prompt. */
  setFavorite: (
    assetId: string,
    isFavorite: boolean,
  ) => Promise<'updated' | 'cancelled'>;
  /**
   * Shows the system confirmation and resolves to the ids that were deleted,
   * none if the user refuses.
   */
  deleteAssets: (assetIds: readonly string[]) => Promise<string[]>;
  /** Copies the file at `fileUri` into the library and resolves to its id. */
  createAsset: (fileUri: string) => Promise<string>;
};
