import { expect, it } from 'vitest';
import { crossref } from '#models/lookup/crossref';
import { openLibrary, readEditionDetails } from '#models/lookup/open-library';
import { namesIn, sample, SAMPLES } from './replies';

const ISBN = '9780306406157';

function read(name) {
  const reply = sample(name);
  if (name.startsWith('ol-edition')) return readEditionDetails(reply);
  const source = name.startsWith('ol-') ? openLibrary : crossref;
  const list = name.startsWith('crossref-work') ? { message: { items: [reply.message] } } : reply;
  return source.readEditions(list, ISBN).map(({ fields, ...rest }) => ({ ...fields, ...rest }));
}

const EXPECTED = {
  'crossref-isbn-book': [
    {
      title: 'Computer Vision',
      subtitle: 'Algorithms and Applications',
      authors: ['Richard Szeliski'],
      publisher: 'Springer International Publishing',
      publishedYear: 2022,
      language: 'en',
      sourceRef: '10.1007/978-3-030-34372-9',
      isbn13: ISBN,
      cover: null,
    },
  ],
  'crossref-list-books-markup': Object.assign(
    Array(20).fill({ title: expect.stringMatching(/^[^<>&/]+$/) }),
    {
      6: { description: expect.stringMatching(/^This landmark[^<]+\.\n\nFee's[^<]+$/) },
      8: { authors: [] },
      10: { publisher: 'A. and C. Black' },
      11: { authors: ['Gibb', 'Kramers'] },
      13: { authors: ['Homer'], contributors: Array(3).fill({ role: 'editor' }) },
      16: { subtitle: 'Compiled from The Encyclopaedia of Islam' },
      17: {
        title: expect.stringMatching(/annual edition$/),
        publisher: 'D. Landreth Seed Company',
        authors: { length: 3 },
      },
    },
  ),
  'crossref-list-empty': [],
  'crossref-work-chapter-same-isbn': [],
  'crossref-work-edited-book': [
    { subtitle: null, publishedYear: 2001, authors: { 0: 'Aneta Pavlenko', length: 4 } },
  ],
  'crossref-work-german': [
    {
      title: expect.stringMatching(/^Die Gattungen.*Beschreibungen$/),
      language: null,
      publishedYear: 1852,
    },
  ],
  'crossref-work-null-date': [{ publishedYear: null, authors: { length: 11 } }],
  'ol-edition-de-no-authors': {
    pageCount: 272,
    format: 'paperback',
    contributors: [{ name: 'Doris Reich', role: 'illustrator' }],
  },
  'ol-edition-fr': { pageCount: 120, format: 'paperback', description: null },
  'ol-edition-markdown-description': {
    pageCount: 36,
    description: expect.stringMatching(/^"She [^*[\r>]+[."]$/),
  },
  'ol-edition-no-language': { pageCount: 792, format: 'paperback', description: null },
  'ol-edition-sparse': { pageCount: null, description: null },
  'ol-search-empty': [],
  'ol-search-isbn-fr': [
    {
      title: "L'Ecume Des Jours",
      authors: ['Boris Vian'],
      publishedYear: 1999,
      originalYear: 1963,
      language: 'fr',
      detailsUrl: 'https://openlibrary.org/books/OL8888101M.json',
      cover: { fullUrl: 'https://covers.openlibrary.org/b/id/7395866-L.jpg?default=false' },
    },
  ],
  'ol-search-several-works': [
    {
      title: 'Shadows Linger',
      publisher: 'Tor Fantasy',
      publishedYear: 1990,
      originalYear: 1984,
      language: 'en',
    },
    { publisher: 'MidWorld Press', publishedYear: 2024, cover: null },
  ],
};

it.each(namesIn(SAMPLES))('reads %s', (name) => expect(read(name)).toMatchObject(EXPECTED[name]));

it("tells Crossref's e-book from the printed one, and takes no publisher's line for a series", () => {
  const fieldsFor = (isbn) => crossref.readEditions(sample('crossref-isbn-book'), isbn)[0].fields;
  expect(fieldsFor('9783030343729').format).toBe('ebook');
  expect(fieldsFor('9783030343712').format).toBeUndefined();
  expect(fieldsFor('9783030343712').series).toBeUndefined();
});
