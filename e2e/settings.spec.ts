import { contentOf, expect, test } from './support/app';
import { picture } from './support/images';
import { book, cover, uuid } from './support/records';

for (const [locale, language, heading] of [
  ['fr-FR', 'fr', 'Votre bibliothèque est vide'],
  ['fr-CA', 'fr', 'Votre bibliothèque est vide'],
  ['de-AT', 'de', 'Deine Bibliothek ist leer'],
  ['es-419', 'es', 'Tu biblioteca está vacía'],
  ['nb-NO', 'en', 'Your library is empty'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`check 12: the first launch is in ${language}`, async ({ app, page }) => {
      await page.goto('/');
      await expect(app.heading(heading)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  });
}

test('a new language reaches every menu, title and date with no reload @long', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.seed({ books: [book(1, { pageCount: 1200 })] }, '/settings');
  await page.evaluate(() => (window.isSamePage = true));
  await app.field('Language').selectOption({ label: 'Deutsch' });
  await expect(app.heading('Einstellungen')).toBeVisible();
  await expect(page).toHaveTitle('Bücherregal');
  await expect(app.field('Standardsortierung')).toContainText('Titel, A bis Z');
  await page
    .getByRole('navigation', { name: 'Menü' })
    .getByRole('link', { name: 'Bibliothek' })
    .click();
  await app.books.click();
  await expect(app.screen.locator('dd')).toHaveText(['1.200', '1. März 2026']);
  expect(await page.evaluate(() => window.isSamePage)).toBe(true);
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('the default view and sort apply to the Library', async ({ app }) => {
  await app.seed({ books: [book(1), book(2)] }, '/settings');
  await app.field('Default view').selectOption({ label: 'List' });
  await app.field('Default sort').selectOption({ label: 'Title, Z to A' });
  await app.menu('Library');
  await expect(app.screen.locator('app-book-row .title')).toHaveText(['Book 2', 'Book 1']);
});

test('clearing the cache touches no book or cover @long', async ({ app, page }) => {
  await app.seed({
    books: [book(1, { mainCoverId: uuid(5) })],
    covers: [cover(5, 1, await picture(page))],
  });
  const before = await app.exportBackup();
  await app.button('Clear cache').click();
  await expect(app.text('Cache cleared')).toBeVisible();
  expect(contentOf(await app.exportBackup())).toEqual(contentOf(before));
  await page.goto('/library');
  await expect(app.books.locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test('on a small phone, the outcome of an import and an export is in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.chooseBackup('{}');
  await expect(app.screen.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await page.reload();
  await app.exportBackup();
  await expect(app.text('Backup exported')).toBeInViewport({ ratio: 1 });
});
