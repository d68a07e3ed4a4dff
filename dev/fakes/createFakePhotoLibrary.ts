import {debounce} from 'es-toolkit/function';

import {createRecordFromFile} from '@/dev/fakes/createRecordFromFile';
import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {MediaStoreChange} from '@/dev/fakes/fakeMediaStore';
import type {AssetRecord} from '@/dev/library/assetRecord';
import type {RawAsset} from '@/domain/asset';
import type {PhotoLibrary} from '@/services/photoLibrary';
import {formatCount} from '@/utils/numberFormat';

const NEWEST_PAGE_SIZE = 200;
const IOS_PAGE_SIZE = 5_000;
const CHANGE_DEBOUNCE_MS = 100;

function removeLocation(asset: RawAsset): RawAsset {
  return {...asset, latitude: null, longitude: null};
}

/** As on iOS, a cursor is the id of the last asset of the previous page. */
function findCursorIndex(
  records: readonly AssetRecord[],
  cursor: string,
): number {
  const index = records.findIndex(record => record.id === cursor);
  if (index === -1) {
    throw new Error(`No accessible asset matches cursor=${cursor}`);
  }
  return index;
}

export function createFakePhotoLibrary(device: FakeDevice): PhotoLibrary {
  const {mediaStore} = device;
  const isIos = device.info.platform === 'ios';

  function listAccessibleRecords(): readonly AssetRecord[] {
    const records = mediaStore.listRecords();
    return device.state.getState().permissionStatus === 'granted'
      ? records
      : records.filter(record => device.isAccessible(record.id));
  }

  /** Android lists neither locations nor Live Photos. */
  function getListedAsset(record: AssetRecord): RawAsset {
    return isIos
      ? record
      : {
          ...removeLocation(record),
          subtypes: record.subtypes.filter(subtype => subtype === 'screenshot'),
        };
  }

  return {
    hasLivePhotos: isIos,
    hasIncrementalChanges: isIos,
    isDeletionPermanent: !isIos,
    listNewestAssets: async () => {
      await beginLibraryCall(device, 'listNewestAssets');
      return listAccessibleRecords()
        .slice(0, NEWEST_PAGE_SIZE)
        .map(getListedAsset)
        .map(removeLocation);
    },
    listAssetPage: async cursor => {
      await beginLibraryCall(device, 'listAssetPage');
      const records = listAccessibleRecords();
      const startIndex =
        cursor === null ? 0 : findCursorIndex(records, cursor) + 1;
      const endIndex = isIos ? startIndex + IOS_PAGE_SIZE : records.length;
      return {
        assets: records.slice(startIndex, endIndex).map(getListedAsset),
        nextCursor: endIndex < records.length ? records[endIndex - 1].id : null,
      };
    },
    getAssets: async assetIds => {
      await beginLibraryCall(device, 'getAssets');
      return assetIds
        .filter(device.isAccessible)
        .map(assetId => getListedAsset(getAccessibleRecord(device, assetId)));
    },
    subscribeToChanges: listener => {
      const pendingChanges: MediaStoreChange[] = [];
      const flushChanges = debounce(() => {
        const changes = pendingChanges.splice(0);
        if (isIos) {
          listener({
            kind: 'incremental',
            changedIds: Array.from(
              new Set(changes.flatMap(change => change.changedIds)),
            ),
            deletedIds: changes.flatMap(change => change.deletedIds),
          });
        } else if (changes.some(change => !change.isUnreportedOnAndroid)) {
          listener({kind: 'unspecified'});
        }
      }, CHANGE_DEBOUNCE_MS);
      const unsubscribe = mediaStore.subscribeToChanges(change => {
        pendingChanges.push(change);
        flushChanges();
      });
      return () => {
        unsubscribe();
        flushChanges.cancel();
      };
    },
    setFavorite: async (assetId, isFavorite) => {
      await beginLibraryCall(device, 'setFavorite');
      getAccessibleRecord(device, assetId);
      if (
        !isIos &&
        (await device.showPrompt({
          title: 'Allow Vitrine to modify this item?',
          message: '',
          choices: ['Allow', 'Deny'],
        })) === 'Deny'
      ) {
        return 'cancelled';
      }
      mediaStore.updateRecord(assetId, {isFavorite});
      return 'updated';
    },
    deleteAssets: async assetIds => {
      await beginLibraryCall(device, 'deleteAssets');
      const accessibleIds = assetIds.filter(device.isAccessible);
      const choice = await device.showPrompt({
        title: `Allow “Vitrine” to delete ${formatCount(accessibleIds.length, 'item', device.info.locale)}?`,
        message: isIos
          ? 'Deleted items stay in Recently Deleted for 30 days.'
          : '',
        choices: ['Delete', "Don't Allow"],
      });
      if (choice !== 'Delete') {
        return [];
      }
      mediaStore.removeRecords(accessibleIds);
      return accessibleIds;
    },
    createAsset: async fileUri => {
      await beginLibraryCall(device, 'createAsset');
      return createRecordFromFile(device, fileUri);
    },
  };
}
