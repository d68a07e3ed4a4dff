export type SystemBack = {
  /**
   * Calls `listener` instead of navigating when Android's back is pressed. The
   * newest listener has priority. Returns the function that removes it.
   */
  interceptBack: (listener: () => void) => () => void;
};
