import { App, expect, test } from './support/app';
import { picture } from './support/images';
import { backup, book, collection, cover, link, uuid } from './support/records';
import { fillStorage, storedRows } from './support/storage';

const DETAIL = `/books/${uuid(1)}`;

test('status, rating and ownership change inline', async ({ app, page }) => {
  await app.seed({ books: [book(1, { owned: false, wishlist: true })] }, DETAIL);
  const storedBooks = async () => (await storedRows(page)).books;
  await app.field('Reading').check();
  for (let step = 0; step < 3; step++) await app.field('Rating').press('ArrowRight');
  await app.toggle('Owned').click();
  await app.answer('Keep');
  await expect.poll(storedBooks).toMatchObject([{ owned: true, rating: 1.5 }]);
  await page.reload();
  await expect(app.field('Reading')).toBeChecked();
  await expect(app.field('Rating')).toHaveAttribute('aria-valuetext', '1.5 of 5 stars');
  await expect(app.toggle('Wishlist')).toBeChecked();

  await app.toggle('Owned').click();
  await app.button('Clear stars').click();
  await app.field('Unread').check();
  await app.toggle('Owned').click();
  await app.answer('Remove');
  await expect(app.toggle('Wishlist')).not.toBeChecked();
  await expect
    .poll(storedBooks)
    .toMatchObject([{ owned: true, wishlist: false, rating: null, startedAt: null }]);
});

test('an inline change that cannot be saved is reported and taken back', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, DETAIL);
  await fillStorage(page, 'books');
  for (const control of [app.field('Read'), app.toggle('Wishlist')]) {
    await control.click();
    await expect(app.dialog).toContainText('storage is full');
    await app.answer('OK');
    await expect(control).not.toBeChecked();
  }
  await expect(app.field('Unread')).toBeChecked();
});

test('delete asks first, and leaves nothing of the book', async ({ app, page }) => {
  const covers = [cover(5, 1, await picture(page))];
  await app.seed({
    books: [book(1)],
    collections: [collection(2, 'A')],
    bookCollections: [link(1, 2)],
    covers,
  });
  await app.books.click();
  await app.button('Delete').click();
  await app.answer('Cancel');
  await app.button('Delete').click();
  await app.answer('Delete');
  await expect(app.heading('Your library is empty')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await storedRows(page)))
    .not.toMatch(`${uuid(1)}|${uuid(5)}`);
});

test.describe('in two tabs', () => {
  let other;

  test.beforeEach(async ({ app, context }) => {
    await app.seed(
      { books: [book(1)], collections: [collection(2, 'A'), collection(3, 'B')] },
      `${DETAIL}/edit`,
    );
    await expect(app.field('Title')).toBeVisible();
    other = new App(await context.newPage());
    await other.page.goto(DETAIL);
  });

  test('changes to one book add up, and show in both @long', async ({ app }) => {
    await other.edit();
    await other.fill({ Notes: 'Theirs' });
    await other.field('A').check();
    await other.save();
    await app.fill({ Title: 'Mine' });
    await app.field('B').check();
    await app.save();
    await expect(other.heading('Mine')).toBeVisible();
    expect(await app.exportBackup()).toMatchObject({
      books: [{ title: 'Mine', notes: 'Theirs' }],
      bookCollections: { length: 2 },
    });
  });

  test('a change to the same field is not overwritten unasked @long', async ({ app }) => {
    await other.edit();
    await other.fill({ Notes: 'Theirs' });
    await other.save();
    await app.fill({ Notes: 'Mine' });
    await app.button('Save').click();
    await app.answer('Cancel');
    await expect(other.text('Theirs')).toBeVisible();
    await app.button('Save').click();
    await app.answer('Overwrite');
    await expect(other.text('Mine')).toBeVisible();
  });

  test('a deleted book does not come back @long', async ({ app }) => {
    await other.button('Delete').click();
    await other.answer('Delete');
    await app.fill({ Notes: 'Mine' });
    await app.button('Save').click();
    await expect(app.text('deleted in another window')).toBeVisible();
    await expect(app.field('Notes')).toHaveValue('Mine');
  });

  test('an import reaches the other tab @long', async ({ app, page }) => {
    await page.goto('/library');
    await expect(app.titles).toHaveText(['Book 1']);
    await other.importBackup(backup({ books: [book(7)] }));
    await expect(app.titles).toHaveText(['Book 7']);
  });
});
