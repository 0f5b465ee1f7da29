import { toneNames } from './colors';
import { createTheme } from './createTheme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_name, isDark) => {
  const { colors, tones } = createTheme(isDark, 1, 390);

  it.each(toneNames)('has readable %s text on its fill', name => {
    const actual = getContrast(tones[name].text, tones[name].fill);

    expect(actual).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface', 'surfaceMuted'] as const)(
    'has readable muted text on %s',
    name => {
      expect(getContrast(colors.textMuted, colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it('doubles body text at 200 %', () => {
  expect(createTheme(false, 2, 390).typography.body.fontSize).toBe(34);
});

it('limits the font scale on a narrow phone', () => {
  expect(createTheme(false, 2, 320).fontScale).toBe(1.6);
});

it('keeps captions at 13 points when the system asks for smaller text', () => {
  expect(createTheme(false, 0.8, 390).typography.caption.fontSize).toBe(13);
});
