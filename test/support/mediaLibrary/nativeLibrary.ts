import {Platform} from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** The state behind the mocks of expo-media-library and its legacy entry. */
export const nativeLibrary = {};

export function resetNativeLibrary() {
  Object.assign(nativeLibrary, {
    rows: [],
    /** iOS only. On Android an album is the `directory` of its rows. */
    albums: [],
    permission: {
      status: 'granted',
      granted: true,
      canAskAgain: true,
      accessPrivileges: 'all',
    },
    /** The answers to the next system prompts. Later prompts are accepted. */
    promptAnswers: [],
    listeners: new Set(),
    callNames: [],
    downloadedIds: [],
    isDownloadStalled: false,
    activeCallCount: 0,
    maxActiveCallCount: 0,
    createdRowCount: 0,
  });
}

/** `creationTime` and `modificationTime` are in ms, `duration` in seconds. */
export function addRow({mediaType = 'image', ...fields} = {}) {
  const rowNumber = ++nativeLibrary.createdRowCount;
  const collectionName = mediaType === 'image' ? 'images' : mediaType;
  const row = {
    id: isAndroid
      ? `content://media/external/${collectionName}/media/${rowNumber}`
      : `ph://ID-${rowNumber}/L0/001`,
    filename: `IMG_${rowNumber}.JPG`,
    directory: 'DCIM/Camera',
    mediaType,
    mediaSubtypes: [],
    width: 4032,
    height: 3024,
    duration: 0,
    creationTime: rowNumber * 1000,
    modificationTime: rowNumber * 1000,
    isFavorite: false,
    location: null,
    ...fields,
  };
  nativeLibrary.rows.push(row);
  return row;
}

/** Returns the ids, oldest first. */
export function addRows(rowCount, fields) {
  return Array.from({length: rowCount}, () => addRow(fields).id);
}

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), {code});
}

export function countCalls(callName) {
  return nativeLibrary.callNames.filter(name => name === callName).length;
}

/** Records an asynchronous native call and how many calls overlap it. */
export async function callNative(callName, implementation) {
  nativeLibrary.callNames.push(callName);
  nativeLibrary.maxActiveCallCount = Math.max(
    nativeLibrary.maxActiveCallCount,
    ++nativeLibrary.activeCallCount,
  );
  await Promise.resolve();
  nativeLibrary.activeCallCount--;
  return implementation();
}

export function showSystemPrompt(assets) {
  if (isAndroid && assets.length > 2_000) {
    throw createNativeError('ERR_UNEXPECTED', 'URI list restricted to 2000');
  }
  if (nativeLibrary.promptAnswers.shift() === 'refuse') {
    throw isAndroid
      ? createNativeError('ERR_PERMISSIONS')
      : createNativeError(
          'ERR_UNEXPECTED',
          'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)',
        );
  }
}

export function getRowFileUri({directory, filename}) {
  const rootUri = isAndroid
    ? 'file:///storage/emulated/0'
    : 'file:///var/mobile/Media';
  return `${rootUri}/${encodeURI(directory)}/${encodeURIComponent(filename)}`;
}

/** Rows without a value sort last in descending order. */
export function sortRows(rows, field, isAscending) {
  const direction = isAscending ? 1 : -1;
  return [...rows].sort(
    (first, second) => direction * ((first[field] ?? 0) - (second[field] ?? 0)),
  );
}

export function requireIosAlbum(albumId) {
  const album = nativeLibrary.albums.find(other => other.id === albumId);
  if (!album) {
    throw createNativeError('ERR_ALBUM_NOT_FOUND');
  }
  return album;
}

export function listRows(albumId) {
  const rows = nativeLibrary.rows.filter(row => !row.isHidden);
  if (albumId === undefined) {
    return rows;
  }
  if (isAndroid) {
    return rows.filter(row => row.directory === albumId);
  }
  const {assetIds} = requireIosAlbum(albumId);
  return rows.filter(row => assetIds.includes(row.id));
}
