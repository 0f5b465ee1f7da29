export { toneNames, type ToneName } from './colors';
export { createStyles } from './createStyles';
export { resolveColor, type ColorName, type Theme } from './createTheme';
export { floatingShadow, radii, sizes, spacing, transitionDuration } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, type TextVariant } from './typography';
