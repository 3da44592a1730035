import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BookIndex } from './book-index';
import { sameBook } from './same-book';

const [A, B] = ['9780306406157', '9791032305690'];
const book = (given) => ({
  authors: ['Luc Marin'],
  ...(typeof given === 'string' ? { title: given } : { title: 'Ember', ...given }),
});
const inSeries = (title, name, number) => ({ title, series: [{ name, number }] });

const PAIRS = {
  same: [
    ['The Weir', 'Weir, The'],
    ['Le Sel', { title: 'Le Sel', authors: ['Marin Luc'] }],
    ['Salt & Stone', 'Salt and Stone: A Novel'],
    ['Ember (Ember, #1)', inSeries('Ember', 'Ember', '1')],
    ['Ember (Ember, #1)', 'Ember'],
    ['Ash Gate (Ember, #2)', 'Ash Gate'],
    [{ subtitle: 'The Last Fire' }, 'Ember: The Last Fire'],
    [{ isbn13: A }, { isbn13: A, title: 'Other', authors: [] }],
    [{ isbn13: A }, { authors: ['Mira Kel', 'Marin, L.'] }],
    [{ authors: [] }, { authors: [] }],
    ['Saga, Vol. 02', 'Saga (Book Two)'],
    ['Saga [II]', { title: 'Saga', subtitle: 'Band 2' }],
    ['Tide, Tome 3', inSeries('Tide', 'Tide', '3.0')],
    ['Frankenstein', 'Frankenstein; Or, The Modern Prometheus'],
    ['Moby-Dick', 'Moby Dick, or The Whale'],
    ['Pride & Prejudice', 'PRIDE AND PREJUDICE (Penguin Classics)'],
    ['Chapterhouse: Dune', 'Chapterhouse Dune'],
    ['L’Écume des jours', "Ecume Des Jours, L'"],
    ['Emma: A Novel', 'Emma. Roman'],
    ['Emma (Roman)', 'Emma [1815] (Folio)'],
  ],
  perhaps: [
    ['Ember', 'Ember: Ash Gate'],
    [{ authors: [] }, 'Ember'],
    [{ authors: ['Marin'] }, 'Ember'],
    ['Ash Gate', 'Ember: Ash Gate'],
    ['Ember', 'Ember (The Graphic Novel)'],
    ['Saga', 'Saga (Volume 1)'],
    ['Tide', inSeries('Tide', 'Tide', '3')],
    ['Ember: Ash Gate', 'Ember, Book 2: Ash Gate'],
  ],
  different: [
    [{ subtitle: 'The First Fire' }, { subtitle: 'The Last Fire' }],
    [{ subtitle: 'The First Fire' }, 'Ember: The Last Fire'],
    ['Salt Road (Book One)', 'Salt Road (Book Two)'],
    ['Saga (Volume 1)', 'Saga (Volume 2)'],
    ['Ember', 'Ember (Book 2)'],
    [inSeries('Tide', 'Tide', '1'), inSeries('Tide', 'Tide', '3')],
    [{ isbn13: A }, { isbn13: B }],
    ['Ember', { authors: ['Mira Kel'] }],
    ['Saga (Sea, #1)', 'Saga (Sea, #2)'],
    ['Saga (Sea, #1.5)', 'Saga (Sea, #15)'],
    ['Saga, Part 1 (Sea, #3)', 'Saga, Part 2 (Sea, #3)'],
    ['Saga', 'Saga: Part Two'],
    ['Moby Dick; or, The Whale, Vol. 1', 'Moby Dick; or, The Whale, Vol. 2'],
    ['Dune', 'Dune Messiah'],
    ['Book One', 'Book Two'],
    ['?', '!'],
  ],
};

it.each(Object.entries(PAIRS).flatMap(([answer, pairs]) => pairs.map((two) => [...two, answer])))(
  '%j and %j: %s',
  (a, b, answer) => {
    expect(sameBook(book(a), book(b))).toBe(answer);
    expect(sameBook(book(b), book(a))).toBe(answer);
  },
);

it('finds through the index just what comparing all pairs finds', () => {
  const books = fc
    .tuple(
      fc.constantFrom(...Object.values(PAIRS).flat(2), ...Array(60).fill('Saga (Sea, #2)')),
      fc.subarray(['Luc Marin', 'Marin Luc', 'Marin', 'Kel Ruiz, Mira', 'Mira Kel']),
      fc.constantFrom(null, null, A, B),
    )
    .map(([given, authors, isbn13]) => ({ ...book(given), authors, isbn13 }));
  fc.assert(
    fc.property(fc.array(books, { minLength: 50 }), (library) => {
      const index = new BookIndex();
      library.forEach((sought, count) => {
        const expected = library
          .slice(0, count)
          .map((other, item) => ({ item, sameness: sameBook(sought, other) }))
          .filter(({ sameness }) => sameness !== 'different');
        expect(index.matches(sought).sort((a, b) => a.item - b.item)).toEqual(expected);
        index.add(count, sought);
      });
    }),
    { numRuns: 5 },
  );
});

it('puts the ISBN first, and a doubt last', () => {
  const books = ['Ember: Ash Gate', 'Ember', { isbn13: A }].map(book);
  const found = BookIndex.of(books).matches(book({ isbn13: A }));
  expect(found.map(({ item }) => books.indexOf(item))).toEqual([2, 1, 0]);
});
