import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import Papa from 'papaparse';
import { BLANK_BOOK } from '#models/book/book';
import { expect, test } from '../support/app';
import { addButton, booksOf, chooseList, exportedFields, importList } from '../support/lists';
import { book } from '../support/records';
import { MEDIA, mediaOf } from './lists-media';
import { MORE_EXPORTS } from './lists-more-exports';
import { SAMPLES } from './replies';

const EXPORTS = `${SAMPLES}/../exports`;
const MORE = `${SAMPLES}/../more-exports`;
const WITHOUT_TITLES = 'openlibrary-reading-log.csv';

const BLANK = exportedFields({ ...BLANK_BOOK, readingStatus: 'read', collections: [] });
/** The samples' reviews and descriptions are masked. */
const MASKED = expect.stringMatching(/^[x\W]+$/);
const WISH = { owned: false, wishlist: true, readingStatus: 'unread' };
const JAPANOMANIA = {
  title: 'Japanomania in the Nordic Countries, 1875-1918',
  format: 'hardcover',
  authors: ['Gabriel P. Weisberg', 'Anna-Maria von Bonsdorff', 'Hanne Selkokari'],
  isbn13: '9780300220117',
  publisher: 'Yale University Press',
  publishedYear: 2016,
  pageCount: 296,
};
const TODAY = new Date().toLocaleDateString('sv');

/** For each file: its app, and whole records, as far as they differ from a blank one. */
const EXPECTED = {
  'goodreads-24-columns.csv': [
    'Goodreads',
    {
      title: 'Ten Philosophical Mistakes',
      format: 'paperback',
      authors: ['Mortimer J. Adler'],
      isbn13: '9780684818689',
      publisher: 'Touchstone',
      publishedYear: 1996,
      originalYear: 1985,
      pageCount: 200,
      readingStatus: 'reading',
      createdAt: '2024-03-28',
    },
    {
      title: 'Hellion',
      series: [{ name: 'Awaken Online', number: '5' }],
      authors: ['Travis Bagwell', 'David Stifel'],
      publisher: 'STAB Publishing, LLC',
      format: 'audiobook',
      publishedYear: 2021,
      originalYear: 2021,
      rating: 3,
      finishedAt: '2023-09-02',
      createdAt: '2023-08-04',
    },
  ],
  'goodreads-23-columns.csv': [
    'Goodreads',
    {
      title: 'Седьмой',
      format: 'ebook',
      authors: ['Sergei Lukyanenko', 'Сергей Лукьяненко'],
      publishedYear: 2025,
      rating: 5,
      finishedAt: '2026-05-30',
      createdAt: '2026-05-28',
    },
    {
      title: 'Ритм войны. Том 2 (Part 2)',
      series: [{ name: 'The Stormlight Archive', number: '4' }],
      authors: ['Brandon Sanderson'],
      isbn13: '9785389202610',
      publisher: 'Азбука',
      format: 'ebook',
      pageCount: 1022,
      publishedYear: 2021,
      originalYear: 2021,
      rating: 5,
      finishedAt: '2025-11-22',
      createdAt: '2025-11-13',
    },
  ],
  'goodreads-own-shelf.csv': [
    'Goodreads',
    {
      title: 'La guerre des Gaules',
      format: 'ebook',
      authors: ['Jules César'],
      isbn13: '9782363071200',
      publishedYear: 2011,
      originalYear: -50,
      finishedAt: '2020-08-23',
      createdAt: '2020-08-23',
    },
  ],
  'goodreads-31-columns.csv': [
    'Goodreads',
    {
      title: 'Patisserie at Home',
      format: 'hardcover',
      authors: ['Mélanie Dupuis', 'Anne Cazor'],
      isbn13: '9780062445315',
      // Its Read Count is 2.
      earlierReadings: [{ startedAt: null, finishedAt: null }],
      publisher: 'Harper Design',
      publishedYear: 2016,
      pageCount: 288,
      rating: 2,
      notes: MASKED,
      createdAt: '2019-07-08',
    },
  ],
  'goodreads-hashes.csv': ['Goodreads', { ...JAPANOMANIA, createdAt: TODAY }],
  'goodreads-resaved.csv': ['Goodreads', { ...JAPANOMANIA, createdAt: '2026-09-20' }],
  'storygraph.csv': [
    'StoryGraph',
    {
      ...WISH,
      title: 'Shuggie Bain',
      format: 'hardcover',
      authors: ['Douglas Stuart'],
      isbn13: '9780802148049',
      createdAt: '2021-07-17',
    },
  ],
  'storygraph-resaved.csv': [
    'StoryGraph',
    {
      title: 'The Lessons We Learn',
      authors: ['Alexandra Warren'],
      finishedAt: '2022-10-13',
      createdAt: '2022-10-12',
    },
    { title: 'Nobody But You', authors: ['Skye Moon'], format: 'ebook', createdAt: '2022-08-02' },
  ],
  'librarything-41-columns.tsv': [
    'LibraryThing',
    {
      title: '"Plume précédé de Lointain intérieur"',
      authors: ['Henri Michaux'],
      isbn13: expect.stringMatching(/^978207/),
      publisher: 'Gallimard',
      publishedYear: 1985,
      language: 'fr',
      pageCount: 220,
      rating: 4,
      createdAt: expect.stringMatching(/^2006/),
    },
    {
      title: 'The 7 Habits of Highly Effective People',
      authors: ['Stephen R. Covey'],
      isbn13: '9780743269513',
      publisher: 'Free Press',
      publishedYear: 2004,
      language: 'en',
      pageCount: 384,
      rating: 4.5,
      createdAt: '2006-07-25',
    },
  ],
  'librarything-49-columns.tsv': [
    'LibraryThing',
    {
      title: 'The Noise of Time: A novel',
      format: 'hardcover',
      authors: ['Julian Barnes'],
      isbn13: '9781101947241',
      publisher: 'Knopf',
      publishedYear: 2016,
      language: 'en',
      pageCount: 224,
      readingStatus: 'unread',
      createdAt: '2020-02-01',
    },
  ],
  'openreads.csv': [
    'Openreads',
    {
      ...WISH,
      title: 'Wild Flowers Electric Beasts',
      format: 'paperback',
      authors: ['Alina Leonova'],
      publishedYear: 2023,
      createdAt: '2024-03-01',
      collections: ['1', 'Solarpunk'],
    },
  ],
  'bookwyrm.csv': [
    'BookWyrm',
    {
      title: 'Ottolenghi Simple',
      authors: ['Yotam Ottolenghi'],
      isbn13: '9780449017036',
      rating: 4,
      notes: MASKED,
      startedAt: '2022-08-10',
      finishedAt: '2022-10-10',
      createdAt: '2024-08-10',
      collections: ['Cooking'],
    },
  ],
  'bookbuddy.csv': [
    'BookBuddy',
    {
      title: 'A startup enxuta',
      authors: ['Eric Ries'],
      isbn13: '9788581780139',
      publisher: 'Leya',
      publishedYear: 2012,
      language: 'pt',
      pageCount: 288,
      description: MASKED,
      rating: 5,
      notes: MASKED,
      finishedAt: '2018-11-02',
      createdAt: '2018-08-03',
      collections: ['Pessoal'],
    },
  ],
  'calibre.csv': [
    'Calibre',
    {
      title: "That Ain't Witchcraft",
      authors: ['Seanan McGuire'],
      series: [{ name: 'InCryptid', number: '8' }],
      isbn13: '9780756411800',
      publisher: 'Daw Books',
      publishedYear: 2019,
      language: 'en',
      description: MASKED,
      readingStatus: 'unread',
      rating: 5,
      createdAt: '2021-01-19',
      collections: ['Cryptids', 'Fantasy', 'Magic', 'Romance'],
    },
  ],
};

const filesIn = (folder) =>
  readdirSync(folder).filter((name) => !['index.tsv', WITHOUT_TITLES].includes(name));

function rowCountOf(folder, file) {
  const index = readFileSync(`${folder}/index.tsv`, 'utf8').split('\n');
  return Number(index.map((line) => line.split('\t')).find(([other]) => other === file)[1]);
}

/** Gives the library's books. */
async function importTwice(app, folder, file, { app: name, records, otherItems = 0 }) {
  const count = rowCountOf(folder, file) - otherItems;
  const content = readFileSync(`${folder}/${file}`);
  await importList(app, content);
  const books = booksOf(await app.exportBackup()).map(exportedFields);
  expect(books).toHaveLength(count);
  expect(mediaOf(books)).toEqual(MEDIA[file] ?? {});
  for (const record of records) {
    expect(books.find(({ title }) => title === record.title)).toEqual({ ...BLANK, ...record });
  }

  await chooseList(app, content);
  await expect(app.heading(`From ${name}`)).toBeVisible();
  await expect(app.text(`0 new ${count} already here ${otherItems} unusable`)).toBeVisible();
  return books;
}

function totalsOf(books) {
  const count = (test) => books.filter(test).length || undefined;
  const having = (status) => count(({ readingStatus }) => readingStatus === status);
  return {
    read: having('read'),
    reading: having('reading'),
    stopped: having('stopped'),
    wished: count(({ wishlist, owned }) => wishlist && !owned),
    rated: count(({ rating }) => rating !== null),
    collections: new Set(books.flatMap(({ collections }) => collections)).size || undefined,
  };
}

for (const file of filesIn(EXPORTS)) {
  test(`${file} is imported whole, and only once`, async ({ app }) => {
    const [name, ...records] = EXPECTED[file];
    await importTwice(app, EXPORTS, file, { app: name, records });
  });
}

for (const file of filesIn(MORE)) {
  test(`${file} is imported as it was meant, and only once`, async ({ app }) => {
    const books = await importTwice(app, MORE, file, MORE_EXPORTS[file]);
    expect(totalsOf(books)).toEqual(MORE_EXPORTS[file].totals);
  });
}

for (const path of [`${MORE}/goodreads-enhanced.csv`, `${EXPORTS}/goodreads-23-columns.csv`]) {
  test(`${basename(path)} adds nothing where its series stayed in the titles`, async ({ app }) => {
    const content = readFileSync(path, 'utf8');
    const rows = Papa.parse(content, { header: true, skipEmptyLines: true }).data;
    // Without their ISBNs, the titles alone must tell.
    const books = rows.map(({ Title, Author }, at) =>
      book(at + 1, { title: Title.replace(/\s+/g, ' '), authors: [Author], isbn13: null }),
    );
    await app.seed({ books }, '/import');
    await chooseList(app, content);
    await expect(app.text(`0 new ${rows.length} already here`)).toBeVisible();
  });
}

test(`${WITHOUT_TITLES} is refused for its lack of titles`, async ({ app }) => {
  await chooseList(app, readFileSync(`${EXPORTS}/${WITHOUT_TITLES}`));
  await expect(app.screen.getByRole('alert')).toContainText('no title column');
  await expect(addButton(app)).toHaveCount(0);
});
