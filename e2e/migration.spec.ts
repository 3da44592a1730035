import { App, expect, test } from './support/app';
import { contentOfVersion, frozen, tableOf, thawDatabases, wholeContentOf } from './support/frozen';
import { backup, book, manyBooks } from './support/records';
import { changeSchema, stallWrite, storedRows } from './support/storage';

test.use({ timezoneId: 'America/New_York' });

for (const version of [1, 5]) {
  test(`the frozen version ${version} database opens whole`, async ({ app, page }) => {
    await thawDatabases(page, frozen('database', version));
    await page.goto('/');
    await app.field('Search').fill('boell');
    await expect(app.titles).toHaveText(['Finished before it began']);
    expect(wholeContentOf(await app.exportBackup())).toMatchObject(contentOfVersion(version));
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

test('a migration shows its progress, and loses nothing when killed', async ({ page, context }) => {
  const databases = frozen('database', 1);
  tableOf(databases, 'books').rows.push(...manyBooks(594));
  await thawDatabases(page, databases);
  await stallWrite(page, 'head', 0, { fromStart: true });
  await page.goto('/');
  const progress = page.getByRole('progressbar', { name: 'Updating your library' });
  await expect(progress).toHaveJSProperty('value', 1);
  await page.close();
  const next = new App(await context.newPage());
  expect((await next.exportBackup()).books).toHaveLength(600);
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
