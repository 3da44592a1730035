import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupSeries } from '#models/series/series-groups';
import { book } from '#testing/records';
import { toCatalogEntry } from '../catalog-entry';
import { chosenCollectionIds, keepingCollections, withCollections } from '../filter';
import { booksByAuthor, booksInSeries } from '../named-books';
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
      series: fc.subarray([
        { name: 'Tides', number: '1' },
        { name: 'The Tides' },
        { name: 'Moons' },
      ]),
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
        seriesOptions(groupSeries(entries), books),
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

it('lets a later volume into an open series, but not another author’s of that name', () => {
  const volume = (title, author) => ({ title, authors: [author], series: [{ name: 'Tides' }] });
  const entries = entriesOf([
    volume('A', 'Ana Ruiz'),
    volume('B', 'Ann Zorn'),
    volume('C', 'Ana Ruiz'),
  ]);
  const [series] = groupSeries(entries.slice(0, 2));
  expect(titlesUnder(entries, { series: booksInSeries(series) })).toBe('AC');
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
