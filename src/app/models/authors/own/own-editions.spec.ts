import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { OwnEditionFinder } from './own-editions';

const [A, B] = ['9780306406157', '9791032305690'];
const RINGS = { title: 'The Lord of the Rings', authors: ['J.R.R. Tolkien'] };

function found(library, sought) {
  const entries = library.map((fields, at) =>
    toCatalogEntry(book(at, { ...RINGS, ...fields }), []),
  );
  return new OwnEditionFinder(entries)
    .find({ ...RINGS, ...sought })
    .map(({ item, sameness }) => `${entries.indexOf(item)} ${sameness}`);
}

it('takes no volume for another', () =>
  expect(
    found([{ subtitle: 'The Fellowship of the Ring' }], { subtitle: 'The Two Towers' }),
  ).toEqual([]));

it('lists the copy, then owned editions, other editions and doubts', () => {
  const library = [
    { authors: [] },
    { title: 'Lord of the Rings, The', authors: ['Tolkien, John'], owned: false },
    { isbn13: B },
    { title: 'Der Herr der Ringe', isbn13: A },
    { authors: ['Mira Kel'] },
  ];
  expect(found(library, { isbn13: A })).toEqual(['3 same', '2 same', '1 same', '0 perhaps']);
});

it('finds a book by its subtitle, or with no author to go by', () => {
  expect(found([{ title: 'Two Towers' }], { subtitle: 'The Two Towers' })).toEqual(['0 perhaps']);
  expect(found([{}], { authors: [] })).toEqual(['0 perhaps']);
});
