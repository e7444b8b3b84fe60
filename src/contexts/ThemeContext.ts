import { createContext, use } from 'react';
import { COLORS, HUES, type Colors, type ColorScheme, type HueName } from '../constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  getHue: (name: HueName) => { solid: string; ink: string; tint: string };
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: COLORS[scheme],
    getHue: (name) => ({
      solid: HUES[name].solid,
      ink: HUES[name].ink[scheme],
      tint: HUES[name].tint[scheme],
    }),
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
