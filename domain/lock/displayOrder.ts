import type {Asset} from '@/domain/asset';
import type {DisplayOrder} from '@/domain/lock/displayOptions';
import {getFilenameStem} from '@/domain/lock/filenameStem';

const NUMBER_PATTERN = /0*(\d+)/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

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
 * Computes one key per asset: on Hermes, `Intl.Collator` calls into the platform
 * for each of the 1.7 million comparisons that 100,000 assets take.
 */
function sortByFilename(assets: readonly Asset[]): readonly Asset[] {
  return assets
    .map((asset, index) => ({index, key: createSortKey(asset.filename)}))
    .sort((first, second) => {
      if (first.key === second.key) {
        return first.index - second.index;
      }
      return first.key < second.key ? -1 : 1;
    })
    .map(({index}) => assets[index]);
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
