import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '../catalog-entry';
import { filterTest } from '../filter';
import { FACETS } from './facets';
import { NameCounter } from './name-counter';
import { mostFirst } from './named-count';

const entriesOf = (books) => books.map((fields, at) => toCatalogEntry(book(at, fields), []));
const countOf = (kind, entries) => new NameCounter(FACETS[kind]).list(entries);

const author = fc.constantFrom('Émile Zola', 'Zola, Emile', 'Ann Lee', 'ANN LEE', 'Bo', '???');
const anyEntries = fc
  .array(
    fc.record({
      authors: fc.array(author, { maxLength: 3 }),
      publisher: fc.constantFrom(null, 'Tor', 'TOR', 'Orbit', '&'),
      language: fc.constantFrom(null, 'de', 'en'),
      publishedYear: fc.constantFrom(null, 5, 999, 1990, 1999, 2000),
      format: fc.constantFrom(undefined, 'ebook', 'paperback'),
    }),
    { maxLength: 12 },
  )
  .map(entriesOf);
const anyKind = fc.constantFrom(...Object.keys(FACETS));

it('counts the spellings of an author as one, under the commonest, by surname', () => {
  const authors = [
    ['Zola, Emile'],
    ['Émile Zola', 'EMILE ZOLA'],
    ['Ann Lee', 'Émile Zola'],
    ['Alexandre Dumas'],
    ['Alexandre Dumas fils'],
  ];
  const counted = countOf('author', entriesOf(authors.map((names) => ({ authors: names }))));
  expect(counted.map(({ name, count, note }) => [name, count, note])).toEqual([
    ['Alexandre Dumas', 1, ''],
    ['Alexandre Dumas fils', 1, ''],
    ['Ann Lee', 1, ''],
    ['Émile Zola', 3, 'Zola, Emile'],
  ]);
  expect(mostFirst(counted)).toEqual([counted[3], ...counted.slice(0, 3)]);
});

it('gives each name the count of the books that it opens', () => {
  fc.assert(
    fc.property(anyEntries, anyKind, (entries, kind) => {
      for (const item of countOf(kind, entries)) {
        expect(entries.filter(filterTest(FACETS[kind].filterFor(item)))).toHaveLength(item.count);
      }
    }),
  );
});

it('counts after any change as it would from the start', () => {
  const totals = (list) => new Map(list.map(({ key, count }) => [key, count]));
  fc.assert(
    fc.property(anyEntries, anyEntries, fc.nat(12), anyKind, (before, added, kept, kind) => {
      const counter = new NameCounter(FACETS[kind]);
      counter.list(before);
      const after = [...before.slice(0, kept), ...added];
      expect(totals(counter.list(after))).toEqual(totals(countOf(kind, after)));
    }),
  );
});

it('finishes a count that was given up, and keeps its list while no name changes', () => {
  const entries = entriesOf(Array.from({ length: 250 }, () => ({ authors: ['Ann Lee'] })));
  const counter = new NameCounter(FACETS.author);
  expect(counter.steps(entries).next().done).toBe(false);
  const list = counter.list(entries.slice(10));
  expect(list).toMatchObject([{ count: 240 }]);
  expect(counter.list(entries.slice(10).map((entry) => ({ ...entry, rating: 5 })))).toBe(list);
});
