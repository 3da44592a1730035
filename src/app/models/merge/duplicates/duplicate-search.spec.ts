import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { BookIndex } from '#models/authors/same-book/book-index';
import { isOtherFormat, sameBook } from '#models/authors/same-book/same-book';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { book } from '#testing/records';
import { DuplicateSearch, pairKey } from './duplicate-search';

const ISBN = '9780306406157';
const entriesOf = (books) => books.map((fields, at) => toCatalogEntry(book(at, fields), []));
const keyOf = ({ older, newer }) => pairKey([older.id, newer.id]);

it('finds books by their ISBN and by the rule, the surest first', () => {
  const entries = entriesOf([
    { title: 'Ember' },
    { title: 'Ember: Ash Gate' },
    { title: 'The Weir', format: 'paperback' },
    { title: 'Weir, The' },
    { title: 'Zinc', isbn13: ISBN },
    { title: 'Another name', isbn13: ISBN },
    { title: 'Saga (Volume 1)' },
    { title: 'Saga (Volume 2)' },
    { title: 'Tide', format: 'paperback' },
    { title: 'Tide', format: 'audiobook' },
  ]);
  const pairs = new DuplicateSearch().pairs(entries, new Set());
  expect(pairs.map(({ older, newer, reason }) => [older.title, newer.title, reason])).toEqual([
    ['Zinc', 'Another name', 'isbn'],
    ['The Weir', 'Weir, The', 'same'],
    ['Ember', 'Ember: Ash Gate', 'perhaps'],
  ]);
});

it('reads a thousand copies once, and pairs each with the first', () => {
  const matches = vi.spyOn(BookIndex.prototype, 'matches');
  const entries = entriesOf(Array(1000).fill({ title: 'Poems' }));
  const pairs = new DuplicateSearch().pairs(entries, new Set());
  expect(pairs.map(({ older }) => older.id)).toEqual(Array(999).fill(entries[0].id));
  expect(matches).toHaveBeenCalledOnce();
  matches.mockRestore();
});

it('comes to offer just the pairs that comparing all would find, also after a deletion', () => {
  const anyFields = fc.record({
    title: fc.constantFrom('Ember', 'Ember: Ash Gate', 'Ember (Book 2)', 'The Weir', 'Weir'),
    authors: fc.constantFrom([], ['Ana Ruiz'], ['Ruiz, Ana'], ['Jo Lind']),
    isbn13: fc.constantFrom(null, null, ISBN, '9791032305690'),
    format: fc.constantFrom(undefined, 'ebook', 'paperback'),
  });
  fc.assert(
    fc.property(fc.array(anyFields, { maxLength: 10 }), (books) => {
      const search = new DuplicateSearch();
      const all = entriesOf(books);
      search.pairs(all.toReversed(), new Set());
      const entries = all.slice(1);
      const kept = new Set();
      for (let pair; (pair = search.pairs(entries, kept)[0]);) kept.add(keyOf(pair));
      const expected = entries.flatMap((newer, at) =>
        entries
          .slice(0, at)
          .filter((older) => sameBook(older, newer) !== 'different' && !isOtherFormat(older, newer))
          .map((older) => keyOf({ older, newer })),
      );
      expect(kept).toEqual(new Set(expected));
    }),
    { seed: 1 },
  );
});
