export const SLIDE_TRANSITIONS = ['none', 'fade', 'slide', 'zoom'] as const;

export type SlideTransition = (typeof SLIDE_TRANSITIONS)[number];

export const MIN_INTERVAL_SEC = 2;
export const MAX_INTERVAL_SEC = 60;
export const DEFAULT_INTERVAL_SEC = 5;
