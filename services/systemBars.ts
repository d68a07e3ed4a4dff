export type SystemBars = {
  /**
   * Hides Android's navigation bar, which a swipe still reveals. Returns the
   * function that shows it again.
   */
  hideNavigationBar: () => () => void;
};
