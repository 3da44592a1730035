import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { toCatalogEntry } from '#models/catalog/catalog-entry';
import { authorTest } from '#models/authors/own/own-books';
import { naturalName, personKey, samePerson } from './same-person';

const SAME = [
  ['Émile Zola', 'Emile Zola'],
  ['Emile Zola', 'Zola, Émile'],
  ['E.M. Forster', 'Forster, E. M. (Edward Morgan)'],
  ['Edward Morgan Forster', 'Forster, E. M. (Edward Morgan)'],
  ['JRR Tolkien', 'J. R. R. Tolkien'],
  ['Mary Shelley', 'Shelley, Mary Wollstonecraft'],
  ['Leo Tolstoy', 'Tolstoy, Leo, graf'],
  ['Steele MacKaye', 'MacKaye, Steele, Mrs.'],
  ['Kurt Vonnegut Jr.', 'Vonnegut, Kurt'],
  ['Kurt Vonnegut, Jr.', 'Kurt Vonnegut'],
  ['Sir Arthur Conan Doyle', 'Doyle, Arthur Conan'],
  ['Miguel de Cervantes', 'Cervantes Saavedra, Miguel de'],
  ['Gabriel García Márquez', 'García Márquez, Gabriel'],
  ['Ursula Le Guin', 'Le Guin, Ursula K.'],
  ['村上春樹', '村上春樹'],
];

it.each(SAME)('%s is %s', (a, b) => expect(samePerson(a, b)).toBe(true));

it.each([
  ['Frank Herbert', 'Frank, Herbert'],
  ['Frank Herbert', 'Frank Herbert Hayward'],
  ['Frank Herbert', 'Brian Herbert'],
  ['Homer', 'Homer, Winslow'],
  ['John A. Smith', 'Smith, John B.'],
  ['Alexandre Dumas', 'Alexandre Dumas fils'],
  ['???', '!!!'],
])('%s is not %s', (a, b) => expect(samePerson(a, b)).toBe(false));

it('puts given names first', () => {
  expect(naturalName('Forster, E.M. (Edward Morgan)')).toBe('E. M. Forster');
});

it('is reflexive and symmetric for any text', () => {
  const name = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...SAME.flat()));
  fc.assert(
    fc.property(name, name, (a, b) => samePerson(a, a) && samePerson(a, b) === samePerson(b, a)),
  );
});

it('gives both orders of a name one key', () => {
  const word = fc.stringMatching(/^[A-ZÉ][a-zöé]{4,8}$/);
  fc.assert(fc.property(word, word, (a, b) => personKey(`${a} ${b}`) === personKey(`${b}, ${a}`)));
});

it('finds the same books by their search text as by comparing every name', () => {
  const entries = SAME.flat().map((name, id) =>
    toCatalogEntry({ ...BLANK_BOOK, id, title: 'Zola', authors: ['Ann Other', name] }, []),
  );
  for (const name of SAME.flat()) {
    const expected = entries.filter(({ authors }) => samePerson(authors[1], name));
    expect(entries.filter(authorTest(name))).toEqual(expected);
  }
});
