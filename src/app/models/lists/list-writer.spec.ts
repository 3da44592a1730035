import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { anyListedBooks, exportedFields, readText } from '#testing/lists';
import { book } from '#testing/records';
import { bookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { prepareAddition } from './list-addition';
import { ListWriter } from './list-writer';

function write(books, locale = 'en', withNotes = true) {
  const writer = new ListWriter(locale, withNotes);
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
  expect(write(books, 'en', false)).toMatch(/^\ufeffTitle,.*,Description\r\n.*,4\.5,[^S]*$/);
});
