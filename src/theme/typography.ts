/** PostScript names. Android resolves them as file names, so the font files are named alike. */
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export type TextVariant =
  'display' | 'title' | 'heading' | 'body' | 'label' | 'secondary' | 'caption' | 'captionBold';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type Typography = Record<TextVariant, FontStyle>;

const BODY_FONT_SIZE = 17;
/** The width of a long word such as "Benachrichtigungen" as a heading, and the space beside it. */
const LONG_WORD_WIDTH = 170;
const LINE_MARGIN = 48;

/** 2 from a width of 390 points, and less where a long word would no longer fit on one line. */
export function getMaxFontScale(windowWidth: number): number {
  return Math.max(1, Math.min(2, (windowWidth - LINE_MARGIN) / LONG_WORD_WIDTH));
}

/** Titles stop growing at the size that body text has at `maxFontScale`. */
export function createTypography(fontScale: number, maxFontScale: number): Typography {
  function createFontStyle(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
    const scale = Math.min(fontScale, Math.max(1, (BODY_FONT_SIZE * maxFontScale) / fontSize));
    return {
      fontFamily,
      fontSize: Math.round(fontSize * scale),
      lineHeight: Math.round(lineHeight * scale),
    };
  }

  return {
    display: createFontStyle(fonts.extraBold, 28, 34),
    title: createFontStyle(fonts.extraBold, 22, 28),
    heading: createFontStyle(fonts.bold, 17, 23),
    body: createFontStyle(fonts.medium, BODY_FONT_SIZE, 27),
    label: createFontStyle(fonts.bold, 15, 20),
    secondary: createFontStyle(fonts.medium, 15, 20),
    caption: createFontStyle(fonts.medium, 13, 18),
    captionBold: createFontStyle(fonts.bold, 13, 18),
  };
}
