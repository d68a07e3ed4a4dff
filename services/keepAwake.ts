/** Tags form a set without counting, so each feature uses its own. */
export type KeepAwakeTag = 'lock' | 'slideshow' | 'import';

export type KeepAwake = {
  /** Returns the function that releases the wake lock. */
  acquireWakeLock: (tag: KeepAwakeTag) => () => void;
};
