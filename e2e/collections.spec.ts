import { expect, test } from './support/app';
import { book, collection, link, manyBooks, uuid } from './support/records';

const LIBRARY = {
  books: [book(1), book(2)],
  collections: [collection(11, 'A'), collection(12, 'B'), collection(13, 'C')],
  bookCollections: [link(1, 11), link(2, 11), link(1, 12)],
};
const rows = (app) => app.screen.locator('.open');
const handle = (app, name) => app.screen.getByRole('button', { name: `Move ${name}:` });

test('check 5: deleting a collection keeps its books, and their other collections', async ({
  app,
}) => {
  await app.seed(LIBRARY, '/collections');
  await expect(rows(app)).toHaveText([/A\s*2 books/, /B\s*1 book/, /C\s*0 books/]);
  await app.deleteCollection('A');
  await app.button('B 1 book').click();
  await expect(app.titles).toHaveText(['Book 1']);
  await expect(app.button('B')).toBeInViewport();
  await expect(app.button('A')).toHaveCount(0);
  expect(await app.exportBackup()).toMatchObject({
    books: { length: 2 },
    bookCollections: [link(1, 12)],
  });
});

test('names are unique ignoring case, and at most 60 characters', async ({ app, page }) => {
  await page.goto('/collections');
  await expect(app.heading('No collections yet')).toBeVisible();
  await app.fill({ 'New collection': 'Été' });
  await app.button('Create').click();
  await expect(rows(app)).toHaveCount(1);
  for (const [name, message] of [
    [' éTÉ ', /already exists/],
    ['a'.repeat(61), /60 characters/],
    [' ', /required/],
  ]) {
    await app.fill({ 'New collection': name });
    await app.button('Create').click();
    await expect(app.field('New collection')).toHaveAccessibleDescription(message);
    await expect(app.field('New collection')).toHaveValue(name);
  }
});

test('search finds a new name at once', async ({ app }) => {
  await app.seed(LIBRARY, '/collections');
  await app.collectionMenu('B', 'Rename');
  await app.fill({ Name: 'Holiday' });
  await app.field('Name').press('Enter');
  await expect(app.button('Options for Holiday')).toBeFocused();
  await app.menu('Library');
  await app.field('Search').fill('holi');
  await expect(app.titles).toHaveText(['Book 1']);
});

test('the order changes by keyboard, and lasts', async ({ app, page }) => {
  await app.seed(LIBRARY, '/collections');
  await handle(app, 'A').press('ArrowDown');
  await expect(app.text('A is now number 2')).toBeAttached();
  await page.keyboard.press('ArrowDown');
  await expect(app.text('A is now number 3')).toBeAttached();
  await page.goto('/library');
  await expect(app.screen.locator('.collection')).toHaveText(['B', 'C', 'A']);
});

test('the order changes by dragging, and from the menu', async ({ app, page }) => {
  await app.seed(LIBRARY, '/collections');
  const [from, to] = [await handle(app, 'A').boundingBox(), await handle(app, 'C').boundingBox()];
  await page.mouse.move(from.x + 20, from.y + 20);
  await page.mouse.down();
  await expect(app.screen.locator('.reorder-selected')).toContainText('A');
  await page.mouse.move(to.x + 20, to.y + 30, { steps: 10 });
  await expect(app.screen.getByRole('listitem').last()).toHaveCSS('transform', /matrix/);
  await page.mouse.up();
  await expect(rows(app)).toHaveText([/^B/, /^C/, /^A/]);
  await app.collectionMenu('C', 'Move up');
  await expect(rows(app)).toHaveText([/^C/, /^B/, /^A/]);
});

test('Edit ticks collections, makes one on the spot, and guards the change', async ({ app }) => {
  await app.seed(LIBRARY, `/books/${uuid(1)}/edit`);
  await app.field('A').uncheck();
  await app.button('Cancel').click();
  await app.answer('Keep editing');
  await app.fill({ 'New collection': 'Fresh' });
  await app.button('Create').click();
  await expect(app.field('Fresh')).toBeChecked();
  await app.fill({ 'New collection': 'c' });
  await app.save();
  await expect(app.screen.locator('button.chip')).toHaveText(['B', 'C', 'Fresh']);
});

test('a collection opened from a book starts at its top', async ({ app }) => {
  const books = manyBooks(300);
  const bookCollections = books.slice(1).map((_, index) => link(index + 2, 11));
  await app.seed({ books, collections: [collection(11, 'A')], bookCollections });
  await expect(app.text('300 books')).toBeVisible();
  await app.screen
    .locator('cdk-virtual-scroll-viewport')
    .evaluate((element) => (element.scrollTop = (element.scrollHeight * 147) / 300));
  await app.screen.getByRole('link', { name: 'Book 150' }).click();
  await expect(app.heading('Book 150')).toBeVisible();
  await app.button('A').click();
  await expect(app.screen.getByRole('link', { name: 'Book 2', exact: true })).toBeInViewport();
});
