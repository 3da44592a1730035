import { expect, it } from 'vitest';
import { noon, readText } from '#testing/lists';

const period = (start, finish) => ({
  startedAt: start && noon(start),
  finishedAt: finish && noon(finish),
});

function booksFrom(app, content, otherItemCount = 0) {
  const { books, preview } = readText(content);
  expect(preview).toMatchObject({ app, damage: null, warnings: [], otherItemCount });
  expect(preview.remarks).toHaveLength(otherItemCount);
  return books;
}

it('reads the dates that a tool adds to Goodreads, and not its genres', () => {
  const text = `Title,Original Publication Year,Date Read,Exclusive Shelf,read_dates,genres
Salt,-700,2006/01/01,read,",2006-01-01;2024-06-17,2024-06-18",Abandoned|12;Sea|3`;
  expect(booksFrom('Goodreads', text)).toMatchObject([
    {
      originalYear: -700,
      readingStatus: 'read',
      ...period('2024-06-17', '2024-06-18'),
      earlierReadings: [period(null, '2006-01-01')],
      collections: [],
    },
  ]);
});

it('reads StoryGraph’s contributors, months and years', () => {
  const text = `Title,Contributors,ISBN/UID,Read Status,Dates Read
Salt,Ida Venn (Translator),,read,"2019/05-2019/06, 2011-2012, 2015"`;
  expect(booksFrom('StoryGraph', text)).toMatchObject([
    {
      contributors: [{ name: 'Ida Venn', role: 'translator' }],
      startedAt: '2019-05',
      finishedAt: '2019-06',
      earlierReadings: [
        { startedAt: '2011', finishedAt: '2012' },
        { startedAt: null, finishedAt: '2015' },
      ],
    },
  ]);
});

it.each(['latin1', 'utf8'])('reads Babelio in %s', (encoding) => {
  const text = `Titre;Auteur;Date de publication;Date d\`entrée dans Babelio;Statut;Note
Été;Marin Luc;0000-00-00;28/09/2015 15:20;Pense-bête;0
Sel;Holm Berg Ana;08/01/2009;01/02/2015 14:05;Lu;4
Mer;Marin Luc K.;01/01/1900;;A lire;0`;
  expect(booksFrom('Babelio', Buffer.from(text, encoding))).toMatchObject([
    { title: 'Été', authors: ['Luc Marin'], publishedYear: null, wishlist: true, rating: null },
    { authors: ['Holm Berg, Ana'], publishedYear: 2009, addedAt: noon('2015-02-01'), rating: 4 },
    { authors: ['Luc K. Marin'], publishedYear: null, wishlist: false },
  ]);
});

it('reads Hardcover', () => {
  const text = `Title,Author,Status,Hardcover Book ID,Lists,Date Started,Owned
Salt,"Ida Venn (Translator), Homer",Stopped,1,"Owned, Winter (#3)",2024-08-01,true`;
  expect(booksFrom('Hardcover', text)).toMatchObject([
    {
      authors: ['Homer'],
      readingStatus: 'stopped',
      ...period('2024-08-01', null),
      collections: ['Winter'],
    },
  ]);
});

it('reads Handy Library', () => {
  const text = `Title,Author,Series,Volume,Page Read,Location,Rating,Copy Index,Read,BookShelf
Salt,"Ruiz, Ana; Ruiz, Ana; Kel, Mira",Coast,2,,Hall,4.24,,1,"Sea, mostly"`;
  expect(booksFrom('Handy Library', text)).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel'],
      series: [{ name: 'Coast', number: '2' }],
      rating: null,
      readingStatus: 'read',
      shelfLocation: 'Hall',
      collections: ['Sea, mostly'],
    },
  ]);
});

it('reads Reading List', () => {
  const text = `Google Books ID,Title,Authors,Started Reading,Finished Reading,Rating,Lists
a,Salt,"Ruiz, Ana",2020-01-17,,9,Winter (18); Club (2)`;
  expect(booksFrom('Reading List', text)).toMatchObject([
    {
      authors: ['Ana Ruiz'],
      readingStatus: 'reading',
      rating: 4.5,
      collections: ['Winter', 'Club'],
    },
  ]);
});

it('reads Zotero', () => {
  const text = `Item Type,Author,Title,Abstract Note,Pages,Num Pages,Manual Tags,Editor
book,,Salt,Of the sea,3-9,143,"a, b; c","Kel, Mira"
conferencePaper,,Tide,,,,,`;
  expect(booksFrom('Zotero', text, 1)).toMatchObject([
    {
      description: 'Of the sea',
      pageCount: 143,
      contributors: [{ name: 'Mira Kel', role: 'editor' }],
      collections: ['a, b', 'c'],
    },
  ]);
});

it('reads Audible', () => {
  const text = `Added,Title,Authors,Narrators,Tags,Progress,My Rating,Rating,Asin
12,"=HYPERLINK(""https://example.org/1"";""Salt"")","Ana Ruiz, Ida Venn - translator",Jo Lind,Sea,'2h 5m left,','4.5,'B1
11,Tide,,,,'Finished,'4,'4.5,'B2`;
  expect(booksFrom('Audible', text)).toMatchObject([
    {
      title: 'Salt',
      authors: ['Ana Ruiz'],
      contributors: [{ role: 'translator' }, { name: 'Jo Lind', role: 'narrator' }],
      readingStatus: 'reading',
      rating: null,
      collections: [],
    },
    { readingStatus: 'read', rating: 4 },
  ]);
});

it('reads Libib', () => {
  const text = `item_type,title,creators,first_name,last_name,ean_isbn13,upc_isbn10,publish_date,length,price,status,began,completed,added
book,Salt,"Ana Ruiz, Mira Kel",Ana,Ruiz,9780306406157,,2004-05-06,288,9.99,Completed,2020-01-02,2020-02-03,2019-12-24
book,Tide,Mira Kel,Mira,Kel,,0306406152,,,,Not begun,,,
movie,Reef,,,,4006381333931,,,104,,,,,
videogame,Sail,,,,,,,,,In progress,,,`;
  expect(booksFrom('Libib', text, 2)).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel'],
      isbn13: '9780306406157',
      publishedYear: 2004,
      pageCount: 288,
      readingStatus: 'read',
      ...period('2020-01-02', '2020-02-03'),
      addedAt: noon('2019-12-24'),
    },
    { isbn13: '9780306406157', readingStatus: 'unread', collections: [] },
  ]);
});

it('reads Book Catalogue', () => {
  const text = `author_details,title,series_details,date_published,read,read_start,read_end,format,loaned_to,bookshelf,notes,
"Ruiz, Ana|Kel, Mira",Salt,,1990-01-02,1,2020-01-02,2020-02-03,Paperback,,"Default, Sea,",One\\nTwo,
"Kel, Mira",Tide,,,0,2021-01-02,,,,,,
"Kel, Mira",Reef,,,0,,,,,,,`;
  expect(booksFrom('Book Catalogue', text)).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel'],
      publishedYear: 1990,
      readingStatus: 'read',
      ...period('2020-01-02', '2020-02-03'),
      collections: ['Sea'],
      notes: 'One\nTwo',
    },
    { readingStatus: 'reading', ...period('2021-01-02', null) },
    { readingStatus: 'unread' },
  ]);
});

it('reads CLZ Books', () => {
  const text = `Title,Author,No. of Pages,Read It,Read Date,Collection Status,Loaned To,Loan Date,Due Date,Purchase Date
Salt,Ana Ruiz | Mira Kel,288,Yes,"Mar 14, 2021",In Collection,Jo,"Apr 01, 2021","May 01, 2021",2020
Tide,Mira Kel,,No,,On Wish List,,,,`;
  expect(booksFrom('CLZ Books', text)).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel'],
      pageCount: 288,
      owned: true,
      ...period(null, '2021-03-14'),
    },
    { readingStatus: 'unread', owned: false, wishlist: true },
  ]);
});
