import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';

const link = (app, name) => app.screen.getByRole('link', { name });

test('the policy in the app is the one on its web page', async ({ app, page }) => {
  await page.goto('/settings');
  await link(app, 'Privacy policy').click();
  await expect(app.heading('In short')).toBeVisible();
  const paragraphs = await app.screen.locator('p').allTextContents();
  await app.button('Back').click();
  await expect(app.heading('Settings')).toBeVisible();
  await page.goto('/privacy-policy.html');
  await expect(page.locator('#en p')).toHaveText(paragraphs);
  await expect(page.locator('article')).toHaveCount(4);
});

test('the licences show, also after a failed load', async ({ app, page }) => {
  await page.route('**/3rdpartylicenses.txt', (route) => route.abort(), { times: 1 });
  await page.goto('/licences');
  await expect(app.text('could not be loaded')).toBeVisible();
  await app.button('Try again').click();
  for (const [name, text] of Object.entries({
    dexie: 'Apache License',
    Literata: 'Open Font License',
    'zxing-cpp': 'ZXing authors',
    'zxing-wasm': 'MIT',
  })) {
    const summary = page.locator('summary', { hasText: name });
    await summary.click();
    await expect(app.screen.locator('details', { has: summary }).locator('p')).toContainText(text);
  }
});

checkEverywhere(async (app, check) => {
  await app.page.goto('/privacy');
  await expect(app.heading('Kurz gesagt')).toBeVisible();
  await check();
  await app.page.goto('/licences');
  await app.screen.locator('summary', { hasText: 'Literata' }).click();
  await check();
});
