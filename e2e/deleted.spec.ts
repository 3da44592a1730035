import { checkEverywhere } from './support/access';
import { contentOf, expect, test } from './support/app';
import { colourAt, picture } from './support/images';
import { backup, book, collection, cover, link, manyBooks, uuid } from './support/records';
import { fillStorage, freeStorage, storedRows } from './support/storage';

const card = (app, name) => app.screen.getByRole('group', { name, exact: true });
const press = (app, name, button) => card(app, name).getByRole('button', { name: button }).click();

async function library(page) {
  return {
    books: [book(1, { notes: 'Signed', mainCoverId: uuid(5) }), book(2)],
    covers: [cover(5, 1, await picture(page))],
    collections: [collection(3, 'Crime')],
    bookCollections: [link(1, 3), link(2, 3)],
  };
}

test('a deletion is undone at once, put back later, or made for good', async ({ app, page }) => {
  await app.seed(await library(page));
  await app.deleteBook(uuid(1));
  await expect(app.titles).toHaveText(['Book 2']);
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);

  await app.deleteBook(uuid(1));
  await app.deleteBook(uuid(2));
  await page.goto('/collections');
  await app.deleteCollection('Crime');
  await expect(page.getByRole('alert')).toContainText('1 collection moved');
  await page.goto('/deleted');
  await expect(card(app, 'Book 1')).toContainText('30 days left');
  await expect.poll(() => colourAt(card(app, 'Book 1').locator('img'))).toBe('red');
  await press(app, 'Book 1', 'Put back');
  await expect(card(app, 'Crime')).toContainText('It returns with 1 book');
  await press(app, 'Book 2', 'Delete for good');
  await app.answer('Delete for good');
  await expect(card(app, 'Book 2')).toHaveCount(0);
  await press(app, 'Crime', 'Put back');
  await expect(app.heading('Nothing waits here')).toBeVisible();
  expect(JSON.stringify(await storedRows(page))).not.toContain('Book 2');
  expect(await app.exportBackup()).toMatchObject({
    books: [{ notes: 'Signed' }],
    covers: [{ id: uuid(5) }],
    bookCollections: [link(1, 3)],
    deletions: [{ id: uuid(2) }],
  });
});

test('a replaced library says what it lacks, and comes back', async ({ app, page }) => {
  await app.seed(await library(page));
  const before = contentOf(await app.exportBackup());
  await app.importBackup(backup({ books: manyBooks(3, 11) }));
  await app.addBook({ Title: 'Since' });
  await page.goto('/deleted');
  await expect(card(app, 'Replaced library')).toContainText(/holds 2 books.*changes to 1 book/);
  await press(app, 'Replaced library', 'Put back');
  await app.answer('Put back');
  await expect(card(app, 'Replaced library')).toContainText('holds 4 books');
  await press(app, 'Replaced library', 'Delete for good');
  await app.answer('Delete for good');
  await expect(app.heading('Nothing waits here')).toBeVisible();
  expect(contentOf(await app.exportBackup())).toEqual(before);
});

test('a full storage offers to empty Recently deleted first', async ({ app, page }) => {
  await app.seed(await library(page));
  await app.deleteBook(uuid(1));
  await app.books.first().click();
  await fillStorage(page, 'kept');
  await app.button('Delete').click();
  await app.dialog.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(app.dialog.filter({ hasText: 'can only be deleted for good' })).toBeVisible();
  await freeStorage(page);
  await app.answer('Empty Recently deleted first');
  await expect(page.getByRole('alert')).toContainText('1 book moved');
  expect(await storedRows(page)).toMatchObject({ kept: [{ id: uuid(2) }], images: [] });
});

test('a list import is taken back on a later visit, but for a book changed since', async ({
  app,
  page,
}) => {
  await app.seed({ books: [book(1)] }, '/import');
  const buffer = Buffer.from('Title,Author\nEmber,Ida Venn\nTide,Mara Quill\n');
  await app
    .field('Choose a list')
    .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await app.screen.getByRole('button', { name: /^Add/ }).click();
  await expect(app.button('Undo')).toBeVisible();
  await page.goto('/library');
  await app.books.filter({ hasText: 'Tide' }).click();
  await app.field('Rating').press('ArrowRight');
  await app.back();
  await page.goto('/deleted');
  await expect(card(app, 'Last list import')).toContainText(
    /1 added book.*1 book has been changed/,
  );
  await press(app, 'Last list import', 'Take back');
  await app.answer('Take back');
  await expect(app.heading('Nothing waits here')).toBeVisible();
  await page.goto('/library');
  await expect(app.titles).toHaveText(['Book 1', 'Tide']);
});

checkEverywhere(async (app, check) => {
  const title = 'Donaudampfschifffahrtsgesellschaftskapitän';
  const keptAt = Date.now();
  const waiting = (kind, record) => ({ step: 0, kind, id: record.id, record, covers: [], keptAt });
  const books = [book(1, { title, authors: ['Ida Venn'] }), book(2)];
  const kept = [
    ...books.map((one) => waiting('books', { ...one, collectionIds: [] })),
    waiting('collections', collection(3, 'Krimis')),
  ];
  const steps = [{ revision: 1, kind: 'merge', keptAt, added: {}, deletions: [] }];
  await app.seed({ kept, steps }, '/deleted');
  await expect(app.screen.getByRole('group')).toHaveCount(4);
  await check();
});
