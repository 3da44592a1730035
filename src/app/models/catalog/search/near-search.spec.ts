import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '../catalog-entry';
import { CatalogIndex } from '../catalog-index';
import { NearFinder } from './near-search';

const entriesOf = (books) => books.map((fields, at) => toCatalogEntry(book(at, fields), []));
const LIBRARY = entriesOf([
  { title: 'Ecce homo', authors: ['Friedrich Nietzsche'] },
  { title: 'Soumission', authors: ['Ana Ruiz', 'Michel Houellebecq'] },
  { title: 'Der Spieler', authors: ['Fjodor Dostojewski'], notes: 'From Margarete' },
  { title: 'The Idiot', authors: ['Fyodor Dostoyevsky'] },
  { title: 'The Hobbit', authors: ['J.R.R. Tolkien'] },
  { title: '1984' },
  { title: 'Der Process', authors: ['Franz Kafka'] },
  { title: 'Boy', authors: ['Roald Dahl'], notes: 'As odd as Matilda' },
  { title: 'Matilda', authors: ['Roald Dahl'] },
  { title: 'Anthem', authors: ['Ayn Rand'] },
]);
const titlesFor = (query, entries = LIBRARY) => {
  const index = new CatalogIndex('en', entries);
  const { scan, closestFirst } = new NearFinder(index).search(query, []);
  const found = index.list({ sortKey: 'title', sortDir: 'asc' }, scan);
  return closestFirst(found).map(({ title }) => title);
};

it.each([
  ['Nietsche', ['Ecce homo']],
  ['Houllebecq', ['Soumission']],
  ['Dostojevski', ['Der Spieler', 'The Idiot']],
  ['Dostoyevski', ['The Idiot', 'Der Spieler']],
  ['tolkein hobit', ['The Hobbit']],
  ['spiel dostojevski', ['Der Spieler']],
  ['Kafak', ['Der Process']],
  ['Akfka', ['Der Process']],
  ['Rolad Dahl', ['Boy', 'Matilda']],
  ['Ayn Rnad', ['Anthem']],
  ['Any Rand', ['Anthem']],
  ['teh hobbit', ['The Hobbit']],
  ['Neitzshce', ['Ecce homo']],
  ['Neitsche', ['Ecce homo']],
  ['Rolad matilda', ['Matilda', 'Boy']],
  ['margarete-spiel', ['Der Spieler']],
  ['Akfak', []],
  ['bay', []],
  ['1948', []],
  ['xqzvwk', []],
  ['nietsche xqzvwk', []],
  ['1985', []],
  ['margarethe', []],
])('%j finds %j', (query, titles) => expect(titlesFor(query)).toEqual(titles));

it('finds a word with any two neighbouring letters swapped', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{3,12}$/), fc.nat(), (word, number) => {
      const at = number % (word.length - 1);
      const typed = word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2);
      expect(titlesFor(typed, entriesOf([{ title: word }]))).toEqual([word]);
    }),
  );
});

it('finds a word with any one letter changed, added or left out', () => {
  const letter = fc.stringMatching(/^[a-z]?$/);
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{5,12}$/),
      fc.nat(4),
      fc.nat(1),
      letter,
      (word, at, cut, put) => {
        const typed = word.slice(0, at) + put + word.slice(at + cut);
        expect(titlesFor(typed, entriesOf([{ title: word }]))).toEqual([word]);
      },
    ),
  );
});
