import { vars } from 'nativewind';
import { View } from 'react-native';

import { colors } from './tokens';
import { ThemeContext, THEMES, useTheme } from './useTheme';

const VARIABLES = { light: vars(colors.light), dark: vars(colors.dark) };

/** Gives its children a colour scheme. A modal needs its own, as it is drawn outside the page. */
export function ThemeScope({ scheme, children }) {
  const inherited = useTheme();
  const theme = THEMES[scheme] ?? inherited;

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={VARIABLES[theme.scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
