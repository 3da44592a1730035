import { expect, test } from './support/app';
import { manyBooks } from './support/records';

const BOOKS = 3000;

// An emulated scale factor would not lower Chromium's limit on an element's height.
test.use({
  viewport: null,
  launchOptions: [
    ({ launchOptions }, use) =>
      use({
        ...launchOptions,
        args: [...launchOptions.args, '--force-device-scale-factor=3.5', '--window-size=500,900'],
      }),
    { scope: 'worker' },
  ],
});

test('every book is in reach of a list that is taller than an element can be @long', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(BOOKS) });
  await expect(app.text('3,000 books')).toBeVisible();
  await app.button('List view').click();
  // The rows are as high as the ruler asks for. These make up the height of 200,000 books.
  await page.addStyleTag({ content: 'app-bookcase .ruler { font-size: 1400px }' });
  const list = app.screen.locator('app-row-scroller');
  const rowOf = (number) => list.locator('.row', { hasText: new RegExp(`Book ${number}(?!\\d)`) });
  await expect(list.and(page.locator('.list'))).toHaveCSS('--row-height', '6037px');
  const restBelow = () =>
    list.evaluate((all) => all.scrollHeight - all.clientHeight - all.scrollTop);

  await rowOf(1).getByRole('link').press('End');
  await expect.poll(restBelow).toBeLessThan(2);
  // The last row is empty, and as high as the others.
  await list.evaluate((element) => (element.scrollTop -= 3000));
  await list.evaluate(() => new Promise(requestAnimationFrame));
  await list.evaluate((element) => (element.scrollTop -= 3000));
  await expect(rowOf(BOOKS)).toBeInViewport();
  await page.keyboard.press('Home');
  await expect(rowOf(1)).toBeInViewport();
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(0);

  const handle = app.screen.getByRole('slider');
  await handle.press('End');
  await handle.press('ArrowUp');
  await expect(rowOf(2941)).toBeInViewport();
  const { y } = await rowOf(2941).boundingBox();
  await list.evaluate((element) => (element.scrollTop -= 100));
  await expect.poll(async () => (await rowOf(2941).boundingBox()).y).toBeCloseTo(y + 100, -0.3);
});
