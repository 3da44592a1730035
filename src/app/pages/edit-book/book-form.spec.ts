import '@angular/compiler';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { boughtWith, changedFields } from '#models/book/book-change';
import { bookFieldsSchema } from '#models/book/book-schema';
import { anyBook } from '#testing/arbitraries';
import { createBookForm, seriesNumbersRule, toFields, toFormValue } from './book-form';

const formValue = (fields) => toFormValue({ ...BLANK_BOOK, title: 'A', ...fields }, []);

it('changes no field of any book that the reader leaves alone', () => {
  fc.assert(
    fc.property(anyBook, (book) => {
      const stored = v.parse(bookFieldsSchema, book);
      const form = createBookForm();
      form.setValue(toFormValue(stored, []));
      expect(changedFields(stored, toFields(form.getRawValue()))).toEqual({});
    }),
  );
});

it('buys a wish without losing the optional fields that the form leaves blank', () => {
  const own = { series: [{ name: 'Tides', number: '2' }], originalYear: 1963 };
  const wish = { ...BLANK_BOOK, ...own, format: 'hardcover' };
  const bought = { ...wish, ...boughtWith(wish, toFields(formValue({ format: 'ebook' }))) };
  expect(bought).toMatchObject({ ...own, format: 'ebook' });
});

it('refuses a typed series number that is none, but not a stored one', () => {
  const stored = formValue({ series: [{ name: 'Tides', number: 'Prequel' }] });
  const { series } = createBookForm().controls;
  series.addValidators(seriesNumbersRule(() => stored));
  series.markAsDirty();
  const typed = ['1,5', '3-1', ' IV ', '4a'].map((number) => ({ name: 'Coast', number }));
  series.setValue([...stored.series, ...typed]);
  expect(series.errors).toEqual({ '2.number': { key: 'invalid.seriesNumber' } });
});
