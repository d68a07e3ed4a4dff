/** Longer than any counter or timestamp in a file name. */
const PADDED_NUMBER_LENGTH = 20;

/** Separators sort before every character, so "a.jpg" precedes "a 2.jpg". */
function createSortKey(path: string): string {
  return path
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\//g, '\u0001')
    .replace(/\./g, '\u0002')
    .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/**
 * Orders numbers by value and ignores case and accents, as a file manager does.
 * `Intl.Collator` would cost a native call per comparison on Hermes.
 */
export function sortByNaturalPath<Entry extends {path: string}>(
  entries: readonly Entry[],
): Entry[] {
  return entries
    .map(entry => ({entry, sortKey: createSortKey(entry.path)}))
    .sort(
      (first, second) =>
        compareStrings(first.sortKey, second.sortKey) ||
        compareStrings(first.entry.path, second.entry.path),
    )
    .map(({entry}) => entry);
}
