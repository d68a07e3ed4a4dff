import {
  readMockFile,
  writeMockFile,
} from '@/test/support/mediaLibrary/mockFileSystem';
import {
  addRow,
  callNative,
  createNativeError,
  getRowFileUri,
  isAndroid,
  listRows,
  nativeLibrary,
  showSystemPrompt,
} from '@/test/support/mediaLibrary/nativeLibrary';

/** The file names in which Android's `MimeTypeMap` finds an extension. */
const MIME_TYPE_NAME_PATTERN = /\/[\w.\-()%]+$/;

/** PhotoKit generates a name, and MediaStore numbers one that is taken. */
function getStoredFilename(fileUri, directory) {
  const requestedName = decodeURIComponent(fileUri.split('/').pop());
  if (!isAndroid) {
    return `IMG_${nativeLibrary.createdRowCount + 1}.JPG`;
  }
  const isNameTaken = nativeLibrary.rows.some(
    row => row.directory === directory && row.filename === requestedName,
  );
  return isNameTaken ? requestedName.replace('.', ' (1).') : requestedName;
}

export function createRowFromFile(fileUri, directory = 'DCIM') {
  if (isAndroid && !MIME_TYPE_NAME_PATTERN.test(fileUri)) {
    throw createNativeError('ERR_UNEXPECTED', 'Primary directory not allowed');
  }
  const content = readMockFile(fileUri);
  const row = addRow({
    directory,
    filename: getStoredFilename(fileUri, directory),
    creationTime: isAndroid ? null : Date.now(),
    modificationTime: Date.now(),
  });
  writeMockFile(getRowFileUri(row), content);
  return row;
}

export function requireAndroidTarget(directory) {
  if (listRows(directory).length === 0) {
    throw createNativeError('ERR_ALBUM_PROPERTY_NOT_FOUND');
  }
  if (!/^(DCIM|Pictures)\b/.test(directory)) {
    throw createNativeError('ERR_UNEXPECTED', 'Primary directory not allowed');
  }
  return directory;
}

async function downloadOriginal(row) {
  if (row.isInCloud) {
    nativeLibrary.downloadedIds.push(row.id);
  }
  if (row.isInCloud && nativeLibrary.isDownloadStalled) {
    await new Promise(() => {});
  }
}

function exportMovie(directoryUri) {
  const movieUri = `${directoryUri}/${nativeLibrary.callNames.length}.mov`;
  writeMockFile(movieUri, 'movie');
  return movieUri;
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  static create(fileUri, album) {
    return callNative('Asset.create', () => {
      const directory = album && requireAndroidTarget(album.id);
      return new Asset(createRowFromFile(fileUri, directory).id);
    });
  }

  static delete(assets) {
    return callNative('Asset.delete', () => {
      showSystemPrompt(assets);
      const deletedIds = new Set(assets.map(asset => asset.id));
      nativeLibrary.rows = nativeLibrary.rows.filter(
        row => !deletedIds.has(row.id),
      );
    });
  }

  /** For a missing asset, iOS rejects and Android reads a null column. */
  readRow(methodName, readValue) {
    return callNative(`Asset.${methodName}`, () => {
      const row = nativeLibrary.rows.find(other => other.id === this.id);
      if (!row && !isAndroid) {
        throw createNativeError(
          'ERR_ASSET_NOT_FOUND',
          `Asset not found: ${this.id}`,
        );
      }
      return row ? readValue(row) : null;
    });
  }

  readIosRow(methodName, readValue) {
    if (isAndroid) {
      throw createNativeError('ERR_UNAVAILABLE');
    }
    return this.readRow(methodName, readValue);
  }

  getCreationTime() {
    return this.readRow(
      'getCreationTime',
      row => row.creationTime && Math.round(row.creationTime),
    );
  }

  getModificationTime() {
    return this.readRow('getModificationTime', row =>
      Math.round(row.modificationTime),
    );
  }

  getLocation() {
    return this.readRow('getLocation', row => row.location);
  }

  getMediaType() {
    return this.readRow('getMediaType', row => row.mediaType);
  }

  getMediaSubtypes() {
    return this.readIosRow('getMediaSubtypes', row => row.mediaSubtypes);
  }

  getIsInCloud() {
    return this.readIosRow('getIsInCloud', row => row.isInCloud === true);
  }

  getLivePhotoVideoUri() {
    return this.readIosRow('getLivePhotoVideoUri', row =>
      row.mediaSubtypes.includes('livePhoto')
        ? exportMovie('file:///tmp')
        : null,
    );
  }

  getExif() {
    return this.readRow('getExif', async row => {
      await downloadOriginal(row);
      return row.exif ?? {};
    });
  }

  async getUri({version = 'current'} = {}) {
    const fileUri = await this.readRow('getUri', async row => {
      await downloadOriginal(row);
      return row.mediaSubtypes.includes('highFrameRate') &&
        version === 'current'
        ? exportMovie('file:///tmp/MediaLibraryUriExtractorDirectory')
        : getRowFileUri(row);
    });
    if (fileUri === null) {
      throw createNativeError('ERR_ASSET_PROPERTY_NOT_FOUND');
    }
    return fileUri;
  }

  async getAlbums() {
    const albums = await this.readRow('getAlbums', ({id, directory}) =>
      isAndroid
        ? [{id: directory, getTitle: async () => directory.split('/').pop()}]
        : nativeLibrary.albums.filter(album => album.assetIds.includes(id)),
    );
    return albums ?? [];
  }

  setFavorite(isFavorite) {
    return this.readRow('setFavorite', row => {
      showSystemPrompt([this]);
      row.isFavorite = isFavorite;
    });
  }
}
