import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { bookFieldsSchema } from '#models/book/book-schema';
import { isbnMayHelp, NOTHING_FOUND } from './findings';
import { addGutendexPage, gutendexUrls } from './gutendex';
import { readPeople } from './open-library-people';
import { addOpenLibraryPage, worksUrl } from './open-library-works';

const query = (name = 'Ana Ruiz', language = 'en') => ({ name, language, book: { title: 'Mine' } });
const page = (reply) => ({ url: 'https://source.example/?q=x', reply, arrivedAt: 0 });
const titlesIn = ({ people }) => people.flatMap(({ works }) => works.map((one) => one.titles[0]));
const record = (title, rest = {}) => ({
  id: 1,
  title,
  authors: [{ name: 'Ruiz, Ana' }],
  languages: ['en'],
  ...rest,
});
const fromGutendex = (...results) => addGutendexPage(NOTHING_FOUND, page({ results }), query());
const ana = { key: 'OL1A', name: 'Ana Ruiz' };

it.each([
  ['Zola, Émile', ['émile zola', 'zola', 'émile']],
  ['E.M. Forster', ['forster']],
  ['Johann Wolfgang von Goethe', ['johann goethe', 'goethe', 'johann']],
])('searches Gutendex for %s with few words', (name, searches) => {
  const urls = gutendexUrls(query(name)).map((url) => new URL(url).searchParams.get('search'));
  expect(urls).toEqual(searches);
});

it('keeps only the written works of that person in that language', () => {
  const findings = fromGutendex(
    record('Life of Ana Ruiz', { authors: [{ name: 'Kel, Mira' }] }),
    record('Heard', { media_type: 'Sound' }),
    record('Vidrio', { languages: ['es'] }),
    null,
    record('Tides — Volume 2 (of 3)'),
    record('Dunes — Complete'),
    record('Sea Glass : $b A Tale'),
    record('The Better Part I Chose'),
  );
  expect(titlesIn(findings)).toEqual([
    'Tides',
    'Dunes',
    'Sea Glass: A Tale',
    'The Better Part I Chose',
  ]);
});

it("keeps a subtitle of Open Library's, and not the bare title beside it", () => {
  const edition = { title: 'Tides', subtitle: 'The Ebb', language: ['eng'] };
  const docs = [{ key: 'a', title: 'Tides', editions: { docs: [edition] } }];
  const known = readPeople({ docs: [ana] }, query(), []);
  const { people } = addOpenLibraryPage(known, page({ docs }), query());
  expect(people[0].works[0].titles).toEqual(['Tides: The Ebb']);
});

it('asks again with an ISBN only where that may bring the years', () => {
  const dated = { ...ana, birth_date: '1950' };
  const mayHelp = (docs, isbn13 = null) =>
    isbnMayHelp(
      { ...readPeople({ docs }, query(), []), isbn13 },
      { book: { title: 'Mine', isbn13: 'A' } },
    );
  const namesakes = [dated, { ...dated, key: 'OL2A' }];
  expect([mayHelp(namesakes), mayHelp(namesakes, 'B'), mayHelp(namesakes, 'A')]).toEqual([
    true,
    true,
    false,
  ]);
  expect(mayHelp([{ ...dated, top_work: 'Mine' }])).toBe(false);
});

it("leaves out Open Library's recordings, box sets and books about the author", () => {
  const titles = ['Tides Audio CD', 'Tides 3-Book Boxed Set', 'A / B / C', 'Ana Ruiz', 'Tides'];
  const docs = titles.map((key) => ({
    key,
    editions: { docs: [{ title: key, language: ['eng'] }] },
  }));
  const known = readPeople({ docs: [ana] }, query(), []);
  expect(titlesIn(addOpenLibraryPage(known, page({ docs }), query()))).toEqual(['Tides']);
});

it("knows the reader's edition under another title, by its ISBN", () => {
  const known = readPeople({ docs: [] }, query(), [{ id: 'OL1A', name: 'Ana Ruiz', workId: 'w' }]);
  const docs = [{ key: 'w', editions: { docs: [{ title: 'Tides', language: ['eng'] }] } }];
  const { people } = addOpenLibraryPage(known, page({ docs }), query());
  expect(people[0].works[0].titles).toEqual(['Tides', 'Mine']);
});

it.each([
  ['de', 'ger'],
  ['fr', 'fre'],
  ['es', 'spa'],
  ['ja', 'jpn'],
])('asks for %s as %s', (language, marc) => {
  const known = readPeople({ docs: [ana] }, query(), []);
  expect(worksUrl(known, query('Ana Ruiz', language))).toContain(`language=${marc}&`);
});

it.each([null, 'text', {}, { docs: {}, results: {} }, { docs: [1], results: [1] }])(
  'refuses the reply %j',
  (reply) => {
    expect(() => addGutendexPage(NOTHING_FOUND, page(reply), query())).toThrow();
    expect(() => readPeople(reply, query(), [])).toThrow();
    expect(() => addOpenLibraryPage(NOTHING_FOUND, page(reply), query())).toThrow();
  },
);

it('makes only works that can be saved as books', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(text, fc.array(text, { maxLength: 25 }), (title, names) => {
      const authors = ['Ana Ruiz', ...names].map((name) => ({ name }));
      const [{ fields }] = fromGutendex(record(`A${title}`, { authors })).people[0].works;
      expect(v.safeParse(bookFieldsSchema, { ...BLANK_BOOK, ...fields }).issues).toBeUndefined();
    }),
  );
});
