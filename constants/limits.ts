export const MIN_COLUMN_COUNT = 2;
export const MAX_COLUMN_COUNT = 10;
export const DEFAULT_COLUMN_COUNT = 3;
export const DEFAULT_WIDE_COLUMN_COUNT = 6;
