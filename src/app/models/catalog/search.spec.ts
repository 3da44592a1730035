import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBook } from '../../../../e2e/support/arbitraries';
import { book, collection, uuid } from '../../../../e2e/support/records';
import { searchTest } from './search';
import { toCatalogEntry } from './catalog-entry';

const collections = [collection(1, 'Lesekreis Köln'), collection(2, 'Signed')];
const finds = (query, fields) =>
  searchTest(query, collections)?.(toCatalogEntry(book(1, fields), [uuid(1)], 0)) ?? true;
const pride = { title: 'Pride and Prejudice', authors: ['Jane Austen'], isbn13: '9780306406157' };

it.each([
  ['humanite', { title: 'Humanité' }],
  ['orient express', { title: 'Orient-Express' }],
  ['orient-express', { title: 'Orient Express' }],
  ['gross', { title: 'Groß' }],
  ['GROẞ', { title: 'Gross' }],
  ["l'ete", { title: 'L’Été' }],
  ['coeur', { subtitle: 'Cœur' }],
  ['lodz', { publisher: 'Łódź' }],
  ['толст', { authors: ['Лев Толстой'] }],
  ['cousin', { notes: 'borrowed from\ncousin' }],
  ['b-3', { shelfLocation: 'B-3' }],
  ['austen pride', pride],
  ['Austen, Jane', pride],
  ['0-306-40615-2', pride],
  ['ISBN 978 0 306 40615 7', pride],
  ['978-0-306', pride],
  ['austen 0306406152', pride],
  ['koln austen', pride],
])('%j finds its book', (query, fields) => expect(finds(query, fields)).toBe(true));

it.each([
  ['austen emma', pride],
  ['signed', pride],
  ['9791032305690', pride],
  ['whale', { description: 'A whale.' }],
  ['b-3', { shelfLocation: 'B-4', notes: '3 copies' }],
])('%j does not match', (query, fields) => expect(finds(query, fields)).toBe(false));

it('finds every book by its own title, note and author', () => {
  fc.assert(
    fc.property(anyBook, (value) => {
      expect(finds([value.notes, value.authors[0], value.title].join(' '), value)).toBe(true);
    }),
  );
});
