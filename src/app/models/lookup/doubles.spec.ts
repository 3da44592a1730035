import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BLANK_BOOK } from '#models/book/book';
import { GERMAN, germanRecord, sruXml } from '#testing/catalogues';
import { detailsBeside } from './debt';
import { addEditions, imprintOf } from './edition';
import { dnb } from './libraries/national-libraries';
import { cardsFor, missingDetails } from './missing-details';
import { openLibrary } from './open-library';

const IDA = { name: 'Ida Venn', role: 'translator' };
const fromDnb = (...records) => dnb.readEditions(sruXml(...records), GERMAN);
const fromOpenLibrary = (edition, work = {}, isbn13 = GERMAN) =>
  openLibrary.readEditions({ docs: [{ ...work, editions: { docs: [edition] } }] }, isbn13);
const cardsOf = (...answers) => answers.reduce(addEditions, []);

const [catalogued] = await fromDnb(germanRecord());
const printings = await fromDnb(germanRecord(2024, 350), germanRecord(2021), germanRecord(2019));
const loose = fromOpenLibrary(
  { title: 'Salt Road', publisher: ['Gull'], format: ['Paperback'], cover_i: 7 },
  { author_name: ['M. Kel', 'Ida Venn'], description: 'Wet.', series_name: ['Tides'] },
);

describe('one card', () => {
  it("has the library's words and Open Library's cover, whichever comes first", () => {
    for (const cards of [cardsOf([catalogued], loose), cardsOf(loose, [catalogued])]) {
      expect(cards).toMatchObject([
        { sources: [dnb.name, openLibrary.name], cover: loose[0].cover },
      ]);
      expect(cards[0].fields).toEqual({ ...catalogued.fields, description: 'Wet.' });
    }
  });

  it('stands for printings that differ only in year, in any order', () => {
    const all = [...printings, ...loose];
    fc.assert(
      fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (records) => {
        const cards = cardsOf(records);
        expect(cards.map(imprintOf).sort()).toEqual(['Möwe, 2019–2021', 'Möwe, 2024']);
        expect(cards.map(({ cover }) => cover)).not.toContain(null);
        expect(addEditions(cards, cards)).toEqual(cards);
      }),
    );
  });

  it('keeps its place, and leaves another book of that ISBN apart', () => {
    const other = fromOpenLibrary({ title: 'Die Uhr' }, { author_name: ['Ana Ruiz'] });
    const titles = cardsOf(loose, other, [catalogued]).map(({ fields }) => fields.title);
    expect(titles).toEqual(['Die Salzstraße', 'Die Uhr']);
  });

  it('never holds two translations, or years that nothing else joins', () => {
    const by = (name) => ({
      ...catalogued,
      fields: { ...catalogued.fields, isbn13: null, contributors: [{ ...IDA, name }] },
    });
    expect(cardsOf([by('Ida Venn'), by('I. Venn'), by('Bo Lind')])).toHaveLength(2);
    const of = (year) => fromOpenLibrary({ title: 'A', publish_date: [year] }, {}, null);
    expect(cardsOf(of('1931'), of('2004'))).toHaveLength(2);
  });

  it("keeps the library's word against details that come late", () => {
    const late = { pageCount: 9, format: 'ebook', description: 'Late' };
    expect(detailsBeside(catalogued, late)).toEqual({ description: 'Late' });
    expect(detailsBeside(loose[0], late)).toEqual(late);
  });
});

describe('missing details', () => {
  const missing = (fields, cards = [catalogued], late = {}) => {
    const book = { ...BLANK_BOOK, title: 'Salzstrasse', isbn13: GERMAN, ...fields };
    return missingDetails(book, cardsFor(book, cards), late);
  };

  it('are only those that are blank', () => {
    const own = { authors: ['Kel'], publisher: 'Mine', pageCount: 1, series: [{ name: 'Mine' }] };
    fc.assert(
      fc.property(fc.subarray(Object.entries(own)), (entries) => {
        const kept = Object.fromEntries(entries);
        const book = { ...catalogued.fields, ...kept };
        expect(book).toMatchObject({ ...kept, ...missing(kept) });
        for (const key in own) expect(key in missing(kept)).toBe(!(key in kept));
      }),
    );
  });

  it("are not another book's", () => expect(missing({ title: 'Die Uhr' })).toEqual({}));

  it('leave out what the printings disagree on, unless the book tells which it is', () => {
    const [cards, late] = [cardsOf(printings), { pageCount: 9 }];
    expect(missing({}, cards, late)).not.toHaveProperty('pageCount');
    expect(missing({}, cards, late)).toHaveProperty('publisher', 'Möwe');
    expect(missing({ publishedYear: 2020 }, cards, late)).toHaveProperty('pageCount', 312);
    expect(missing({ pageCount: 350 }, cards)).toHaveProperty('publishedYear', 2024);
  });

  it('repeat nothing that the book says elsewhere', () => {
    const card = { ...catalogued, fields: { ...catalogued.fields, subtitle: 'Ein Weg' } };
    const book = { title: 'Salzstraße: ein Weg', authors: ['Ida Venn'], format: 'audiobook' };
    expect(Object.keys(missing(book, [card])).sort()).toEqual([
      'language',
      'publishedYear',
      'publisher',
      'series',
      'sourceRef',
    ]);
  });
});
