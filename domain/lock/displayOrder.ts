import type {Asset} from '@/domain/asset';
import type {DisplayOrder} from '@/domain/lock/displayOptions';
import {getFilenameStem} from '@/domain/lock/filenameStem';

const NUMBER_PATTERN = /0*(\d+)/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Sorts before every character, so "Vase" precedes "Vase 2". */
const INDEX_SEPARATOR = '\0';
const INDEX_DIGIT_COUNT = 8;

function removeAccents(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '')
    : text;
}

/** "2" becomes "012" and "10" becomes "0210", which compare as numbers do. */
function prefixDigitCount(_match: string, digits: string): string {
  return String(digits.length).padStart(2, '0') + digits;
}

function createSortKey(filename: string): string {
  const stem = removeAccents(getFilenameStem(filename).toLowerCase());
  return stem.replace(NUMBER_PATTERN, prefixDigitCount);
}

/**
 * Sorts one string per asset, without a comparator: on Hermes, `Intl.Collator`
 * calls into the platform for each of 100,000 assets' 1.7 million comparisons.
 * Each string ends in the asset's index, which also breaks ties.
 */
function sortByFilename(assets: readonly Asset[]): readonly Asset[] {
  const sortKeys = assets.map((asset, index) => {
    const paddedIndex = String(index).padStart(INDEX_DIGIT_COUNT, '0');
    return createSortKey(asset.filename) + INDEX_SEPARATOR + paddedIndex;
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
