import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { book, manyBooks } from './support/records';
import { storedRows } from './support/storage';

const saga = (number) => [{ name: 'The Saga', number }];
const LIBRARY = {
  books: [
    book(1, { authors: ['Émile Zola'], publisher: 'Tor', language: 'fr', publishedYear: 1885 }),
    book(2, {
      authors: ['Émile Zola'],
      publisher: 'Tor',
      readingStatus: 'read',
      series: saga('1'),
    }),
    book(3, { authors: ['Ann Lee', 'Zola, Emile'], publisher: 'TOR', format: 'ebook' }),
    book(4, { authors: ['Bo Marsh'], publisher: 'Orbit', language: 'de', series: saga('1') }),
  ],
};
const rows = (app) => app.screen.locator('app-name-list .open');
const stored = async (page, field) => (await storedRows(page)).books.map((row) => row[field]);

async function rename(app, from, to) {
  await app.button(`Rename ${from}`).click();
  await app.fill({ Name: to });
  await app.button('Save').click();
}

async function mark(app, ...items) {
  await app.button('Mark as').click();
  for (const name of items) {
    await app.page.locator('ion-action-sheet').getByRole('button', { name, exact: true }).click();
  }
}

test('an author opens exactly their books, as a chip that combines', async ({ app, page }) => {
  await app.seed(LIBRARY);
  await app.menu('Browse');
  await expect(rows(app)).toHaveText([
    'Ann Lee 1 book',
    'Bo Marsh 1 book',
    'Émile Zola Zola, Emile 3 books',
  ]);
  await app.field('Sort').selectOption('By count');
  await expect(rows(app).first()).toContainText('Zola');
  await app.field('Search').fill('zola emi');
  await expect(rows(app)).toHaveCount(1);
  await rows(app).click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 2', 'Book 3']);
  await app.button('Unread').click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 3']);
  await page.goBack();
  await expect(app.field('Search')).toHaveValue('zola emi');
  await expect(app.field('Sort')).toHaveValue('count');
});

test('every other list counts and opens its books', async ({ app, page }) => {
  await app.seed(LIBRARY, '/browse');
  for (const [kind, texts, titles] of [
    ['Series', ['The Saga Bo Marsh 1 book', 'The Saga Émile Zola 1 book'], ['Book 4']],
    ['Publishers', ['Orbit 1 book', 'Tor TOR 3 books'], ['Book 4']],
    ['Languages', ['French 1 book', 'German 1 book'], ['Book 1']],
    ['Decades', ['1880s 1 book'], ['Book 1']],
    ['Formats', ['E-book 1 book'], ['Book 3']],
  ]) {
    await app.button(kind).click();
    await expect(rows(app)).toHaveText(texts);
    await rows(app).first().click();
    await expect(app.titles).toHaveText(titles);
    await page.goBack();
  }
});

test('renaming changes every spelling, merges after a question, and is undone', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY, '/browse');
  await rename(app, 'Émile Zola', 'x'.repeat(151));
  await expect(app.field('Name')).toHaveAccessibleDescription(/150/);
  await app.fill({ Name: 'lee, ann' });
  await app.button('Save').click();
  await app.answer('Merge');
  await expect(rows(app)).toHaveText(['Ann Lee 3 books', 'Bo Marsh 1 book']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(rows(app)).toHaveCount(3);
  expect(await stored(page, 'authors')).toEqual(LIBRARY.books.map(({ authors }) => authors));
  await app.button('Publishers').click();
  await rename(app, 'Tor', 'Tor Books');
  await expect(rows(app)).toHaveText(['Orbit 1 book', 'Tor Books 3 books']);
});

test('selected books get a series and a format, and only then do lists offer those', async ({
  app,
  page,
}) => {
  await app.seed({ books: [1, 2].map((number) => book(number, { authors: ['Ann Lee'] })) });
  await app.menu('Browse');
  await expect(app.screen.getByRole('group').getByRole('button')).toHaveText(['Authors']);
  await expect(page.locator('ion-menu a[href="/series"]')).toHaveCount(0);
  await app.menu('Library');
  await app.button('Select').click();
  await app.button('Select all').click();
  await mark(app, 'Part of a series…');
  await app.button('Save').click();
  await expect(app.field('Series')).toHaveAccessibleDescription('A name is required.');
  await app.fill({ Series: ' Dune ' });
  await app.button('Save').click();
  await expect(page.locator('ion-menu a[href="/series"]')).toHaveCount(1);
  await mark(app, 'Format…', 'Audiobook');
  await expect.poll(() => stored(page, 'format')).toEqual(['audiobook', 'audiobook']);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => stored(page, 'format')).toEqual([undefined, undefined]);
  expect(await stored(page, 'series')).toEqual([[{ name: 'Dune' }], [{ name: 'Dune' }]]);
});

test('of 2,000 authors few are drawn, and an open form outlasts a jump', async ({ app }) => {
  const books = manyBooks(2000).map((record, at) => ({ ...record, authors: [`A${at + 1}`] }));
  await app.seed({ books }, '/browse');
  await app.button('Rename A1').click();
  await app.fill({ Name: 'Typed' });
  await app.screen.locator('ion-content').evaluate((content) => content.scrollToPoint(0, 61_000));
  await expect(app.button('A1005 1 book')).toBeInViewport();
  expect(await app.screen.locator('li').count()).toBeLessThan(50);
  await expect(app.field('Name')).toHaveValue('Typed');
});

checkEverywhere(async (app, check) => {
  await app.seed(LIBRARY, '/browse');
  await app.button('Ann Lee umbenennen').click();
  await check();
});
