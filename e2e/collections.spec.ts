import { DEVICES, expectAccessible } from './support/access';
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

test('names are unique ignoring case, and at most 60 characters @long', async ({ app, page }) => {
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

test('a row that is dragged past the edge stays where it is dropped', async ({ app, page }) => {
  const collections = Array.from({ length: 20 }, (_, at) => collection(at + 11, `Set ${at + 1}`));
  await app.seed({ collections }, '/collections');
  await expect(app.field('Search')).toHaveCount(0);
  await handle(app, 'Set 1').hover();
  await page.mouse.down();
  await expect(app.screen.locator('.reorder-selected')).toBeVisible();
  await page.mouse.move(10, 830);
  await page.mouse.move(380, 830, { steps: 60 });
  await page.mouse.move(30, 400);
  await expect(handle(app, 'Set 3')).not.toBeInViewport();
  await page.mouse.up();
  await expect(app.text('Set 1 is now number')).toBeAttached();
  await expect.poll(async () => (await handle(app, 'Set 1').boundingBox()).y).toBeCloseTo(380, -2);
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
    .locator('app-row-scroller')
    .evaluate((element) => (element.scrollTop = (element.scrollHeight * 147) / 300));
  await app.screen.getByRole('link', { name: 'Book 150' }).click();
  await expect(app.heading('Book 150')).toBeVisible();
  await app.button('A').click();
  await expect(app.screen.getByRole('link', { name: 'Book 2', exact: true })).toBeInViewport();
});

// Every third name wraps on a phone, so rows grow as they are drawn.
const nameOf = (number) =>
  number % 3 === 1 ? `Long ${number} ${'name '.repeat(8)}x` : `Set ${number}`;
const MANY = {
  books: [book(1), book(2)],
  collections: Array.from({ length: 2000 }, (_, at) => collection(at + 11, nameOf(at + 1))),
  bookCollections: [link(1, 1510)],
};
const scrollToRow = (app, number) =>
  app.screen
    .getByRole('listitem')
    .nth(number - 1)
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`2,000 collections, ${device}`, { tag: '@long' }, () => {
    test.use(options);

    test('only rows near the screen are drawn, and a new one comes into view @long', async ({
      app,
      page,
    }) => {
      await app.seed(MANY, '/collections');
      await expect(app.button('Set 2 0 books')).toBeInViewport();
      expect(await rows(app).count()).toBeLessThan(50);
      await app.fill({ 'New collection': 'Fresh' });
      await app.field('New collection').press('Enter');
      await expect(app.button('Fresh 0 books')).toBeInViewport({ ratio: 1 });
      await expect(app.field('New collection')).toBeFocused();
      expect(await rows(app).count()).toBeLessThan(100);

      await app.collectionMenu('Fresh', 'Rename');
      await app.fill({ Name: 'Last' });
      await app.field('Name').press('Enter');
      await expect(app.button('Options for Last')).toBeFocused();
      await app.deleteCollection('Set 2000');
      await expect(rows(app).nth(-2)).toContainText('Long 1999');
      await expectAccessible(page);
    });

    test('a row far down moves by dragging, keyboard and menu @long', async ({ app, page }) => {
      await app.seed(MANY, '/collections');
      await scrollToRow(app, 1500);
      await handle(app, 'Set 1500').hover();
      const to = await handle(app, 'Set 1502').boundingBox();
      await page.mouse.down();
      await expect(app.screen.locator('.reorder-selected')).toContainText('Set 1500');
      await page.mouse.move(to.x + 20, to.y + 20, { steps: 10 });
      await expect(app.screen.getByRole('listitem').nth(1501)).toHaveCSS('transform', /matrix/);
      await page.mouse.up();
      await expect(app.text('Set 1500 is now number 1,502')).toBeAttached();

      // Past the rows that were drawn at first.
      for (let number = 1503; number <= 1530; number++) {
        await page.keyboard.press('ArrowDown');
        await expect(app.screen.getByRole('listitem').nth(number - 1)).toContainText('Set 1500');
      }
      await expect(handle(app, 'Set 1500')).toBeFocused();
      await expect(handle(app, 'Set 1500')).toBeInViewport();
      await app.collectionMenu('Set 1500', 'Move up');
      await expect(app.screen.getByRole('listitem').nth(1528)).toContainText('Set 1500');
    });
  });
}

test('the Library has chips for the first 30 collections and the open one', async ({
  app,
  page,
}) => {
  await app.seed(MANY);
  const chips = app.screen.locator('.collection');
  await expect(chips).toHaveCount(30);
  await app.menu('Collections');
  await scrollToRow(app, 1500);
  await app.button('Set 1500 1 book').click();
  await expect(app.titles).toHaveText(['Book 1']);
  await expect(chips).toHaveCount(31);
  await expect(app.button('Set 1500')).toBeInViewport();
  await page.goBack();
  await expect(app.button('Set 1500 1 book')).toBeInViewport();
});

test('of 4,620 collections, those that a search finds are merged or deleted @long', async ({
  app,
  page,
}) => {
  const numbers = Array.from({ length: 4617 }, (_, at) => collection(at + 21, String(at + 1)));
  const named = [collection(11, 'Sci-Fi'), collection(12, 'scifi'), collection(13, 'Poetry')];
  const bookCollections = [link(1, 11), link(1, 12), link(2, 12), link(3, 11), link(3, 21)];
  await app.seed(
    { books: manyBooks(3), collections: [...named, ...numbers], bookCollections },
    '/collections',
  );
  await app.fill({ Search: 'SCIFI' });
  await app.button('scifi 2 books').click();
  await expect(app.titles).toHaveCount(2);
  await page.goBack();
  await expect(rows(app)).toHaveText([/Sci-Fi/, /scifi/]);

  await app.button('Select').click();
  await app.button('Select all').click();
  await expectAccessible(page);
  await app.button('Merge').click();
  await app.fill({ Name: 'poetry' });
  await app.field('Name').press('Enter');
  await expect(app.field('Name')).toHaveAccessibleDescription(/already exists/);
  await app.fill({ Name: 'Science fiction' });
  await app.field('Name').press('Enter');
  await expect(app.button('Science fiction 3 books')).toBeInViewport();

  await app.button('Select').click();
  await app.button('Select all').click();
  await app.field('Poetry').uncheck();
  await app.fill({ Search: 'science' });
  await app.button('Select none').click();
  await app.button('Delete').click();
  await expect(app.dialog).toContainText('Delete 4,617 collections?');
  await expect(app.dialog).toContainText('4,617 selected collections are out of view');
  await app.answer('Delete');
  await app.button('Clear search').click();
  await expect(rows(app)).toHaveText([/Science fiction\s*3 books/, /Poetry\s*0 books/]);
});

test('Edit offers 30 collections and the ticked ones, and a search finds the rest @long', async ({
  app,
  page,
}) => {
  await app.seed(MANY, `/books/${uuid(1)}/edit`);
  const chips = app.screen.locator('app-collection-picker .chip');
  await expect(chips).toHaveCount(31);
  await app.field('Set 1500').uncheck();
  await expect(app.field('Set 1500')).toBeFocused();
  await app.fill({ Search: 'SET 1998' });
  await app.field('Search').press('Enter');
  await expect(chips).toHaveText(['Set 1500', 'Set 1998']);
  await app.field('Set 1998').check();
  await app.fill({ Search: '' });
  await expect(chips).toHaveCount(32);
  await expectAccessible(page);
  await app.save();
  await expect(app.screen.locator('button.chip')).toHaveText(['Set 1998']);
});
