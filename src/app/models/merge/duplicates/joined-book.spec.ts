import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isBlank, isSame } from '#models/book/book-change';
import { bookFieldsSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { localDay } from '#models/book/reading-dates';
import { anyBook, anyOptionalFields } from '#testing/arbitraries';
import { book } from '#testing/records';
import { comparedFields, joinedFields } from './joined-book';

const join = (left, right, choices = {}) => joinedFields(book(1, left), book(2, right), choices);
const asked = (left, right) =>
  comparedFields(book(1, left), book(2, right)).flatMap(({ name, choice }) => (choice ? name : []));
const read = (finishedAt, startedAt = null) => ({ readingStatus: 'read', finishedAt, startedAt });
const reading = (startedAt, page) => ({ readingStatus: 'reading', startedAt, progress: { page } });
const done = (finishedAt) => ({ startedAt: null, finishedAt });
const DAY = '2020-05-20T12:00:00.000Z';

it('fills blanks, and asks only where both have a value', () => {
  const [left, right] = [
    { title: 'Weir', rating: 3 },
    { title: 'Weir', rating: 5, pageCount: 90 },
  ];
  expect(asked(left, right)).toEqual(['rating']);
  expect(join(left, right)).toMatchObject({ rating: 3, pageCount: 90 });
  expect(join(left, right, { rating: 'right' }).rating).toBe(5);
});

it('takes a wish and its bought copy for an owned book', () => {
  expect(join({ owned: false, wishlist: true }, {})).toMatchObject({
    owned: true,
    wishlist: false,
  });
});

it('keeps both notes, unless one holds the other or they would be too long', () => {
  expect(join({ notes: 'good' }, { notes: 'not good' }).notes).toBe('good\n\nnot good');
  expect(join({ notes: 'Gift' }, { notes: 'Gift\nSigned' }).notes).toBe('Gift\nSigned');
  const [a, b] = ['a', 'b'].map((letter) => ({ notes: letter.repeat(15_000) }));
  expect(() => join(a, b)).toThrow('duplicates.notesTooLong');
});

describe('readings', () => {
  it.each([
    ['no date and a date', read(null), read(DAY), read(DAY)],
    ['a month and a day in it', read('2020-05', '2020-04'), read(DAY), read(DAY, '2020-04')],
    ['a start, and its end', reading('2020-04', 9), read(DAY, '2020-04'), read(DAY, '2020-04')],
    ['unread and read', {}, read(DAY), read(DAY)],
  ])('counts one reading for %s', (_, left, right, expected) => {
    expect(join(left, right)).toMatchObject({ ...expected, earlierReadings: [] });
  });

  it('keeps two readings, with the later or the one in hand as the present one', () => {
    expect(join(read('2018'), read(DAY))).toMatchObject({
      ...read(DAY),
      earlierReadings: [done('2018')],
    });
    expect(join(read(null), reading('2024', 9))).toMatchObject({
      ...reading('2024', 9),
      earlierReadings: [done(null)],
    });
  });

  it('keeps the reading that was not chosen as an earlier one', () => {
    expect(join(read('2018'), read(DAY), { reading: 'left' }).earlierReadings).toEqual([done(DAY)]);
  });

  it('matches a dated reading with its twin before an undated one', () => {
    const twice = { ...read(null), earlierReadings: [done(DAY)] };
    const joined = join(read(DAY), twice);
    expect([joined.finishedAt, joined.earlierReadings]).toEqual([DAY, [done(null)]]);
  });
});

describe('for any two books', () => {
  const anyFields = fc
    .tuple(anyBook, anyOptionalFields)
    .map(([one, more]) => checked(bookFieldsSchema, { ...one, ...more }));
  const daysOf = (one) =>
    [one, ...one.earlierReadings]
      .flatMap(({ startedAt, finishedAt, stoppedAt }) => [startedAt, finishedAt, stoppedAt])
      .filter(Boolean)
      .map(localDay);

  it('loses no note, quote, loan or date, and no other value without a question', () => {
    fc.assert(
      fc.property(anyFields, anyFields, (left, right) => {
        const joined = checked(bookFieldsSchema, joinedFields(left, right, {}));
        for (const side of [left, right]) {
          expect(joined.notes ?? '').toContain(side.notes ?? '');
          for (const { text } of side.quotes ?? [])
            expect(joined.quotes.map((one) => one.text)).toContain(text);
          expect(joined.loans ?? []).toEqual(expect.arrayContaining(side.loans ?? []));
          expect(
            daysOf(side).filter((day) => !daysOf(joined).some((kept) => kept.startsWith(day))),
          ).toEqual([]);
        }
        const united = ['reading', 'progress', 'earlierReadings', 'notes', 'quotes', 'loans'];
        for (const { name, values, choice } of comparedFields(left, right)) {
          if (choice || united.includes(name)) continue;
          expect(values.every((value) => isBlank(value) || isSame(value, joined[name]))).toBe(true);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('neither doubles nor asks anything for a book and its copy', () => {
    fc.assert(
      fc.property(anyFields, (one) => {
        expect(daysOf(joinedFields(one, one, {})).sort()).toEqual(daysOf(one).sort());
        expect(comparedFields(one, one).filter(({ choice }) => choice)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
