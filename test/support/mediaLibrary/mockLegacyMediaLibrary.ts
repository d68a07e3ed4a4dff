import {countBy} from 'es-toolkit/array';

import {
  callNative,
  createNativeError,
  isAndroid,
  listRows,
  nativeLibrary,
  sortRows,
} from '@/test/support/mediaLibrary/nativeLibrary';

function convertToIosLegacyAsset(row) {
  return {
    id: row.id.replace('ph://', ''),
    uri: row.id,
    filename: row.filename,
    mediaType: row.mediaType === 'image' ? 'photo' : row.mediaType,
    mediaSubtypes: row.mediaSubtypes,
    width: row.width,
    height: row.height,
    creationTime: row.creationTime,
    modificationTime: row.modificationTime,
    duration: row.duration,
    ...(row.location && {location: row.location}),
  };
}

/** On Android, only `totalCount` is modelled. */
export function getAssetsAsync({
  first = 20,
  after,
  album,
  sortBy,
  mediaType = ['photo'],
}) {
  return callNative('getAssetsAsync', () => {
    // Without `sortBy`, iOS starts with the asset that was added last.
    const rows = sortBy
      ? sortRows(listRows(album), sortBy, false)
      : [...listRows(album)].reverse();
    const assets = rows
      .map(convertToIosLegacyAsset)
      .filter(asset => mediaType.includes(asset.mediaType));
    if (isAndroid) {
      return {totalCount: assets.length};
    }
    const startIndex = assets.findIndex(asset => asset.id === after) + 1;
    if (after !== undefined && startIndex === 0) {
      throw createNativeError('ERR_CURSOR');
    }
    const pageAssets = assets.slice(startIndex, startIndex + first);
    return {
      assets: pageAssets,
      endCursor: pageAssets.at(-1)?.id ?? after,
      hasNextPage: startIndex + first < assets.length,
      totalCount: assets.length,
    };
  });
}

/** Android's result, whose counts include audio files. */
export function getAlbumsAsync() {
  return callNative('getAlbumsAsync', () =>
    Object.entries(countBy(nativeLibrary.rows, row => row.directory)).map(
      ([directory, assetCount]) => ({
        id: directory,
        title: directory.split('/').pop(),
        assetCount,
      }),
    ),
  );
}
