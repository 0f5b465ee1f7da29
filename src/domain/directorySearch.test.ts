import { buildCategory, buildEntry } from '../../test/builders/directory';
import { createDirectorySearch } from './directorySearch';

const health = buildCategory({ key: 'health', title: 'Health' });
const searchDirectory = createDirectorySearch(
  [health],
  [
    buildEntry({ name: 'Village shop', description: 'Groceries, and cakes from the bakery.' }),
    buildEntry({ name: 'Bakery Sun', address: 'School Lane 4' }),
    buildEntry({ name: 'Bäckerei Müller', address: 'Hauptstraße 2' }),
    buildEntry({ name: 'Old Mill Café' }),
    buildEntry({ name: 'Dr Novak', categoryId: health.id }),
    buildEntry({ name: 'Praxis Weber', description: 'Ihre Hausärztin im Ort.' }),
    buildEntry({ name: 'Bauamt' }),
  ],
);

const findNames = (text: string) => searchDirectory(text).entries.map(({ name }) => name);

it.each([
  ['a prefix without its accent', 'backer', 'Bäckerei Müller'],
  ['a spelled-out umlaut', 'Baeckerei', 'Bäckerei Müller'],
  ['two swapped letters', 'bakrey', 'Bakery Sun'],
  ['a missing letter', 'bakry', 'Bakery Sun'],
  ['a wrong letter', 'bakary', 'Bakery Sun'],
  ['an extra letter', 'bakkery', 'Bakery Sun'],
  ['upper case', 'CAFE', 'Old Mill Café'],
  ['"ss" for "ß"', 'hauptstrasse', 'Bäckerei Müller'],
  ['a description', 'groceries', 'Village shop'],
  ['an address', 'school lane', 'Bakery Sun'],
  ['a category title', 'health', 'Dr Novak'],
  ['the end of a compound name', 'amt', 'Bauamt'],
  ['a part of a compound word in a description', 'arzt', 'Praxis Weber'],
])('finds an entry by %s', (_, text, expected) => {
  expect(findNames(text)[0]).toBe(expected);
});

it('ranks a name above a description', () => {
  expect(findNames('bakery')).toEqual(['Bakery Sun', 'Village shop']);
});

it('requires every word', () => {
  expect(findNames('bakery sun')).toEqual(['Bakery Sun']);
});

it('does not forgive two typos', () => {
  expect(findNames('bekary')).toEqual([]);
});

it('finds a category by its title', () => {
  expect(searchDirectory('helth').categories).toEqual([health]);
});

it.each(['', ' ', '?*('])('finds nothing for "%s"', text => {
  expect(searchDirectory(text)).toEqual({ categories: [], entries: [] });
});
