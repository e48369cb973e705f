import { createContext, useContext } from 'react';

import { colors, gradients, shadows } from './tokens';

const themeFor = (scheme) => ({
  scheme,
  colors: colors[scheme],
  gradients: gradients[scheme],
  shadows: shadows[scheme],
});

export const THEMES = { light: themeFor('light'), dark: themeFor('dark') };

export const ThemeContext = createContext(THEMES.light);

/** The current tokens, for what a class name cannot reach: SVG, icons and shadows. */
export const useTheme = () => useContext(ThemeContext);
