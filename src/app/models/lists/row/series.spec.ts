import { describe, expect, it } from 'vitest';
import { readText } from '#testing/lists';
import { placeLine } from '#models/series/series-number';

const lines = ({ books }) =>
  books.map(({ title, series = [] }) => [title, ...series.map(placeLine)].join(' / '));
const goodreads = (...titles) =>
  `Title,Author,Exclusive Shelf\n${titles.map((title) => `"${title}",Mira Kel,read`).join('\n')}`;

describe('a series at the end of a title', () => {
  const CASES = [
    ['Ebb (Coast, #1)', 'Ebb / Coast #1'],
    ['Flow (Coast #5)', 'Flow / Coast #5'],
    ['Neap (Tides 2.0, #0.5)', 'Neap / Tides 2.0 #0.5'],
    ['Reef (Reef, #1-3)', 'Reef / Reef #1-3'],
    ['Reef (Reef, #4)', 'Reef / Reef #4'],
    ['Weir (Coast, #4; Moon, #1)', 'Weir / Coast #4 / Moon #1'],
    ['Gale (Coast, #6, Part 1)', 'Gale (Part 1) / Coast #6'],
    ['Gale (Coast, #6, Part 2)', 'Gale (Part 2) / Coast #6'],
    ['Salt (Russian Edition)', 'Salt (Russian Edition)'],
    ['Kelp (Coast Tales)', 'Kelp (Coast Tales)'],
  ];
  const file = goodreads(...CASES.map(([title]) => title));

  it('is taken out of it', () => {
    expect(lines(readText(file))).toEqual(CASES.map(([, line]) => line));
  });

  it.each([
    ['this release', readText(file).books],
    ['an earlier release', CASES.map(([title]) => ({ title, authors: ['Mira Kel'], series: [] }))],
  ])('adds nothing to a library that %s filled from the file', (_, library) => {
    expect(readText(file, {}, library).books).toEqual([]);
    const further = goodreads('Reef (Reef, #5)', 'Gale (Coast, #6, Part 3)');
    expect(readText(further, {}, library).books).toHaveLength(2);
  });

  it('is found in a title that is over the limit', () => {
    const { books } = readText(goodreads(`${'Long '.repeat(70)}(Coast, #2)`));
    expect(books[0].series).toEqual([{ name: 'Coast', number: '2' }]);
  });

  it('is not doubled by a column that names it too', () => {
    const text = 'Title,Series\n"Ebb (Coast, #1; Moon, #2)",The Coast';
    expect(lines(readText(text))).toEqual(['Ebb / The Coast #1 / Moon #2']);
  });
});

describe('a column of series', () => {
  it.each([
    ['Coast', 'Coast'],
    ['Coast (#1.0)', 'Coast #1'],
    ['Coast (#0.0), Sea, Salt (#2.50)', 'Coast #0 / Sea, Salt #2.5'],
    ['Coast (by year) (book 21), Moon (book 1-3)', 'Coast (by year) #21 / Moon #1-3'],
    ['Coast (3)|Moon', 'Coast #3 / Moon'],
    ['Coast [3]', 'Coast #3'],
    ['Coast, #3; Moon #4', 'Coast #3 / Moon #4'],
    ['Küste, Bd. 3', 'Küste #3'],
    ['The Tides 2.0', 'The Tides 2.0'],
    ['Coast (2011)', 'Coast (2011)'],
    ['海 [Umi]', '海 [Umi]'],
    ['1984', '1984'],
  ])('reads %s', (cell, places) => {
    expect(lines(readText(`Title,Series\nEbb,"${cell}"`))).toEqual([`Ebb / ${places}`]);
  });

  it.each(['Volume', 'Series #', '# in Series', 'Series No.', 'Band', 'series_index'])(
    'takes its numbers from %s',
    (name) => {
      const text = `Title,${name},Series Name\nEbb,8.0,Coast\nFlow,,Coast`;
      expect(lines(readText(text))).toEqual(['Ebb / Coast #8', 'Flow / Coast']);
    },
  );

  it.each(['#', 'Book #', 'Nº'])('takes %s for the volume only right after the series', (name) => {
    const text = `${name},Title,Series,${name}\n7,Ebb,Coast,2`;
    expect(lines(readText(text))).toEqual(['Ebb / Coast #2']);
  });

  it.each([
    ['T02', '2'],
    ['n°4', '4'],
    ['3.', '3'],
    ['1,5', '1.5'],
    ['Book 1 of 5', '1'],
    ['IV', '4'],
    ['1-3', '1-3'],
    ['HS 1', 'HS 1'],
    ['3, Part 2', '3, Part 2'],
  ])('reads the volume %s as %s', (cell, number) => {
    expect(lines(readText(`Title;Series;Volume\nEbb;Coast;${cell}`))).toEqual([
      `Ebb / Coast #${number}`,
    ]);
  });

  it.each(['01. Mai', '3-Jan', '01.05.2026'])('names a volume that became the date %s', (cell) => {
    const result = readText(`Title;Series;Volume\nEbb;Coast;${cell}`);
    expect(lines(result)).toEqual(['Ebb / Coast']);
    expect(result.preview.remarks[0].causes).toMatchObject([{ params: { value: cell } }]);
  });

  it('names a series after the title where there is only a volume', () => {
    expect(lines(readText('Title,Volume\n"Ebb, Vol. 2",2'))).toEqual(['Ebb, Vol. 2 / Ebb #2']);
  });

  it.each([
    'Title,Series\nEbb,yes\nFlow,no',
    'Titel;Reihe\nEbb;1\nFlow;12',
    'Title,Series,Volume\nEbb,Standalone,1\nFlow,-,0',
    'title,author_sort,series,series_index\nEbb,,,1.0\nFlow,,,1.0',
    'Item Type,Title,Abstract Note,Series,Series Number\nbook,Ebb,,Lectures,8\nbook,Flow,,,',
  ])('finds none in %j', (text) => expect(lines(readText(text))).toEqual(['Ebb', 'Flow']));

  it('is Book Catalogue’s series_details', () => {
    const text = 'author_details,title,series_details\n"Kel, Mira",Ebb,Coast (2)|Moon (1)';
    expect(lines(readText(text))).toEqual(['Ebb / Coast #2 / Moon #1']);
  });

  it('gives five at most, and says so', () => {
    const { books, preview } = readText('Title,Series\nEbb,Aa|Bb|Cc|Dd|Ee|Ff');
    expect(books[0].series).toHaveLength(5);
    expect(preview.remarks[0].causes).toEqual([
      { key: 'lists.tooManySeries', params: { limit: 5 } },
    ]);
  });
});
