import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneName,
} from './colors';
import { createTypography, getMaxFontScale, type Typography } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.4;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  /** Font styles with `fontScale` already applied. */
  typography: Typography;
  /** The system's text size multiplied by the app's, from 1 to `getMaxFontScale`. */
  fontScale: number;
  /** Whether rows stack and grids drop columns to leave their text enough width. */
  isLargeText: boolean;
}

export function createTheme(
  isDark: boolean,
  requestedFontScale: number,
  windowWidth: number,
): Theme {
  const maxFontScale = getMaxFontScale(windowWidth);
  const fontScale = Math.max(1, Math.min(requestedFontScale, maxFontScale));
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    tones: isDark ? darkTones : lightTones,
    typography: createTypography(fontScale, maxFontScale),
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}

/** A named colour, or a tone, which stands for its foreground. */
export type ColorName = keyof Colors | ToneName;

export function resolveColor(theme: Theme, name: ColorName): string {
  return isToneName(name) ? theme.tones[name].text : theme.colors[name];
}

function isToneName(name: ColorName): name is ToneName {
  return name in lightTones;
}
