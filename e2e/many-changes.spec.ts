import { App, contentOf, expect, test } from './support/app';
import { addButton, chooseList } from './support/lists';
import { backup, book, collection, manyBooks, uuid } from './support/records';
import { fillStorage, freeStorage, storedRows } from './support/storage';

const undo = (page) => page.locator('.banner').getByRole('button', { name: 'Undo' });

async function selectAll(app) {
  if (await app.button('Stop selecting').isVisible()) await app.button('Stop selecting').click();
  await app.button('Select').click();
  await app.button('Select all').click();
}

async function shelveAll(app, name) {
  await selectAll(app);
  await app.button('Shelf').click();
  await app.fill({ 'Shelf location': name });
  await app.field('Shelf location').press('Enter');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.page.locator('.banner')).toContainText('changed');
}

test('another window follows a bulk change, also after a deletion in a full storage @long', async ({
  app,
  page,
  context,
}) => {
  await app.seed({ books: manyBooks(900) });
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await expect(other.text('900 books')).toBeVisible();
  await page.bringToFront();

  await fillStorage(page, 'head');
  await app.field('Search').fill('book 2');
  await expect(app.text('252 books')).toBeVisible();
  await app.button('Select').click();
  await app.button('Select all').click();
  await app.button('Delete').click();
  await app.dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('alertdialog', { name: 'The storage is full' })).toBeVisible();
  await expect(page.locator('ion-alert')).toHaveCount(1);
  await app.answer('Delete for good');
  await expect(other.text('648 books')).toBeVisible();
  await freeStorage(page);

  for (const [search, shelf] of [
    ['book 88', 'Attic'],
    ['book 77', 'Cellar'],
  ]) {
    await app.field('Search').fill(search);
    await expect(app.titles.first()).toContainText(search.slice(-2));
    await shelveAll(app, shelf);
    await other.field('Search').fill(shelf);
    const count = await app.screen.locator('.count').textContent();
    await expect(other.screen.locator('.count')).toHaveText(count);
    await expect(other.titles.first()).toHaveText(await app.titles.first().textContent());
  }
  expect((await storedRows(page)).tally).toMatchObject([{ books: 648, owned: 648 }]);
});

test('bulk changes are undone in turn, with a collection that was made for one @long', async ({
  app,
  page,
}) => {
  const OLD = { books: manyBooks(2), collections: [collection(5, 'Old')] };
  await app.seed(OLD);
  await shelveAll(app, 'Attic');
  await selectAll(app);
  await app.button('Collection').click();
  await app.field('Old').check();
  await app.field('New collection').fill('New');
  await app.button('Add to collection').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(async () => (await storedRows(page)).bookCollections).toHaveLength(4);

  await undo(page).click();
  await expect
    .poll(() => storedRows(page))
    .toMatchObject({
      books: [{ shelfLocation: 'Attic' }, { shelfLocation: 'Attic' }],
      collections: OLD.collections,
      bookCollections: [],
    });
  await undo(page).click();
  await expect
    .poll(() => storedRows(page))
    .toMatchObject({ books: [{ shelfLocation: null }, { shelfLocation: null }] });
  await expect(page.locator('.banner')).toHaveCount(0);
});

test.describe('the Undo of an import', () => {
  let other;

  test.beforeEach(async ({ app, context }) => {
    await app.seed({ books: [book(1)] }, '/import');
    await chooseList(app, 'Title,Tags\nKept,used\nGone,unused');
    await addButton(app).click();
    await expect(app.text('2 books were added')).toBeVisible();
    other = new App(await context.newPage());
  });

  test('leaves a book that got notes in another window, and its collection @long', async ({
    app,
    page,
  }) => {
    await other.page.goto('/');
    await other.screen.getByRole('link', { name: 'Kept' }).click();
    await other.edit();
    await other.fill({ Notes: 'Mine' });
    await other.save();
    await app.button('Undo').click();
    await expect(app.text('1 book stays')).toBeVisible();
    const { books, collections } = await storedRows(page);
    expect(books.filter(({ id }) => id !== uuid(1))).toMatchObject([{ notes: 'Mine' }]);
    expect(collections).toMatchObject([{ name: 'used' }]);
  });

  test('ends when a backup has restored the books @long', async ({ app }) => {
    await expect(app.button('Undo')).toBeVisible();
    await other.importBackup(await other.exportBackup());
    await expect(app.button('Undo')).toHaveCount(0);
  });
});

test.describe('an import that does not get to its end', () => {
  const OLD = backup({ books: [book(1)] });
  const LIST = ['Title,Tags', ...Array.from({ length: 900 }, (_, at) => `Row ${at},new`)].join(
    '\n',
  );

  test.beforeEach(async ({ app }) => {
    await app.seed(OLD, '/settings');
    await app.screen.getByRole('link', { name: 'Import a list' }).click();
    await expect(app.field('Choose a list')).toBeAttached();
  });

  test('adds nothing if the worker fails, and blames no other window', async ({ app, page }) => {
    await page.evaluate(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (call, ...rest) {
        const path = call.path?.[0] === 'prepare' ? ['missing'] : call.path;
        return postMessage.call(this, { ...call, path }, ...rest);
      };
    });
    const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(LIST) };
    await app.field('Choose a list').setInputFiles(file);
    await expect(app.screen.getByRole('alert').first()).toBeVisible();
    await expect.soft(app.text('another window')).toHaveCount(0);
    await expect(addButton(app)).toHaveCount(0);
    expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
  });
});
