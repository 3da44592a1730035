import { readFileSync } from 'node:fs';
import { FORMAT_VERSION } from '#models/storage/migrations';
import { App, contentOf, expect, test } from './support/app';
import { frozen, thawDatabases, thawSafetyCopy } from './support/frozen';
import { FakePhone, share } from './support/phone';
import { backup, book, manyBooks } from './support/records';
import {
  changeSchema,
  evict,
  fillStorage,
  stallWrite,
  storedRows,
  withWholeBooks,
} from './support/storage';

test.use({ timezoneId: 'America/New_York' });

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const tableOf = (databases, name) =>
  databases.flatMap(({ stores }) => stores).find((store) => store.name === name);

/** Badges are left out where the old data has none, since opening it earns some. */
const wholeContentOf = ({ badges, dismissedWorks = [], ...file }) => ({
  ...contentOf(file),
  dismissedWorks,
  ...(badges && { badges }),
});

/** What a frozen database and its safety copy hold, as an export must show it. */
function contentOfVersion(version) {
  const stores = frozen('database', version).flatMap((database) => database.stores);
  const tables = withWholeBooks(Object.fromEntries(stores.map((one) => [one.name, one.rows])));
  const rows = (name) => tables[name] ?? [];
  const jpegOf = (id) => rows('images').find((image) => image.id === id).jpeg.base64;
  // Bare days become times, which the test of the old dates follows to the screen.
  const withTimes = (record) =>
    Object.fromEntries(
      Object.entries(record).filter(([, value]) => !/^\d{4}-\d\d-\d\d$/.test(value)),
    );
  return wholeContentOf({
    badges: tables.badges,
    dismissedWorks: rows('dismissedWorks'),
    settings: rows('head')[0].settings,
    books: rows('books').map(withTimes),
    collections: rows('collections'),
    bookCollections: rows('bookCollections'),
    covers: rows('covers').map((cover) => ({ ...cover, jpeg: jpegOf(cover.id) })),
  });
}

for (const version of VERSIONS) {
  test(`the frozen version ${version} backup opens whole`, async ({ app }) => {
    const path = `e2e/fixtures/backup-version-${version}.json`;
    await app.importBackup({ path });
    const file = JSON.parse(readFileSync(path, 'utf8'));
    expect(wholeContentOf(await app.exportBackup())).toMatchObject(wholeContentOf(file));
  });

  test(`the frozen version ${version} database opens whole`, async ({ app, page }) => {
    await thawDatabases(page, frozen('database', version));
    await page.goto('/');
    await app.field('Search').fill('boell');
    await expect(app.titles).toHaveText(['Finished before it began']);
    expect(wholeContentOf(await app.exportBackup())).toMatchObject(contentOfVersion(version));
  });

  test(`the frozen version ${version} safety copy opens whole`, async ({ app, page, context }) => {
    const phone = await new FakePhone().install(context);
    thawSafetyCopy(phone, frozen('safety-copy', version));
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('restored from its safety copy: 6 books');
    expect(wholeContentOf(await share(app, phone))).toMatchObject(contentOfVersion(version));
  });
}

test('dates that only version 1 took are shown, and their books can be edited', async ({
  app,
  page,
}) => {
  await thawDatabases(page, frozen('database', 1));
  await page.goto('/');
  for (const [title, dates] of Object.entries({
    'Finished before it began': /May 5, 2021.*January 1, 2019/,
    'Finished in the future': /January 1, 2062/,
    'Bare days': /March 1, 2026.*March 5, 2026/,
  })) {
    await app.screen.getByRole('link', { name: title }).click();
    await app.edit();
    await app.fill({ Notes: 'Edited' });
    await app.save();
    await expect(app.text('Edited')).toBeVisible();
    await expect(app.screen.locator('.dates')).toHaveText(dates);
    await app.back();
  }
});

test('a migration renews the safety copy, in the folder that iOS backs up', async ({
  page,
  context,
}) => {
  const phone = await new FakePhone().install(context);
  thawSafetyCopy(phone, frozen('safety-copy', 1));
  await thawDatabases(page, frozen('database', 1));
  await page.goto('/');
  await expect.poll(() => phone.paths(/^LIBRARY_NO_CLOUD/)).toEqual([]);
  await expect.poll(async () => (await storedRows(page)).firstScreen).toHaveLength(1);
  await evict(page);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('restored from its safety copy: 6 books');
});

test.describe('a migration that breaks off', () => {
  const databases = frozen('database', 1);
  tableOf(databases, 'books').rows.push(
    ...manyBooks(2494).map((record) => ({ ...record, earlierReadings: undefined })),
  );
  tableOf(databases, 'head').rows[0].bookCount = 2500;

  test.beforeEach(({ page }) => thawDatabases(page, databases));

  test('has shown its progress, and loses nothing when killed', async ({ page, context }) => {
    await stallWrite(page, 'head', 0, { fromStart: true });
    await page.goto('/');
    const progress = page.getByRole('progressbar', { name: 'Updating your library' });
    await expect(progress).toHaveJSProperty('value', 1);
    await page.close();
    const next = new App(await context.newPage());
    expect((await next.exportBackup()).books).toHaveLength(2500);
  });

  test('for lack of space says so, and goes through once there is some', async ({ app, page }) => {
    await fillStorage(page, 'packs', 20, { fromStart: true });
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('storage is full');
    const rows = await storedRows(page);
    expect(rows.books.filter((record) => !record.earlierReadings)).toHaveLength(2500);
    expect(rows.packs).toEqual(tableOf(databases, 'packs').rows);
    await page.evaluate(() => (window.isMended = true));
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(app.text('2,500 books')).toBeVisible();
  });
});

test('a window that still runs version 1 does not lock the library', async ({ app, page }) => {
  await app.seed({ books: [book(1)] });
  await page.route('/old', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/old');
  await page.addScriptTag({ path: 'node_modules/dexie/dist/dexie.js' });
  const keysOf = ({ keyPath, indexes }) =>
    [keyPath ?? '', ...indexes.map(({ name }) => name)]
      .map((key) => (Array.isArray(key) ? `[${key.join('+')}]` : key))
      .join();
  const { stores } = frozen('database', 1).find(({ name }) => /library-\w/.test(name));
  await page.evaluate(
    async (schema) => {
      const names = await window.Dexie.getDatabaseNames();
      const db = new window.Dexie(names.find((name) => name.startsWith('personal-book-library-')));
      db.version(1).stores(schema);
      await db.open();
    },
    Object.fromEntries(stores.map((store) => [store.name, keysOf(store)])),
  );
  await page.goto('/');
  await expect(app.titles).toHaveText(['Book 1']);
});

test('a newer database is refused, even by an open window, and left as it is', async ({
  app,
  page,
}) => {
  await app.seed({ books: [book(1)] }, '/books/new');
  await app.fill({ Title: 'From a stale window' });
  const version = await changeSchema(page, { drop: 'covers' });
  const before = await storedRows(page);
  await app.button('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('newer version');
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('newer version');
  expect(await storedRows(page)).toEqual(before);
  expect(await page.evaluate(() => indexedDB.databases())).toContainEqual(version);

  await app.chooseBackup(backup({ books: [book(2)] }));
  await expect(app.dialog).toContainText('could not be opened');
  await app.answer('Replace library');
  await app.menu('Library');
  await expect(app.titles).toHaveText(['Book 2']);
});

test('a newer safety copy is refused, and outlasts an import', async ({ app, page, context }) => {
  const phone = await new FakePhone().install(context);
  const newer = { 'LIBRARY/library-copy/a/head/9.json': '{"version":99,"savedAt":"2000"}' };
  thawSafetyCopy(phone, newer);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('newer version');
  await app.importBackup(backup({ books: [book(1)] }));
  await phone.hasCopied(1);
  await evict(page);
  await page.goto('/');
  await expect(app.titles).toHaveText(['Book 1']);
  expect(phone.paths(/\/a\//)).toEqual(Object.keys(newer));
});
