import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { anyListedBooks, exportedFields, readText } from '#testing/lists';
import { book } from '#testing/records';
import { bookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { prepareAddition } from '../list-addition';
import { ListWriter } from './list-writer';
import { PRIVATE_PARTS } from './writer';

function write(books, locale = 'en', parts = PRIVATE_PARTS) {
  const writer = new ListWriter(locale, parts);
  return writer.header() + writer.rows(books);
}
const locales = fc.constantFrom('en', 'de', 'fr', 'es-MX');

it('gives every exported field back, and nothing more the second time', () => {
  fc.assert(
    fc.property(anyListedBooks, locales, (books, locale) => {
      const { listed, preview } = readText(write(books, locale));
      expect(preview).toMatchObject({
        app: 'Book Library',
        remarks: [],
        areOwned: null,
        isToReadWished: null,
      });
      const added = prepareAddition(listed, []).pieces.flatMap((piece) => JSON.parse(piece));
      const stored = added.map((one, at) => ({
        ...checked(bookSchema, one),
        collections: listed[at].collections,
      }));
      expect(stored.map(exportedFields)).toEqual(books.map(exportedFields));
      const library = stored.map((one) => toCatalogEntry(one, [], 0));
      expect(readText(write(books, locale), {}, library).books).toEqual([]);
    }),
  );
}, 30_000);

it('gives a description’s leading space back, which any other table loses', () => {
  const descriptions = ['Salt', ' Salt', '=Salt', ' =Salt', "' Salt"];
  const books = descriptions.map((description) => ({
    ...book(1, { description }),
    collections: [],
  }));
  expect(readText(write(books)).books.map((one) => one.description)).toEqual(descriptions);
  expect(readText('Title,Description\nTide, Salt').books[0].description).toBe('Salt');
});

it.each([
  ['0.3.0', ',', '4.5'],
  ['0.3.0 in German', ';', '"4,5"'],
])('reads a list from %s, whose titles stay as they are', (_, delimiter, rating) => {
  const text = [
    '\ufeffTitle|Subtitle|Authors|ISBN|Publisher|Year|Language|Pages|Owned|Wishlist|Status|Rating|Shelf Location|Collections|Date Started|Date Finished|Earlier Readings|Date Added|Description|Notes',
    `"Tide (Coast, #2)"||"Kel, Mira; Jo Lind"|978-0306406157|Weir|2004|de|288|yes|no|read|${rating}|Hall|Sea|2020-01-02|2020-02-03|..2011-05-06|2019-12-24|Wet|Mine\r\n`,
  ].map((line) => line.replaceAll('|', delimiter));
  const { books, preview } = readText(text.join('\r\n'));
  expect(preview).toMatchObject({ app: 'Book Library', remarks: [] });
  expect(books.map(exportedFields)).toEqual([
    {
      title: 'Tide (Coast, #2)',
      subtitle: null,
      authors: ['Kel, Mira', 'Jo Lind'],
      isbn13: '9780306406157',
      publisher: 'Weir',
      publishedYear: 2004,
      language: 'de',
      pageCount: 288,
      owned: true,
      wishlist: false,
      readingStatus: 'read',
      rating: 4.5,
      shelfLocation: 'Hall',
      collections: ['Sea'],
      startedAt: '2020-01-02',
      finishedAt: '2020-02-03',
      earlierReadings: [{ startedAt: null, finishedAt: '2011-05-06' }],
      addedAt: '2019-12-24',
      description: 'Wet',
      notes: 'Mine',
    },
  ]);
});

it('writes no cell that a spreadsheet would run', () => {
  fc.assert(
    fc.property(anyListedBooks, locales, (books, locale) => {
      const cells = Papa.parse(write(books, locale), {
        delimitersToGuess: [',', ';'],
        skipEmptyLines: true,
      }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

it('writes for the spreadsheets of the locale, and notes only when asked', () => {
  const fields = { title: 'Été', isbn13: '9780306406157', rating: 4.5, notes: 'Secret' };
  const books = [{ ...book(1, fields), collections: [] }];
  expect(write(books, 'de')).toMatch(
    /^\ufeffTitle;.*\r\nÉté;;;;;978-0306406157;.*;"4,5";.*Secret\r\n$/,
  );
  expect(write(books, 'en', [])).toMatch(/^\ufeffTitle,.*,Description\r\n.*,4\.5,[^S]*$/);
});
