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

/** Large variants stop growing at this size, above which a long word no longer fits a line. */
const MAX_FONT_SIZE = 34;

export function createTypography(fontScale: number): Typography {
  function createFontStyle(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
    const scale = Math.min(fontScale, MAX_FONT_SIZE / fontSize);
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
    body: createFontStyle(fonts.medium, 17, 27),
    label: createFontStyle(fonts.bold, 15, 20),
    secondary: createFontStyle(fonts.medium, 15, 20),
    caption: createFontStyle(fonts.medium, 13, 18),
    captionBold: createFontStyle(fonts.bold, 13, 18),
  };
}
