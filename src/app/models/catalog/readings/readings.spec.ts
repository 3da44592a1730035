import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBooks } from '#testing/arbitraries';
import { book, manyBooks, TIME } from '#testing/records';
import { toCatalogEntry } from '../catalog-entry';
import { CatalogIndex } from '../catalog-index';
import { SECTION_LABELS, sectionsOf } from '../sections';
import { onceForEachReading } from './each-reading';
import { Lots } from './lots';
import { readingNow } from './reading-now';

const entriesOf = (books) => books.map((record) => toCatalogEntry(record, []));
const earlier = (dates) => ({ earlierReadings: [{ startedAt: null, finishedAt: null, ...dates }] });

it.each([
  [{ readingStatus: 'read' }, ['']],
  [{ readingStatus: 'read', finishedAt: '2019', ...earlier({}) }, ['', '2019']],
  [{ readingStatus: 'read', ...earlier({ finishedAt: '2019-05' }) }, ['', '2019-05']],
  [{ readingStatus: 'stopped', stoppedAt: TIME, ...earlier({ finishedAt: TIME }) }, [TIME]],
  [earlier({ stoppedAt: TIME }), []],
  [earlier({ startedAt: TIME }), []],
])('%j has the finishes %j', (fields, finishes) => {
  expect(toCatalogEntry(book(1, fields), []).finishes).toEqual(finishes);
});

it('stands a book under the year of each finish, and heads each year once', () => {
  fc.assert(
    fc.property(anyBooks, fc.constantFrom('asc', 'desc'), (books, sortDir) => {
      const counts = new Map();
      for (const one of books) {
        const ends = [...one.earlierReadings, one].flatMap(({ finishedAt }) => finishedAt ?? []);
        const years = ends.map((end) => String(new Date(end).getFullYear()));
        for (const year of years.length > 0 ? years : [null]) {
          counts.set(year, (counts.get(year) ?? 0) + 1);
        }
      }
      const sorted = new CatalogIndex('en', entriesOf(books)).list({
        sortKey: 'finished',
        sortDir,
      });
      const sections = sectionsOf(onceForEachReading(sorted, sortDir), SECTION_LABELS.finished);
      expect(new Map(sections.map(({ label, count }) => [label, count]))).toEqual(counts);
      expect(sections).toHaveLength(counts.size);
    }),
  );
});

it('sorts by pages, an audiobook by its hours, and books of unknown length last', () => {
  const lengths = [{ pageCount: 500 }, {}, { minutes: 600 }, { pageCount: 90 }];
  const index = new CatalogIndex('en', entriesOf(lengths.map((fields, at) => book(at, fields))));
  const order = (sortDir) => index.list({ sortKey: 'length', sortDir }).map(({ title }) => title);
  expect(order('asc')).toEqual(['Book 3', 'Book 2', 'Book 0', 'Book 1']);
  expect(order('desc')).toEqual(['Book 0', 'Book 2', 'Book 3', 'Book 1']);
});

it('shows the twelve books begun last, however they lie in the catalog', () => {
  const reading = manyBooks(20).map((one, at) => ({
    ...one,
    readingStatus: 'reading',
    startedAt: String(2000 + at),
  }));
  const books = [...reading, book(30, { readingStatus: 'stopped', startedAt: TIME })];
  fc.assert(
    fc.property(fc.shuffledSubarray(entriesOf(books), { minLength: books.length }), (entries) => {
      const { latest, count } = readingNow(entries);
      expect(latest).toEqual(entriesOf(reading.slice(-12).reverse()));
      expect(count).toBe(20);
    }),
  );
});

it('draws every book before any comes again, and never one twice running', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), { minLength: 2 }), fc.nat(99), (items, percent) => {
      const lots = new Lots(items, () => percent / 100);
      const drawn = [...items, ...items, ...items].map(() => lots.draw());
      expect(new Set(drawn.slice(0, items.length))).toEqual(new Set(items));
      expect(drawn.filter((item, at) => item === drawn[at - 1])).toEqual([]);
    }),
  );
});
