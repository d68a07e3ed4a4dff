import {listExifTags} from '@/domain/exif/exifTags';
import {formatExifSections} from '@/utils/exifFormat';

function formatExif(rawExif) {
  return formatExifSections(listExifTags(rawExif), 'en-US');
}

describe('formatExifSections', () => {
  it("puts the standard sections before a maker's own", () => {
    const sections = formatExif({
      '{MakerApple}': {1: 14},
      '{GPS}': {Altitude: 940},
      '{Exif}': {FNumber: 1.8},
      '{TIFF}': {Make: 'Apple'},
      Depth: 8,
    });

    expect(sections.map(section => section.title)).toEqual([
      'Image',
      'TIFF',
      'Exif',
      'GPS',
      'Maker apple',
    ]);
  });

  it("separates the GPS tags of Android's flat map", () => {
    const sections = formatExif({GPSSpeed: 0, Make: 'Google'});

    expect(sections.map(section => section.title)).toEqual(['Image', 'GPS']);
  });

  it('sorts the rows by label', () => {
    const [{rows}] = formatExif({Software: '17.5', Make: 'Apple'});

    expect(rows.map(row => row.label)).toEqual(['Make', 'Software']);
  });

  it.each([
    ['PixelXDimension', 4032, 'Pixel X dimension', '4032'],
    ['GPSImgDirection', 211.123456789, 'GPS img direction', '211.12346'],
    ['ExposureTime', 0.008, 'Shutter', '1/125 s'],
    ['ExposureTime', 0, 'Shutter', 'Unknown'],
    ['MeteringMode', 3, 'Metering mode', 'Spot'],
    ['MeteringMode', 255, 'Metering mode', '255'],
    ['Flash', 24, 'Flash', 'Did not fire'],
    ['Flash', 25, 'Flash', 'Fired'],
    ['ExifVersion', [2, 3, 2], 'Exif version', '2.3.2'],
    ['SubjectArea', [2015, 1511], 'Subject area', '2015, 1511'],
    ['HasAlpha', true, 'Has alpha', 'Yes'],
    ['8', 1, 'Tag 08', '1'],
  ])('formats %s=%p as %s: %s', (name, rawValue, label, value) => {
    const [{rows}] = formatExif({[name]: rawValue});

    expect(rows).toEqual([{label, value}]);
  });
});
