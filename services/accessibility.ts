import type {HostInstance} from 'react-native';

export type Accessibility = {
  /** The system's text size, where 1 is the default. */
  getFontScale: () => number;
  subscribeToFontScale: (listener: (fontScale: number) => void) => () => void;
  /** Moves a running screen reader to `view`. */
  focusView: (view: HostInstance) => void;
};
