import type {Asset} from '@/domain/asset';
import type {DisplayOrder} from '@/domain/lock/displayOptions';
import {getFilenameStem} from '@/domain/lock/filenameStem';
import {createNaturalSortKey} from '@/domain/naturalSortKey';

/** Sorts before every character, so "Vase" precedes "Vase 2". */
const INDEX_SEPARATOR = '\0';
const INDEX_DIGIT_COUNT = 8;

/**
 * Sorts one string per asset, without a comparator: on Hermes, `Intl.Collator`
 * calls into the platform for each of 100,000 assets' 1.7 million comparisons.
 * Each string ends in the asset's index, which also breaks ties.
 */
function sortByFilename(assets: readonly Asset[]): readonly Asset[] {
  const sortKeys = assets.map((asset, index) => {
    const paddedIndex = String(index).padStart(INDEX_DIGIT_COUNT, '0');
    const nameKey = createNaturalSortKey(getFilenameStem(asset.filename));
    return nameKey + INDEX_SEPARATOR + paddedIndex;
  });
  return sortKeys
    .sort()
    .map(sortKey => assets[Number(sortKey.slice(-INDEX_DIGIT_COUNT))]);
}

/** `assets` are newest first. */
export function orderAssets(
  assets: readonly Asset[],
  order: DisplayOrder,
): readonly Asset[] {
  switch (order) {
    case 'newest':
      return assets;
    case 'oldest':
      return assets.slice().reverse();
    case 'filename':
      return sortByFilename(assets);
  }
}
