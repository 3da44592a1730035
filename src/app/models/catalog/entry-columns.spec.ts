import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hash } from '#models/text/text';
import { anyBooks, anyOptionalFields } from '#testing/arbitraries';
import { book, manyBooks } from '#testing/records';
import { toCatalogEntry } from './catalog-entry';
import { CATALOG_CACHE_VERSION, entriesIn, toColumns } from './entry-columns';

it('gives back any entries through JSON', () => {
  fc.assert(
    fc.property(anyBooks, anyOptionalFields, (books, optional) => {
      const entries = books.map((one, at) =>
        at % 2 ? toCatalogEntry({ ...one, ...optional }, ['a']) : toCatalogEntry(one, []),
      );
      const stored = JSON.stringify(toColumns(entries));
      expect(entriesIn(JSON.parse(stored))).toEqual(entries);
    }),
  );
});

it.each([0, 1, 2, 91, 92, 300])('gives back a column of %i different values', (values) => {
  const books = values === 0 ? [] : manyBooks(1000);
  const entries = books.map((one, at) => toCatalogEntry({ ...one, pageCount: at % values }, []));
  expect(entriesIn(JSON.parse(JSON.stringify(toColumns(entries))))).toEqual(entries);
});

it('has a new cache version whenever entries come out differently', () => {
  const sample = book(1, {
    title: 'The Böll & Co. E-Mail, 20,000 C#',
    authors: ['Gabriel García Márquez', 'A. A. Le Guin'],
    series: [{ name: 'The Tides', number: '1.5' }],
    contributors: [{ name: 'Jörg Groß', role: 'translator' }],
    format: 'ebook',
    notes: 'L’Été, Groß',
  });
  // If this fails, raise the version and note the new hash.
  expect([CATALOG_CACHE_VERSION, hash(JSON.stringify(toCatalogEntry(sample, [])))]).toEqual([
    4, 3694453740,
  ]);
});
