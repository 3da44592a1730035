import { writeFileSync } from 'node:fs';
import { BACKUP_VERSION } from '#models/backup/backup-schema';
import { App, contentOf, expect, test } from './support/app';
import { paint, picture } from './support/images';
import { backup, book, collection, cover, link, manyBooks, uuid } from './support/records';
import { countLibraries, evict, fillStorage, stallWrite, storedRows } from './support/storage';

const FROZEN = { path: 'e2e/fixtures/backup-version-1.json' };
const OLD = backup({
  books: [book(1, { title: 'Old' })],
  collections: [collection(2, 'Old')],
  bookCollections: [link(1, 2)],
});

test('export, wipe and import offline gives back every field and image byte', async ({
  app,
  page,
}) => {
  await page.goto('/books/new');
  await app.fill({ Title: 'Été', Notes: 'a\n"b"', 'New collection': 'A' });
  await app.addPhoto(await paint(page, { width: 900, height: 1300 }));
  await expect(app.button('Main cover')).toBeVisible();
  await app.save();
  const exported = await app.exportBackup();
  expect(exported).toMatchObject({
    format: 'personal-book-library',
    version: BACKUP_VERSION,
    covers: { length: 1 },
    bookCollections: { length: 1 },
  });
  await expect(app.text(/Last export: \w+ \d+, \d{4}/)).toBeVisible();

  await evict(page);
  await page.goto('/settings');
  await expect(app.text('No export yet')).toBeVisible();
  await app.setOffline(true);
  await app.chooseBackup(exported);
  await expect(app.dialog).toContainText(
    /0 books, 0 collections, 0 covers[^]*backup of \w+ \d+, \d{4}:\s1 book, 1 collection, 1 cover[^]*settings/,
  );
  await app.answer('Replace library');
  await expect(app.text('Backup imported')).toBeVisible();
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(exported));
});

test(
  'a backup too large for memory is exported whole, twice, and Clear cache removes its files',
  { tag: '@long' },
  async ({ app, page }, testInfo) => {
    test.slow();
    // Bytes after the end of a JPEG make it heavy without making it slow to decode.
    const jpeg = Buffer.concat([await paint(page), Buffer.alloc(2_000_000)]).toString('base64');
    const covers = manyBooks(80).map((_, index) =>
      cover(index, index + 1, { width: 60, height: 90, jpeg }),
    );
    const path = testInfo.outputPath('large.json');
    writeFileSync(path, JSON.stringify(backup({ books: manyBooks(80), covers })));
    await app.importBackup({ path });
    const exported = await app.exportBackup();
    expect(exported.covers.filter((record) => record.jpeg === jpeg).length).toBe(80);
    const files = () =>
      page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        return Array.fromAsync((await root.getDirectoryHandle('exports')).keys());
      });
    const [first] = await files();
    await app.exportBackup();
    expect(await files()).toEqual(expect.arrayContaining([first]));
    expect(await files()).toHaveLength(2);
    await app.button('Clear cache').click();
    await expect.poll(files).toEqual([]);
  },
);

test('a bad file gets one error that names the cause, and changes nothing @long', async ({
  app,
  page,
}) => {
  await app.importBackup(OLD);
  const good = JSON.stringify(backup({ books: manyBooks(50) }));
  const red = await picture(page, 'red', 300, 400);
  for (const [content, message] of [
    ['{}', 'Backup file not recognized'],
    [backup({ version: 99 }), 'format version 99'],
    [good.slice(0, good.length / 2), 'Backup file not recognized'],
    [
      backup({ books: [book(1), book(2, { rating: 7 })] }),
      /“Book 2” in “books”, field “rating”. Must be at most 5/,
    ],
    [{ books: [{ name: 'Of another app' }] }, 'Backup file not recognized'],
    [
      backup({
        books: [book(1)],
        covers: [cover(5, 1, { ...red, jpeg: red.jpeg.slice(0, 1600) })],
      }),
      /“Book 1” in “covers”, field “jpeg”. This image is damaged/,
    ],
    ['['.repeat(100_000), 'Backup file not recognized'],
    [backup({ bookCollections: [link(1, 2)] }), 'not in the file'],
    [backup({ books: [book(1, { finishedAt: '2026-02-30' })] }), 'not a complete, valid date'],
  ]) {
    await app.chooseBackup(content);
    await expect(app.screen.getByRole('alert')).toContainText(message);
    await expect(app.text('Backup imported')).toHaveCount(0);
  }
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
});

test('more than 200,000 books are refused', { tag: '@long' }, async ({ app }, testInfo) => {
  const path = testInfo.outputPath('many.json');
  const books = manyBooks(200_001).map((record) =>
    Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)),
  );
  writeFileSync(path, JSON.stringify(backup({ books })));
  await app.chooseBackup({ path });
  await expect(app.screen.getByRole('alert')).toContainText('more than 200,000 books', {
    timeout: 60_000,
  });
});

test('Cancel at the question keeps the library, and nothing of the file', async ({ app, page }) => {
  await app.importBackup(OLD);
  await app.chooseBackup(FROZEN);
  await app.answer('Cancel');
  await expect.poll(() => countLibraries(page)).toBe(1);
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
});

test.describe('an import that breaks off', () => {
  const POINTS = [
    ['images', 1],
    ['books', 25],
    ['tally', 0],
    ['head', 0],
    ['libraries', 1],
  ];
  let incoming;

  test.beforeEach(async ({ app, page }) => {
    const red = await picture(page);
    const books = manyBooks(50).map((record, index) => ({
      ...record,
      mainCoverId: index < 3 ? uuid(index) : null,
    }));
    incoming = backup({ books, covers: [0, 1, 2].map((index) => cover(index, index + 1, red)) });
    await app.seed(OLD, '/settings');
  });

  async function startImport(app, table) {
    await app.chooseBackup(incoming);
    if (table !== 'images')
      await app.dialog.getByRole('button', { name: 'Replace library' }).click();
  }

  async function restart(page, context) {
    await page.close();
    return new App(await context.newPage());
  }

  for (const [table, after] of POINTS) {
    test(
      `with the page closed while writing ${table} leaves the old library`,
      { tag: table === 'books' ? [] : '@long' },
      async ({ app, page, context }) => {
        await stallWrite(page, table, after);
        const stalled = page.waitForEvent('console', (message) => message.text() === 'stalled');
        await startImport(app, table);
        await stalled;
        const next = await restart(page, context);
        expect(contentOf(await next.exportBackup())).toEqual(contentOf(OLD));
        await expect.poll(() => countLibraries(next.page)).toBe(1);
      },
    );
  }

  test('with the storage full says so, and leaves the old library', async ({ app, page }) => {
    await fillStorage(page, 'books', 25);
    await startImport(app, 'books');
    await expect(app.screen.getByRole('alert')).toContainText('storage is full');
    await page.reload();
    expect(contentOf(await app.exportBackup())).toEqual(contentOf(OLD));
  });

  test('just after the switch leaves the new library @long', async ({ app, page, context }) => {
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (row, ...rest) {
        const isSwitch = this.name === 'libraries' && row.active;
        if (isSwitch) this.transaction.addEventListener('complete', () => console.log('stalled'));
        return put.call(this, row, ...rest);
      };
    });
    const stalled = page.waitForEvent('console', (message) => message.text() === 'stalled');
    await startImport(app);
    await stalled;
    const next = await restart(page, context);
    expect(contentOf(await next.exportBackup())).toEqual(contentOf(incoming));
    await next.page.goto('/deleted');
    await expect(next.screen.getByRole('group', { name: 'Replaced library' })).toBeVisible();
    expect((await storedRows(next.page)).books).toHaveLength(50);
  });
});
