import { App, expect, test } from './support/app';
import { picture } from './support/images';
import { book, collection, cover, link, manyBooks, TIME, uuid } from './support/records';
import { fillStorage, stallWrite, storedRows } from './support/storage';

const box = (app, number) =>
  app.screen.getByRole('checkbox', { name: `Book ${number}`, exact: true });
const banner = (page) => page.locator('.banner');
const withoutTimes = (books) => books.map((record) => ({ ...record, updatedAt: TIME }));

async function selectAll(app) {
  await app.button('Select').click();
  await app.button('Select all').click();
}

async function mark(app, name) {
  await app.button('Mark as').click();
  await app.page.locator('ion-action-sheet').getByRole('button', { name, exact: true }).click();
}

test('a long press starts a selection, and opens no book', async ({ app, page }) => {
  await app.seed({ books: manyBooks(3) });
  await app.books.nth(1).hover();
  await page.mouse.down();
  await expect(box(app, 2)).toBeChecked();
  await page.mouse.up();
  await box(app, 3).check();
  await expect(app.text('2 selected')).toBeVisible();
  await app.button('Stop selecting').click();
  await app.books.first().click();
  await expect(app.heading('Book 1')).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a long press selects, and lifting the finger leaves it so', async ({ app, page }) => {
    await app.seed({ books: manyBooks(3) });
    const { x, y } = await app.books.nth(1).boundingBox();
    const device = await page.context().newCDPSession(page);
    const touchPoints = [{ x: x + 30, y: y + 30 }];
    await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await expect(box(app, 2)).toBeChecked();
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await box(app, 1).tap();
    await expect(app.text('2 selected')).toBeVisible();
  });
});

test('30 scattered books join a collection in 34 taps, and leave it @long', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(1500), collections: [collection(1, 'Club')] });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++);
  });
  await app.button('Select').click();
  const list = app.screen.locator('app-row-scroller');
  // The list gets its height a frame after its first rows.
  await expect.poll(() => list.evaluate((rows) => rows.scrollHeight)).toBeGreaterThan(20_000);
  for (let number = 40; number <= 1200; number += 40) {
    await list.evaluate(
      (rows, at) => (rows.scrollTop = (rows.scrollHeight * at) / 1503),
      number - 4,
    );
    await box(app, number).check();
  }
  await app.button('Collection').click();
  await app.field('Club').check();
  await app.button('Add to collection').click();
  await expect(banner(page)).toContainText('30 books changed');
  expect(await page.evaluate(() => window.taps)).toBe(34);

  await app.button('Club').click();
  await app.button('Collection').click();
  await app.button('Remove from collection').click();
  await expect(app.text('Choose a collection first')).toBeVisible();
  await app.field('Club').check();
  await app.button('Remove from collection').click();
  await expect(app.heading('No books here yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.text('30 books')).toBeVisible();
});

test('each change is undone exactly, and Read stamps no date @long', async ({ app, page }) => {
  const books = [
    book(1, { shelfLocation: 'Hall', readingStatus: 'reading', startedAt: TIME }),
    book(2, { owned: false, wishlist: true, mainCoverId: uuid(9) }),
  ];
  const covers = [cover(8, 2, await picture(page)), cover(9, 2, await picture(page))];
  await app.seed({
    books,
    covers,
    collections: [collection(3, 'A')],
    bookCollections: [link(1, 3)],
  });
  const setShelf = async () => {
    await app.button('Shelf').click();
    await app.fill({ 'Shelf location': 'Attic' });
    await app.field('Shelf location').press('Enter');
  };
  await selectAll(app);
  for (const [change, fields] of [
    [setShelf, { shelfLocation: 'Attic' }],
    [() => mark(app, 'Read'), { readingStatus: 'read' }],
    [() => mark(app, 'Owned'), { owned: true, wishlist: false }],
    [() => mark(app, 'On the wishlist'), { wishlist: true }],
  ]) {
    await change();
    await expect(banner(page)).toContainText('changed');
    const stored = async () => withoutTimes((await storedRows(page)).books);
    expect(await stored()).toEqual(books.map((record) => ({ ...record, ...fields })));
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(stored).toEqual(books);
  }
  await expect(app.text('2 selected')).toBeVisible();
  await app.button('A').click();
  await expect(app.titles).toHaveText(['Book 1']);
});

test('Select all takes what was just typed, and Delete counts what is out of view', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.seed({ books: manyBooks(12) });
  await app.button('Select').press('Enter');
  await expect(app.button('Select all')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.field('Search').fill('book 1');
  await app.button('Select all').press('Enter');
  await page.clock.resume();
  await expect(app.text('4 selected')).toBeVisible();
  await box(app, 1).press('Space');
  await app.field('Search').fill('book 12');
  await app.button('Delete').press('Enter');
  await expect(app.dialog).toContainText('Delete 3 books?');
  await expect(app.dialog).toContainText('2 selected books are out of view');
  await app.answer('Delete');
  await app.field('Search').fill('book 1');
  await expect(app.titles).toHaveText(['Book 1']);
});

test('on a small screen the dialog shows its buttons and its message', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  const collections = Array.from({ length: 40 }, (_, at) => collection(at + 11, `Set ${at}`));
  await app.seed({ books: manyBooks(3), collections });
  await selectAll(app);
  await app.button('Collection').press('Enter');
  await expect(app.button('Remove from collection')).toBeInViewport({ ratio: 1 });
  await app.button('Add to collection').click();
  await expect(app.text('Choose a collection first')).toBeInViewport({ ratio: 1 });
  await app.field('Set 29').check();
  await app.button('Add to collection').click();
  await expect(banner(page)).toContainText('3 books changed');
  await expect(app.button('Collection')).toBeFocused();
});

test('a selection bar that cannot be loaded says so', async ({ app, page }) => {
  await app.seed({ books: manyBooks(1) });
  await expect(app.text('1 book')).toBeVisible();
  await app.failCodeOf('app-place-dialog');
  await app.button('Select').click();
  await expect(banner(page)).toContainText('could not be loaded');
});

test('a bulk write that fails or is killed changes no book @long', async ({
  app,
  page,
  context,
}) => {
  const books = manyBooks(600);
  await app.seed({ books });
  await fillStorage(page, 'books', 400);
  await selectAll(app);
  await mark(app, 'Read');
  await expect(app.dialog).toContainText('storage is full');
  await app.answer('OK');
  await expect(app.text('600 selected')).toBeVisible();

  await page.reload();
  await stallWrite(page, 'books', 400);
  const stalled = page.waitForEvent('console', (message) => message.text() === 'stalled');
  await selectAll(app);
  await mark(app, 'Read');
  await stalled;
  await page.close();
  expect((await new App(await context.newPage()).exportBackup()).books).toEqual(books);
});

test('no book joins a collection that another window has deleted @long', async ({
  app,
  page,
  context,
}) => {
  await app.seed({ books: manyBooks(3), collections: [collection(1, 'Club')] });
  await selectAll(app);
  await app.button('Collection').click();
  await app.field('Club').check();
  const other = new App(await context.newPage());
  await other.page.goto('/collections');
  await other.deleteCollection('Club');
  await expect(app.field('Club')).toHaveCount(0);
  await app.button('Add to collection').click();
  await expect(banner(page)).toContainText('0 books changed.');
});

test('Undo and OK share a row on a phone', async ({ app, page }) => {
  await app.seed({ books: manyBooks(3) });
  await selectAll(app);
  await mark(app, 'Read');
  const topOf = async (name) => (await banner(page).getByRole('button', { name }).boundingBox()).y;
  expect(await topOf('Undo')).toBe(await topOf('OK'));
});
