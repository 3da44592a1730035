import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBook } from '#testing/arbitraries';
import { book, collection, uuid } from '#testing/records';
import { collectionsNamed, namesTest, searchTest } from './search';
import { toCatalogEntry } from '../catalog-entry';
import { CatalogIndex } from '../catalog-index';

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
  ['koeln', pride],
  ['Boell', { authors: ['Heinrich Böll'] }],
  ['boll', { authors: ['Heinrich Böll'] }],
  ['Böll', { authors: ['Heinrich Boell'] }],
  ['juergen Duerrenmatt', { authors: ['Jürgen Dürrenmatt'] }],
  ['poet', { title: 'Poet' }],
  ['JRR Tolkien', { authors: ['J.R.R. Tolkien'] }],
  ['J.R.R. Tolkien', { authors: ['JRR Tolkien'] }],
  ['AA Milne', { authors: ['A. A. Milne'] }],
  ['LeGuin', { authors: ['Ursula K. Le Guin'] }],
  ['email', { title: 'E-Mail' }],
  ['20000', { title: '20,000 Leagues' }],
  ['20,000', { title: '20 000 lieues' }],
  ['C#', { title: 'C# in Depth' }],
  ['C++', { title: 'Effective C++' }],
  ['#2', { title: 'Saga#2' }],
  ['pride and prejudice', { title: 'Pride & Prejudice' }],
  ['pride & prejudice', pride],
  ['pride + prejudice', pride],
  ['Stolz und Vorurteil', { title: 'Stolz & Vorurteil' }],
  ['orgueil et prejuges', { title: 'Orgueil & Préjugés' }],
  ['marta y maria', { title: 'Marta&María' }],
  ['romeo and juliet', { title: 'Romeo + Juliet' }],
  ['simon and schuster', { publisher: 'Simon & Schuster' }],
  ['room 7', { shelfLocation: 'Room 7' }],
  ['كتاب', { title: 'كِتَاب' }],
  ['الف', { title: 'ألف' }],
  ['שלום', { title: 'שָׁלוֹם' }],
])('%j finds its book', (query, fields) => expect(finds(query, fields)).toBe(true));

it.each([
  ['austen emma', pride],
  ['signed', pride],
  ['pride and prejudice', { title: 'Pride, Prejudice' }],
  ['c and', { title: 'C++ Primer' }],
  ['C#', { title: 'C in Practice' }],
  ['C++', { title: 'C# in Depth' }],
  ['room 7', { ...pride, shelfLocation: 'Room 2' }],
  ['poet', { title: 'Pot' }],
  ['heat', { title: 'The Attic' }],
  ['9791032305690', pride],
  ['whale', { description: 'A whale.' }],
  ['b-3', { shelfLocation: 'B-4', notes: '3 copies' }],
])('%j does not match', (query, fields) => expect(finds(query, fields)).toBe(false));

it.each([
  ['', ['Lesekreis Köln', 'Signed']],
  ['KOELN lese', ['Lesekreis Köln']],
  ['koln signed', []],
])('%j finds the collections %j', (query, names) => {
  expect(collectionsNamed(query, collections).map(({ name }) => name)).toEqual(names);
});

function ranked(query, books, filter?) {
  const index = new CatalogIndex('en');
  index.change(
    [],
    books.map((fields, at) => toCatalogEntry(book(at, fields), [])),
  );
  const scan = index.scan(searchTest(query, [])).favouring(namesTest(query));
  const sort = { sortKey: 'title', sortDir: 'asc' };
  return index.list(sort, scan, filter ? index.scan(filter) : null).map(({ title }) => title);
}

it.each([
  ['why we sleep', { title: 'Why We Sleep' }],
  ['pride and prejudice', { title: 'Pride & Prejudice' }],
  ['boell', { title: 'Zzz', authors: ['Heinrich Böll'] }],
  ['walker', { title: 'Zzz', authors: ['Matthew Walker'] }],
  ['dreams', { title: 'Zzz', subtitle: 'On dreams' }],
  ['walker sleep', { title: 'Why We Sleep', authors: ['Matthew Walker'] }],
])('%j lists its title or author before a note', (query, fields) => {
  const noted = { title: 'Breath', notes: `Read after ${query}` };
  expect(ranked(query, [noted, fields])).toEqual([fields.title, 'Breath']);
});

it('keeps the saved order among title hits and among the others, under a filter too', () => {
  const books = ['D', 'C sea', 'B', 'E sea', 'F'].map((title) => ({ title, notes: 'sea' }));
  expect(ranked('sea', books)).toEqual(['C sea', 'E sea', 'B', 'D', 'F']);
  expect(ranked('sea', books, ({ title }) => title > 'D')).toEqual(['E sea', 'F']);
});

it('finds every book by its own title, note and author', () => {
  fc.assert(
    fc.property(anyBook, (value) => {
      expect(finds([value.notes, value.authors[0], value.title].join(' '), value)).toBe(true);
    }),
  );
});

it('finds a book by a quote and by who has it, but not by who had it', () => {
  const loans = [
    { id: 'a', direction: 'lent', person: 'Berta', since: '2019', returnedAt: '2020' },
    { id: 'b', direction: 'lent', person: 'Jörg', since: '2021' },
  ];
  const entry = toCatalogEntry(book(1, { loans, quotes: [{ text: 'Call me Ishmael.' }] }), []);
  const isFound = (query) => searchTest(query, [])(entry);
  expect(['ishmael', 'joerg', 'berta'].map(isFound)).toEqual([true, true, false]);
  expect(namesTest('ishmael')(entry)).toBe(false);
});
