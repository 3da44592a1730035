import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from './support/app';
import { anyListedBooks, booksOf, exportedFields, importList } from './support/lists';
import { FakePhone } from './support/phone';
import { backup, book, collection, link, uuid } from './support/records';

const BOOKS = [
  book(1, { title: 'Été', owned: false, wishlist: true, notes: 'Secret' }),
  book(2, { title: 'Owned one' }),
];

async function download(page, tap) {
  const downloading = page.waitForEvent('download');
  await tap();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(/^book-list-[\d-]+\.csv$/);
  return readFileSync(await file.path(), 'utf8');
}

test('the whole list gives every exported field back in an empty library @long', async ({
  app,
  page,
}) => {
  const books = fc
    .sample(anyListedBooks, { seed: 1455, numRuns: 30 })
    .flat()
    .map((one, at) => ({ ...one, id: uuid(at) }));
  const names = [...new Set(books.flatMap(({ collections }) => collections))];
  await app.importBackup(
    backup({
      version: 2,
      badges: [],
      dismissedWorks: [],
      books,
      collections: names.map((name, at) => collection(at, name)),
      bookCollections: books.flatMap(({ collections }, at) =>
        collections.map((name) => link(at, names.indexOf(name))),
      ),
    }),
  );
  const contents = async () =>
    booksOf(await app.exportBackup())
      .map((one) => JSON.stringify(exportedFields(one)))
      .sort();
  const list = await download(page, () => app.button('Export list').click());
  await expect(app.text(`${books.length} books exported`)).toBeInViewport();
  await expect(app.text('No export yet')).toBeVisible();
  const before = await contents();
  await app.importBackup(backup());
  await importList(app, list);
  expect(await contents()).toEqual(before);
});

test('the Library exports the books in view, with notes only when asked', async ({ app, page }) => {
  await app.seed({ books: BOOKS });
  await app.button('Wishlist').click();
  const exported = (choice) =>
    download(page, async () => {
      await app.button('Export these books').click();
      await app.answer(choice);
    });
  const list = await exported('Export without notes');
  expect(list).toContain('Été');
  expect(list).not.toMatch(/Secret|Owned one/);
  expect(await exported('Export with notes')).toContain('Secret');
  await expect(app.text('1 book exported')).toBeVisible();
  await app.button('Owned').click();
  await expect(app.text('1 book exported')).toHaveCount(0);
  expect(await exported('Export list')).toContain('Owned one');
  await app.button('All').click();
  await expect(app.button('Export these books')).toHaveCount(0);
});

test('on a phone, the list goes to the share sheet', async ({ app, context }) => {
  const phone = await new FakePhone().install(context);
  await app.seed({ books: BOOKS }, '/settings');
  await app.button('Export list').click();
  await expect(app.text('handed to the other app')).toBeVisible();
  const [uri] = phone.callsTo('share').at(-1).files;
  expect(String(phone.files.get(uri.replace('file:///', '')))).toMatch(/^\ufeffTitle,[^]*Été/);
});
