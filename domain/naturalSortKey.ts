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

/**
 * A string that orders numbers by value and ignores case and accents, as a file
 * manager does. `Intl.Collator` would cost a native call per comparison on Hermes.
 */
export function createNaturalSortKey(text: string): string {
  return removeAccents(text.toLowerCase()).replace(
    NUMBER_PATTERN,
    prefixDigitCount,
  );
}
