import { expect, test } from './support/app';
import { isbnOf } from './support/camera';
import { readDeviceValue } from './support/device-values';
import { paint } from './support/images';
import { book, collection, uuid } from './support/records';
import {
  afterFrames,
  captionOf,
  countFrames,
  fakeShelf,
  hold,
  openMany,
  rowsOf,
  runningCameras,
  savedBooks,
  scanAll,
} from './support/scanner';
import { never } from './support/sources';
import { fillStorage, freeStorage, storedRows } from './support/storage';

const [ONE, TWO, THREE] = [1, 2, 3].map(isbnOf);
const titles = (app) => rowsOf(app).getByRole('heading');

test('a shelf is scanned, checked and saved with one tap @long', async ({ app, page }) => {
  const requests = await fakeShelf(
    page,
    { [ONE]: ['Sea Glass', 'Sea Glass, abridged'], [TWO]: ['Salt'], [THREE]: ['Tide'] },
    {
      cover: { body: await paint(page), contentType: 'image/jpeg' },
      details: { json: { number_of_pages: 212 } },
    },
  );
  await app.seed({ collections: [collection(11, 'Club')] });
  await openMany(app);
  await scanAll(app, [ONE, TWO, THREE]);
  await expect(titles(app)).toHaveText(['Tide', 'Salt', 'Sea Glass']);
  expect(await page.evaluate(() => camera.requests.length)).toBe(1);

  await app.button('1 other edition').click();
  await app.screen.getByRole('button', { name: 'abridged' }).click();
  await app.button('Remove Salt from the list').click();
  await app.fill({ 'Shelf location': ' Hall  2 ' });
  await app.screen.locator('summary').click();
  await app.field('Club').check();
  await app.fill({ 'New collection': 'Coast' });
  await app.button('Save 2 books').dblclick();
  await expect(app.text('2 books saved')).toBeInViewport();
  await expect(rowsOf(app)).toHaveCount(0);

  const saved = {
    shelfLocation: 'Hall 2',
    owned: true,
    pageCount: 212,
    mainCoverId: expect.any(String),
  };
  await expect
    .poll(() => savedBooks(page), { timeout: 20_000 })
    .toMatchObject([
      { ...saved, title: 'Sea Glass, abridged', isbn13: ONE },
      { ...saved, title: 'Tide', isbn13: THREE },
    ]);
  expect((await storedRows(page)).bookCollections).toHaveLength(4);
  expect(requests.filter((request) => request.url().includes('crossref'))).toHaveLength(3);

  await app.button('Back').click();
  await app.button('Scan barcode').click();
  await app.button('Scan many').click();
  await expect(app.field('Shelf location')).toHaveValue('');
});

test(
  'a book held in view counts once, also after its row is dropped',
  { tag: '@long' },
  async ({ app, page }) => {
    await fakeShelf(page, { [ONE]: ['Sea Glass'] });
    await countFrames(page);
    await openMany(app);
    await scanAll(app, [ONE]);
    await afterFrames(page);
    await expect(captionOf(app)).toHaveText('Scanned: Sea Glass');
    await hold(page);
    await afterFrames(page);
    await hold(page, ONE);
    await expect(captionOf(app)).toHaveText('Already on the list: Sea Glass');
    await expect(rowsOf(app)).toHaveCount(1);
    await app.button('Remove Sea Glass from the list').click();
    await afterFrames(page);
    await expect(rowsOf(app)).toHaveCount(0);
  },
);

test('a book in the library says so with its shelf, and is saved only on request @long', async ({
  app,
  page,
}) => {
  const requests = await fakeShelf(page, { [ONE]: ['Sea Glass'] });
  await app.seed({
    books: [
      book(1, { isbn13: ONE, shelfLocation: 'Attic' }),
      book(2, { isbn13: TWO, owned: false, shelfLocation: 'Hall' }),
    ],
  });
  await openMany(app);
  await scanAll(app, [TWO]);
  await expect(captionOf(app)).toHaveText('In your library, but not owned');
  await scanAll(app, [ONE]);
  await expect(captionOf(app)).toHaveText('Already in library: Attic');
  expect(requests).toEqual([]);
  await rowsOf(app).first().getByRole('button', { name: 'Add another copy' }).click();
  await app.button('Save 1 book').click();
  await expect(rowsOf(app)).toHaveCount(0);
  expect((await savedBooks(page)).map(({ isbn13 }) => isbn13)).toEqual([ONE, ONE, TWO]);
});

test('rows scanned offline or without a match stay, until the connection is back or for Manual @long', async ({
  app,
  page,
}) => {
  await fakeShelf(page, { [ONE]: ['Sea Glass'] });
  await app.seed({ collections: [collection(11, 'Club')] });
  await openMany(app);
  await scanAll(app, [TWO]);
  await expect(app.text('No match found')).toBeVisible();
  await app.setOffline(true);
  await scanAll(app, [ONE]);
  await expect(app.text('Lookup needs a connection')).toBeVisible();
  await app.setOffline(false);
  await hold(page);
  await app.fill({ 'Shelf location': 'Hall' });
  await app.screen.locator('summary').click();
  await app.field('Club').check();
  await app.button('Save 1 book').click();
  await expect(titles(app)).toHaveText([TWO]);

  await app.button('Manual').click();
  await expect(app.field('ISBN')).toHaveValue(TWO);
  await expect.poll(() => runningCameras(page)).toBe(0);
  await app.fill({ Title: 'Salt' });
  await app.save();
  await app.button('Back').click();
  await expect(app.field('Shelf location')).toHaveValue('Hall');
  await expect(rowsOf(app)).toHaveCount(0);
  await expect.poll(() => runningCameras(page)).toBe(1);
  expect(await savedBooks(page)).toMatchObject([
    { shelfLocation: 'Hall' },
    { shelfLocation: 'Hall' },
  ]);
  expect((await storedRows(page)).bookCollections).toMatchObject([
    { collectionId: uuid(11) },
    { collectionId: uuid(11) },
  ]);
});

test('the list survives a kill, and goes on with its lookups @long', async ({
  app,
  page,
  context,
}) => {
  const shelf = { [ONE]: ['Sea Glass', 'Sea Glass, abridged'], [TWO]: never() };
  await fakeShelf(page, shelf);
  await openMany(app);
  await scanAll(app, [ONE, TWO]);
  await app.fill({ 'Shelf location': 'Hall' });
  await app.button('1 other edition').click();
  await app.screen.getByRole('button', { name: 'abridged' }).click();
  await expect
    .poll(async () => (await readDeviceValue(page, `scan-row:${ONE}`)).editions[0].fields.title)
    .toContain('abridged');
  const restarted = new app.constructor(await context.newPage());
  await page.close();

  await fakeShelf(restarted.page, { [TWO]: ['Salt'] });
  await restarted.page.goto('/add');
  await expect(restarted.text('2 scanned books are waiting')).toBeInViewport();
  await restarted.screen.getByRole('link', { name: 'Open the list' }).click();
  await expect(titles(restarted)).toHaveText(['Salt', 'Sea Glass, abridged']);
  await expect(restarted.field('Shelf location')).toHaveValue('Hall');
});

test('a save that fails stores no book and keeps the list @long', async ({ app, page }) => {
  await fakeShelf(page, { [ONE]: ['Sea Glass'], [TWO]: ['Salt'] });
  await openMany(app);
  await scanAll(app, [ONE, TWO]);
  await app.fill({ 'Shelf location': 'x'.repeat(101) });
  await app.button('Save 2 books').click();
  await expect(app.field('Shelf location')).toBeFocused();
  await expect(app.text('Too long')).toBeInViewport();
  await app.fill({ 'Shelf location': 'Hall' });
  await fillStorage(page, 'books', 1);
  await app.button('Save 2 books').click();
  await expect(app.text('storage is full')).toBeInViewport();
  expect(await savedBooks(page)).toEqual([]);
  await freeStorage(page);
  await app.button('Save 2 books').click();
  await expect(app.text('2 books saved')).toBeVisible();
});

test('a list that cannot be stored says so, and clearing it asks first @long', async ({
  app,
  page,
}) => {
  await fakeShelf(page, {});
  await openMany(app);
  await fillStorage(page, 'values');
  await scanAll(app, [ONE]);
  await expect(page.locator('.banner')).toContainText('would be lost');
  await app.button('Clear list').click();
  await app.answer('Cancel');
  await expect(rowsOf(app)).toHaveCount(1);
  await app.button('Clear list').click();
  await app.answer('Clear list');
  await expect(rowsOf(app)).toHaveCount(0);
});
