import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { addEditions, imprintOf } from '#models/lookup/edition';
import { libraryOfIsbn } from '#models/lookup/libraries/national-libraries';
import { LIBRARY_SAMPLES, librarySample } from './replies';

const translator = (name) => ({ name, role: 'translator' });
const bnfRef = (id) =>
  expect.stringMatching(`^http://catalogue.bnf.fr/ark:/12148/${id} \\(BnF, [\\d-]{10}\\)$`);
const dnbRef = (id) => `DNB ${id}`;

const printing = (id, publishedYear, rest) => ({
  title: 'Buddenbrooks',
  subtitle: 'Verfall einer Familie',
  authors: ['Thomas Mann'],
  publisher: 'Fischer-Taschenbuch-Verl.',
  publishedYear,
  language: 'de',
  pageCount: 758,
  format: 'paperback',
  sourceRef: dnbRef(id),
  ...rest,
});

/** For each sample the ISBN, and then every field of each record, as the XML has it. */
const EXPECTED = {
  'bne-ebook-first': [
    '9788401339639',
    {
      title: 'El temor de un hombre sabio',
      authors: ['Patrick Rothfuss'],
      contributors: [translator('Gemma Rovira Ortega')],
      series: [{ name: 'Crónica del asesino de reyes', number: '2' }],
      publisher: 'Plaza & Janés',
      publishedYear: 2011,
      language: 'es',
      pageCount: 1197,
      sourceRef: 'BNE 991033120299708606',
    },
  ],
  'bne-empty': ['9788412345674'],
  'bnf-collection': [
    '9782072862014',
    {
      title: 'Les contemplations',
      authors: ['Victor Hugo'],
      contributors: [{ name: 'Pierre Albouy', role: 'editor' }],
      publisher: 'Gallimard',
      publishedYear: 2019,
      language: 'fr',
      pageCount: 534,
      format: 'paperback',
      sourceRef: bnfRef('cb457899220'),
    },
  ],
  'bnf-empty': ['9782000000002'],
  'bnf-series-isbn10': [
    '9782070541270',
    {
      title: "Harry Potter à l'école des sorciers",
      authors: ['J. K. Rowling'],
      contributors: [translator('Jean-François Ménard')],
      series: [{ name: 'Harry Potter', number: '1' }],
      publisher: 'Gallimard',
      publishedYear: 1999,
      language: 'fr',
      pageCount: 232,
      format: 'paperback',
      sourceRef: bnfRef('cb37090396w'),
    },
  ],
  'bnf-summary-no-author': [
    '9782367321257',
    {
      title: 'Le voyage de Magellan, 1519-1522',
      subtitle: "la relation d'Antonio Pigafetta du premier voyage autour du monde",
      authors: ['Xavier de Castro'],
      publisher: 'Éditions Chandeigne',
      publishedYear: 2017,
      language: 'fr',
      pageCount: 349,
      format: 'paperback',
      description: /tag="330".*?code="a">(.*?)</s.exec(librarySample('bnf-summary-no-author'))[1],
      sourceRef: bnfRef('cb45425087c'),
    },
  ],
  'dnb-eight-printings': [
    '9783596294312',
    printing('1362379786', 2025, { publisher: 'Fischer Taschenbuch', pageCount: 843 }),
    printing('940637227', 1994),
    printing('931096979', 1993),
    printing('942761847', 1992),
    printing('910283036', 1991),
    printing('920221408', 1991),
    printing('900870052', 1990),
    printing('900024836', 1989),
  ],
  'dnb-empty': ['9783000000000'],
  'dnb-nonsort': [
    '9783608939774',
    {
      title: 'Der Hobbit oder hin und zurück',
      authors: ['J. R. R. Tolkien'],
      contributors: [translator('Wolfgang Krege')],
      publisher: 'Klett-Cotta',
      publishedYear: 2012,
      language: 'de',
      pageCount: 384,
      format: 'hardcover',
      sourceRef: dnbRef('1022340069'),
    },
  ],
  'dnb-part-title': [
    '9783570303337',
    {
      title: 'Das Vermächtnis der Drachenreiter',
      authors: ['Christopher Paolini'],
      series: [{ name: 'Eragon' }],
      publisher: 'cbj',
      publishedYear: 2006,
      language: 'de',
      pageCount: 733,
      format: 'paperback',
      sourceRef: dnbRef('977089894'),
    },
  ],
  'dnb-series': [
    '9783734163296',
    {
      title: 'Teurer Sieg',
      authors: ['Timothy Zahn'],
      contributors: [translator('Andreas Kasprzak')],
      series: [{ name: 'Star Wars Thrawn - der Aufstieg', number: '3' }],
      publisher: 'Blanvalet',
      publishedYear: 2023,
      language: 'de',
      pageCount: 747,
      format: 'paperback',
      sourceRef: dnbRef('1272077195'),
    },
  ],
  'dnb-translators': [
    '9783608963762',
    {
      title: 'Kurze Antworten auf große Fragen',
      authors: ['Stephen W. Hawking'],
      contributors: [translator('Susanne Held'), translator('Hainer Kober')],
      publisher: 'Klett-Cotta',
      publishedYear: 2018,
      language: 'de',
      pageCount: 252,
      format: 'hardcover',
      sourceRef: dnbRef('1159725365'),
    },
  ],
};

function read(name, isbn13 = EXPECTED[name][0]) {
  return libraryOfIsbn(EXPECTED[name][0]).readEditions(librarySample(name), isbn13);
}

const names = readdirSync(LIBRARY_SAMPLES).flatMap((file) => file.match(/^(.+)\.xml$/)?.[1] ?? []);

it.each(names)('reads every field of %s', async (name) => {
  const [isbn13, ...records] = EXPECTED[name];
  expect((await read(name)).map(({ fields }) => fields)).toEqual(
    records.map((fields) => ({ isbn13, subtitle: null, description: null, ...fields })),
  );
});

it('makes one card of seven printings, and one of the enlarged edition', async () => {
  expect(addEditions([], await read('dnb-eight-printings')).map(imprintOf)).toEqual([
    'Fischer Taschenbuch, 2025',
    'Fischer-Taschenbuch-Verl., 1989–1994',
  ]);
});

it('keeps the e-book and the printed book apart in a search by title', async () => {
  expect(addEditions([], await read('bne-ebook-first', null))).toMatchObject([
    { fields: { isbn13: '9788401352836', format: 'ebook', publisher: 'Plaza & Janés' } },
    { fields: { isbn13: '9788401339639', pageCount: 1197 } },
  ]);
});
