import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeMode } from '../domain/settings';
import { COLORS, type Colors, type ColorScheme } from '../theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: COLORS.dark },
  light: { scheme: 'light', colors: COLORS.light },
};

/** Dark without a provider, which is the case until the settings have loaded. */
export const ThemeContext = createContext<Theme>(THEMES.dark);

interface ThemeProviderProps {
  mode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return <ThemeContext value={THEMES[mode === 'system' ? systemScheme : mode]}>{children}</ThemeContext>;
}
