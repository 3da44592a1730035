import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from './support/app';
import { picture } from './support/images';
import { anyListedBooks, booksOf, exportedFields, importList, openHandOver } from './support/lists';
import { FakePhone } from './support/phone';
import { backup, book, collection, cover, link, uuid } from './support/records';

const BOOKS = [
  book(1, {
    title: 'Été',
    owned: false,
    wishlist: true,
    notes: 'Secret',
    price: { amount: 12.5, currency: 'EUR' },
  }),
  book(2, { title: 'Owned one' }),
];

async function download(page, tap) {
  const downloading = page.waitForEvent('download');
  await tap();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(
    /^book-(list-[\d-]+\.(csv|txt)|catalogue-[\d-]+\.html)$/,
  );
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

test('the books in view go as a table or a message, with private parts only when ticked', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.seed({ books: BOOKS });
  await app.button('Wishlist').click();
  await openHandOver(app);
  await expect(app.screen.getByRole('checkbox')).toHaveCount(2);
  const exported = () => download(page, () => app.button('Export list').click());
  const list = await exported();
  expect(list).toContain('Été');
  expect(list).not.toMatch(/Secret|12\.50|Owned one/);
  await expect(app.text('1 book exported')).toBeVisible();
  await app.field('Notes').check();
  await expect(app.text('1 book exported')).toHaveCount(0);
  expect(await exported()).toContain('Secret');

  await app.screen.getByRole('radio', { name: 'Plain text' }).check();
  expect(await exported()).toBe('Wishlist\n\nÉté\nSecret\n');
  await app.field('Notes').uncheck();
  await app.button('Copy text').click();
  await expect(app.text('1 book copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Wishlist\n\nÉté\n');
});

test('the catalogue holds its covers and totals, and its text stays text', async ({
  app,
  page,
  context,
}) => {
  const title = '<img src="https://example.org/x"><script>document.title="ran"</script>';
  await app.seed({
    books: [...BOOKS, book(3, { title, price: { amount: 5, currency: 'EUR' } })],
    covers: [cover(9, 3, await picture(page, 'lime', 400, 600))],
  });
  await app.button('Unread').click();
  await openHandOver(app);
  await app.screen.getByRole('radio', { name: 'Catalogue' }).check();
  await app.field('Prices').check();
  const html = await download(page, () => app.button('Export list').click());

  const reader = await context.newPage();
  const requests = [];
  reader.on('request', (request) => requests.push(request.url()));
  await reader.setContent(html);
  await expect(reader.locator('h2')).toHaveText(['Été', title, 'Owned one']);
  await expect(reader.locator('footer p')).toHaveText([
    'Total for 2 books: €17.50',
    '1 book has no price',
  ]);
  await expect(reader.locator('img')).toHaveJSProperty('naturalWidth', 112);
  await expect(reader.locator('script')).toHaveCount(0);
  expect(requests).toEqual([]);
});

test('on a phone, the list goes to the share sheet', async ({ app, context }) => {
  const phone = await new FakePhone().install(context);
  await app.seed({ books: BOOKS }, '/settings');
  await app.button('Export list').click();
  await expect(app.text('handed to the other app')).toBeVisible();
  const [uri] = phone.callsTo('share').at(-1).files;
  expect(String(phone.files.get(uri.replace('file:///', '')))).toMatch(/^\ufeffTitle,[^]*Été/);
});
