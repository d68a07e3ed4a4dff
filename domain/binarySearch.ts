/**
 * The index of the first element that satisfies `predicate`, or the length if
 * none does. Every element after a matching one must match too.
 */
export function findFirstIndex<Element>(
  elements: readonly Element[],
  predicate: (element: Element) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = elements.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(elements[middleIndex])) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}
