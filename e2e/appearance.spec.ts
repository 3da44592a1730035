import { expect, test } from './support/app';
import { FakePhone } from './support/phone';

const PAPER = { light: 'rgb(246, 239, 226)', dark: 'rgb(29, 24, 19)' };

test('a chosen theme outranks the system’s, lasts, and tints the bars', async ({ app, page }) => {
  const phone = await new FakePhone().install(page.context());
  const expectPaper = async (theme, color) => {
    await expect(page.locator('body')).toHaveCSS('background-color', PAPER[theme]);
    await expect(page.locator('html')).toHaveCSS('color-scheme', theme);
    await expect.poll(() => phone.callsTo('setBackgroundColor').at(-1)).toEqual({ color });
  };
  await page.goto('/settings');
  await app.field('Colours').selectOption('Dark');
  await expectPaper('dark', '#1d1813');
  await app.field('Colours').selectOption('Light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await expectPaper('light', '#f6efe2');
  await app.field('Colours').selectOption('System');
  await expectPaper('dark', '#1d1813');
});

test('an upright tablet folds its menu away, and remembers that', async ({ app, page }) => {
  const link = page.locator('ion-menu').getByRole('link', { name: 'Settings' });
  const menuButton = (name) => page.locator('ion-menu').getByRole('button', { name });
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto('/library');
  await menuButton('Fold the menu away').click();
  await expect(link).toBeHidden();
  await page.reload();
  await expect(app.button('Menu')).toBeVisible();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(link).toBeInViewport();
  await expect(menuButton('Fold the menu away')).toBeHidden();
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.button('Menu').click();
  await menuButton('Keep the menu open').click();
  await expect(app.button('Menu')).toBeHidden();
  await link.click();
  await expect(app.heading('Settings')).toBeVisible();
});

test('a stored theme that does not exist counts as the system’s', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('theme', 'sepia'));
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  await expect(app.field('Colours')).toHaveValue('system');
  await expect(page.locator('body')).toHaveCSS('background-color', PAPER.dark);
});
