import { expect, test } from './support/app';
import { isbnOf } from './support/camera';
import { accessDeviceValue } from './support/device-values';
import { book, collection, uuid } from './support/records';
import {
  fakeShelf,
  hold,
  openMany,
  openScanner,
  rowsOf,
  savedBooks,
  scanAll,
} from './support/scanner';
import { crossrefReply, SEA_GLASS } from './support/sources';
import { storedRows } from './support/storage';

const [ONE, TWO, THREE] = [1, 2, 3].map(isbnOf);
const WISHED = { authors: ['Mira Kel'], owned: false, wishlist: true };
const rowWith = (app, text) => rowsOf(app).filter({ hasText: text });
const bought = (app, title) => rowWith(app, title).getByRole('button', { name: 'I bought it' });

test('a row keeps what it was scanned under, and shows on a small phone @long', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await fakeShelf(page, { [ONE]: ['Sea Glass'], [TWO]: ['Salt'], [THREE]: ['Tide'] });
  await app.seed({ collections: [collection(11, 'Club')] });
  await openMany(app);
  await app.fill({ 'Shelf location': 'Hall' });
  await scanAll(app, [ONE]);
  await expect(app.button('Save 1 book')).toBeInViewport({ ratio: 1 });
  const [row, bar] = [rowsOf(app), app.screen.locator('.foot')].map((one) => one.boundingBox());
  expect((await row).y + (await row).height).toBeLessThanOrEqual((await bar).y);

  await app.fill({ 'Shelf location': 'Attic' });
  await app.screen.locator('summary').click();
  await app.field('Club').check();
  await scanAll(app, [TWO]);
  await app.fill({ 'Shelf location': 'Cellar' });
  await app.button('Save 2 books').click();
  await expect(app.text('2 books saved')).toBeInViewport();

  await page.setViewportSize({ width: 640, height: 360 });
  await scanAll(app, [THREE]);
  await app.fill({ 'Shelf location': 'Study' });
  await app.button('Put all here').click();
  await app.answer('Put all here');
  await expect(app.screen.locator('.camera')).toBeInViewport({ ratio: 1 });
  await app.button('Save 1 book').click();
  await expect(rowsOf(app)).toHaveCount(0);
  const books = await savedBooks(page);
  expect(books.map(({ shelfLocation }) => shelfLocation)).toEqual(['Hall', 'Attic', 'Study']);
  const inClub = (await storedRows(page)).bookCollections.map(({ bookId }) => bookId);
  expect(inClub.sort()).toEqual([books[1].id, books[2].id].sort());
});

test('a wish waits for "I bought it", which fills it in and shelves it @long', async ({
  app,
  page,
}) => {
  await fakeShelf(
    page,
    { [ONE]: ['Sea Glass'], [TWO]: ['Weir, The'], [THREE]: ['Ember: Ash Gate'] },
    { details: { json: { number_of_pages: 212 } } },
  );
  await app.seed({
    books: [
      book(1, { ...WISHED, title: 'Sea Glass', isbn13: ONE }),
      book(2, { ...WISHED, title: 'The Weir', notes: 'From Ida' }),
      book(3, { ...WISHED, title: 'Ember' }),
    ],
  });
  await openMany(app);
  await app.fill({ 'Shelf location': 'Hall' });
  await scanAll(app, [ONE, TWO, THREE]);
  await expect(app.text('This may be on your wishlist: Ember').last()).toBeVisible();
  await app.button('Save 1 book').click();
  await expect(rowsOf(app)).toHaveCount(2);

  for (const title of ['Sea Glass', 'Weir']) await bought(app, title).click();
  await app.button('Save 2 books').click();
  const filled = { owned: true, wishlist: false, shelfLocation: 'Hall', pageCount: 212 };
  await expect
    .poll(() => savedBooks(page), { timeout: 20_000 })
    .toMatchObject([
      { ...filled, id: uuid(1), publisher: 'Acme' },
      { ...filled, id: uuid(2), isbn13: TWO, title: 'The Weir', notes: 'From Ida' },
      { ...filled, title: 'Ember: Ash Gate' },
      { id: uuid(3), owned: false, wishlist: true },
    ]);
});

test('one scanned book that is wished for by its title can be bought @long', async ({
  app,
  page,
}) => {
  await fakeShelf(page, { [ONE]: ['Sea Glass'] });
  await app.seed({ books: [book(1, { ...WISHED, title: 'Sea Glass' })] });
  await openScanner(app);
  await hold(page, ONE);
  await app.button('I bought it').click();
  await expect.poll(() => savedBooks(page)).toMatchObject([{ isbn13: ONE, owned: true }]);
});

test('a row goes on when requests get through again, and names a source that failed @long', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openMany(app);
  await scanAll(app, [ONE]);
  await expect(app.text('Lookup needs a connection')).toBeVisible();
  await fakeShelf(page, {}, { crossref: crossrefReply(SEA_GLASS), openLibrary: { status: 503 } });
  await page.clock.fastForward(30_000);
  await expect(rowWith(app, 'Sea Glass')).toContainText('Open Library is not available');
  await fakeShelf(page, {});
  await app.button('Retry 1').click();
  await expect(app.button('Save 1 book')).toBeVisible();
  await expect(rowWith(app, 'Sea Glass')).not.toContainText('Open Library');
});

test('a list that release 0.3.0 stored is taken over', { tag: '@long' }, async ({ app, page }) => {
  await fakeShelf(page, { [ONE]: ['Sea Glass'], [TWO]: ['Salt'] });
  await openScanner(app);
  const row = { state: 'offline', copies: [], editions: [], failures: [] };
  const rows = [TWO, ONE].map((isbn13) => ({ ...row, isbn13 }));
  await page.evaluate(accessDeviceValue, ['scan-rows', rows]);
  await page.evaluate(accessDeviceValue, [
    'scan-placement',
    { shelfLocation: 'Hall', collectionIds: [] },
  ]);
  await page.reload();
  await expect(rowsOf(app)).toHaveText([/Salt.*Hall/, /Sea Glass.*Hall/]);
});
