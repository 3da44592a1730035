import { FORMAT_VERSION } from '#models/storage/migrations';
import { App, contentOf, expect, test } from './support/app';
import { frozen, thawDatabases } from './support/frozen';
import { addButton, chooseList } from './support/lists';
import { FakePhone, share } from './support/phone';
import { backup, book, collection, link, manyBooks } from './support/records';
import { evict, fillStorage, freeStorage, storedRows } from './support/storage';

const LINKED = {
  books: manyBooks(2),
  collections: [collection(11, 'A'), collection(12, 'B')],
  bookCollections: [link(1, 11), link(1, 12), link(2, 11)],
};

async function shelveAll(app, name) {
  await app.button('Select').click();
  await app.button('Select all').click();
  await app.button('Shelf').click();
  await app.fill({ 'Shelf location': name });
  await app.field('Shelf location').press('Enter');
  await expect(app.page.locator('.banner')).toContainText('changed');
}

test('another window follows a bulk change, also after a deletion in a full storage', async ({
  app,
  page,
  context,
}) => {
  // Enough books that most packs hold several.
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
  await app.answer('Delete');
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
    await expect(other.titles).toHaveText(await app.titles.allTextContents());
  }
  expect((await storedRows(page)).head).toMatchObject([{ bookCount: 648, tally: { owned: 648 } }]);
});

test('the safety copy follows a bulk change, and restores no deleted collection', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  await app.seed(LINKED, '/collections');
  await app.deleteCollection('A');
  await app.menu('Library');
  await phone.hasCopied(2);
  await shelveAll(app, 'Attic');
  await expect.poll(() => phone.text().match(/Attic/g), { timeout: 30_000 }).toHaveLength(2);
  await phone.hasCopied(2);
  await evict(page);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('restored from its safety copy: 2 books');
  expect(await share(app, phone)).toMatchObject({
    books: [{ shelfLocation: 'Attic' }, { shelfLocation: 'Attic' }],
    collections: [{ name: 'B' }],
    bookCollections: [link(1, 12)],
  });
});

test('an export stops if a collection is erased from a full storage meanwhile', async ({
  app,
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  await app.seed(LINKED, '/collections');
  await fillStorage(page, 'head');
  phone.overrides.appendFile = async (options) => {
    if (options.data.includes('Book 1')) {
      await app.deleteCollection('A');
      await expect(app.button('Options for A')).toHaveCount(0);
    }
    return phone.plugins.Filesystem.appendFile(options);
  };
  const other = new App(await context.newPage());
  await other.page.goto('/settings');
  await other.button('Export backup').click();
  await expect(other.screen.getByRole('alert')).toContainText('changed during the export');
});

test('a migration forgets a main cover that was erased from a full storage', async ({
  app,
  page,
}) => {
  const databases = frozen('database', FORMAT_VERSION - 1);
  for (const store of databases.flatMap(({ stores }) => stores)) {
    if (/^(covers|images|thumbnails|packsAreExact|firstScreen)$/.test(store.name)) store.rows = [];
  }
  await thawDatabases(page, databases);
  const { books } = await app.exportBackup();
  expect(books.flatMap(({ mainCoverId }) => mainCoverId ?? [])).toEqual([]);
});

test.describe('an import whose second piece is late', () => {
  const OLD = backup({ books: [book(1)] });
  const ROWS = Array.from({ length: 900 }, (_, at) => `Row ${at},new`);

  test.beforeEach(async ({ app, page }) => {
    await app.importBackup(OLD);
    await app.screen.getByRole('link', { name: 'Import a list' }).click();
    await expect(app.field('Choose a list')).toBeAttached();
    await page.evaluate(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (call, ...rest) {
        const isLate = call.path?.[0] === 'piece' && call.argumentList[0].value === 1;
        if (!isLate) return postMessage.call(this, call, ...rest);
        window.askForPiece = (method) => postMessage.call(this, { ...call, path: [method] });
      };
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...args) {
        window.hasBegun ||= this.name === 'books';
        return put.apply(this, args);
      };
    });
    await chooseList(app, ['Title,Tags', ...ROWS].join('\n'));
    await addButton(app).click();
    await page.waitForFunction(() => window.hasBegun);
  });

  test('waits for it', async ({ app, page }) => {
    await page.evaluate(() => setTimeout(window.askForPiece, 1000, 'piece'));
    await expect(app.text('900 books were added')).toBeVisible();
    expect(await app.exportBackup()).toMatchObject({
      books: { length: 901 },
      bookCollections: { length: 900 },
    });
  });

  test('adds nothing if the worker fails, and blames no other window', async ({ app, page }) => {
    await page.evaluate(() => window.askForPiece('missing'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(app.screen.getByRole('alert').first()).toBeVisible();
    await expect.soft(app.text('another window')).toHaveCount(0);
    expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
  });

  test('stops when the reader leaves', async ({ app, page }) => {
    await page.evaluate(() => history.back());
    await app.answer('Discard');
    await expect(app.heading('Settings')).toBeVisible();
    expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
  });
});
