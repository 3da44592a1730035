import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { bookFieldsSchema } from '#models/book/book-schema';
import { crossref } from './crossref';
import { addEditions, fitsTitle } from './edition';
import { plainText } from '#models/text/markup';
import { openLibrary, readEditionDetails } from './open-library';

const ISBN = '9780306406157';
const fromCrossref = (...items) => crossref.readEditions({ message: { items } }, ISBN);
const fromOpenLibrary = (edition, work = {}) =>
  openLibrary.readEditions({ docs: [{ ...work, editions: { docs: [edition] } }] }, ISBN);

it.each([
  ['On <i>Being</i>\n   Blue', 'On Being Blue'],
  ['From &lt;i&gt;Islam&lt;/i&gt; &amp;amp; more', 'From Islam & more'],
  ['<jats:p>One.</jats:p> <jats:p>Two.</jats:p>', 'One.\n\nTwo.'],
  ['a < b and vector&lt;T&gt;', 'a < b and vector<T>'],
])('reduces %j to plain text', (markup, text) => expect(plainText(markup)).toBe(text));

it('keeps the typed ISBN when the reply lists another first', () => {
  expect(fromCrossref({ title: ['A'], ISBN: ['9791032305690', ISBN] })[0].fields.isbn13).toBe(ISBN);
  expect(fromOpenLibrary({ title: 'A', isbn: ['9791032305690'] })[0].fields.isbn13).toBe(ISBN);
});

it('drops chapters and works without a title', () => {
  expect(fromCrossref({ type: 'book-chapter', title: ['A'] }, { title: [] }, null)).toEqual([]);
});

it.each([null, {}, [], 'text', { message: [] }, { docs: 3 }])('throws on the reply %j', (reply) => {
  expect(() => crossref.readEditions(reply, ISBN)).toThrow();
  expect(() => openLibrary.readEditions(reply, ISBN)).toThrow();
});

it('lets nothing but a real key or cover id into a URL', () => {
  expect(
    fromOpenLibrary({ title: 'A', key: '.example.com/books/OL1M', cover_i: -1 }),
  ).toMatchObject([{ detailsUrl: null, cover: null }]);
});

it('reads details, with Markdown as plain text', () => {
  const reply = {
    number_of_pages: 12,
    description: { value: '*Good* [book](https://example.com)' },
  };
  expect(readEditionDetails(reply)).toEqual({ pageCount: 12, description: 'Good book' });
});

it.each([
  'The end. [Source](https://example.com/a_(b))',
  'The end.\r\n\r\n--[publisher](https://example.com)\r\n',
  'The end. ([source][1])\n\n  [1]: https://example.com',
])('leaves no stray word of the link in %j', (description) => {
  expect(readEditionDetails({ description }).description).toBe('The end.');
});

it.each(['Sine nomine', '[s.n.]'])('takes %j for no publisher', (name) => {
  expect(fromOpenLibrary({ title: 'A', publisher: [name] })[0].fields.publisher).toBeNull();
});

it('loses and doubles no editor, in either order', () => {
  const editor = Array.from({ length: 20 }, (_, index) => ({ family: `Editor ${index}` }));
  const records = fromCrossref({ title: ['A'], editor: [editor[7]] }, { title: ['A'], editor });
  for (const order of [records, records.toReversed()]) {
    expect(addEditions([], order).map(({ fields }) => fields.authors)).toEqual([
      editor.map(({ family }) => family),
    ]);
  }
});

it('merges doubles, and keeps records that disagree apart', () => {
  const work = {
    title: ['Sea Glass'],
    author: [{ given: 'Ana', family: 'Ruiz' }],
    publisher: 'Acme Books',
    issued: { 'date-parts': [[2004]] },
  };
  const shown = addEditions(
    [],
    fromCrossref(work, work, { ...work, publisher: 'Tern', issued: { 'date-parts': [[2011]] } }),
  );
  const arrived = fromOpenLibrary(
    { title: 'Sea glass', publisher: ['Acme'], cover_i: 7, language: ['eng'] },
    { author_name: ['Ana Ruiz'] },
  );
  expect(addEditions(shown, arrived)).toMatchObject([
    {
      sources: ['Crossref', 'Open Library'],
      fields: { publishedYear: 2004, language: 'en' },
      cover: { cardUrl: expect.stringContaining('/7-M.jpg') },
    },
    { sources: ['Crossref'], fields: { publishedYear: 2011 } },
  ]);
});

it.each([
  ['The Hobbit', 'Hobbit', true],
  ['Hobbit', 'The Hobbit', true],
  ['Der Prozess', 'Prozess', true],
  ['L’étranger', 'Étranger', true],
  ['The Hobbit', 'The Trial', false],
])('asked for %j, shows the hit %j: %s', (asked, title, isShown) => {
  expect(fitsTitle(fromOpenLibrary({ title })[0], asked)).toBe(isShown);
});

it('makes a book that can be saved of whatever a source sends', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ minLength: 400, maxLength: 600 }),
  );
  const any = (likely) =>
    fc.oneof({ arbitrary: likely, weight: 4 }, { arbitrary: fc.jsonValue(), weight: 1 });
  const work = fc.record({
    title: text.map((title) => [`T${title}`]),
    subtitle: any(fc.array(text)),
    author: any(fc.array(fc.record({ family: text }), { maxLength: 30, size: 'max' })),
    publisher: any(text),
    language: any(text),
    DOI: any(text),
    issued: any(fc.integer().map((year) => ({ 'date-parts': [[year]] }))),
  });
  fc.assert(
    fc.property(work, (item) => {
      const [{ fields }] = fromCrossref(item);
      expect(v.safeParse(bookFieldsSchema, { ...BLANK_BOOK, ...fields }).issues).toBeUndefined();
    }),
  );
});

it("takes a work's series and first year, and an edition's format", () => {
  const work = {
    series_name: ['Tides', ' ', 'Coast'],
    series_position: ['2', '1', ''],
    first_publish_year: 1963,
  };
  const fieldsOf = (year) =>
    fromOpenLibrary({ title: 'A', format: ['Audio CD'], publish_date: [year] }, work)[0].fields;
  expect(fieldsOf('1999')).toMatchObject({ format: 'audiobook', originalYear: 1963 });
  expect(fieldsOf('1999').series).toEqual([{ name: 'Tides', number: '2' }, { name: 'Coast' }]);
  expect(fieldsOf('1963')).not.toHaveProperty('originalYear');
});

it('takes from the details each person whose role is known, once, and no series', () => {
  const ida = { name: 'Ida Venn', role: 'Translator' };
  const contributors = [ida, { name: 'Bo', role: 'Cover Design' }, { role: 'Editor' }, ida];
  expect(
    readEditionDetails({ contributors, physical_format: 'Relié', series: ['Folio 12'] }),
  ).toEqual({
    pageCount: null,
    description: null,
    format: 'hardcover',
    contributors: [{ name: 'Ida Venn', role: 'translator' }],
  });
});

it("names Crossref's editors as contributors only beside an author", () => {
  const work = { title: ['A'], editor: [{ family: 'Kel' }], translator: [{ family: 'Venn' }] };
  const [edited, written] = fromCrossref(work, { ...work, author: [{ family: 'Ruiz' }] });
  const venn = { name: 'Venn', role: 'translator' };
  expect(edited.fields).toMatchObject({ authors: ['Kel'], contributors: [venn] });
  expect(written.fields.contributors).toEqual([venn, { name: 'Kel', role: 'editor' }]);
});

it.each([
  ['9791032305690', 'ebook'],
  [ISBN, undefined],
  [undefined, undefined],
])('with the printed ISBN %s, an electronic one is %s', (printed, format) => {
  const types = [
    { type: 'electronic', value: ISBN },
    ...(printed ? [{ type: 'print', value: printed }] : []),
  ];
  expect(fromCrossref({ title: ['A'], 'isbn-type': types })[0].fields.format).toBe(format);
});

it('fits any series and any people to the rules of a book', () => {
  const names = fc.array(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(names, names, fc.double(), (series_name, series_position, first_publish_year) => {
      const [{ fields }] = fromOpenLibrary(
        { title: 'A' },
        { series_name, series_position, first_publish_year },
      );
      const details = readEditionDetails({
        contributors: series_name.map((name) => ({ name, role: 'Editor' })),
      });
      return v.is(bookFieldsSchema, { ...BLANK_BOOK, ...fields, ...details });
    }),
  );
});
