import {capitalize, upperFirst} from 'es-toolkit/string';

/** "NIKON CORPORATION", "OLYMPUS IMAGING CORP.", "Leica Camera AG" */
const COMPANY_SUFFIX_PATTERN =
  /[\s,]+(camera|co|company|computer|corp|corporation|electronics|imaging|inc|ltd|optical|photo|techwin)\b.*$/i;
/** The companies whose models carry another name than their `Make`. */
const BRANDS_BY_COMPANY = new Map([
  ['eastman kodak', 'Kodak'],
  ['hewlett-packard', 'HP'],
  ['om digital solutions', 'OM System'],
]);
/** HTC, LG and DJI stay in capitals. */
const MAX_ACRONYM_LENGTH = 3;
/** "----" and "0.0 mm f/0.0" stand for a lens without electronic contacts. */
const UNKNOWN_LENS_PATTERN = /^[-0.\s/fm]*$/i;

function removeLeadingWords(text: string, words: string): string {
  const hasLeadingWords = `${text} `
    .toLowerCase()
    .startsWith(`${words} `.toLowerCase());
  return hasLeadingWords ? text.slice(words.length).trim() : text;
}

function getBrand(make: string): string {
  const company = make.replace(COMPANY_SUFFIX_PATTERN, '');
  const isSingleCase =
    company === company.toUpperCase() || company === company.toLowerCase();
  const brand =
    isSingleCase && company.length > MAX_ACRONYM_LENGTH
      ? company.split(' ').map(capitalize).join(' ')
      : company;
  return BRANDS_BY_COMPANY.get(company.toLowerCase()) ?? brand;
}

/** Names the brand once, whether or not `model` repeats it. */
export function getCameraName(
  make: string | null,
  model: string | null,
): string | null {
  if (make === null) {
    return model;
  }
  const brand = getBrand(make);
  return `${brand} ${removeLeadingWords(model ?? '', brand)}`.trim();
}

/** A phone starts `lensModel` with its `cameraModel`, which is left out. */
export function getLensName(
  lensModel: string | null,
  cameraModel: string | null,
): string | null {
  if (lensModel === null || UNKNOWN_LENS_PATTERN.test(lensModel)) {
    return null;
  }
  const lensName = removeLeadingWords(lensModel, cameraModel ?? '');
  if (lensName === lensModel) {
    return lensModel;
  }
  // Recent iPhones write an unrounded focal length: "6.764999866mm".
  const roundedName = lensName.replace(
    /(\d+(?:\.\d+)?)mm/,
    (_match, length: string) => `${Number(Number(length).toFixed(2))} mm`,
  );
  return upperFirst(roundedName) || null;
}
