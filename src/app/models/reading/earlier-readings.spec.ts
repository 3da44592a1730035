import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { datesOf, localDay } from '#models/book/reading-dates';
import { withDates, withEarlier, withoutEarlier } from './earlier-readings';
import { readTyped, typedOf } from './typed-reading';

const NOW = '2026-05-05T12:00:00.000Z';
const finished = (finishedAt) => ({ startedAt: null, finishedAt });

function read(start, end, isGivenUp = false, status = undefined) {
  const parts = (text) => {
    const [year = '', month = '', day = ''] = text.split('-');
    return { year, month, day };
  };
  return readTyped({ start: parts(start), end: parts(end), isGivenUp }, null, status, NOW);
}

it('takes a day, a month, a year or no date, and makes up no day', () => {
  expect(localDay(read('', '2019-05-20').dates.finishedAt)).toBe('2019-05-20');
  expect(read('2019-05', '2019').dates).toEqual({ startedAt: '2019-05', finishedAt: '2019' });
  expect(read('', '2026').dates).toEqual(finished('2026'));
  expect(read('', '').dates).toEqual(finished(null));
  expect(read('', '2019', true).dates).toEqual({ ...finished(null), stoppedAt: '2019' });
  expect(read('2019', '', false, 'reading').dates).toEqual({ startedAt: '2019', finishedAt: null });
});

it.each([
  ['', '19', 'invalid.year'],
  ['', '-05', 'invalid.year'],
  ['', '2019--20', 'invalid.date'],
  ['', '2019-02-30', 'invalid.date'],
  ['', '2026-06', 'invalid.future'],
  ['2020', '2019-12', 'invalid.finishedBeforeStart'],
  ['2020', '', 'invalid.endUnknown'],
])('refuses the reading from "%s" to "%s"', (start, end, key) => {
  expect(read(start, end)).toMatchObject({ errors: { end: { key } } });
  expect(read(start, end).dates).toBeUndefined();
});

it('leaves the time of a date alone when the other one is corrected', () => {
  const stored = { startedAt: '2019-05-01T07:13:00.000Z', finishedAt: '2019-06' };
  const typed = { ...typedOf(stored), end: { year: '2020', month: '', day: '' } };
  expect(readTyped(typed, stored, undefined, NOW).dates).toEqual({ ...stored, finishedAt: '2020' });
});

it('lets a book that is read stand with its last finish', () => {
  const book = { ...BLANK_BOOK, readingStatus: 'read', finishedAt: '2019' };
  const twice = withEarlier(book, finished('2023'));
  expect(twice).toMatchObject({ finishedAt: '2023', earlierReadings: [finished('2019')] });
  expect(withDates(twice, finished('2001'))).toMatchObject({
    finishedAt: '2019',
    earlierReadings: [finished('2001')],
  });
});

it('adds, corrects and removes exactly one reading, also among equal ones', () => {
  const reading = fc.constantFrom(null, '2019', '2019-05', '2021', NOW).map(finished);
  const all = (book) => [book, ...book.earlierReadings].map(datesOf);
  const sorted = (readings) => readings.map((one) => JSON.stringify(one)).sort();
  fc.assert(
    fc.property(
      fc.array(reading, { minLength: 2 }),
      reading,
      ([present, first, ...rest], added) => {
        const book = {
          ...BLANK_BOOK,
          readingStatus: 'read',
          ...present,
          earlierReadings: [first, ...rest],
        };
        expect(sorted(all(withEarlier(book, added)))).toEqual(sorted([...all(book), added]));
        expect(sorted(all(withEarlier(book, added, first)))).toEqual(
          sorted([present, added, ...rest]),
        );
        expect(withoutEarlier(book, first).earlierReadings).toEqual(rest);
      },
    ),
  );
});
