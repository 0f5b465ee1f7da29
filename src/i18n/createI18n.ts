// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../services/api/generated';
import { zLanguage } from '../services/api/generated/zod.gen';
import { english, german } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: english }, de: { translation: german } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** `system` means the first of `preferredTags` that the app speaks, or else English. */
export function resolveLanguage(setting: Language | 'system', preferredTags: string[]): Language {
  if (setting !== 'system') {
    return setting;
  }
  const languages = preferredTags.map(tag => zLanguage.safeParse(tag.split('-')[0]).data);
  return languages.find(Boolean) ?? 'en';
}
