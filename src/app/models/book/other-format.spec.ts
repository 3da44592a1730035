import { expect, it } from 'vitest';
import { BLANK_BOOK } from './book';
import { inOtherFormat } from './other-format';

it('gives another format the work, and nothing of the copy', () => {
  const ida = { name: 'Ida Venn', role: 'translator' };
  const work = {
    title: 'Weir',
    authors: ['Mira Kel'],
    series: [{ name: 'Tides' }],
    originalYear: 1963,
  };
  const copy = {
    isbn13: '9780306406157',
    minutes: 545,
    rating: 4,
    notes: 'Lent',
    shelfLocation: 'Car',
  };
  const contributors = [{ name: 'Bo Lund', role: 'narrator' }, ida];
  const other = inOtherFormat({ ...BLANK_BOOK, ...work, ...copy, contributors }, 'ebook');
  expect({ ...BLANK_BOOK, ...other }).toEqual({
    ...BLANK_BOOK,
    ...work,
    contributors: [ida],
    format: 'ebook',
  });
});
