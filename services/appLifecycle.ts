export type AppLifecycle = {
  /**
   * Reports moves between foreground and background. iOS's `inactive` state,
   * which Face ID and system prompts cause, counts as neither.
   */
  subscribeToForeground: (
    listener: (isForeground: boolean) => void,
  ) => () => void;
  hideSplashScreen: () => void;
};
