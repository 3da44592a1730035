import { expect, it } from 'vitest';
import { book, collection, cover, link, uuid } from '#testing/records';
import { BackupChecker } from './backup-checker';

function problemWith({ books = [book(1)], collections = [], links = [], covers = [] }) {
  const checker = new BackupChecker();
  try {
    covers.forEach((record) => checker.addCover(record));
    links.forEach((record) => checker.addLink(record));
    books.forEach((record) => checker.addBook(record));
    collections.forEach((record) => checker.addToList('collections', record));
    checker.checkReferences();
    return null;
  } catch ({ key, params }) {
    return params.field ? `${params.field} ${params.reason.key}` : key;
  }
}

it('accepts records that come before the ones they name', () => {
  const books = [book(1, { mainCoverId: uuid(5), unknown: 1, subtitle: undefined })];
  expect(
    problemWith({
      books,
      collections: [collection(2, 'A')],
      links: [link(1, 2)],
      covers: [cover(5, 1)],
    }),
  ).toBeNull();
});

it('tells Maße from Masse', () => {
  expect(problemWith({ collections: [collection(1, 'Maße'), collection(2, 'Masse')] })).toBeNull();
});

it.each([
  ['id invalid.twice', { books: [book(1), book(1)] }],
  ['id invalid.value', { books: [book(1, { id: '../1' })] }],
  ['books invalid.value', { books: [null] }],
  ['owned invalid.value', { books: [book(1, { owned: 'yes' })] }],
  ['title invalid.tooLong', { books: [book(1, { title: 'a'.repeat(301) })] }],
  ['name invalid.nameTaken', { collections: [collection(1, 'Straße'), collection(2, ' STRAßE')] }],
  ['name invalid.tooLong', { collections: [collection(1, 'a'.repeat(61))] }],
  ['collectionId invalid.dangling', { links: [link(1, 2)] }],
  ['collectionId invalid.twice', { links: [link(1, 2), link(1, 2)] }],
  ['bookId invalid.dangling', { collections: [collection(2, 'A')], links: [link(9, 2)] }],
  ['bookId invalid.dangling', { covers: [cover(5, 9)] }],
  ['bookId covers.tooMany', { covers: Array.from({ length: 11 }, (_, index) => cover(index, 1)) }],
  [
    'mainCoverId invalid.dangling',
    { books: [book(1), book(2, { mainCoverId: uuid(5) })], covers: [cover(5, 1)] },
  ],
])('reports %s', (problem, records) => expect(problemWith(records)).toBe(problem));
