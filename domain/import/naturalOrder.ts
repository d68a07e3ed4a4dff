import {createNaturalSortKey} from '@/domain/naturalSortKey';

/** Separators sort before every character, so "a.jpg" precedes "a 2.jpg". */
function createSortKey(path: string): string {
  return createNaturalSortKey(path)
    .replace(/\//g, '\u0001')
    .replace(/\./g, '\u0002');
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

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
