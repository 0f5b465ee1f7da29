import MiniSearch, { type Query } from 'minisearch';

import type { Category, DirectoryEntry } from '../services/api/generated';
import { normalizeText } from '../utils/normalizeText';

/** With one letter changed, a shorter word would match most other words of its length. */
const MIN_FUZZY_TERM_LENGTH = 4;
const TRANSPOSITION_WEIGHT = 0.4;
/** The shortest part of a compound word, such as "Bau" and "amt" in "Bauamt". */
const MIN_COMPONENT_LENGTH = 3;
const FIELD_WEIGHTS = { name: 6, categoryTitle: 2, description: 1, address: 1 };
/** Indexes the suffixes of the words in the name and the description. */
const SUFFIX_FIELD = 'suffixes';
const SUFFIX_WEIGHT = 0.3;

/** Both lists have the best match first. */
export interface SearchResults {
  categories: Category[];
  entries: DirectoryEntry[];
}

type SearchFields = Partial<Record<keyof typeof FIELD_WEIGHTS, string>>;

/**
 * Builds the indexes and returns the search over them. Every word of the text must match, as a
 * prefix, with one typo or as a later part of a compound word, whatever its case and accents.
 */
export function createDirectorySearch(
  categories: Category[],
  entries: DirectoryEntry[],
): (text: string) => SearchResults {
  const titlesById = new Map(categories.map(({ id, title }) => [id, title]));
  const searchCategories = createIndex(categories, ({ title }) => ({ name: title }));
  const searchEntries = createIndex(entries, ({ name, description, address, categoryId }) => ({
    name,
    description,
    address,
    categoryTitle: titlesById.get(categoryId),
  }));

  return text => {
    const query: Query = { combineWith: 'AND', queries: splitWords(text).map(buildWordQuery) };
    return { categories: searchCategories(query), entries: searchEntries(query) };
  };
}

function createIndex<Item>(
  items: Item[],
  getFields: (item: Item) => SearchFields,
): (query: Query) => Item[] {
  const index = new MiniSearch({
    fields: [...Object.keys(FIELD_WEIGHTS), SUFFIX_FIELD],
    tokenize: splitWords,
    processTerm: (word, field) =>
      field === SUFFIX_FIELD ? listSuffixes(foldUmlauts(word)) : foldUmlauts(word),
    searchOptions: {
      fields: Object.keys(FIELD_WEIGHTS),
      prefix: true,
      boost: { ...FIELD_WEIGHTS, [SUFFIX_FIELD]: SUFFIX_WEIGHT },
    },
  });
  items.map(getFields).forEach((fields, id) => {
    index.add({ id, ...fields, [SUFFIX_FIELD]: [fields.name, fields.description].join(' ') });
  });
  return query => index.search(query).flatMap(({ id }) => items[id as number] ?? []);
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "ae", "oe" and "ue" spell the umlauts, whose dots `normalizeText` has removed. */
function foldUmlauts(word: string): string {
  return word.replace(/([aou])e/g, '$1');
}

function listSuffixes(word: string): string[] {
  const suffixCount = Math.max(word.length - 2 * MIN_COMPONENT_LENGTH + 1, 0);
  return Array.from({ length: suffixCount }, (_, index) =>
    word.slice(MIN_COMPONENT_LENGTH + index),
  );
}

function buildWordQuery(word: string): Query {
  const queries: Query[] = [{ queries: [word], fuzzy: word.length >= MIN_FUZZY_TERM_LENGTH && 1 }];
  if (word.length >= MIN_COMPONENT_LENGTH) {
    queries.push({ queries: [word], fields: [SUFFIX_FIELD] });
  }
  if (word.length >= MIN_FUZZY_TERM_LENGTH) {
    // MiniSearch counts two swapped letters as two edits, so each swap is a query of its own.
    queries.push({ queries: listTranspositions(word), boostTerm: () => TRANSPOSITION_WEIGHT });
  }
  return { combineWith: 'OR', queries };
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
