import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { boughtWish } from './bought-wish';

const isbn13 = '9780306406157';
const WISH = { title: 'Weir', owned: false, wishlist: true, publishedYear: 1937, notes: 'Gift' };
const EDITION = { title: 'The Weir', authors: ['Luc Marin'], isbn13, publishedYear: 1995 };

function bought(wished, edition) {
  const wish = book(1, { ...WISH, ...wished });
  return { ...wish, ...boughtWish({ ...EDITION, ...edition }).fields(wish) };
}

it('gives a wish the edition and the shelf, and keeps what the reader wrote', () =>
  expect(
    bought({ authors: [], language: 'en' }, { language: null, shelfLocation: 'Hall' }),
  ).toMatchObject({
    ...EDITION,
    title: 'Weir',
    notes: 'Gift',
    language: 'en',
    shelfLocation: 'Hall',
    owned: true,
    wishlist: false,
  }));

it('only fills the gaps of a wish for that very edition', () =>
  expect(bought({ isbn13, shelfLocation: 'Attic' }, { publisher: 'Acme' })).toMatchObject({
    publishedYear: 1937,
    publisher: 'Acme',
    shelfLocation: 'Attic',
  }));
