import { expect, test } from './support/app';
import { book, collection, link, manyBooks, uuid } from './support/records';
import { storedRows } from './support/storage';

const on = (shelfLocation, number, fields = {}) => book(number, { shelfLocation, ...fields });
const LIBRARY = {
  books: [
    on('Room 10', 1),
    on('Room 7', 2, { readingStatus: 'read', publisher: 'Acme', authors: ['Ana Ruiz'] }),
    on('Room 7', 3),
    on('room  7', 4),
    on('Room 70', 5),
    book(6),
    book(7, { owned: false, wishlist: true }),
  ],
  collections: [collection(11, 'Club')],
  bookCollections: [link(2, 11), link(3, 11), link(5, 11)],
};
const rows = (app) => app.screen.locator('.open');

test('Shelves counts each place, and opens exactly its books', async ({ app }) => {
  await app.seed(LIBRARY);
  await app.menu('Shelves');
  await expect(rows(app)).toHaveText([
    'Room 7 3 books',
    'Room 10 1 book',
    'Room 70 1 book',
    'No shelf yet 1 book',
  ]);
  await rows(app).first().click();
  await expect(app.titles).toHaveText(['Book 2', 'Book 3', 'Book 4']);
  await app.menu('Shelves');
  await rows(app).last().click();
  await expect(app.titles).toHaveText(['Book 6']);
  await app.button('Unread').click();
  await app.field('Search').fill('Ruis');
  await app.button('Show 1 book outside this filter').click();
  await expect(app.titles).toHaveText(['Book 2']);
});

test('a shelf of 100 moves in four taps and its name, and moves back', async ({ app, page }) => {
  const books = manyBooks(1500).map((record, at) => ({ ...record, shelfLocation: `S${at % 15}` }));
  await app.seed({ books });
  await app.menu('Shelves');
  await app.button('Rename S3').click();
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Attic');
  await app.button('Save').click();
  await expect(rows(app).first()).toHaveText('Attic 100 books');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.button('S3 100 books')).toBeVisible();
});

test('of 2,000 shelves only those near the screen are drawn, and the last can be renamed @long', async ({
  app,
  page,
}) => {
  const books = manyBooks(2000).map((record, at) => ({ ...record, shelfLocation: `S${at + 1}` }));
  await app.seed({ books: [...books, book(2001)] }, '/shelves');
  await expect(app.button('S1 1 book')).toBeInViewport();
  expect(await rows(app).count()).toBeLessThan(50);
  await app.button('No shelf yet 1 book').scrollIntoViewIfNeeded();
  await app.button('Rename S2000').click();
  await app.field('Name').press('Escape');
  await expect(app.button('Rename S2000')).toBeFocused();
  await app.button('Rename S2000').click();
  await app.fill({ Name: 'Top' });
  await app.button('Save').click();
  await app.button('Top 1 book').hover();
  const place = await app.button('Top 1 book').boundingBox();
  await app.button('Top 1 book').click();
  await expect(app.titles).toHaveText(['Book 2000']);
  await page.goBack();
  await expect(app.button('Top 1 book')).toBeInViewport();
  expect((await app.button('Top 1 book').boundingBox()).y).toBeCloseTo(place.y, -1);
});

test('the open shelf stays open under its new name, and after Undo @long', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY, '/shelves');
  await app.button('Room 7 3 books').click();
  for (const [from, to, isUndone] of [
    ['Room 7', 'Attic', false],
    ['Attic', 'Cellar', true],
  ]) {
    await app.menu('Shelves');
    await app.button(`Rename ${from}`).click();
    await app.fill({ Name: to });
    await app.button('Save').click();
    if (isUndone) await page.getByRole('button', { name: 'Undo' }).click();
    await app.menu('Library');
    await expect(app.button('Attic')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.titles).toHaveCount(3);
  }
});

test('Back from a shelf label finds the Library as it was left', async ({ app, page }) => {
  await app.seed({
    books: [...manyBooks(300).with(149, on('Attic', 150)), book(301, { title: 'Zed' })],
  });
  await app.field('Search').fill('boo');
  await expect(app.text('300 books')).toBeVisible();
  await app.button('Unread').click();
  await app.screen
    .locator('app-row-scroller')
    .evaluate((element) => (element.scrollTop = (element.scrollHeight * 147) / 300));
  const tile = app.screen.getByRole('link', { name: 'Book 150' });
  await tile.hover();
  const place = await tile.boundingBox();
  await tile.click();
  await app.button('Attic').click();
  await expect(app.titles).toHaveText(['Book 150']);
  await page.goBack();
  await app.back();
  await expect.poll(() => tile.boundingBox()).toEqual(place);
  await expect(app.field('Search')).toHaveValue('boo');
  await expect(app.button('Unread')).toHaveAttribute('aria-pressed', 'true');
});

test('renaming to a shelf that exists merges after a question', async ({ app }) => {
  await app.seed(LIBRARY, '/shelves');
  await app.button('Rename Room 10').click();
  await app.fill({ Name: 'ROOM 7' });
  await app.button('Save').click();
  await app.answer('Cancel');
  await expect(app.field('Name')).toHaveValue('ROOM 7');
  await app.button('Save').click();
  await app.answer('Merge');
  await expect(rows(app).first()).toHaveText('Room 7 4 books');
});

test('the label on Detail, a search and the menu each lead to a shelf', async ({ app, page }) => {
  await app.seed(LIBRARY, `/books/${uuid(1)}`);
  await app.button('Room 10').click();
  await expect(app.titles).toHaveText(['Book 1']);
  await app.field('Search').fill('room 7');
  await app.button('Room 7 3 books').click();
  await expect(app.titles).toHaveCount(3);
  await app.button('Menu').click();
  await page.locator('ion-menu').getByRole('button', { name: 'Room 70' }).click();
  await expect(app.titles).toHaveText(['Book 5']);
});

test('filters combine, and a search says what lies outside them', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.seed(LIBRARY);
  await page.locator('ion-menu').getByRole('button', { name: 'Club' }).click();
  await app.button('Unread').click();
  await expect(app.titles).toHaveText(['Book 3', 'Book 5']);
  await app.button('Unread').click();
  await expect(app.titles).toHaveCount(3);
  await app.field('Search').fill('book 6');
  await app.button('Show 1 book outside this filter').click();
  await expect(app.titles).toHaveText(['Book 6']);
});

test('the form suggests known shelves, authors and publishers', async ({ app, page }) => {
  await app.seed(LIBRARY, '/books/new');
  for (const [label, typed, offered] of [
    ['Shelf location', 'm 7', ['Room 7', 'Room 70']],
    ['Authors', 'rui', ['Ana Ruiz']],
    ['Publisher', 'ac', ['Acme']],
  ]) {
    await app.fill({ [label]: typed });
    const options = (field) => [...(field.list?.options ?? [])].map(({ value }) => value);
    await expect.poll(() => app.field(label).evaluate(options)).toEqual(offered);
  }
  expect((await storedRows(page)).books).toHaveLength(7);
});

test('sorted by the day finished, each year has its heading and count', async ({ app }) => {
  const finished = (number, year) => book(number, { finishedAt: `${year}-06-0${number}` });
  await app.seed({ books: [finished(1, 2025), finished(2, 2026), finished(3, 2026), book(4)] });
  await app.field('Sort').selectOption({ label: 'Finished, newest first' });
  for (const view of ['List view', 'Grid view']) {
    await expect(app.screen.locator('app-bookcase :is(h2, .title)')).toHaveText([
      /2026\s+2 books/,
      'Book 3',
      'Book 2',
      /2025\s+1 book/,
      'Book 1',
      /No finish date/,
      'Book 4',
    ]);
    await app.button(view).click();
  }
});

test('a long list has a handle that names its letter', async ({ app, page }) => {
  const books = manyBooks(520).map((record, at) => ({
    ...record,
    title: `${String.fromCharCode(65 + (at % 26))}x ${at}`,
  }));
  await app.seed({ books });
  const handle = app.screen.getByRole('slider', { name: 'Jump through the list' });
  await handle.press('End');
  await expect(handle).toHaveAttribute('aria-valuetext', 'Z');
  await handle.hover();
  await page.mouse.down();
  const track = await app.screen.locator('app-fast-scroll').boundingBox();
  await page.mouse.move(370, track.y + track.height * 0.48);
  await expect(handle).toHaveAttribute('aria-valuetext', 'M');
  await expect(app.titles.filter({ hasText: /^Mx/ }).nth(6)).toBeVisible();
});
