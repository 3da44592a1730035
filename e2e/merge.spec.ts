import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { DEVICES, expectAccessible } from './support/access';
import { App, contentOf, expect, test } from './support/app';
import { picture } from './support/images';
import { backup, book, collection, cover, link, manyBooks, uuid } from './support/records';
import { countLibraries, stallWrite } from './support/storage';

const LIBRARY = {
  books: ['Middlemarch', 'The Waves', 'Nostromo', 'Persuasion'].map((title, at) =>
    book(at + 1, { title }),
  ),
  collections: [collection(9, 'Classics')],
  bookCollections: [link(1, 9)],
};

const previewOf = (app) => app.page.locator('app-merge-dialog dialog');
const applyButton = (app) => previewOf(app).locator('footer ion-button').last();

async function openPreview(app, file, label = 'Merge') {
  await app.chooseBackup(file);
  await app.answer(label);
  await expect(previewOf(app)).toBeVisible();
  return previewOf(app);
}

async function apply(app) {
  await previewOf(app).getByRole('button', { name: 'Apply merge' }).click();
  await expect(app.text('Libraries merged.')).toBeVisible();
}

async function editBook(app, number, fields) {
  await app.page.goto(`/books/${uuid(number)}/edit`);
  await app.fill(fields);
  await app.save();
}

test(
  'a week on a phone and a tablet ends in one library',
  { tag: '@long' },
  async ({ app: phone, browser, baseURL }) => {
    const context = await browser.newContext({ ...DEVICES.tablet, baseURL });
    const tablet = new App(await context.newPage());
    await phone.seed(LIBRARY);
    await tablet.importBackup(await phone.exportBackup());

    await editBook(phone, 1, { Notes: 'On the train', 'Shelf location': 'Hall' });
    await editBook(tablet, 1, {
      Notes: 'On the sofa',
      'Shelf location': 'Study',
      Publisher: 'Penguin',
    });
    await phone.addBook({ Title: 'Bought on Tuesday' });
    await tablet.addBook({ Title: 'A gift' });
    await tablet.deleteBook(uuid(2));
    await tablet.deleteBook(uuid(3));
    await editBook(phone, 3, { Notes: 'Worth keeping' });

    const preview = await openPreview(phone, await tablet.exportBackup());
    for (const summary of await preview.locator('summary').all()) await summary.click();
    await expect(preview.locator('details')).toContainText([
      /1 will be added.*A gift/,
      /1 will be changed.*Middlemarch.*Publisher.*Penguin/,
      /1 will be deleted.*The Waves/,
      /1 stays.*Nostromo/,
    ]);
    await expect(preview.getByRole('radio', { name: 'Keep both texts' })).toBeChecked();
    await expect(preview.getByRole('radio', { name: 'In the backup: Study' })).toBeChecked();
    await preview.getByRole('radio', { name: 'On this device: Hall' }).check();
    await apply(phone);
    const download = phone.page.waitForEvent('download');
    await phone.button('Send the result back').click();
    const result = JSON.parse(readFileSync(await (await download).path(), 'utf8'));

    await expect(await openPreview(tablet, result)).not.toContainText('conflict');
    await apply(tablet);
    expect(contentOf(await tablet.exportBackup())).toEqual(contentOf(result));
    await tablet.page.goto(`/books/${uuid(1)}`);
    await expect(tablet.screen).toContainText(/Hall[^]*On the train\s+On the sofa/);
    await phone.menu('Library');
    await expect(phone.titles).toHaveText([
      'Bought on Tuesday',
      'A gift',
      'Middlemarch',
      'Nostromo',
      'Persuasion',
    ]);
    await phone.page.goto('/deleted');
    await expect(phone.text('The Waves')).toBeVisible();
    await expect(await openPreview(phone, result)).toContainText('nothing new');
    await context.close();
  },
);

test('the preview changes nothing until it is applied, and then brings books and covers', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY, '/settings');
  const covers = [cover(20, 5, await picture(page))];
  const file = backup({ books: [book(5, { title: 'New', mainCoverId: uuid(20) })], covers });
  await openPreview(app, file);
  await page.keyboard.press('Escape');
  await expect.poll(() => countLibraries(page)).toBe(1);
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(backup(LIBRARY)));
  await openPreview(app, file);
  await apply(app);
  expect(await app.exportBackup()).toMatchObject({ books: { length: 5 }, covers });
});

test('a file that opens only once is merged, replaces, or is known as a list', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const opened = new WeakSet();
    for (const method of ['stream', 'slice', 'arrayBuffer', 'bytes', 'text']) {
      File.prototype[method] = function (...args) {
        if (opened.has(this)) throw new DOMException('Gone', 'NotReadableError');
        opened.add(this);
        return Blob.prototype[method].apply(this, args);
      };
    }
  });
  const books = manyBooks(250, 10).map((one) => ({ ...one, notes: 'a'.repeat(10_000) }));
  await app.seed(LIBRARY, '/settings');
  await app.chooseBackup('Title,Author\nEmma,Jane Austen\n');
  await expect(app.text('This is a list of books')).toBeVisible();
  await expect(await openPreview(app, backup({ books }))).toContainText('250 will be added');
  await apply(app);
  await app.chooseBackup(backup({ books }));
  await app.answer('Replace library');
  await expect(app.text('Backup imported')).toBeVisible();
});

test(
  'a browser that is killed during a merge leaves the library as it was',
  { tag: '@long' },
  async ({ baseURL, launchOptions }, testInfo) => {
    const options = { ...launchOptions, ...testInfo.project.use, baseURL };
    const start = async () => {
      const context = await chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        options,
      );
      return new App(context.pages()[0]);
    };
    let app = await start();
    await app.seed(LIBRARY, '/settings');
    const file = backup({
      books: manyBooks(1000, 10),
      covers: [cover(20, 10, await picture(app.page))],
    });
    await openPreview(app, file);
    const session = await app.page.context().browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await stallWrite(app.page, 'books', 800);
    const stalled = app.page.waitForEvent('console', (message) => message.text() === 'stalled');
    await applyButton(app).click();
    await stalled;
    const closed = app.page.context().waitForEvent('close');
    process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;

    app = await start();
    expect(contentOf(await app.exportBackup())).toEqual(contentOf(backup(LIBRARY)));
    await expect.poll(() => countLibraries(app.page)).toBe(1);
    await openPreview(app, file);
    await apply(app);
    expect((await app.exportBackup()).books).toHaveLength(1004);
    await app.page.context().close();
  },
);

test.describe('in German at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de' });

  test(
    'the preview is accessible, and nothing runs off its side',
    { tag: '@long' },
    async ({ app, page }) => {
      await app.seed(LIBRARY, '/settings');
      const books = [
        { ...LIBRARY.books[0], notes: 'x'.repeat(80), readingStatus: 'read' },
        book(7),
      ];
      const preview = await openPreview(app, backup({ books }), 'Zusammenführen');
      await preview.locator('summary').click();
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
      expect(
        await preview.locator('.card').evaluate((card) => card.scrollWidth - card.clientWidth),
      ).toBe(0);
    },
  );
});
