import { expect, test } from './support/app';
import { colourAt, picture } from './support/images';
import { cover, manyBooks } from './support/records';

const BOOKS = manyBooks(60);
/** Four kinds, so that the rows of one batch all differ. */
const COLOURS = ['red', 'lime', null, 'white'];
const viewport = (app) => app.screen.locator('cdk-virtual-scroll-viewport');
const row = (app, index) => app.screen.locator(`a[href="/books/${BOOKS[index].id}"]`);

test.beforeEach(async ({ app, page }) => {
  const pictures = await Promise.all(COLOURS.map((colour) => colour && picture(page, colour)));
  await app.seed({
    books: BOOKS,
    covers: BOOKS.flatMap((_, index) =>
      pictures[index % 4] ? [cover(1000 + index, index + 1, pictures[index % 4])] : [],
    ),
  });
  await app.screen.locator('.count ~ button:last-child').click();
  await expect(app.screen.locator('app-book-row').first()).toBeVisible();
});

test('rows that are drawn together each get their own cover, down and up', async ({ app }) => {
  for (const top of [1, 2, 4, 7, 11, 30, 28, 25, 21, 0]) {
    await viewport(app).evaluate((element, top) => {
      element.scrollTop = top * element.querySelector('.row').offsetHeight;
    }, top);
    for (let index = top; index < top + 8; index++) {
      const [image, colour] = [row(app, index).locator('img'), COLOURS[index % 4]];
      await expect(row(app, index)).toBeInViewport();
      if (colour) await expect.poll(() => colourAt(image)).toBe(colour);
      else await expect(image).toHaveCount(0);
    }
  }
});

test('Tab goes through a list book by book, while rows come and go', async ({ app, page }) => {
  await row(app, 0).focus();
  for (let index = 1; index < 30; index++) {
    await expect(row(app, index)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(app, index)).toBeFocused();
  }
});
