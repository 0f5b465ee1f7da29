import MiniSearch, { type Query } from 'minisearch';

import type { Category, DirectoryEntry } from '../services/api/generated';
import { normalizeText } from '../utils/normalizeText';

/** With one letter changed, a shorter word would match most other words of its length. */
const MIN_FUZZY_TERM_LENGTH = 4;
const TRANSPOSITION_WEIGHT = 0.4;
const FIELD_WEIGHTS = { name: 6, categoryTitle: 2, description: 1, address: 1 };

/** Both lists have the best match first. */
export interface SearchResults {
  categories: Category[];
  entries: DirectoryEntry[];
}

type SearchFields = Partial<Record<keyof typeof FIELD_WEIGHTS, string>>;

/**
 * Builds the indexes and returns the search over them. Every word of the text must match, as a
 * prefix or with one typo, whatever its case and accents.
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
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: splitWords,
    processTerm: foldUmlauts,
    searchOptions: { prefix: true, boost: FIELD_WEIGHTS },
  });
  index.addAll(items.map((item, id) => ({ id, ...getFields(item) })));
  return query => index.search(query).flatMap(({ id }) => items[id as number] ?? []);
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "ae", "oe" and "ue" spell the umlauts, whose dots `normalizeText` has removed. */
function foldUmlauts(word: string): string {
  return word.replace(/([aou])e/g, '$1');
}

/** MiniSearch counts two swapped letters as two edits, so each swap is a query of its own. */
function buildWordQuery(word: string): Query {
  if (word.length < MIN_FUZZY_TERM_LENGTH) {
    return word;
  }
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], fuzzy: 1 },
      { queries: listTranspositions(word), boostTerm: () => TRANSPOSITION_WEIGHT },
    ],
  };
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
