export const CALENDAR_LEVELS = ['day', 'month', 'year'] as const;

export type CalendarLevel = (typeof CALENDAR_LEVELS)[number];
