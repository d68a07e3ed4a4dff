import type {AlbumRecord, AssetRecord} from '@/dev/library/assetRecord';

export type MediaStoreChange = {
  changedIds: string[];
  deletedIds: string[];
  isUnreportedOnAndroid?: boolean;
};

/** The system's photo database. Tests change it as another app would. */
export type FakeMediaStore = {
  /** Changes to albums emit no event, as on a device. */
  albums: AlbumRecord[];
  /** Newest first, with the records that have no creation time last. */
  listRecords: () => readonly AssetRecord[];
  getRecord: (assetId: string) => AssetRecord | undefined;
  addRecord: (record: AssetRecord) => void;
  updateRecord: (assetId: string, fields: Partial<AssetRecord>) => void;
  removeRecords: (assetIds: readonly string[]) => void;
  /** Whether limited access includes the asset. */
  isInLimitedSelection: (assetId: string) => boolean;
  changeLimitedSelection: (addedIds: string[], revokedIds: string[]) => void;
  subscribeToChanges: (
    listener: (change: MediaStoreChange) => void,
  ) => () => void;
};

function compareRecords(first: AssetRecord, second: AssetRecord): number {
  return (
    (second.creationTimeMs || Number.MIN_SAFE_INTEGER) -
    (first.creationTimeMs || Number.MIN_SAFE_INTEGER)
  );
}

export function createFakeMediaStore(
  records: readonly AssetRecord[],
  albums: readonly AlbumRecord[],
  limitedAssetIds: readonly string[],
): FakeMediaStore {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const limitedIds = new Set(limitedAssetIds);
  const listeners = new Set<(change: MediaStoreChange) => void>();
  let sortedRecords: AssetRecord[] | null = records
    .slice()
    .sort(compareRecords);

  function emitChange(change: MediaStoreChange): void {
    sortedRecords = null;
    listeners.forEach(listener => listener(change));
  }

  return {
    albums: albums.map(album => ({...album, assetIds: [...album.assetIds]})),
    listRecords: () =>
      (sortedRecords ??= Array.from(recordsById.values()).sort(compareRecords)),
    getRecord: assetId => recordsById.get(assetId),
    addRecord: record => {
      recordsById.set(record.id, record);
      emitChange({changedIds: [record.id], deletedIds: []});
    },
    updateRecord: (assetId, fields) => {
      const record = recordsById.get(assetId);
      if (!record) {
        throw new Error(`No record has assetId=${assetId}`);
      }
      recordsById.set(assetId, {...record, ...fields});
      emitChange({
        changedIds: [assetId],
        deletedIds: [],
        isUnreportedOnAndroid: true,
      });
    },
    removeRecords: assetIds => {
      assetIds.forEach(assetId => recordsById.delete(assetId));
      emitChange({changedIds: [], deletedIds: [...assetIds]});
    },
    isInLimitedSelection: assetId => limitedIds.has(assetId),
    changeLimitedSelection: (addedIds, revokedIds) => {
      addedIds.forEach(assetId => limitedIds.add(assetId));
      revokedIds.forEach(assetId => limitedIds.delete(assetId));
      emitChange({
        changedIds: addedIds,
        deletedIds: revokedIds,
        isUnreportedOnAndroid: true,
      });
    },
    subscribeToChanges: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
