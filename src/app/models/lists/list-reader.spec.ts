import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { GOODREADS, noon, readText } from '#testing/lists';
import { MAX_BOOKS } from '#models/book/book';
import { storedBookSchema } from '#models/book/book-schema';
import { checked } from '#models/book/field-rules';
import { ROLES } from './columns/roles';
import { prepareAddition } from './list-addition';
import { allRemarks } from './list-preview';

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
    ['Status', 'Abgebrochen', { readingStatus: 'stopped', collections: [] }],
    ['Status', 'ausgelesen', { readingStatus: 'read', collections: [] }],
    ['Status', 'gelesen (2x)', { readingStatus: 'read', collections: [] }],
    ['Status', '✅ Read', { readingStatus: 'read', collections: [] }],
    ['Tags', 'sea, DNF', { readingStatus: 'stopped', collections: ['sea'] }],
    ['Date Read', 'March 2019', { finishedAt: '2019-03', readingStatus: 'read' }],
    ['Date Read', '05/2019', { finishedAt: '2019-05' }],
    ['Date Read', '2019-05-00', { finishedAt: '2019-05' }],
    ['Gelesen', '2019', { finishedAt: '2019', readingStatus: 'read' }],
    ['Started', 'mayo de 2019', { startedAt: '2019-05', readingStatus: 'reading' }],
    ['Finished', 'yes', { finishedAt: null, readingStatus: 'read' }],
    ['First Published', '-700', { originalYear: -700, publishedYear: null }],
    ['Original Year', '380 BC', { originalYear: -380 }],
    ['Published', '0000-00-00', { publishedYear: null }],
    ['Band', 'Bd. 3', { series: [{ name: 'Salt', number: '3' }] }],
    ['Subtitle', '=HYPERLINK("https://example.org/1";"Weir")', { subtitle: 'Weir' }],
    ['Subtitle', "'Salem's Lot", { subtitle: "'Salem's Lot" }],
    ['Summary', '<p>A <b>wet</b> year.</p>', { description: 'A wet year.' }],
    ['Notes', 'On vector<T>, and a <b', { notes: 'On vector<T>, and a <b' }],
    ['Rating', "'4", { rating: 4 }],
    ['ISBN', '978030640615751299', { isbn13: '9780306406157' }],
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
    ['Rating (1-5)', '7', { rating: null }, 'lists.badCell'],
    ['Year', '-1200', { publishedYear: null }, 'lists.badCell'],
    ['Language', 'Elvish', { language: null }, 'lists.badCell'],
    ['Date Added', '########', { addedAt: null }, 'lists.badDate'],
    ['Date Read', '2021-02-30', { finishedAt: null }, 'lists.badDate'],
    ['Date Read', 'before 2019', { finishedAt: null, readingStatus: 'read' }, 'lists.badDate'],
    ['Date Read', '2062-03-04', { finishedAt: null, readingStatus: 'read' }, 'lists.futureDate'],
    ['Date Read', '2062', { finishedAt: null }, 'lists.futureDate'],
    ['Date Added', '2062-03-04', { addedAt: null }, 'lists.futureDate'],
    ['Contributors', 'Jo Lind (Foreword)', { authors: [] }, 'lists.otherRole'],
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

describe('a reading', () => {
  const period = (start, finish) => readText(`Title,Started,Finished\nSalt,${start},${finish}`);

  it.each([
    ['2021-03-14', '2021-03-13'],
    ['2021-03-14', '2021-02'],
    ['2021', '2020-12-31'],
  ])('from %s cannot end %s', (start, finish) => {
    const result = period(start, finish);
    expect(result.books).toMatchObject([{ finishedAt: null, readingStatus: 'read' }]);
    expect(causes(result)).toEqual(['lists.beforeStart']);
  });

  it.each([
    ['2021-03-14', '2021-03-14'],
    ['2021-03-14', '2021-03'],
    ['2021', '2021-01-01'],
  ])('from %s can end %s', (start, finish) => expect(causes(period(start, finish))).toEqual([]));

  it('has its status from whichever column names one', () => {
    expect(readText('Titel;Status;Gelesen\nSalz;verliehen;ja').books).toMatchObject([
      { readingStatus: 'read', collections: ['verliehen'] },
    ]);
  });

  it('has the status of its column, whatever the tags say', () => {
    const { books } = readText('Title,Status,Genres\nA,read,Abandoned\nB,to read,DNF\nC,,DNF');
    expect(books).toMatchObject([
      { readingStatus: 'read', collections: ['Abandoned'] },
      { readingStatus: 'unread', wishlist: true, collections: ['DNF'] },
      { readingStatus: 'stopped', collections: [] },
    ]);
  });
});

describe('the library', () => {
  const library = readText('Title,Author,Volume\nTide,Ana Ruiz,1\nEmber,Ana Ruiz,').books;
  const list = `Title,Author,Volume\n${['Tide,Ana Ruiz,1', 'Tide,Ana Ruiz,3', 'Ember: Ash Gate,Ana Ruiz,'].join('\n')}`;
  const titles = ({ books }) =>
    books.map(({ title, series }) => title + (series?.[0].number ?? ''));

  it('gets further volumes and doubtful books, and none of them a second time', () => {
    const result = readText(list, {}, library);
    expect(titles(result)).toEqual(['Tide3', 'Ember: Ash Gate']);
    expect(result.preview.matches).toMatchObject([
      { row: 2, sameness: 'same', isAdded: false },
      { row: 4, sameness: 'perhaps', isAdded: true, known: 'Ember · Ana Ruiz' },
    ]);
    expect(readText(list, {}, [...library, ...result.books]).books).toEqual([]);
  });

  it('gets what the reader chooses', () => {
    const result = readText(list, { addsRow: { 2: true, 4: false } }, library);
    expect(titles(result)).toEqual(['Tide1', 'Tide3']);
    expect(allRemarks(result.preview)).toMatchObject([
      { row: 4, causes: [{ key: 'lists.wasLeftOut' }] },
    ]);
  });
});

it('counts what the reader will get, and shows the fullest book', () => {
  const { preview } = readText(GOODREADS);
  expect(preview.tally).toEqual({
    read: 1,
    reading: 1,
    stopped: 1,
    unread: 1,
    wished: 1,
    rated: 2,
  });
  expect(readText('Title,Author\nSalt,\nTide,Kel').preview.sample.fields.title).toBe('Tide');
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
    const wide = Buffer.from('Title\tAuthor\nÉté\tJo', 'utf16le');
    expect(readText(wide).preview.obstacle).toEqual({ key: 'lists.notText' });
    expect(readText(wide, { encoding: 'utf-16le' }).books[0].title).toBe('Été');
  });

  it('is refused past the limit of a library', () => {
    expect(() => readText(`Title\n${'A\n'.repeat(MAX_BOOKS + 1)}`)).toThrow('lists.tooManyRows');
    const library = Array(MAX_BOOKS).fill({
      title: '1',
      authors: [],
      isbn13: null,
    });
    expect(readText('Title\nSalt', {}, library).preview.obstacle.key).toBe('lists.pastLimit');
  }, 30_000);
});
