import {
  callNative,
  isAndroid,
  listRows,
  nativeLibrary,
  sortRows,
} from '@/test/support/mediaLibrary/nativeLibrary';

export {Album} from '@/test/support/mediaLibrary/mockAlbum';
export {Asset} from '@/test/support/mediaLibrary/mockAsset';

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
  IS_FAVORITE: 'isFavorite',
};
export const AssetUriVersion = {CURRENT: 'current', ORIGINAL: 'original'};
export const MediaSubtype = {HIGH_FRAME_RATE: 'highFrameRate'};
export const MediaType = {IMAGE: 'image', VIDEO: 'video'};

export const getPermissionsAsync = jest.fn(
  async () => nativeLibrary.permission,
);
export const requestPermissionsAsync = jest.fn(
  async () => nativeLibrary.permission,
);
export const presentPermissionsPicker = jest.fn(async () => {});

export function addListener(listener) {
  nativeLibrary.listeners.add(listener);
  return {remove: () => nativeLibrary.listeners.delete(listener)};
}

function convertToMetadata(row) {
  return {
    id: row.id,
    filename: row.filename,
    mediaType: row.mediaType,
    width: row.width,
    height: row.height,
    duration: row.duration > 0 ? Math.trunc(row.duration * 1000) : null,
    creationTime: row.creationTime && Math.round(row.creationTime),
    modificationTime: Math.round(row.modificationTime),
    isFavorite: row.isFavorite,
    ...(!isAndroid && {mediaSubtypes: row.mediaSubtypes}),
  };
}

/** MediaStore holds a modification time in whole seconds. */
function toColumnValue(field, value) {
  return isAndroid && field === 'modificationTime'
    ? Math.floor(value / 1000)
    : value;
}

export class Query {
  predicates = [];
  sortDescriptor = {key: 'creationTime', ascending: true};

  where(field, predicate) {
    this.predicates.push(
      row => row[field] !== null && predicate(toColumnValue(field, row[field])),
    );
    return this;
  }

  eq(field, expectedValue) {
    return this.where(field, value => value === expectedValue);
  }

  within(field, values) {
    return this.where(field, value => values.includes(value));
  }

  gte(field, bound) {
    return this.where(field, value => value >= toColumnValue(field, bound));
  }

  lte(field, bound) {
    return this.where(field, value => value <= toColumnValue(field, bound));
  }

  album({id}) {
    this.albumId = id;
    return this;
  }

  limit(rowCount) {
    this.maxRowCount = rowCount;
    return this;
  }

  orderBy(sortDescriptor) {
    this.sortDescriptor = sortDescriptor;
    return this;
  }

  exeForMetadata() {
    return callNative('Query.exeForMetadata', () => {
      const {key, ascending = true} = this.sortDescriptor;
      const rows = listRows(this.albumId).filter(row =>
        this.predicates.every(predicate => predicate(row)),
      );
      return sortRows(rows, key, ascending)
        .slice(0, this.maxRowCount)
        .map(convertToMetadata);
    });
  }
}
