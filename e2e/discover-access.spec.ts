import { checkEverywhere } from './support/access';
import { expect } from './support/app';
import { austen, AUSTEN_SOURCES } from './support/authors';
import { fakeSources } from './support/sources';
import { unlock } from './support/store';

checkEverywhere(async (app, check) => {
  const { page } = app;
  await unlock(page);
  await fakeSources(page, { ...AUSTEN_SOURCES, gutendex: { status: 503 } });
  await app.seed({ books: [austen(1, 'Sanditon')] }, '/discover');
  await app.button('Vorschläge suchen').click();
  await app.button('Ausblenden').first().click();
  await expect(app.button('Erneut versuchen')).toBeVisible();
  await expect(app.button('Rückgängig')).toBeVisible();
  await check();
  await page.goto('/achievements');
  await expect(app.text('Erreicht am')).toBeVisible();
  await check();
});
