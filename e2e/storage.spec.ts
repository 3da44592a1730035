import { contentOf, expect, test } from './support/app';
import { colourAt, paint, picture } from './support/images';
import { backup, book, collection, cover, link, manyBooks, uuid } from './support/records';
import { damageRow, storedRows } from './support/storage';

test('the library is adopted when only the registry is lost', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, '/icon.svg');
  await page.evaluate(
    () =>
      new Promise((done) => (indexedDB.deleteDatabase('personal-book-library').onsuccess = done)),
  );
  await page.goto('/');
  await expect(app.titles).toHaveText(['Book 1']);
});

test('with the storage full, a book, a photo and a collection are deleted all the same', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const library = {
    books: [book(1, { mainCoverId: uuid(5) }), book(2, { mainCoverId: uuid(6) })],
    covers: [cover(5, 1, await picture(page)), cover(6, 2, await picture(page))],
    collections: [collection(3, 'A')],
    bookCollections: [link(1, 3), link(2, 3)],
  };
  await app.seed(library, '/icon.svg');
  // Chromium asks for the quota only now and then, so every later page is told that there is none.
  await context.addInitScript(() => {
    for (const method of ['add', 'put']) {
      const write = IDBObjectStore.prototype[method];
      IDBObjectStore.prototype[method] = function (...args) {
        if (document.cookie.includes('full')) throw new DOMException('', 'QuotaExceededError');
        return write.apply(this, args);
      };
    }
  });
  async function deleteForGood() {
    await app.dialog.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(app.dialog.filter({ hasText: 'can only be deleted for good' })).toBeVisible();
    await app.answer('Delete for good');
  }
  await context.addCookies([{ name: 'full', value: '1', url: baseURL }]);
  await page.goto('/');
  await app.books.first().click();
  await app.button('Delete').click();
  await deleteForGood();
  await expect(app.titles).toHaveText(['Book 2']);
  await page.goto(`/books/${uuid(2)}/media`);
  await app.button('Delete photo').click();
  await app.answer('Delete');
  await expect(page).toHaveURL(`/books/${uuid(2)}`);
  await page.goto('/collections');
  await app.collectionMenu('A', 'Delete');
  await deleteForGood();
  await expect(app.heading('No collections yet')).toBeVisible();
  expect(await storedRows(page)).toMatchObject({ images: [], thumbnails: [] });
  await page.goto('/');
  await expect(app.titles).toHaveText(['Book 2']);
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(backup({ books: [book(2)] })));

  await context.clearCookies();
  await app.addBook({ Title: 'Later' });
  await expect
    .poll(() => storedRows(page))
    .toMatchObject({ tally: [{ books: 2 }], deletions: { length: 3 } });
  expect(JSON.stringify(await storedRows(page))).not.toContain('Book 1');
});

test('damage costs only what is damaged, and the reader is told', async ({ app, page }) => {
  const [red, lime] = [await picture(page), await picture(page, 'lime')];
  await app.seed(
    { books: manyBooks(3), covers: [cover(5, 1, red), cover(6, 2, lime)] },
    '/icon.svg',
  );
  await damageRow(page, 'books', uuid(3), { junk: 1 });
  await damageRow(page, 'thumbnails', uuid(5), { jpeg: 'junk' });
  await damageRow(page, 'catalogCache', 0, 'junk');
  await damageRow(page, 'head', 0);
  // This is how Chromium fails when the file that holds a large value is gone.
  await page.addInitScript((lost) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (this.name === 'images' && key === lost) throw new DOMException('', 'NotReadableError');
      return get.call(this, key);
    };
  }, uuid(6));
  await page.goto('/');
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);
  await expect(app.text('2 books')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('1 book is damaged');
  await expect.poll(() => colourAt(app.books.first().locator('img'))).toBe('red');
  expect(await app.exportBackup()).toMatchObject({
    books: [{ mainCoverId: uuid(5) }, { mainCoverId: null }],
    covers: [{ id: uuid(5) }],
  });
  await expect(
    app.text(/Images left out: 1. Entries left out in whole or in part: 1/),
  ).toBeVisible();
});

test('a book that turns out to be damaged leaves the Library, with a word', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(2) });
  await expect(app.text('2 books')).toBeVisible();
  await damageRow(page, 'books', uuid(1), { junk: 1 });
  await app.books.first().click();
  await expect(page.getByRole('alert')).toContainText('1 book is damaged');
  await expect(app.titles).toHaveText(['Book 2']);
});

test('a start that is kept waiting says why, and goes on when it can @long', async ({
  app,
  page,
  context,
}) => {
  await app.seed({ books: [book(1)] }, '/icon.svg');
  const other = await context.newPage();
  await other.goto('/icon.svg');
  await other.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request('open-library', () => new Promise(() => held())),
      ),
  );
  await page.clock.install();
  await page.goto('/');
  await expect(app.heading('Library')).toBeVisible();
  await page.clock.fastForward(8000);
  await expect(page.getByRole('alert')).toContainText('Another window');
  await other.close();
  await expect(app.titles).toHaveText(['Book 1']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a fault in the app is logged, and not blamed on the database', async ({ app, page }) => {
  await page.goto('/settings');
  await page.evaluate(() => (URL.createObjectURL = undefined));
  const logged = page.waitForEvent('console', (message) => message.type() === 'error');
  await app.button('Export backup').click();
  await expect(app.screen.getByRole('alert')).toContainText('Something unexpected');
  expect((await logged).text()).toContain('TypeError');
});

test('a small file with too many pixels is refused before it is decoded', async ({ app, page }) => {
  await page.goto('/books/new');
  // Only the header is changed, so decoding would call the file damaged.
  const png = await paint(page, { type: 'image/png' });
  for (const at of [16, 20]) png.writeUInt32BE(20_000, at);
  await app.addPhoto(png, 'image/png');
  await expect(app.screen.getByRole('alert')).toContainText('more than 210 megapixels');
});

test('many changes bring a reminder, which rests for 30 days once dismissed @long', async ({
  app,
  page,
}) => {
  const reminder = app.screen.getByRole('link', { name: /Export a backup/ });
  await app.seed({ books: manyBooks(30) });
  await app.books.first().click();
  for (let change = 0; change < 26; change++) {
    await app.field('Rating').press(change % 2 ? 'ArrowLeft' : 'ArrowRight');
  }
  await app.back();
  await expect(reminder).toBeVisible();
  await app.button('Remind me later').click();
  await expect.poll(async () => (await storedRows(page)).head[0].reminderDismissedAt).toBeTruthy();
  for (const [days, count] of [
    [29, 0],
    [31, 1],
  ]) {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await page.reload();
    await expect(app.text('30 books')).toBeVisible();
    await expect(reminder).toHaveCount(count);
  }
  await reminder.click();
  await app.exportBackup();
  await app.menu('Library');
  await expect(reminder).toHaveCount(0);
});
