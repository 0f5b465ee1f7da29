import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme, type Theme } from './createTheme';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  /** The app's own text size setting; 1 leaves the system's size unchanged. */
  textScale: number;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  appearance,
  textScale,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = systemFontScale * textScale;
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme(isDark, fontScale, width), [isDark, fontScale, width]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme was called outside a ThemeProvider');
  }
  return theme;
}
