export const toneNames = [
  'amber',
  'blue',
  'green',
  'red',
  'violet',
  'teal',
  'pink',
  'slate',
] as const;

export type ToneName = (typeof toneNames)[number];

/** A tinted background and the foreground that has a contrast of at least 4.5 on it. */
export interface Tone {
  text: string;
  fill: string;
}

/** Colours that do not depend on the scheme: the accent, and whatever is drawn over a picture. */
const fixedColors = {
  accent: '#FFB800',
  onAccent: '#0F172A',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  floating: '#FFFFFF',
  onFloating: '#0F172A',
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(15, 23, 42, 0.9)',
  mediaScrimClear: 'rgba(15, 23, 42, 0)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5B6B82',
  link: '#8A5300',
  inverseSurface: '#0F172A',
  onInverseSurface: '#F1F5F9',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  bannerSky: '#FFD98A',
  mapShade: 'rgba(14, 32, 84, 0)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#162033',
  surfaceMuted: '#1E293B',
  border: '#2B3850',
  inputBorder: '#6B7C96',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textMuted: '#9AA9BF',
  link: '#FFCB47',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#0F172A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  bannerSky: '#111A38',
  mapShade: 'rgba(14, 32, 84, 0.42)',
};

export const lightTones: Record<ToneName, Tone> = {
  amber: { text: '#8A5300', fill: '#FFF4D6' },
  blue: { text: '#1D4ED8', fill: '#E6F0FF' },
  green: { text: '#166534', fill: '#DCFCE7' },
  red: { text: '#B91C1C', fill: '#FEE8E8' },
  violet: { text: '#6D28D9', fill: '#F0E9FF' },
  teal: { text: '#0F6B62', fill: '#D5F7F0' },
  pink: { text: '#BE185D', fill: '#FDE7F1' },
  slate: { text: '#475569', fill: '#E9EEF4' },
};

export const darkTones: Record<ToneName, Tone> = {
  amber: { text: '#FFCB47', fill: '#3A2C08' },
  blue: { text: '#93C5FD', fill: '#172A4D' },
  green: { text: '#86EFAC', fill: '#123524' },
  red: { text: '#FCA5A5', fill: '#451A1E' },
  violet: { text: '#C4B5FD', fill: '#2E2154' },
  teal: { text: '#5EEAD4', fill: '#0F3533' },
  pink: { text: '#F9A8D4', fill: '#45182F' },
  slate: { text: '#CBD5E1', fill: '#263247' },
};
