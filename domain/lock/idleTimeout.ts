export const MIN_IDLE_SEC = 10;
export const MAX_IDLE_SEC = 600;
export const DEFAULT_IDLE_SEC = 60;
