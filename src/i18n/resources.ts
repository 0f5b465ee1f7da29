import * as germanTexts from './de';
import * as englishTexts from './en';

export const english = { ...englishTexts };
export const german: typeof english = { ...germanTexts };
