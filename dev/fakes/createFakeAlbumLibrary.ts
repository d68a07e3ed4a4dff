import {weakMapMemoize} from 'reselect';

import {createRecordFromFile} from '@/dev/fakes/createRecordFromFile';
import {
  beginLibraryCall,
  type FakeDevice,
  getAccessibleRecord,
} from '@/dev/fakes/fakeDevice';
import type {AlbumRecord, AssetRecord} from '@/dev/library/assetRecord';
import {
  type Album,
  areAlbumTitlesEqual,
  validateAlbumTitle,
} from '@/domain/album';
import type {AlbumLibrary} from '@/services/albumLibrary';

const SMART_ALBUM_PREDICATES: Record<string, (record: AssetRecord) => boolean> =
  {
    Favorites: record => record.isFavorite,
    Videos: record => record.mediaType === 'video',
    'Live Photos': record => record.subtypes.includes('livePhoto'),
    Screenshots: record => record.subtypes.includes('screenshot'),
  };

const getSmartAlbums = weakMapMemoize(
  (records: readonly AssetRecord[]): AlbumRecord[] =>
    Object.entries(SMART_ALBUM_PREDICATES).map(([title, predicate]) => ({
      id: `smart-${title}`,
      title,
      kind: 'smart',
      assetIds: records.filter(predicate).map(record => record.id),
    })),
);

export function createFakeAlbumLibrary(device: FakeDevice): AlbumLibrary {
  const {mediaStore} = device;
  const isIos = device.info.platform === 'ios';
  /** Android: the albums that the app has created and not yet filled. */
  const pendingAlbumIds = new Set<string>();
  // A device maintains its smart albums before the app starts.
  getSmartAlbums(mediaStore.listRecords());

  async function beginAlbumCall(methodName: string): Promise<void> {
    await beginLibraryCall(device, methodName);
    if (isIos && device.state.getState().permissionStatus === 'limited') {
      throw new Error(`${methodName} requires full photo access`);
    }
  }

  function listAlbumRecords(): AlbumRecord[] {
    const smartAlbums = getSmartAlbums(mediaStore.listRecords()).filter(
      album => isIos || album.title !== 'Live Photos',
    );
    return [...mediaStore.albums, ...smartAlbums];
  }

  function listMemberIds(album: AlbumRecord): string[] {
    const isFullyAccessible =
      !mediaStore.albums.includes(album) &&
      device.state.getState().permissionStatus === 'granted';
    return isFullyAccessible
      ? album.assetIds
      : album.assetIds.filter(device.isAccessible);
  }

  function getUserAlbum(albumId: string): AlbumRecord {
    const album = mediaStore.albums.find(
      other => other.id === albumId && other.kind === 'user',
    );
    if (!album) {
      throw new Error(`No user album has albumId=${albumId}`);
    }
    return album;
  }

  function describeAlbum(album: AlbumRecord): Album {
    const assetIds = listMemberIds(album);
    return {
      id: album.id,
      title: album.title,
      kind: album.kind,
      assetCount: assetIds.length,
      coverAssetId: assetIds[0] ?? null,
    };
  }

  /** Android lists a directory only through its accessible files. */
  function isListed(album: AlbumRecord): boolean {
    const isPending = pendingAlbumIds.has(album.id);
    return (
      (album.kind === 'user' && (isIos || isPending)) ||
      listMemberIds(album).length > 0
    );
  }

  /** An Android file is in one directory, so a move leaves its other albums. */
  async function moveOutOfAlbums(
    assetIds: readonly string[],
  ): Promise<boolean> {
    const choice = await device.showPrompt({
      title: 'Allow Vitrine to modify these items?',
      message: '',
      choices: ['Allow', 'Deny'],
    });
    if (choice !== 'Allow') {
      return false;
    }
    const movedIds = new Set(assetIds);
    for (const album of mediaStore.albums) {
      album.assetIds = album.assetIds.filter(assetId => !movedIds.has(assetId));
    }
    return true;
  }

  function findOrCreateAlbum(title: string): AlbumRecord {
    // Only iOS permits duplicate titles.
    const existingAlbum = mediaStore.albums.find(other =>
      areAlbumTitlesEqual(other.title, title, {isDirectoryBased: true}),
    );
    if (existingAlbum && !isIos) {
      return existingAlbum;
    }
    const album: AlbumRecord = {
      id: `album-${mediaStore.albums.length + 1}-${title}`,
      title,
      kind: 'user',
      assetIds: [],
    };
    mediaStore.albums.push(album);
    return album;
  }

  async function createAssetInAlbum(
    fileUri: string,
    albumId: string,
  ): Promise<string> {
    await beginAlbumCall('createAssetInAlbum');
    const album = getUserAlbum(albumId);
    const assetId = await createRecordFromFile(device, fileUri);
    album.assetIds.push(assetId);
    pendingAlbumIds.delete(albumId);
    return assetId;
  }

  return {
    isDirectoryBased: !isIos,
    isFullAccessRequired: isIos,
    createAssetInAlbum: isIos ? null : createAssetInAlbum,
    listAlbums: async () => {
      await beginAlbumCall('listAlbums');
      return listAlbumRecords().filter(isListed).map(describeAlbum);
    },
    listAlbumAssetIds: async albumId => {
      await beginAlbumCall('listAlbumAssetIds');
      const album = listAlbumRecords().find(other => other.id === albumId);
      return album ? listMemberIds(album) : [];
    },
    createAlbum: async title => {
      await beginAlbumCall('createAlbum');
      if (validateAlbumTitle(title, {isDirectoryBased: !isIos})) {
        throw new Error(`Invalid album title=${title}`);
      }
      const album = findOrCreateAlbum(title);
      if (listMemberIds(album).length === 0) {
        pendingAlbumIds.add(album.id);
      }
      return describeAlbum(album);
    },
    addAssetsToAlbum: async (albumId, assetIds) => {
      await beginAlbumCall('addAssetsToAlbum');
      const album = getUserAlbum(albumId);
      if (assetIds.length === 0) {
        throw new Error(`assetIds is empty for albumId=${albumId}`);
      }
      // One missing asset rejects the whole batch.
      assetIds.forEach(assetId => getAccessibleRecord(device, assetId));
      if (!isIos && !(await moveOutOfAlbums(assetIds))) {
        return 'cancelled';
      }
      assetIds.forEach(assetId => album.assetIds.push(assetId));
      pendingAlbumIds.delete(albumId);
      return 'added';
    },
  };
}
