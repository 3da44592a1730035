import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyStoredBook } from '#testing/arbitraries';
import { book } from '#testing/records';
import { bookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { migrated } from './migrations';
import { salvageBook } from './salvage';

it('keeps whatever version 1 could store', () => {
  fc.assert(
    fc.property(anyStoredBook, (stored) => {
      expect(salvageBook(stored)).toEqual({
        book: { ...stored, earlierReadings: [] },
        isWhole: true,
      });
    }),
  );
});

it('makes a valid book of any damage, and spares the other fields', () => {
  const sound = book(1, { notes: 'Kept' });
  const fields = fc.constantFrom(...Object.keys(sound).filter((key) => key !== 'notes'));
  fc.assert(
    fc.property(fc.dictionary(fields, fc.jsonValue()), (damage) => {
      expect(checked(bookSchema, salvageBook({ ...sound, ...damage }).book).notes).toBe('Kept');
    }),
  );
});

it('migrates a record of today into itself', () => {
  const record = book(1, { earlierReadings: [{ startedAt: null, finishedAt: '2019-01-01' }] });
  expect(migrated('books', record)).toEqual(record);
});

it('refuses to store what a restore would refuse', () => {
  expect(() => checked(bookSchema, book(1, { rating: 7 }))).toThrow('invalid.tooLarge');
});
