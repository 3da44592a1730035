import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBooks } from '#testing/arbitraries';
import { book, manyBooks } from '#testing/records';
import { SORT_DIRECTIONS, SORT_KEYS } from '#models/settings/settings';
import { toCatalogEntry } from './catalog-entry';
import { CatalogIndex } from './catalog-index';
import { SECTION_LABELS, sectionsOf } from './sections';

function indexOf(entries, language) {
  const index = new CatalogIndex(language);
  index.change([], entries);
  return index;
}

function sorted(books, sortKey, sortDir = 'asc', language = 'en') {
  const entries = books.map((fields, index) => toCatalogEntry(book(index, fields), []));
  return indexOf(entries, language).list({ sortKey, sortDir });
}
const titles = (...args) => sorted(...args).map(({ title }) => title);

describe('by title', () => {
  it.each([
    [['Saga #2', 'Saga #10']],
    [['Déchets', 'Dent']],
    [['Pan', '¿Quién eres?', 'Rojo']],
    [['9 Tales', '1984', 'apple', 'Banana']],
    [['1984', '20,000 Leagues', '100.000 Jahre']],
    [['Игра', 'Ирис', 'Йод', 'Кот']],
    [['A', 'A-Z of Birds', 'Bees', 'The']],
  ])('%j', (order) => {
    expect(
      titles(
        order.toReversed().map((title) => ({ title })),
        'title',
      ),
    ).toEqual(order);
  });

  it('skips an article by the language of the book', () => {
    const books = [
      { title: 'The Zebra', language: 'en' },
      { title: "L'arbre", language: 'fr' },
      { title: 'Die Welle', language: 'de' },
      { title: 'Die Trying', language: 'en' },
      { title: 'Early', language: 'en' },
    ];
    expect(titles(books, 'title', 'asc', 'de')).toEqual([
      "L'arbre",
      'Die Trying',
      'Early',
      'Die Welle',
      'The Zebra',
    ]);
  });

  it('else by the language of the interface', () => {
    const books = [{ title: 'Die Welle' }, { title: 'The Apple' }, { title: 'Mond' }];
    expect(titles(books, 'title', 'asc', 'de')).toEqual(['Mond', 'The Apple', 'Die Welle']);
    expect(titles(books, 'title', 'asc', 'en')).toEqual(['The Apple', 'Die Welle', 'Mond']);
  });
});

it('sorts authors by surname, and books without one last', () => {
  const order = [
    'Jorge Luis Borges',
    'Alexandre Dumas fils',
    'Zoe García',
    'Gabriel García Márquez',
    'Vincent van Gogh',
    'Gómez Pardo, Rosa',
    'Homer',
    'Martin Luther King, Jr.',
    'Ursula K. Le Guin',
    'José Ortega y Gasset',
    'Benito Pérez Galdós',
    'Edgar Allan Poe',
    'Jane B. Reece et al.',
    'Carlos Ruiz Zafón',
    'J.R.R.Tolkien',
    'Mario Vargas Llosa',
    'Kurt Vonnegut Jr.',
    'Ann Zorn',
    '',
  ];
  const books = order.toReversed().map((name) => ({ authors: name ? [name] : [] }));
  expect(sorted(books, 'author').map(({ authors }) => authors.join())).toEqual(order);
  expect(sorted(books, 'author', 'desc').at(-1).authors).toEqual([]);
});

it('keeps an author’s series together and in order, in both directions', () => {
  const tides = ['0.5', '1-3', '6', '12', '15.5', '17', undefined];
  const places = [
    { name: 'Moons', number: '9' },
    ...tides.map((number, at) => ({ name: at % 2 ? 'The Tides' : 'tides', number })),
    null,
  ];
  const books = places.map((place, at) => ({
    title: `Title ${20 - at}`,
    authors: ['Ana Ruiz'],
    series: place ? [place] : [],
  }));
  const inOrder = books.map(({ title }) => title);
  books.push({ title: 'Other', authors: ['Ann Zorn'] });
  expect(titles(books, 'author')).toEqual([...inOrder, 'Other']);
  expect(titles(books, 'author', 'desc')).toEqual(['Other', ...inOrder]);
});

it('moves a book whose number has changed', () => {
  const volume = (id, number) =>
    toCatalogEntry(book(id, { authors: ['Ana Ruiz'], series: [{ name: 'Tides', number }] }), []);
  const index = indexOf([volume(1, '1'), volume(2, '2'), volume(3, '3')], 'en');
  index.prepare('author');
  index.update(new Map([[book(1).id, volume(1, '2.5')]]));
  const listed = index.list({ sortKey: 'author', sortDir: 'asc' });
  expect(listed.map(({ title }) => title)).toEqual(['Book 2', 'Book 1', 'Book 3']);
});

it('heads the author sort with each letter once', () => {
  const names = ['3M', '50 Cent', 'Émile Ajar', 'Jane Austen', 'Özil', 'Orwell', 'Толстой', ''];
  const books = names.map((name) => ({ authors: name ? [name] : [] }));
  const sections = sectionsOf(sorted(books, 'author'), SECTION_LABELS.author);
  expect(sections.map(({ label, count }) => `${label} ${count}`).join()).toBe(
    '# 1,A 2,C 1,O 2,Т 1,null 1',
  );
});

it.each([
  ['rating', 'rating'],
  ['year', 'publishedYear'],
])('by %s, ties go by title and blanks come last in both directions', (sortKey, field) => {
  const books = Object.entries({ F: null, D: 1, C: 5, E: null, B: 1, A: 5 }).map(
    ([title, value]) => ({ title, [field]: value }),
  );
  expect(titles(books, sortKey, 'asc').join('')).toBe('BDACEF');
  expect(titles(books, sortKey, 'desc').join('')).toBe('ACBDEF');
});

it('gives the same lists after changes as an index made anew', () => {
  const sorts = SORT_KEYS.flatMap((sortKey) =>
    SORT_DIRECTIONS.map((sortDir) => ({ sortKey, sortDir })),
  );
  const crowd = manyBooks(40).map((value) => toCatalogEntry(value, []));
  const isOwned = ({ owned }) => owned;
  fc.assert(
    fc.property(
      anyBooks,
      fc.nat(12),
      fc.nat(12),
      fc.boolean(),
      fc.constantFrom('de', 'en'),
      (books, kept, stored, isCrowded, language) => {
        const entries = books.map((value) => toCatalogEntry(value, []));
        const more = isCrowded ? crowd : [];
        const index = indexOf(entries.slice(0, stored), 'de');
        SORT_KEYS.slice(kept).forEach((key) => index.prepare(key));
        index.change(entries.slice(kept, stored), entries.slice(stored));
        index.change([], more);
        index.setLanguage(language);
        const fresh = indexOf(
          [...more, ...entries.filter((_, i) => i < kept || i >= stored)].reverse(),
          language,
        );
        for (const sort of sorts) {
          expect(index.list(sort)).toEqual(fresh.list(sort));
          expect(index.list(sort, index.scan(isOwned))).toEqual(fresh.list(sort).filter(isOwned));
        }
      },
    ),
  );
});

it('finds the same books however far a scan was begun, and counts no removed one', () => {
  const sort = { sortKey: 'year', sortDir: 'desc' };
  const [isOwned, isRated] = [({ owned }) => owned, ({ rating }) => rating !== null];
  fc.assert(
    fc.property(anyBooks, fc.array(fc.nat(5)), (books, steps) => {
      const entries = books.map((value) => toCatalogEntry(value, []));
      const index = indexOf(entries, 'en');
      index.list(sort);
      index.change(entries.slice(0, 1), []);
      const scan = index.scan(isOwned);
      for (const step of steps) scan.advance(step);
      const owned = indexOf(entries.slice(1), 'en').list(sort).filter(isOwned);
      expect(index.list(sort, scan, index.scan(isRated))).toEqual(owned.filter(isRated));
      expect(scan.count()).toBe(owned.length);
      expect(index.all()).toEqual(entries.slice(1));
    }),
  );
});
