export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  screenBackground: '#F6F6F6',
  cardBackground: '#FFFFFF',
  sheetBackground: '#E6F0F1',
  controlBackground: '#D8E6E8',
  emptyCellBackground: '#EBECEE',
  segmentTrack: '#D8E6E8',
  segmentThumb: '#FFFFFF',
  sheetHandle: '#A0B4B8',
  separator: '#E5E7EB',
  textPrimary: '#191F28',
  textSecondary: '#5B6470',
  accent: '#19697F',
  destructive: '#BF3229',
  buttonBackground: '#191F28',
  buttonLabel: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  /** Behind Preview, Editor, Slideshow and the locked display. */
  mediaBackground: '#000000',
  /** Behind a control that lies on a photo or on `mediaBackground`. */
  mediaControl: 'rgba(44, 44, 46, 0.85)',
  /** Behind a badge that lies on a photo. */
  mediaOverlay: 'rgba(0, 0, 0, 0.6)',
  textOnMedia: '#FFFFFF',
  textOnMediaSecondary: '#D5DADD',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = keyof ColorTokens;

export const COLORS: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    screenBackground: '#0F1314',
    cardBackground: '#253033',
    sheetBackground: '#162224',
    controlBackground: '#364749',
    emptyCellBackground: '#1A1F21',
    segmentTrack: '#253033',
    segmentThumb: '#364749',
    sheetHandle: '#4A6A70',
    separator: '#364144',
    textPrimary: '#F4F7F8',
    textSecondary: '#AAB8C1',
    accent: '#7BBFD4',
    destructive: '#F58078',
    buttonBackground: '#F4F7F8',
    buttonLabel: '#0F1314',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  title: {fontFamily: FONT_FAMILY.extraBold, fontSize: 28, letterSpacing: -0.7},
  heading: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 20,
    letterSpacing: -0.4,
  },
  subheading: {fontFamily: FONT_FAMILY.semiBold, fontSize: 17},
  body: {fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 21},
  control: {fontFamily: FONT_FAMILY.semiBold, fontSize: 14},
  caption: {fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONT_FAMILY.medium, fontSize: 11},
  labelStrong: {fontFamily: FONT_FAMILY.semiBold, fontSize: 11},
  overline: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 11,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const SCREEN_MARGIN = 16;
export const GRID_GAP = 2;
export const MIN_TOUCH_TARGET = 44;
export const MAX_FORM_WIDTH = 640;

export const RADIUS = {
  thumbnail: 4,
  cell: 10,
  card: 16,
  sheet: 20,
  round: 999,
} as const;

export const SHADOW = {
  control: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.2)',
} as const;

export const DURATION_MS = {short: 150, medium: 220, long: 300} as const;

/** Critically damped, so that nothing overshoots. */
export const SPRING_CONFIG = {
  duration: DURATION_MS.medium,
  dampingRatio: 1,
} as const;
