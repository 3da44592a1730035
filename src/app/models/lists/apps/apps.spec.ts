import { expect, it } from 'vitest';
import { GOODREADS, noon, readText } from '#testing/lists';

const NO_DATES = { startedAt: null, finishedAt: null };
const period = (start, finish) => ({
  startedAt: start && noon(start),
  finishedAt: finish && noon(finish),
});

it('reads Goodreads', () => {
  const { books, preview } = readText(GOODREADS);
  expect(preview).toMatchObject({ app: 'Goodreads', areOwned: true, isToReadWished: true });
  expect(books).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel', 'Jo Lind, Jr.'],
      isbn13: '9780306406157',
      rating: 4,
      notes: 'Fine & slow.\nTwice.\n\nA gift',
      ...period(null, '2020-10-25'),
      addedAt: noon('2020-10-21'),
      collections: ['sea', 'club'],
    },
    { readingStatus: 'unread', owned: false, wishlist: true, rating: null, collections: [] },
    { readingStatus: 'reading', ...NO_DATES, earlierReadings: [period(null, '2018-01-15')] },
    { readingStatus: 'stopped', isbn13: null, collections: [] },
  ]);
});

it('follows the answers about owning and wishing', () => {
  const having = (choices) =>
    readText(GOODREADS, choices)
      .books.slice(0, 2)
      .map(({ owned, wishlist }) => [owned, wishlist]);
  expect(having({ isToReadWished: false })).toEqual([
    [true, false],
    [true, false],
  ]);
  expect(having({ areOwned: false })).toEqual([
    [false, false],
    [false, true],
  ]);
  const { preview } = readText('Title,Owned,Wishlist,Status\nSalt,x,,to read\nTide,,,to read');
  expect(preview).toMatchObject({ areOwned: null, isToReadWished: null });
});

it('reads StoryGraph', () => {
  const { books, preview } =
    readText(`Title,Authors,ISBN/UID,Read Status,Last Date Read,Dates Read,Star Rating,Owned?
Salt,"Ana Ruiz, Ana Ruiz",B00ABC,read,2024/02/03,"2024/01/02-2024/02/03, 2019/05/06",3.75,Yes
Tide,Kel,,did-not-finish,,2023/01/02-2023/01/09,,No
Reef,Kel,,currently-reading,,2025/01/19-,,No`);
  expect(preview).toMatchObject({ app: 'StoryGraph', areOwned: false });
  expect(books).toMatchObject([
    {
      authors: ['Ana Ruiz'],
      rating: 4,
      owned: true,
      ...period('2024-01-02', '2024-02-03'),
      earlierReadings: [period(null, '2019-05-06')],
    },
    {
      readingStatus: 'stopped',
      ...period('2023-01-02', null),
      stoppedAt: noon('2023-01-09'),
      earlierReadings: [],
      collections: [],
    },
    { readingStatus: 'reading', owned: false, ...period('2025-01-19', null) },
  ]);
});

it('reads LibraryThing, whose quotes are text', () => {
  const text = `Title|Primary Author|Secondary Author|Secondary Author Roles|Publication|Date|Rating|Comment|Collections|Languages|ISBN|Date Read
"Salt|Ruiz, Ana|Kel, Mira¦Lind, Jo|Translator¦Author|Acme (2004), Edition: 2|2004|4.5|One[return]Two|Your library, Sea|French, English|[0306406152]|
Tide"|García Márquez, Gabriel|||Acme (date?)|?|||Wishlist||[]|
Reef||||||||Your library, Currently reading|||[2007-04-16]`;
  const { books, preview } = readText(text.replaceAll('|', '\t').replaceAll('¦', '|'));
  expect(preview).toMatchObject({ app: 'LibraryThing', areOwned: null, remarks: [] });
  expect(books).toMatchObject([
    {
      title: '"Salt',
      authors: ['Ana Ruiz', 'Jo Lind'],
      contributors: [{ name: 'Mira Kel', role: 'translator' }],
      publisher: 'Acme',
      language: 'fr',
      notes: 'One\nTwo',
      readingStatus: 'read',
      ...NO_DATES,
      owned: true,
      collections: ['Sea'],
    },
    {
      title: 'Tide"',
      publisher: 'Acme',
      publishedYear: null,
      owned: false,
      wishlist: true,
      collections: [],
    },
    { readingStatus: 'reading', earlierReadings: [period(null, '2007-04-16')], collections: [] },
  ]);
});

it('reads Openreads, without its deleted books', () => {
  const { books, preview } = readText(`title,status,deleted,tags,readings
Salt,finished,false,"a, b|||||c",2023-10-27T00:00:00.000|2023-11-28T00:00:00.000|;|2020-12-10T00:00:00.000|
Tide,planned,true,,`);
  expect(preview).toMatchObject({
    app: 'Openreads',
    remarks: [{ causes: [{ key: 'lists.wasDeleted' }] }],
  });
  expect(books).toMatchObject([
    {
      ...period('2023-10-27', '2023-11-28'),
      earlierReadings: [period(null, '2020-12-10')],
      collections: ['a, b', 'c'],
    },
  ]);
});

it('reads BookWyrm, where an own shelf hides the status', () => {
  const { books, preview } =
    readText(`title,author_text,remote_id,finish_date,stopped_date,shelf,shelf_name
Salt,Ana Ruiz,x,2022-10-10,,sea-9,Sea
Tide,Ana Ruiz,x,,2022-10-10,sea-9,Sea
Reef,Ana Ruiz,x,,,read,Gelesen`);
  expect(preview.app).toBe('BookWyrm');
  expect(books).toMatchObject([
    { readingStatus: 'read', collections: ['Sea'], shelfLocation: null },
    { readingStatus: 'stopped', stoppedAt: noon('2022-10-10'), collections: ['Sea'] },
    { readingStatus: 'read', collections: [] },
  ]);
});

it('reads BookBuddy', () => {
  const { books, preview } =
    readText(`Title,Author,"Author (Last, First)",Rating,Language,Physical Location,Wish List,Previously Owned
Salt,Ana Ruiz & Mira Kel,"Ruiz, Ana",4.500000,inglês,Hall,0,0
Tide,,,0.000000,,,1,
Reef,,,,,,0,1`);
  expect(preview.app).toBe('BookBuddy');
  expect(books).toMatchObject([
    {
      authors: ['Ana Ruiz', 'Mira Kel'],
      rating: 4.5,
      language: 'en',
      shelfLocation: 'Hall',
      owned: true,
    },
    { rating: null, owned: false, wishlist: true },
    { owned: false, wishlist: false },
  ]);
});

it('reads Calibre', () => {
  const { books, preview } = readText(`authors,author_sort,title,comments,pubdate,languages
Unknown,Unknown,Salt,<p>Of the sea</p>,0101-01-01T00:00:00+00:00,eng`);
  expect(preview).toMatchObject({ app: 'Calibre', remarks: [] });
  expect(books).toMatchObject([
    { authors: [], description: 'Of the sea', notes: null, publishedYear: null, language: 'en' },
  ]);
});
