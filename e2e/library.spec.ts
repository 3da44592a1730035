import { expect, test } from './support/app';
import { backup, book, collection, manyBooks, uuid } from './support/records';
import { storedRows } from './support/storage';

test('check 1: a fresh install shows the empty state and asks no other host', async ({
  app,
  page,
  baseURL,
}) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/');
  await expect(app.heading('Your library is empty')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Add by ISBN' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Add manually' })).toBeVisible();
  expect(urls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test('check 2: a wished book that is being read is under both filters', async ({ app, page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Add manually' }).click();
  await app.fill({ Title: 'Sea Glass' });
  await app.field('Reading').check();
  await app.toggle('Owned').click();
  await app.toggle('Wishlist').click();
  await app.save();
  await expect(app.text(/^\s*Started \w+ \d+, \d{4}/)).toBeVisible();
  await app.back();
  for (const [filter, count] of Object.entries({
    Wishlist: 1,
    Owned: 0,
    Reading: 1,
    Read: 0,
    All: 1,
    Unread: 0,
  })) {
    await app.button('All').click();
    await app.button(filter).click();
    await expect(app.books).toHaveCount(count);
  }
  await expect(app.heading('No books here yet')).toBeVisible();
  await app.button('Show all books').click();
  await expect(app.titles).toHaveText(['Sea Glass']);
});

test('check 7: view and sort are right, and survive a restart', async ({ app, page }) => {
  await app.seed({ books: [book(1), book(2, { rating: 2.5 }), book(3, { rating: 5 })] });
  await app.button('List view').click();
  await app.field('Sort').selectOption({ label: 'Rating, highest first' });
  await expect(app.titles).toHaveText(['Book 3', 'Book 2', 'Book 1']);
  await page.reload();
  await expect(app.titles).toHaveText(['Book 3', 'Book 2', 'Book 1']);
  await expect(app.screen.getByRole('img', { name: '2.5 of 5 stars' })).toBeVisible();
  await app.button('Grid view').click();
  await expect(app.screen.locator('app-book-tile')).toHaveCount(3);
});

test('search waits 200 ms after the last key', async ({ app, page }) => {
  await page.clock.install();
  await app.seed({ books: manyBooks(3) });
  await expect(app.books).toHaveCount(3);
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.field('Search').fill('2');
  await page.clock.runFor(190);
  await expect(app.books).toHaveCount(3);
  await page.clock.runFor(50);
  await expect(app.titles).toHaveText(['Book 2']);
});

test('start-up, search and editing send and store no search text', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('framenavigated', (frame) => urls.push(frame.url()));
  await app.seed({ books: [book(1, { notes: 'Quökka' }), book(2)] });
  await app.field('Search').fill('QUOKK');
  await expect(app.books).toHaveCount(1);
  await app.books.click();
  await app.edit();
  await app.fill({ 'Shelf location': 'Hall' });
  await app.save();
  await app.back();
  await expect(app.field('Search')).toHaveValue('QUOKK');
  const elsewhere = await page.evaluate(() => [
    { ...localStorage },
    { ...sessionStorage },
    document.cookie,
    history.state,
  ]);
  expect(JSON.stringify([urls, elsewhere, await storedRows(page)])).not.toMatch(/QUOKK|quokk(?!a)/);
  expect(urls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

for (const url of ['/nowhere', '/books/nothing', `/books/${uuid(9)}/edit`]) {
  test(`${url} leads to the Library`, async ({ app, page }) => {
    await page.goto(url);
    await expect(app.heading('Library')).toBeVisible();
    await expect(page).toHaveURL('/library');
  });
}

test('the 800th of 7,000 books is edited, and the Library is as it was left @long', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(7000) });
  await app.button('Owned').click();
  await app.field('Search').fill('book');
  await expect(app.text('7,000 books')).toBeVisible();
  await page.waitForTimeout(400);
  const viewport = app.screen.locator('app-row-scroller');
  await viewport.evaluate((element) => (element.scrollTop = (element.scrollHeight * 795) / 7000));
  const tile = app.screen.getByRole('link', { name: 'Book 800', exact: true });
  await expect(tile).toBeInViewport({ ratio: 1 });
  const place = await tile.boundingBox();
  expect(await app.books.count()).toBeLessThan(40);

  await tile.click();
  await app.edit();
  // A keyboard opens and closes.
  await page.setViewportSize({ width: 390, height: 500 });
  await app.fill({ Notes: 'Signed' });
  await page.setViewportSize({ width: 390, height: 844 });
  await app.save();
  await app.back();
  await expect.poll(() => tile.boundingBox()).toEqual(place);
  await expect(app.field('Search')).toHaveValue('book');
  await expect(app.button('Owned')).toHaveAttribute('aria-pressed', 'true');

  await app.button('List view').click();
  await expect(app.titles.getByText('Book 800', { exact: true })).toBeInViewport();
});

test('a device that is turned while a book is open still shows that book', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(900) });
  await expect(app.text('900 books')).toBeVisible();
  await app.screen
    .locator('app-row-scroller')
    .evaluate((element) => (element.scrollTop = (element.scrollHeight * 795) / 900));
  const tile = app.screen.getByRole('link', { name: 'Book 804', exact: true });
  for (const size of [
    { width: 844, height: 390 },
    { width: 390, height: 844 },
  ]) {
    await tile.click();
    await expect(app.heading('Book 804')).toBeVisible();
    await page.setViewportSize(size);
    await app.back();
    await expect(tile).toBeInViewport({ ratio: 0.8 });
  }
});

test('a search typed while books load never shows "Nothing matches"', async ({ app, page }) => {
  await app.seed({ books: [...manyBooks(3000), book(9000, { title: 'Zebra' })] }, '/icon.svg');
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawNoMatch ||= document.body?.textContent.includes('Nothing matches');
    }).observe(document, { childList: true, subtree: true });
    // Keeps each read of the books busy until the test lets go.
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (...args) {
      const hold = () => window.isReleased || (this.count().onsuccess = hold);
      if (this.name === 'books') hold();
      return getAll.apply(this, args);
    };
  });
  await page.goto('/');
  await app.field('Search').fill('zebra');
  await expect(app.text('Loading your books')).toBeVisible();
  await page.evaluate(() => (window.isReleased = true));
  await expect(app.titles).toHaveText(['Zebra']);
  expect(await page.evaluate(() => window.sawNoMatch)).toBe(false);
});

test('wishes and books being read are marked, and a row tells editions apart', async ({ app }) => {
  const shelfLocation = 'The tall bookcase in the living room, shelf 12';
  await app.seed({
    books: [
      book(1, { owned: false, wishlist: true, shelfLocation, publishedYear: 1999, rating: 3 }),
      book(2, { readingStatus: 'reading' }),
    ],
  });
  const expectMarks = async () => {
    await expect(app.books.first().getByRole('img', { name: 'Wishlist' })).toBeVisible();
    await expect(app.books.last().getByRole('img', { name: 'Reading' })).toBeVisible();
  };
  await expectMarks();
  await app.button('List view').click();
  await expect(app.text('1999')).toBeInViewport({ ratio: 1 });
  await expect(app.screen.getByText('12', { exact: true })).toBeInViewport({ ratio: 1 });
  await expectMarks();
});

test('a book added under the wishlist or a collection starts out in it @long', async ({ app }) => {
  await app.seed({ books: [book(1)], collections: [collection(2, 'A')] });
  for (const filter of ['Wishlist', 'A']) {
    await app.button('All').click();
    await app.button(filter).click();
    await expect(app.heading('No books here yet')).toBeVisible();
    await app.screen.getByRole('link', { name: 'Add book' }).click();
    await app.button('Manual').click();
    await app.fill({ Title: `In ${filter}` });
    await app.save();
    await app.back();
    await expect(app.titles).toHaveText([`In ${filter}`]);
  }
});

test('a search ends with an import, and with the last book @long', async ({ app }) => {
  await app.seed({ books: [book(1, { title: 'Old' })] });
  await app.field('Search').fill('old');
  await app.menu('Settings');
  await app.importBackup(backup({ books: [book(2)] }));
  await app.menu('Library');
  await expect(app.titles).toHaveText(['Book 2']);
  await app.field('Search').fill('book');
  await app.books.click();
  await app.button('Delete').click();
  await app.answer('Delete');
  await app.screen.getByRole('link', { name: 'Add manually' }).click();
  await app.fill({ Title: 'Fresh' });
  await app.save();
  await app.back();
  await expect(app.field('Search')).toHaveValue('');
});

test('a visit to Collections and Settings keeps the place', async ({ app }) => {
  await app.seed({ books: manyBooks(300) });
  await expect(app.text('300 books')).toBeVisible();
  await app.screen
    .locator('app-row-scroller')
    .evaluate((element) => (element.scrollTop = (element.scrollHeight * 147) / 300));
  const tile = app.screen.getByRole('link', { name: 'Book 150' });
  await expect(tile).toBeInViewport();
  for (const screen of ['Collections', 'Settings', 'Library']) await app.menu(screen);
  await expect(tile).toBeInViewport();
});

test('at 320 px, the add button covers no other, and a long chip fits', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const name = 'W'.repeat(60);
  await app.seed({ books: [book(1)], collections: [collection(2, name)] });
  await app.button(name).click();
  await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  const button = await app.button('Show all books').boundingBox();
  const add = await app.screen.getByRole('link', { name: 'Add book' }).boundingBox();
  expect(button.y + button.height).toBeLessThan(add.y);
});

test('a title comes before a note, and the years then have no headings', async ({ app }) => {
  await app.seed({
    books: [
      book(1, { notes: 'After Why We Sleep', finishedAt: '2026-01-01' }),
      book(2, { title: 'Why We Sleep', finishedAt: '2025-01-01' }),
    ],
  });
  await app.field('Sort').selectOption({ label: 'Finished, newest first' });
  await app.field('Search').fill('why we sleep');
  await expect(app.screen.locator('app-bookcase :is(h2, .title)')).toHaveText([
    'Why We Sleep',
    'Book 1',
  ]);
});

test('a search without an exact hit shows the near ones, and says so', async ({ app }) => {
  await app.seed({
    books: [book(1, { authors: ['Friedrich Nietzsche'] }), book(2, { authors: ['Hans Nitsche'] })],
  });
  for (const [query, titles, lines] of [
    ['Nietsche', ['Book 1', 'Book 2'], 1],
    ['Nitsche', ['Book 2'], 0],
    ['Xqzvwk', [], 0],
  ]) {
    await app.field('Search').fill(query);
    await expect(app.text('No exact match')).toHaveCount(lines);
    await expect(app.titles).toHaveText(titles);
  }
});

test('if the other screens cannot be loaded, the Library says so and still works', async ({
  app,
  page,
}) => {
  await app.failCodeOf('app-settings-page');
  await app.seed({ books: manyBooks(3) });
  await app.books.first().click();
  await expect(page.locator('.banner')).toContainText('could not be loaded');
  await app.field('Search').fill('2');
  await expect(app.titles).toHaveText(['Book 2']);
  await page.goto('/settings');
  await expect(page.locator('.banner')).toContainText('could not be loaded');
  await page.unrouteAll();
  await page.reload();
  await expect(app.heading('Settings')).toBeVisible();
});
