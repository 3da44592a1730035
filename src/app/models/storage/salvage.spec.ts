import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyStoredBook } from '#testing/arbitraries';
import { book } from '#testing/records';
import { bookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { salvageBook } from './salvage';

it('keeps whatever version 1 could store', () => {
  fc.assert(
    fc.property(anyStoredBook, (stored) => {
      expect(salvageBook({ ...stored, collectionIds: [] })).toEqual({
        book: { ...stored, earlierReadings: [], collectionIds: [] },
        isWhole: true,
      });
    }),
  );
});

it('makes a valid book of any damage, and spares the other fields', () => {
  const sound = book(1, { notes: 'Kept' });
  const fields = fc.constantFrom(
    ...Object.keys(sound).filter((key) => key !== 'notes' && key !== 'id'),
  );
  fc.assert(
    fc.property(fc.dictionary(fields, fc.jsonValue()), (damage) => {
      expect(checked(bookSchema, salvageBook({ ...sound, ...damage }).book).notes).toBe('Kept');
    }),
  );
});

it('gives up a row that has nothing left to know its book by', () => {
  for (const row of [null, 7, { id: book(1).id, rating: 3 }, { ...book(1), id: 5 }]) {
    expect(salvageBook(row)).toBeNull();
  }
});

it('refuses to store what a restore would refuse', () => {
  expect(() => checked(bookSchema, book(1, { rating: 7 }))).toThrow('invalid.tooLarge');
});
