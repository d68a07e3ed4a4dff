export const CAPTION_KINDS = ['off', 'filename', 'date'] as const;
export type CaptionKind = (typeof CAPTION_KINDS)[number];

export const DISPLAY_ORDERS = ['newest', 'oldest', 'filename'] as const;
export type DisplayOrder = (typeof DISPLAY_ORDERS)[number];

export const BACKGROUND_KINDS = ['black', 'blurred'] as const;
export type BackgroundKind = (typeof BACKGROUND_KINDS)[number];
