import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { noon, readText } from '#testing/lists';
import { MAX_BOOKS } from '#models/book/book';
import { ROLES } from './columns';
import { storedBookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { prepareAddition } from './list-addition';
import { checkListFile } from './list-file';

const one = (column, cell) =>
  readText(
    Papa.unparse([
      ['Title', column],
      ['Salt', cell],
    ]),
  );
const causes = ({ preview }) =>
  preview.remarks.flatMap((remark) => remark.causes.map(({ key }) => key));

describe('a cell', () => {
  it.each([
    ['ISBN', '="0306406152"', { isbn13: '9780306406157' }],
    ['ISBN', '306406152', { isbn13: '9780306406157' }],
    ['ISBN', '9780306406157.0', { isbn13: '9780306406157' }],
    ['ISBN', '9.780306406157E+12', { isbn13: '9780306406157' }],
    ['ISBN', 'B00X, 978-0-306-40615-7', { isbn13: '9780306406157' }],
    ['ISBN', '=""', { isbn13: null }],
    ['Bewertung', '3,75', { rating: 4 }],
    ['Rating (1-5)', '4.25', { rating: 4.5 }],
    ['Note', '7/10', { rating: 3.5 }],
    ['Note', 'Un cadeau', { rating: null, notes: 'Un cadeau' }],
    ['Stars', '★★★½', { rating: 3.5 }],
    ['Rating', '0', { rating: null }],
    ['Seiten', '1.200', { pageCount: 1200 }],
    ['Pages', '384,0', { pageCount: 384 }],
    ['Pages', '384 pp.', { pageCount: 384 }],
    ['Pages', 'n/a', { pageCount: null }],
    ['Año', 'marzo de 2007', { publishedYear: 2007 }],
    ['Langue', 'allemand', { language: 'de' }],
    ['Language', 'fre', { language: 'fr' }],
    ['Language', 'pt-BR', { language: 'pt' }],
    ['Author', 'Austen, Jane', { authors: ['Austen, Jane'] }],
    ['Author', 'Le Guin, Ursula K.', { authors: ['Le Guin, Ursula K.'] }],
    ['Author', 'Martin Luther King, Jr.', { authors: ['Martin Luther King, Jr.'] }],
    ['Auteur', 'Ana Ruiz, Mira Kel et Jo Lind', { authors: ['Ana Ruiz', 'Mira Kel', 'Jo Lind'] }],
    ['Autor', 'Ruiz, Ana; Kel, Mira', { authors: ['Ruiz, Ana', 'Kel, Mira'] }],
    ['Gelesen', 'ja', { readingStatus: 'read', finishedAt: null }],
    ['Gelesen', '4.3.2021', { readingStatus: 'read', finishedAt: noon('2021-03-04') }],
    ['Estado', 'Leyendo', { readingStatus: 'reading', startedAt: null }],
    ['Status', 'Abgebrochen', { readingStatus: 'unread', collections: ['Not finished'] }],
    ['Status', 'lent to Jo', { readingStatus: 'unread', collections: ['lent to Jo'] }],
    ['Shelf', 'currently-reading', { readingStatus: 'reading', shelfLocation: null }],
    ['Tags', 'Sea, sea; Salt', { collections: ['Sea', 'Salt'] }],
    ['Owned', 'nein', { owned: false }],
    ['Wishlist', 'x', { owned: false, wishlist: true }],
  ])('%s: %s', (column, cell, expected) => {
    const result = one(column, cell);
    expect(result.books).toMatchObject([expected]);
    expect(causes(result)).toEqual([]);
  });

  it.each([
    ['ISBN', '9.78053E+12', { isbn13: null }, 'lists.roundedIsbn'],
    ['ISBN', '9780310000000', { isbn13: null }, 'lists.roundedIsbn'],
    ['ISBN', '9780306406158', { isbn13: null }, 'lists.badCell'],
    ['ISBN', '4006381333931', { isbn13: null }, 'lists.badCell'],
    ['Rating', '7', { rating: null }, 'lists.badCell'],
    ['Year', '-1200', { publishedYear: null }, 'lists.badCell'],
    ['Language', 'Elvish', { language: null }, 'lists.badCell'],
    ['Date Added', '########', { addedAt: null }, 'lists.badDate'],
    ['Date Read', '2021-02-30', { finishedAt: null }, 'lists.badDate'],
    ['Date Read', 'March 2019', { finishedAt: null, readingStatus: 'read' }, 'lists.badDate'],
    ['Shelf', 'x'.repeat(101), { shelfLocation: `${'x'.repeat(99)}…` }, 'lists.shortened'],
  ])('%s: %s costs only itself', (column, cell, expected, cause) => {
    const result = one(column, cell);
    expect(result.books).toMatchObject([{ title: 'Salt', ...expected }]);
    expect(causes(result)).toEqual([cause]);
  });

  it.each([
    '2021/03/14',
    '20210314',
    '14.3.21',
    '14. 03. 2021',
    '3/14/2021 9:30 PM',
    '14-Mar-21',
    'March 14th, 2021',
    '14. März 2021',
    'mar. 14 mars 2021',
    '14 de marzo de 2021',
    '2021-03-14T23:30:00-08:00',
    '44269',
  ])('%s is 14 March 2021', (cell) => {
    expect(one('Date Read', cell).books[0].finishedAt).toBe(noon('2021-03-14'));
  });
});

describe('day or month first', () => {
  it('is decided for the whole column', () => {
    const { books, preview } = readText(
      'Title,Finished,Added\nA,01/02/2020,01/02/2020\nB,13/02/2020,02/13/2020',
    );
    expect(books[0]).toMatchObject({ finishedAt: noon('2020-02-01'), addedAt: noon('2020-01-02') });
    expect(preview.ambiguousDate).toBeNull();
  });

  it('is asked when no date shows it', () => {
    const text = 'Title,Finished\nA,03/03/2020\nB,01/02/2020';
    expect(readText(text).preview.ambiguousDate).toBe('01/02/2020');
    expect(readText(text, { dayOrder: 'monthFirst' }).books[1].finishedAt).toBe(noon('2020-01-02'));
  });
});

describe('a file', () => {
  const HEADER = ['Title', 'Author', 'Rating', 'Date Read', 'Notes'];
  const ROWS = [
    ['Été, hiver; automne', 'Ana Ruiz', '4.5', '2021-03-14', 'Two\nlines, "quoted"'],
    ['Tide', '', '', '', ''],
  ];

  it('gives the same books however it was saved', () => {
    const { books } = readText(Papa.unparse([HEADER, ...ROWS]));
    expect(books).toHaveLength(2);
    const form = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      mark: fc.constantFrom('', '\ufeff'),
      above: fc.subarray([['Books'], [''], ['Read', '2021']]),
      between: fc.subarray([[''], ['', ' ', '', '', ''], null]),
      isUpper: fc.boolean(),
      rating: fc.constantFrom('4.5', '4,5'),
    });
    fc.assert(
      fc.property(form, ({ mark, above, between, isUpper, rating, ...config }) => {
        const header = HEADER.map((name) => (isUpper ? name.toUpperCase() : name));
        const gap = between.map((row) => row ?? header);
        const rows = [...above, header, ROWS[0].with(2, rating), ...gap, ROWS[1]];
        expect(readText(mark + Papa.unparse(rows, config)).books).toEqual(books);
      }),
    );
  });

  it('gives books that can be stored, and accounts for each row, whatever its cells hold', () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.stringMatching(/^[\d ./,;|-]{0,12}$/),
      fc.constantFrom(
        'x'.repeat(20_001),
        'a b;'.repeat(30),
        '2020-01-02;'.repeat(1002),
        'constructor',
      ),
    );
    const rows = fc.array(fc.array(cell, { minLength: ROLES.length, maxLength: ROLES.length }), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(rows, (cells) => {
        const table = [['Title', 'Author', ...ROLES.slice(2)], ...cells];
        const { listed, preview } = readText(Papa.unparse(table), { roles: ROLES });
        const added = prepareAddition(listed, []).pieces.flatMap((piece) => JSON.parse(piece));
        expect(added.map((one) => checked(storedBookSchema, one))).toHaveLength(
          preview.counts.fresh,
        );
        expect(preview.counts.fresh + preview.counts.unusable).toBe(cells.length);
      }),
    );
  }, 30_000);

  it('loses no row to a quote that is not closed', () => {
    const { books } = readText(
      'Title,Author\n"Salt,"Ruiz, Ana"\n"Tide" again,Kel\n"Open,Lind\nLast,Jo',
    );
    expect(books.map(({ title, authors }) => [title, ...authors])).toEqual([
      ['"Salt', 'Ruiz, Ana'],
      ['"Tide" again', 'Kel'],
      ['"Open', 'Lind'],
      ['Last', 'Jo'],
    ]);
  });

  it('numbers skipped rows as a spreadsheet does', () => {
    const { preview } = readText('My books\n\nTitle,Pages\n,12\nSalt,30\nTotal,42');
    expect(preview.counts).toEqual({ fresh: 1, alreadyHere: 0, unusable: 2 });
    expect(preview.remarks).toMatchObject([
      { row: 4, causes: [{ key: 'lists.noTitle' }] },
      { row: 6, causes: [{ key: 'lists.isTotal' }] },
    ]);
  });

  it('takes no code fence for a book', () => {
    const titles = (text, choices) => readText(text, choices).books.map(({ title }) => title);
    expect(titles('```csv\nTitle,Author\nSalt,Kel\n```\n')).toEqual(['Salt']);
    expect(titles('```\nSalt\n``` ', { roles: ['title'], hasNoHeader: true })).toEqual(['Salt']);
    expect(titles('Title,Author\n```,Kel')).toEqual(['```']);
  });

  it('keeps the commas of a single column, and joins first and last names', () => {
    expect(readText('Title\nEat, Pray, Love').books[0].title).toBe('Eat, Pray, Love');
    expect(readText('Nachname;Vorname;Titel\nRuiz;Ana;Salz').books[0].authors).toEqual([
      'Ana Ruiz',
    ]);
  });

  it('is read by the reader’s own mapping, with or without a header', () => {
    const text = 'Salt,Ana Ruiz\nTide,Mira Kel';
    expect(readText(text).preview.obstacle).toEqual({ key: 'lists.noTitles' });
    expect(readText(text, { roles: ['title', 'authors'], hasNoHeader: true }).books).toHaveLength(
      2,
    );
  });

  it('shows damage only in what is kept, until the encoding is right', () => {
    const bytes = Buffer.from('Title,Binding\nSalt,Broché\nÉté,', 'latin1');
    expect(readText(bytes).preview.damage).toMatchObject({
      count: 1,
      row: 3,
      text: '\ufffdt\ufffd',
    });
    const { books, preview } = readText(bytes, { encoding: 'windows-1252' });
    expect([books[1].title, preview.damage]).toEqual(['Été', null]);
    const wide = Buffer.from('\ufeffTitle\tAuthor\nÉté\tJo', 'utf16le');
    expect(readText(wide).preview.obstacle).toEqual({ key: 'lists.notText' });
    expect(readText(wide, { encoding: 'utf-16le' }).books[0].title).toBe('Été');
  });

  it.each([
    ['PK\x03\x04', 10, 'lists.isWorkbook'],
    ['{"format":"personal-book-library"', 2e8, 'lists.isBackup'],
    ['Title', 1e8 + 1, 'lists.tooLarge'],
  ])('that starts with %j is refused', (start, size, key) => {
    expect(() => checkListFile(Buffer.from(start), size)).toThrow(key);
  });

  it('is refused past the limit of a library', () => {
    expect(() => readText(`Title\n${'A\n'.repeat(MAX_BOOKS + 1)}`)).toThrow('lists.tooManyRows');
    const library = Array(MAX_BOOKS).fill({
      title: '1',
      authors: [],
      isbn13: null,
      searchText: '',
    });
    expect(readText('Title\nSalt', {}, library).preview.obstacle.key).toBe('lists.pastLimit');
  }, 30_000);
});
