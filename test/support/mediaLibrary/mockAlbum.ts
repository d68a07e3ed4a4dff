import {
  createRowFromFile,
  requireAndroidTarget,
} from '@/test/support/mediaLibrary/mockAsset';
import {
  callNative,
  createNativeError,
  isAndroid,
  listRows,
  nativeLibrary,
  requireIosAlbum,
  showSystemPrompt,
} from '@/test/support/mediaLibrary/nativeLibrary';

function requireFullAccess() {
  if (nativeLibrary.permission.accessPrivileges !== 'all') {
    throw createNativeError('ERR_FAILED_TO_GRANT_PERMISSIONS');
  }
}

function listIosAlbums({isSmart}) {
  requireFullAccess();
  return nativeLibrary.albums.filter(
    album => Boolean(album.isSmart) === isSmart,
  );
}

function moveAssets(assets, directory) {
  showSystemPrompt(assets);
  const movedIds = new Set(assets.map(asset => asset.id));
  for (const row of nativeLibrary.rows.filter(({id}) => movedIds.has(id))) {
    row.directory = directory;
  }
}

function createAndroidDirectory(title, contents) {
  const directory = `Pictures/${title}`;
  if (contents.length === 0) {
    throw createNativeError('ERR_UNEXPECTED', 'IndexOutOfBoundsException');
  }
  if (typeof contents[0] === 'string') {
    contents.forEach(fileUri => createRowFromFile(fileUri, directory));
  } else {
    moveAssets(contents, directory);
  }
  return directory;
}

function createIosAlbum(title) {
  requireFullAccess();
  const id = `ALBUM-${nativeLibrary.albums.length + 1}/L0/040`;
  nativeLibrary.albums.push({id, title, assetIds: []});
  return id;
}

export class Album {
  constructor(id) {
    this.id = id;
  }

  static create(title, contents) {
    return callNative(
      'Album.create',
      () =>
        new Album(
          isAndroid
            ? createAndroidDirectory(title, contents)
            : createIosAlbum(title),
        ),
    );
  }

  static getAlbumsMetadata() {
    return callNative('Album.getAlbumsMetadata', () =>
      listIosAlbums({isSmart: false}).map(({id, title}) => ({
        id,
        title: title ?? '',
        type: 'album',
      })),
    );
  }

  static getSmartAlbums() {
    return callNative('Album.getSmartAlbums', () =>
      listIosAlbums({isSmart: true}).map(({id}) => new Album(id)),
    );
  }

  getTitle() {
    return callNative('Album.getTitle', () => {
      const {title} = requireIosAlbum(this.id);
      if (title === null) {
        throw createNativeError('ERR_FAILED_TO_GET_PROPERTY');
      }
      return title;
    });
  }

  getAssetCount() {
    return callNative('Album.getAssetCount', () => listRows(this.id).length);
  }

  add(assets) {
    return callNative('Album.add', () => {
      if (isAndroid) {
        moveAssets(assets, requireAndroidTarget(this.id));
        return;
      }
      const album = requireIosAlbum(this.id);
      const rowIds = new Set(listRows().map(row => row.id));
      if (assets.some(asset => !rowIds.has(asset.id))) {
        throw createNativeError('ERR_ASSET_COULD_NOT_BE_ADDED_TO_ALBUM');
      }
      if (!album.isReadOnly) {
        album.assetIds.push(...assets.map(asset => asset.id));
      }
    });
  }
}
