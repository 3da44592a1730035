import { App, expect, test } from './support/app';
import {
  austen,
  AUSTEN_SOURCES,
  EMMA,
  AUTHOR,
  DETAIL,
  ownTitles,
  preview,
  searchesTo,
  sortedWorks,
  works,
} from './support/authors';
import { colourAt, paint } from './support/images';
import { FakePhone, pressBack } from './support/phone';
import { book, uuid } from './support/records';
import {
  docsReply,
  fakeSources,
  gutendexBook,
  gutendexReply,
  ISBN,
  never,
  openLibraryAuthor,
  openLibraryWork,
} from './support/sources';
import { fillStorage, freeStorage, storedRows } from './support/storage';

test('an author shows years, own books in any spelling, and each work once', async ({
  app,
  page,
}) => {
  const requests = await fakeSources(page, AUSTEN_SOURCES);
  const books = [
    austen(1, 'Emma', { authors: ['Someone Else', 'Jane Austen'] }),
    austen(2, 'Persuasion (Penguin Classics)', { authors: ['AUSTEN, Jane'] }),
    book(3, { title: 'Jane Austen', authors: ['Claire Austen'] }),
  ];
  await app.seed({ books }, DETAIL);
  await app.screen.getByRole('link', { name: 'Jane Austen' }).click();
  await expect(page).toHaveURL(`${DETAIL}/authors/1`);
  await expect(app.heading('Jane Austen')).toBeFocused();
  await expect(ownTitles(app)).toHaveText([/Emma|Penguin/, /Emma|Penguin/]);
  await expect(app.text('1775 – 1817')).toBeVisible();
  await expect(works(app)).toHaveText(['Emma', 'Lady Susan', 'Persuasion']);
  expect(searchesTo(requests, 'gutendex.com').map(({ search }) => search)).toEqual([
    '?search=jane+austen&languages=en',
  ]);
  expect(requests.map((request) => request.url()).join()).not.toMatch(/emma/i);

  await app.screen.getByRole('link', { name: 'Persuasion In your library' }).click();
  await expect(page).toHaveURL(`/books/${uuid(2)}`);
  await expect(app.button('Delete')).toBeVisible();
  await app.button('Back').click();
  await expect(app.heading('Jane Austen')).toBeVisible();
});

test('a sequel is a work of its own, and a doubt blocks nothing', async ({ app, page }) => {
  const titles = ['Starfall', 'Starfall: The Lost Moon', 'Ember: Ash Gate'];
  await fakeSources(page, {
    gutendex: gutendexReply(titles.map((title, id) => gutendexBook(id, title))),
  });
  await app.seed({ books: [austen(1, 'Starfall'), austen(2, 'Ember')] }, AUTHOR);
  await expect(app.screen.locator('app-work-list app-work-card')).toHaveText([
    /Starfall\s*In your library$/,
    /Starfall: The Lost Moon$/,
    /Ash Gate\s*Perhaps in your library$/,
  ]);
  await works(app).last().click();
  await expect(preview(app).getByRole('status')).toHaveText(/This may be in your library:\s*Ember/);
  await app.button('Add to wishlist').click();
  await expect(ownTitles(app)).toHaveCount(3);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('a book of unknown language gets German works, and ancient years read properly', async ({
    app,
    page,
  }) => {
    const authors = [{ name: 'Homer', birth_year: -750, death_year: -650 }];
    const requests = await fakeSources(page, {
      gutendex: gutendexReply([
        gutendexBook(1, 'Ilias', { authors, languages: ['de'] }),
        gutendexBook(2, 'The Odyssey', { authors }),
      ]),
    });
    await app.seed({ books: [book(1, { title: 'Odyssee', authors: ['Homer'] })] }, AUTHOR);
    await expect(app.text('750 v. Chr. – 650 v. Chr.')).toBeVisible();
    await expect(works(app)).toHaveText(['Ilias']);
    expect(searchesTo(requests, 'gutendex.com')[0].searchParams.get('languages')).toBe('de');
  });
});

test('the ISBN picks among namesakes, and without it no years show @long', async ({
  app,
  page,
}) => {
  const younger = { author_key: ['OL2A'] };
  await fakeSources(page, {
    ...AUSTEN_SOURCES,
    openLibrary: docsReply([{ ...younger, author_name: ['Jane Austen'] }]),
    people: docsReply([
      openLibraryAuthor(),
      openLibraryAuthor({ key: 'OL2A', birth_date: '1969', death_date: null }),
    ]),
    works: docsReply([openLibraryWork(5, 'Tax Law', {}, younger)]),
  });
  await app.seed({ books: [austen(1, 'VAT', { isbn13: ISBN }), austen(2, 'Letters')] }, AUTHOR);
  await expect(app.text('Born 1969')).toBeVisible();
  await expect(works(app)).toHaveText(['Tax Law']);
  await page.goto(`/books/${uuid(2)}/authors/0`);
  await expect(app.text('Several people have this name')).toBeVisible();
  await expect(app.screen.locator('.life')).toHaveText('');
});

test('"Add to wishlist" makes one book with its language and cover @long', async ({
  app,
  page,
}) => {
  const body = await paint(page, { colour: 'lime' });
  await fakeSources(page, { ...AUSTEN_SOURCES, cover: { body, contentType: 'image/jpeg' } });
  await app.seed(EMMA, AUTHOR);
  await app.button('Persuasion').dblclick();
  await expect(preview(app)).toContainText('First published 1817');
  await app.button('Add to wishlist').dblclick();
  await expect(preview(app).getByRole('status')).toHaveText('Added to your wishlist.');
  await page.keyboard.press('Escape');
  const card = app.screen
    .locator('app-work-list')
    .getByRole('link', { name: 'Persuasion On your wishlist' });
  await expect(card).toBeFocused();
  await expect.poll(() => colourAt(card.locator('img'))).toBe('lime');

  await app.button('Lady Susan').click();
  await expect(preview(app).locator('img')).toHaveJSProperty('naturalWidth', 60);
  await app.button('Add to wishlist').click();
  await preview(app).getByRole('link', { name: 'Open the book' }).click();
  await app.edit();
  const { books, covers } = await storedRows(page);
  const wish = { authors: ['Jane Austen'], language: 'en', wishlist: true, owned: false };
  expect(books.toSorted((a, b) => a.title.localeCompare(b.title))).toMatchObject([
    { title: 'Emma' },
    { ...wish, title: 'Lady Susan', mainCoverId: null },
    { ...wish, title: 'Persuasion', mainCoverId: covers[0].id },
  ]);
});

test('a wish that is not saved says so, and one with no cover is kept @long', async ({
  app,
  page,
}) => {
  await fakeSources(page, AUSTEN_SOURCES);
  await app.seed(EMMA, AUTHOR);
  await app.button('Persuasion').click();
  await fillStorage(page, 'books');
  await app.button('Add to wishlist').click();
  await expect(preview(app).getByRole('alert')).toContainText('storage is full');
  await freeStorage(page);
  await app.button('Add to wishlist').click();
  await expect(preview(app).getByRole('status')).toContainText('cover could not be downloaded');
  await app.button('Close').click();
  await expect(ownTitles(app)).toHaveCount(2);
});

test("the backdrop and Android's Back close the preview, and nothing else @long", async ({
  app,
  page,
  context,
}) => {
  await fakeSources(page, AUSTEN_SOURCES);
  await app.seed(EMMA);
  await new FakePhone().install(context);
  await page.goto(AUTHOR);
  for (const close of [() => pressBack(page), () => page.mouse.click(5, 5)]) {
    await app.button('Lady Susan').click();
    await app.button('Add to wishlist').hover();
    await close();
    await expect(preview(app)).toHaveCount(0);
    await expect(app.button('Lady Susan')).toBeFocused();
  }
});

test('more works load on request, behind those that are shown', async ({ app, page }) => {
  const requests = await fakeSources(page, {
    gutendex: (url) =>
      url.includes('page=2')
        ? gutendexReply([gutendexBook(3, 'Sanditon'), gutendexBook(4, 'Emma: A Novel')])
        : gutendexReply([gutendexBook(1, 'Emma')], 'http://elsewhere.example/?page=2'),
    people: AUSTEN_SOURCES.people,
    works: (url) =>
      url.includes('page=2') ? docsReply() : docsReply([openLibraryWork(2, 'Persuasion')], 2),
  });
  await app.seed(EMMA, AUTHOR);
  await expect(works(app)).toHaveText(['Emma', 'Persuasion']);
  await app.button('Load more works').click();
  await expect(works(app)).toHaveText(['Emma', 'Persuasion', 'Sanditon']);
  await expect(app.text('Looking for works')).toBeHidden();
  await expect(app.button('Load more works')).toBeHidden();
  expect(searchesTo(requests, 'gutendex.com')).toHaveLength(2);
});

test('markup and signs stay text, and a cover on another host is ignored', async ({
  app,
  page,
}) => {
  const name = '<b>Ann</b> "Q&A" #1';
  const title = '<img src=x> & more';
  const formats = { 'image/jpeg': 'https://www.gutenberg.org.example/cover.jpg' };
  const requests = await fakeSources(page, {
    gutendex: gutendexReply([gutendexBook(1, title, { authors: [{ name }], formats })]),
  });
  await app.seed({ books: [book(1, { authors: [name] })] }, AUTHOR);
  await expect(app.heading(name)).toBeVisible();
  await expect(works(app)).toHaveText([title]);
  await expect(app.screen.locator('img, b')).toHaveCount(0);
  expect([...searchesTo(requests, 'openlibrary.org')[0].searchParams]).toEqual([['q', name]]);
  expect(searchesTo(requests, 'gutendex.com')[0].searchParams.get('search')).toBe('<b>ann</b> #1');
});

test('an unknown number leads to the book, and a deleted book to the Library @long', async ({
  app,
  page,
  context,
}) => {
  const requests = await fakeSources(page, { gutendex: never });
  await app.seed(EMMA);
  for (const number of ['1', '-1', 'x']) {
    await page.goto(`${DETAIL}/authors/${number}`);
    await expect(app.heading('Emma')).toBeVisible();
    await expect(page).toHaveURL(DETAIL);
  }
  expect(requests).toEqual([]);
  await page.goto(AUTHOR);
  await expect(ownTitles(app)).toHaveText(['Emma']);
  const other = new App(await context.newPage());
  await other.page.goto(DETAIL);
  await other.button('Delete').click();
  await other.answer('Delete');
  await expect(app.heading('Your library is empty')).toBeVisible();
});

test('opening a book sends nothing, before and after its row was loaded @long', async ({
  app,
  page,
}) => {
  const requests = await fakeSources(page, AUSTEN_SOURCES);
  await app.seed({ books: [austen(1, 'Emma'), austen(2, 'Sanditon')] }, DETAIL);
  await expect(app.button('Show works')).toBeVisible();
  expect(requests).toEqual([]);
  await app.button('Show works').click();
  await expect(works(app)).toHaveText(['Lady Susan', 'Persuasion']);
  await expect(works(app).last()).toBeInViewport();
  await expect(app.screen.locator('app-work-list img')).toHaveCount(0);

  await page.goto('/library');
  requests.length = 0;
  await app.books.filter({ hasText: 'Sanditon' }).click();
  await expect.poll(() => sortedWorks(app)).toEqual(['Emma', 'Lady Susan', 'Persuasion']);
  await works(app).last().scrollIntoViewIfNeeded();
  await app.screen.getByRole('link', { name: 'Emma In your library' }).click();
  await expect(works(app)).toHaveCount(2);
  expect(requests).toEqual([]);
});

test("Detail's row has the works after a visit to the author", async ({ app, page }) => {
  await fakeSources(page, AUSTEN_SOURCES);
  await app.seed(EMMA, DETAIL);
  await app.screen.getByRole('link', { name: 'Jane Austen' }).click();
  await expect(works(app)).toHaveCount(3);
  await app.button('Back').click();
  await expect(works(app)).toHaveText(['Lady Susan', 'Persuasion']);
});

test('a long shelf of own books comes in parts', async ({ app, page }) => {
  await fakeSources(page);
  await app.seed(
    { books: Array.from({ length: 20 }, (_, at) => austen(at + 1, `No. ${at}`)) },
    AUTHOR,
  );
  await expect(app.text('20 books')).toBeVisible();
  await expect(ownTitles(app)).toHaveCount(12);
  await app.button('Show more of your books').click();
  await expect(ownTitles(app)).toHaveCount(20);
});
