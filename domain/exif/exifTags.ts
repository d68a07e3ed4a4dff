import {isPlainObject} from 'es-toolkit/predicate';

type ExifScalar = string | number | boolean;

export type ExifTag = {
  /** The iOS dictionary's name without braces; empty at the top level. */
  groupName: string;
  name: string;
  /** Never empty. Most tags have one value. */
  values: ExifScalar[];
};

/** Android returns these byte arrays as unreadable strings. */
const BINARY_TAG_NAMES = [
  'CFAPattern',
  'ComponentsConfiguration',
  'FileSource',
  'GPSVersionID',
  'MakerNote',
  'SceneType',
];

/** Binary data, empty strings and non-finite numbers give no value. */
function getValues(rawValue: unknown): ExifScalar[] {
  if (Array.isArray(rawValue)) {
    return rawValue.flatMap(getValues);
  }
  if (typeof rawValue === 'string') {
    // Cameras pad fixed-length fields with spaces or NUL characters.
    const text = rawValue.split('\0')[0].trim();
    return text === '' ? [] : [text];
  }
  if (typeof rawValue === 'number') {
    return Number.isFinite(rawValue) ? [rawValue] : [];
  }
  return typeof rawValue === 'boolean' ? [rawValue] : [];
}

function listGroupTags(
  dictionary: Record<string, unknown>,
  groupName: string,
): ExifTag[] {
  return Object.entries(dictionary).flatMap(([name, rawValue]) => {
    if (isPlainObject(rawValue)) {
      return listGroupTags(rawValue, groupName || name.replace(/[{}]/g, ''));
    }
    const values = getValues(rawValue);
    const isBinary =
      typeof rawValue === 'string' && BINARY_TAG_NAMES.includes(name);
    return values.length === 0 || isBinary ? [] : [{groupName, name, values}];
  });
}

/** The readable tags of iOS's nested dictionaries or of Android's flat map. */
export function listExifTags(rawExif: Record<string, unknown>): ExifTag[] {
  return listGroupTags(rawExif, '');
}

function listFirstValues(
  tags: readonly ExifTag[],
  names: string[],
): ExifScalar[] {
  return names.flatMap(name =>
    tags.filter(tag => tag.name === name).map(tag => tag.values[0]),
  );
}

export function findText(
  tags: readonly ExifTag[],
  name: string,
): string | null {
  return (
    listFirstValues(tags, [name]).find(value => typeof value === 'string') ??
    null
  );
}

/** Of the first of `names` that has one. Cameras write 0 for "unknown". */
export function findPositiveNumber(
  tags: readonly ExifTag[],
  ...names: string[]
): number | null {
  return (
    listFirstValues(tags, names)
      .map(Number)
      .find(value => value > 0) ?? null
  );
}
