import {createContext, use} from 'react';

import {COLORS, type ColorScheme, type ColorTokens} from '@/constants/theme';

/** The root provides the system's scheme; an always-black screen, `dark`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): {colorScheme: ColorScheme; colors: ColorTokens} {
  const colorScheme = use(ColorSchemeContext);
  return {colorScheme, colors: COLORS[colorScheme]};
}
