import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '../catalog-entry';
import { chosenCollectionIds, keepingCollections, withCollections } from '../filter';
import { booksByAuthor } from '../named-books';
import { searchTest } from '../search/search';
import { FACETS } from './facets';
import { booksUnder, collectionCounts, fixedCounts } from './filter-counts';
import { optionsFor, seriesOptions, shelfOptions } from './filter-options';

const IDS = ['a', 'b', 'c'];
const STATUSES = ['unread', 'reading', 'read', 'stopped'];
const oneOf = fc.constantFrom;
const entriesOf = (books) =>
  books.map(({ ids = [], ...fields }, at) => toCatalogEntry(book(at, fields), ids));
const titlesUnder = (entries, filter) =>
  booksUnder(entries, filter)
    .map(({ title }) => title)
    .join('');

const anyEntries = fc
  .array(
    fc.record({
      ids: fc.subarray(IDS),
      owned: fc.boolean(),
      wishlist: fc.boolean(),
      readingStatus: oneOf(...STATUSES),
      authors: fc.subarray(['Ana Ruiz', 'Ruiz, Ana', 'Jörg Groß', 'Ann Zorn'], { maxLength: 2 }),
      publisher: oneOf(null, 'S. Fischer', 's fischer', 'Tor'),
      language: oneOf(null, 'de', 'en'),
      publishedYear: oneOf(null, 5, 1999, 1990, 2000),
      format: oneOf(undefined, 'ebook', 'paperback'),
      shelfLocation: oneOf(null, 'Hall 1', 'hall1', 'Attic'),
    }),
    { maxLength: 15 },
  )
  .map(entriesOf);
const anyFilter = fc
  .tuple(
    fc.record(
      {
        ownership: oneOf('owned', 'wishlist'),
        status: oneOf(...STATUSES),
        inAnyCollection: oneOf(true),
      },
      { requiredKeys: [] },
    ),
    fc.subarray(IDS),
    fc.subarray(IDS),
  )
  .map(([filter, chosen, excluded]) =>
    withCollections(
      filter,
      chosen,
      excluded.filter((id) => !chosen.includes(id)),
    ),
  );

it('counts for each ownership and status the books that it then shows', () => {
  fc.assert(
    fc.property(anyEntries, anyFilter, (entries, filter) => {
      for (const [value, count] of Object.entries(fixedCounts(entries, filter))) {
        const part = STATUSES.includes(value) ? 'status' : 'ownership';
        expect(booksUnder(entries, { ...filter, [part]: value })).toHaveLength(count);
      }
    }),
  );
});

it('counts for each collection those of its books that show once it is chosen', () => {
  fc.assert(
    fc.property(anyEntries, anyFilter, oneOf(...IDS), (entries, filter, id) => {
      const excluded = (filter.excludedCollectionIds ?? []).filter((other) => other !== id);
      const next = withCollections(filter, [...chosenCollectionIds(filter), id], excluded);
      const own = booksUnder(entries, next).filter((entry) => entry.collectionIds.includes(id));
      expect(own).toHaveLength(collectionCounts(entries, filter).get(id) ?? 0);
    }),
  );
});

it('counts for each other option the books that it shows, and then takes only it as chosen', () => {
  fc.assert(
    fc.property(anyEntries, anyFilter, (entries, filter) => {
      const books = booksUnder(entries, filter);
      const lists = [
        ...Object.keys(FACETS).map((kind) => optionsFor(kind, books)),
        shelfOptions(books, 'en'),
      ];
      for (const options of lists) {
        for (const option of options) {
          const next = { ...filter, ...option.filter() };
          expect(booksUnder(entries, next)).toHaveLength(option.count);
          expect(options.filter((one) => one.isChosen(next))).toEqual([option]);
        }
      }
    }),
  );
});

it('combines and excludes collections, and forgets deleted ones', () => {
  const ids = { A: ['a'], B: ['b'], C: ['a', 'b'], D: ['a', 'b', 'c'], E: [] };
  const entries = entriesOf(Object.entries(ids).map(([title, ids]) => ({ title, ids })));
  const any = withCollections({ inAnyCollection: true }, ['a', 'b'], ['c']);
  expect(titlesUnder(entries, withCollections({}, ['a', 'b'], []))).toBe('CD');
  expect(titlesUnder(entries, withCollections({}, [], ['a']))).toBe('BE');
  expect(titlesUnder(entries, any)).toBe('ABC');
  expect(keepingCollections(any, (id) => id === 'b')).toEqual({ collectionId: 'b' });
});

it('takes an author in any spelling and place, but not a relative', () => {
  const authors = {
    A: ['Dumas, Alexandre'],
    B: ['Maquet', 'ALEXANDRE DUMAS'],
    C: ['Alexandre Dumas fils'],
  };
  const entries = entriesOf(
    Object.entries(authors).map(([title, authors]) => ({ title, authors })),
  );
  expect(titlesUnder(entries, { author: booksByAuthor('Alexandre Dumas') })).toBe('AB');
});

it('counts the shown books of each series, and names the author only of namesakes', () => {
  const books = entriesOf([{}, {}, {}, {}, {}]);
  const listed = (name, note, ...own) => ({
    key: name + note,
    name,
    note,
    members: own.map((at) => ({ book: books[at] })),
  });
  const all = [
    listed('Moons', 'Ruiz', 0, 4),
    listed('Tides', 'Ruiz', 1, 2),
    listed('Tides', 'Zorn', 3),
    listed('Winds', 'Zorn', 4),
  ];
  expect(seriesOptions(all, books.slice(0, 4), null)).toMatchObject([
    { name: 'Tides', note: 'Ruiz', count: 2 },
    { name: 'Moons', note: undefined, count: 1 },
    { name: 'Tides', note: 'Zorn', count: 1 },
  ]);
});

it('never counts an e-book or an audiobook as lacking a shelf', () => {
  const formats = { A: 'ebook', B: 'audiobook', C: 'paperback', D: undefined };
  const entries = entriesOf(Object.entries(formats).map(([title, format]) => ({ title, format })));
  expect(titlesUnder(entries, { shelf: '' })).toBe('CD');
});

it.each(['gezeiten', 'gezeiten #7', 'GROSS', 'joerg'])(
  'finds a series or a contributor by %j',
  (query) => {
    const contributors = [{ name: 'Jörg Groß', role: 'translator' }];
    const entries = entriesOf([
      { series: [{ name: 'Moons' }, { name: 'Gezeiten', number: '7' }], contributors },
      {},
    ]);
    expect(entries.filter(searchTest(query, []))).toEqual([entries[0]]);
  },
);
