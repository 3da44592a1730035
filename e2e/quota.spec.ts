import { chromium } from '@playwright/test';
import { App, expect, test } from './support/app';
import { frozen, tableOf, thawDatabases } from './support/frozen';
import { manyBooks } from './support/records';

test('on a real quota, an old library is exported, migrates once there is room, and can be thinned', async ({
  baseURL,
  launchOptions,
}, testInfo) => {
  let context;
  /** Chromium asks for the quota only now and then, so each one gets a browser of its own. */
  async function startWith(quotaSize) {
    await context?.close();
    const options = { ...launchOptions, ...testInfo.project.use, baseURL };
    context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    const [page] = context.pages();
    const session = await context.newCDPSession(page);
    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
    return new App(page);
  }

  const databases = frozen('database', 1);
  tableOf(databases, 'books').rows.push(...manyBooks(494));
  await thawDatabases((await startWith()).page, databases);

  let app = await startWith(1000);
  await app.page.goto('/');
  await expect(app.page.getByRole('alert')).toContainText(/storage is full.*about \d+ MB/);
  expect(await app.exportBackup()).toMatchObject({ books: { length: 500 }, covers: { length: 2 } });

  app = await startWith();
  await app.page.goto('/');
  await expect(app.text('500 books')).toBeVisible();

  app = await startWith(1000);
  await app.page.goto('/');
  await app.field('Search').fill('book 49');
  await expect(app.screen.locator('.count')).toHaveText('10 books');
  await app.button('Select').click();
  await app.button('Select all').click();
  await app.button('Delete').click();
  await app.dialog.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(app.dialog.filter({ hasText: 'can only be deleted for good' })).toBeVisible();
  await app.answer('Delete for good');
  await expect(app.books).toHaveCount(0);

  app = await startWith();
  expect(await app.exportBackup()).toMatchObject({
    books: { length: 490 },
    deletions: { length: 10 },
  });
  await context.close();
});
