import { resolveLanguage } from './createI18n';
import { english, german } from './resources';

it("takes the phone's first language that the app speaks", () => {
  expect(resolveLanguage('system', ['tr-TR', 'de-AT', 'en-US'])).toBe('de');
});

it('falls back to English', () => {
  expect(resolveLanguage('system', ['tr-TR'])).toBe('en');
});

function listPlaceholders(texts: object, path = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? (value.match(/{{(?!count).*?}}/g) ?? []).map(placeholder => `${path}${key}${placeholder}`)
      : listPlaceholders(value, `${path}${key}.`),
  );
}

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(german).sort()).toEqual(listPlaceholders(english).sort());
});
