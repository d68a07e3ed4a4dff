import {groupBy, sortBy} from 'es-toolkit/array';
import {upperFirst} from 'es-toolkit/string';

import type {ExifTag} from '@/domain/exif/exifTags';
import {CODE_LABELS_BY_TAG, TAG_LABELS} from '@/utils/exifLabels';
import {formatNumber} from '@/utils/numberFormat';
import {
  formatAperture,
  formatExposureTime,
  formatFocalLength,
} from '@/utils/photoFormat';

export type DetailRow = {label: string; value: string};
type DetailSection = {title: string; rows: DetailRow[]};

const MEASUREMENT_FORMATTERS: Partial<
  Record<string, (value: number, locale: string) => string>
> = {
  ExposureTime: formatExposureTime,
  FNumber: formatAperture,
  FocalLength: formatFocalLength,
  FocalLenIn35mmFilm: formatFocalLength,
  FocalLengthIn35mmFilm: formatFocalLength,
};

/** Enough for a coordinate that is accurate to a meter. */
const MAX_FRACTION_DIGITS = 5;
/** Other sections, such as a maker's own, follow these. */
const LEADING_SECTION_TITLES = ['Image', 'TIFF', 'Exif', 'GPS'];

/** "GPSImgDirection" becomes "GPS img direction". */
function formatIdentifier(identifier: string): string {
  return upperFirst(
    identifier
      .replace(/([a-z\d])([A-Z])/g, '$1 $2')
      .replace(/([A-Z])([A-Z][a-z])/g, '$1 $2')
      .replace(/[A-Z](?=[a-z])/g, letter => letter.toLowerCase()),
  );
}

function formatTagName(name: string): string {
  const isTagNumber = /^\d+$/.test(name);
  return isTagNumber
    ? `Tag ${name.padStart(2, '0')}`
    : (TAG_LABELS[name] ?? formatIdentifier(name));
}

function formatTagNumber(name: string, value: number, locale: string): string {
  const formatMeasurement = MEASUREMENT_FORMATTERS[name];
  if (formatMeasurement) {
    return value > 0 ? formatMeasurement(value, locale) : 'Unknown';
  }
  if (name === 'Flash') {
    // The lowest bit of this bit field tells whether the flash fired.
    return value % 2 === 1 ? 'Fired' : 'Did not fire';
  }
  return Number.isInteger(value)
    ? (CODE_LABELS_BY_TAG[name]?.[value] ?? String(value))
    : formatNumber(value, locale, MAX_FRACTION_DIGITS);
}

function formatTag({name, values}: ExifTag, locale: string): DetailRow {
  const texts = values.map(value => {
    if (typeof value === 'boolean') {
      return value ? 'Yes' : 'No';
    }
    return typeof value === 'number'
      ? formatTagNumber(name, value, locale)
      : value;
  });
  return {
    label: formatTagName(name),
    value: texts.join(name.endsWith('Version') ? '.' : ', '),
  };
}

/** Android has no groups, but starts the name of each location tag with GPS. */
function getSectionTitle({groupName, name}: ExifTag): string {
  if (groupName !== '') {
    return formatIdentifier(groupName);
  }
  return name.startsWith('GPS') ? 'GPS' : 'Image';
}

function getSectionRank({title}: DetailSection): number {
  const index = LEADING_SECTION_TITLES.indexOf(title);
  return index === -1 ? LEADING_SECTION_TITLES.length : index;
}

/** Sorted, because neither platform returns the tags in a stable order. */
export function formatExifSections(
  tags: readonly ExifTag[],
  locale: string,
): DetailSection[] {
  const sections = Object.entries(groupBy(tags, getSectionTitle)).map(
    ([title, sectionTags]) => ({
      title,
      rows: sortBy(
        sectionTags.map(tag => formatTag(tag, locale)),
        [row => row.label.toLowerCase()],
      ),
    }),
  );
  return sortBy(sections, [getSectionRank, 'title']);
}
