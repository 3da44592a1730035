import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { bookFieldsSchema } from '#models/book/book-schema';
import { localDay } from '#models/book/reading-dates';
import { FRENCH, FRENCH_RECORD, GERMAN, germanRecord, record, sruXml } from '#testing/catalogues';
import { bne, bnf, dnb, libraryOfIsbn, libraryOfLanguage, retrievalOf } from './national-libraries';

const read = async (library, isbn13, ...records) =>
  (await library.readEditions(sruXml(...records), isbn13)).map(({ fields }) => fields);
const fieldsOf = async (library, lines) => (await read(library, null, record(lines)))[0];
const queryOf = (url) => new URL(url).searchParams.get('query');

it.each([
  [GERMAN, dnb],
  [FRENCH, bnf],
  ['9791032305690', bnf],
  ['9788412345674', bne],
  ['9791387500009', bne],
  ['9780306406157', undefined],
  ['9788804668237', undefined],
  ['9791220000000', undefined],
])('knows the library of %s', (isbn, library) => expect(libraryOfIsbn(isbn)).toBe(library));

it('knows the library of a language', () => {
  expect(['de', 'fr', 'es', 'en'].map(libraryOfLanguage)).toEqual([dnb, bnf, bne, undefined]);
});

it('asks BnF for the ISBN-10 too, if there is one', () => {
  expect(queryOf(bnf.searchUrl(FRENCH))).toBe(
    `bib.isbn all "${FRENCH}" or bib.isbn all "2123456802"`,
  );
  expect(queryOf(bnf.searchUrl('9791032305690'))).toBe('bib.isbn all "9791032305690"');
});

it('keeps typed words inside their term', () => {
  const query = { title: 'C++ & "Salz"?\\', author: 'Kel' };
  expect(queryOf(dnb.titleUrl(query))).toBe('tit="C++ & Salz" and per="Kel"');
  expect(queryOf(bne.titleUrl({ title: 'Sal', author: '' }))).toBe('alma.title="Sal"');
});

it.each([
  '',
  '<html><body>Wartung</body></html>',
  sruXml(germanRecord()).slice(0, 500),
  sruXml().replace('<records>', '<diagnostics/><records>'),
  sruXml().replace('>0<', '>3<'),
])('takes reply %# for a failure', (xml) =>
  expect(dnb.readEditions(xml, GERMAN)).rejects.toThrow(),
);

it('keeps the records of the ISBN, and by title those of books', async () => {
  const others = [record(['020 $a 0-306-40615-2', '245 $a A']), record(['245 $a Film'], 'g')];
  expect(await read(dnb, GERMAN, ...others, germanRecord())).toMatchObject([{ isbn13: GERMAN }]);
  expect(await read(dnb, null, ...others)).toMatchObject([{ isbn13: '9780306406157' }]);
  const spoken = record([`020 $a ${GERMAN}`, '245 $a A'], 'i');
  expect(await read(dnb, GERMAN, spoken)).toMatchObject([{ format: 'audiobook' }]);
});

describe('MARC 21', () => {
  it.each([
    [
      ['245 $a Sal : $b una historia : novela / $c Ana'],
      { title: 'Sal', subtitle: 'una historia' },
    ],
    [['245 $a Und dann ...'], { title: 'Und dann ...' }],
    [['245 $a Salz $n Band 2'], { title: 'Salz, Band 2' }],
    [
      ['245 $a Gezeiten $b eine Saga $n Bd. 2. $p Ebbe'],
      { title: 'Ebbe', subtitle: null, series: [{ name: 'Gezeiten', number: '2' }] },
    ],
    [['245 $a Mo\u0308we'], { title: 'Möwe' }],
  ])('reads the title of %j', async (lines, expected) => {
    expect(await fieldsOf(dnb, lines)).toMatchObject(expected);
  });

  it.each([
    [['100 $a Ruiz Vela, Ana.'], 'authors', ['Ana Ruiz Vela']],
    [['100 $a Kel, M. R.,'], 'authors', ['M. R. Kel']],
    [
      ['100 $a Kel, Mira', '700 $a Ruiz, Ana', '700 $a Venn, Ida'],
      'authors',
      ['Mira Kel', 'Ana Ruiz'],
    ],
    [['700 $a Kel, Mira $e Herausgeber'], 'authors', ['Mira Kel']],
    [['700 $a Venn, Ida $e traductor'], 'contributors', [{ name: 'Ida Venn', role: 'translator' }]],
    [['700 $a Kel, Mira $4 aut $t Salt'], 'authors', []],
    [['264 _3 $b Druckerei', '260 $b [Gaviota], $c © 1970'], 'publisher', 'Gaviota'],
    [['008 000101s1987'], 'publishedYear', 1987],
    [['300 $a XII, 345 S.'], 'pageCount', 345],
    [['300 $a 345, [3] p.'], 'pageCount', 345],
    [['300 $a 2 v. (300, 410 p.)'], 'pageCount', undefined],
    [['300 $a 1 recurso en línea'], 'pageCount', undefined],
    [['020 $a 0-306-40615-2 (rúst.)'], 'format', 'paperback'],
    [[`020 $a ${GERMAN} $c Lw. : DM 30.00`], 'format', 'hardcover'],
    [['007 cr |n'], 'format', 'ebook'],
    [['490 $a Mareas ; $v Volumen 3'], 'series', [{ name: 'Mareas', number: '3' }]],
    [['490 $a Mareas $v 9431'], 'series', undefined],
    [['490 $a Mareas'], 'series', undefined],
    [['490 $a Colección Faro $v 3'], 'series', undefined],
    [['260 $b dtv', '490 $a dtv junior $v 3'], 'series', undefined],
  ])('reads %j', async (lines, key, value) => {
    const title = '245 $a Sal $c Mira Kel y Ana Ruiz ; traducción, Ida Venn';
    expect((await fieldsOf(bne, [title, ...lines]))[key]).toEqual(value);
  });
});

describe('UNIMARC', () => {
  it('names its source with the day of retrieval', async () => {
    const [{ sourceRef }] = await read(bnf, FRENCH, FRENCH_RECORD);
    const { source, time } = retrievalOf(sourceRef);
    expect([source, localDay(time)]).toEqual([bnf.name, localDay(new Date().toISOString())]);
    expect(retrievalOf('/books/OL1M')).toBeNull();
  });

  it.each([
    [['214 _3 $c Imprimeur', '210 $c Mouette'], 'publisher', 'Mouette'],
    [['701 $a Marin $b Luc', '702 $a Venn $b Ida'], 'authors', ['Luc Marin']],
    [['702 $a Venn $b Ida $4 440'], 'contributors', [{ name: 'Ida Venn', role: 'illustrator' }]],
    [['410 $t Poche $v 3'], 'series', undefined],
    [['461 $t Marées. $v 3'], 'series', [{ name: 'Marées', number: '3' }]],
    [[`010 $a ${FRENCH} $b rel.`], 'format', 'hardcover'],
    [['073 $a 4006381333931'], 'isbn13', null],
  ])('reads %j', async (lines, key, value) => {
    expect((await fieldsOf(bnf, ['200 $a Le sel', ...lines]))[key]).toEqual(value);
  });
});

it('makes a book that can be saved of any record', async () => {
  const tags = '010 020 041 100 101 210 215 260 300 330 461 490 520 700 702 800'.split(' ');
  const text = fc.oneof(
    fc.string({ maxLength: 400, size: 'max' }).map((words) => words.replaceAll('$', '')),
    fc.constantFrom('aut', '070', 'trl', '0000', '999999 S.', '.', '[]', ','),
  );
  const subfield = fc.tuple(fc.constantFrom(...'abcdetv4'), text).map(([c, t]) => ` $${c} ${t}`);
  const field = fc.tuple(fc.constantFrom(...tags), fc.array(subfield));
  const lines = fc.array(field.map(([tag, subfields]) => tag + subfields.join('')));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(dnb, bnf), lines, async (library, some) => {
      const fields = await fieldsOf(library, ['200 $a T', '245 $a T', ...some]);
      expect(v.safeParse(bookFieldsSchema, { ...BLANK_BOOK, ...fields }).issues).toBeUndefined();
    }),
  );
});
