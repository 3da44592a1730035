import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { GOODREADS, readText } from '#testing/lists';
import { checkListFile } from './list-file';

const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at)).join('\n');
const titles = ({ books }) => books.map(({ title }) => title);
const warnings = ({ preview }) => preview.warnings.map(({ key, params }) => [key, params.row]);

describe('a file that is cut off', () => {
  it('loses its last row, wherever in it the cut is, and says so', () => {
    const [header, first, second] = GOODREADS.split('\n');
    for (const [whole, cut] of [
      [first, second],
      [second, first],
    ]) {
      for (let length = 1; length <= cut.lastIndexOf(','); length++) {
        const result = readText(`${header}\n${whole}\n${cut.slice(0, length)}`);
        expect(result.preview.counts).toMatchObject({ fresh: 1, unusable: 1 });
        expect(warnings(result)).toEqual([['lists.seemsCutOff', 3]]);
      }
    }
  });

  it('shows in an app’s file that got a line end afterwards', () => {
    expect(warnings(readText(`${GOODREADS}6,Half a ti\n`))).toEqual([['lists.seemsCutOff', 7]]);
  });

  it('makes no books of the lines of a review', () => {
    const result = readText('Title,Author,Notes\nSalt,Kel,\nTide,Kel,"Slow, at first.\nThen, sud');
    expect(titles(result)).toEqual(['Salt']);
    expect(warnings(result)).toEqual([['lists.seemsCutOff', 3]]);
  });

  it.each([
    'Title,Author,Notes\nSalt,Kel\nReef,Kel,Fine\nTide,Kel',
    'Title,Author,Notes\nSalt,Kel,Fine\nTide\n',
    'Title,Author\nTide',
  ])('is not one whose rows are short: %j', (text) => {
    expect(titles(readText(text))).toContain('Tide');
    expect(warnings(readText(text))).toEqual([]);
  });
});

describe('a row with a cell too many', () => {
  it.each(['Eat,Pray,Kel,Fine', 'Eat, Pray,Kel,'])('is named, and not stored: %s', (row) => {
    const result = readText(`Title,Author,Notes\nSalt,Kel,\n${row}\nTide,Kel,,\n`);
    expect(titles(result)).toEqual(['Salt', 'Tide']);
    expect(warnings(result)).toEqual([['lists.shiftedRows', 3]]);
    expect(result.preview.remarks).toMatchObject([
      { row: 3, causes: [{ key: 'lists.isShifted' }] },
    ]);
  });

  it('is not one of a column without a name', () => {
    const { books, preview } = readText(`Title,Author\n${lines(3, (at) => `B${at},Kel,Hall`)}`);
    expect(books).toHaveLength(3);
    expect(preview.columns[2]).toMatchObject({ role: null, example: 'Hall' });
  });
});

describe('a stray quote', () => {
  it('swallows no rows, even if a later one closes it', () => {
    const line = (at) => ({ 0: 'Open,A,"great', 60: 'Disc,A,12"' })[at] ?? `Book ${at},A,note`;
    const result = readText(`Title,Author,Notes\n${lines(100, line)}\n`);
    expect(result.books).toHaveLength(100);
    expect([result.books[0].notes, result.books[60].notes]).toEqual(['"great', '12"']);
    expect(warnings(result)).toEqual([['lists.openQuotes', 2]]);
  });

  it('is text', () => {
    const text = 'Title,Author\n"Salt,"Ruiz, Ana"\n"Tide" again,Kel\n"Open,Lind\nLast, "Kel, Jo"\n';
    expect(readText(text).books.map(({ title, authors }) => [title, ...authors])).toEqual([
      ['"Salt', 'Ruiz, Ana'],
      ['"Tide" again', 'Kel'],
      ['"Open', 'Lind'],
      ['Last', 'Kel, Jo'],
    ]);
  });

  it('is not seen in prose of several lines', () => {
    const words = fc.array(fc.constantFrom('slow, ', 'fine; ', '"so" ', '\n', 'it ', '\n\n'));
    fc.assert(
      fc.property(words, fc.constantFrom(',', ';', '\t'), (parts, delimiter) => {
        const notes = `A ${parts.join('')}end`;
        const text = Papa.unparse(
          { fields: ['Title', 'Notes'], data: [['Salt', notes]] },
          { delimiter },
        );
        expect(readText(text).books).toMatchObject([{ notes }]);
      }),
    );
  });

  it('costs nothing in a file of 10 MB', () => {
    const rest = lines(2500, (at) => `Book ${at},A,${'x'.repeat(4000)}`);
    expect(readText(`Title,Author,Notes\nOpen,A,"great\n${rest}`).books).toHaveLength(2501);
  });

  it('in each of 20,000 rows is read in one pass', () => {
    const { books } = readText(
      `Title,Author,Notes\n${lines(20_000, (at) => `"Book" ${at},Writer,note`)}`,
    );
    expect(books.at(-1)).toMatchObject({ title: '"Book" 19999', notes: 'note' });
  }, 15_000);
});

it('says when there are more columns than it reads', () => {
  const text = (count) => `Title${',c'.repeat(count - 1)}\nSalt${',x'.repeat(count - 1)}`;
  expect(readText(text(250)).preview.warnings).toEqual([]);
  expect(readText(text(251)).preview.warnings).toMatchObject([{ key: 'lists.tooManyColumns' }]);
});

describe('bare ISBNs', () => {
  const ISBNS = ['9780306406157', '9791032305690'];

  it.each([
    '9780306406157\r\n9791032305690\r\n',
    'ISBN\n0-306-40615-2\n979-10-323-0569-0',
    '2026-01-02 10:00;9780306406157;1\n2026-01-02 10:01;9791032305690;1',
    '9780306406157,9791032305690',
    '9780306406157 9791032305690',
    'Title,ISBN\n,9780306406157\n,9791032305690',
  ])('are found in %j', (text) => {
    expect(readText(text).preview).toMatchObject({ isbns: ISBNS, obstacle: null, remarks: [] });
  });

  it('have their misread lines named', () => {
    expect(
      readText('9780306406158\n9780306406157\n4006381333931\n9791032305690').preview,
    ).toMatchObject({
      isbns: ISBNS,
      remarks: [{ row: 1 }, { row: 3 }],
    });
  });

  it('beside what may be titles leave the columns to the reader', () => {
    const text = 'Was,Code\nSalt,9780306406157\nTide,9791032305690';
    expect(readText(text).preview).toMatchObject({
      isbns: ISBNS,
      obstacle: { key: 'lists.noTitles' },
    });
    expect(readText(text, { roles: ['title', 'isbn'] }).preview.isbns).toBeNull();
  });
});

it.each([
  ['PK\x03\x04', 10, 'lists.isWorkbook'],
  ['\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1', 10, 'lists.isWorkbook'],
  ['{"format":"personal-book-library"', 2e8, 'lists.isBackup'],
  ['%PDF-1.7', 10, 'lists.notAList'],
  ['\x89PNG\r\n', 10, 'lists.notAList'],
  ['\xff\xd8\xff\xe0\x00\x10JFIF', 10, 'lists.notAList'],
  ['\xff\xd8\xff\xe1\x3f\xfeExif', 10, 'lists.notAList'],
  ['\x00\x00\x00\x18ftypheic\x00\x00\x01', 10, 'lists.notAList'],
  ['ID3\x04\x00\x00\x01\x02', 10, 'lists.notAList'],
  ['[{"title":"Salt"}]', 10, 'lists.notAList'],
  ['<!doctype html>', 10, 'lists.notAList'],
  ['Title', 1e8 + 1, 'lists.tooLarge'],
])('a file that starts with %j is refused', (start, size, key) => {
  expect(() => checkListFile(Buffer.from(start, 'latin1'), size)).toThrow(key);
});

it.each(['\ufeffTitle\tAuthor\nЯма\tКуприн', '\ufeffНазвание\tАвтор'])(
  'UTF-16 is text: %j',
  (text) => {
    const little = Buffer.from(text, 'utf16le');
    for (const bytes of [little, Buffer.from(little).swap16()]) {
      expect(() => checkListFile(bytes, bytes.length)).not.toThrow();
    }
  },
);
