type Labels = Partial<Record<string, string>>;

/** The tags whose name does not read well when it is only split into words. */
export const TAG_LABELS: Labels = {
  DateTime: 'Date changed',
  DateTimeDigitized: 'Date digitized',
  DateTimeOriginal: 'Date taken',
  ExposureBiasValue: 'Exposure compensation',
  ExposureTime: 'Shutter',
  FNumber: 'Aperture',
  FocalLenIn35mmFilm: 'Focal length (35 mm)',
  FocalLengthIn35mmFilm: 'Focal length (35 mm)',
  ImageLength: 'Image height',
  ISOSpeedRatings: 'ISO',
  YCbCrPositioning: 'YCbCr positioning',
};

/** The meanings that the EXIF standard gives to numeric codes. */
export const CODE_LABELS_BY_TAG: Partial<Record<string, Labels>> = {
  ColorSpace: {1: 'sRGB', 65535: 'Uncalibrated'},
  ExposureMode: {0: 'Auto', 1: 'Manual', 2: 'Auto bracket'},
  ExposureProgram: {
    0: 'Not defined',
    1: 'Manual',
    2: 'Program',
    3: 'Aperture priority',
    4: 'Shutter priority',
    5: 'Creative',
    6: 'Action',
    7: 'Portrait',
    8: 'Landscape',
  },
  MeteringMode: {
    0: 'Unknown',
    1: 'Average',
    2: 'Center-weighted',
    3: 'Spot',
    4: 'Multi-spot',
    5: 'Pattern',
    6: 'Partial',
  },
  Orientation: {
    1: 'Normal',
    2: 'Mirrored',
    3: 'Rotated 180°',
    4: 'Mirrored, rotated 180°',
    5: 'Mirrored, rotated 90° left',
    6: 'Rotated 90° right',
    7: 'Mirrored, rotated 90° right',
    8: 'Rotated 90° left',
  },
  ResolutionUnit: {2: 'Inches', 3: 'Centimeters'},
  SceneCaptureType: {0: 'Standard', 1: 'Landscape', 2: 'Portrait', 3: 'Night'},
  WhiteBalance: {0: 'Auto', 1: 'Manual'},
};
