import fc from 'fast-check';
import { expect, it } from 'vitest';
import { book } from '#testing/records';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { markOwnWorks } from './own/own-books';
import { sameBook } from './same-book/same-book';
import { toWork, withoutDoubles } from './work';

const TITLES = [
  'Frankenstein',
  'Frankenstein; Or, The Modern Prometheus',
  'The History of Tom Jones',
  'History of Tom Jones',
  'Emma: A Novel',
  'Emma. Roman',
  'Dune',
  'Dune: House Atreides',
  'Dune: House Corrino',
  'Saga, Volume 1',
  'Saga, Volume 2',
  '?',
  '!',
];

const work = (title, arrivedAt, rest = {}) =>
  toWork({ id: `${title} ${arrivedAt}`, title, titles: [], cover: null, arrivedAt, ...rest });

function marks(titles, own) {
  const works = withoutDoubles(titles.map((title) => work(title, 0, { authors: ['Luc Marin'] })));
  const books = own.map((fields) =>
    toCatalogEntry(book(1, { authors: ['Marin Luc'], ...fields }), []),
  );
  return markOwnWorks(works, books).map(({ book, doubt }) => (book ? 'own' : doubt && 'doubt'));
}

it('keeps a title and its sequel apart, and marks only the one that is owned', () => {
  const titles = ['Starfall', 'Starfall: The Lost Moon'];
  expect(marks(titles, [{ title: 'Starfall' }])).toEqual(['own', null]);
  expect(marks(titles, [{ title: 'Starfall', subtitle: 'The Lost Moon' }])).toEqual([null, 'own']);
});

it('has a doubt where the book may be a work under a shorter title', () =>
  expect(marks(['Starfall: The Lost Moon'], [{ title: 'Starfall' }])).toEqual(['doubt']));

it('takes the year, and a cover that can be stored, from a double', () => {
  const cover = { cardUrl: 'card', fullUrl: 'full' };
  const first = work('Sinsajo', 1, { cover: { cardUrl: 'shown only', fullUrl: null } });
  const second = work('Mockingjay', 2, { titles: ['Sinsajo'], cover, publishedYear: 2010 });
  expect(withoutDoubles([second, first])).toMatchObject([
    { id: first.id, cover, fields: { title: 'Sinsajo', publishedYear: 2010 } },
  ]);
});

it('lists no work twice, loses none, and moves none when more arrive', () => {
  const titles = fc.array(fc.constantFrom(...TITLES));
  fc.assert(
    fc.property(titles, titles, (early, late) => {
      const shown = early.map((title) => work(title, 1));
      const all = withoutDoubles([...late.map((title) => work(title, 2)), ...shown]);
      const before = withoutDoubles(shown).map(({ id }) => id);
      expect(all.slice(0, before.length).map(({ id }) => id)).toEqual(before);
      for (const { fields } of all)
        expect(all.filter((other) => sameBook(other.fields, fields) === 'same')).toHaveLength(1);
      for (const title of [...early, ...late])
        expect(all.flatMap((one) => one.titles)).toContain(title);
    }),
  );
});
