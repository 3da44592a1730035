import { expect, test } from './support/app';
import { colourAt, picture } from './support/images';
import { cover, manyBooks, uuid } from './support/records';

const BOOKS = manyBooks(60);
/** Four kinds, so that the rows of one batch all differ. */
const COLOURS = ['red', 'lime', null, 'white'];
const viewport = (app) => app.screen.locator('app-row-scroller');
const row = (app, index) => app.screen.locator(`a[href="/books/${BOOKS[index].id}"]`);
const scrollTo = (app, top) =>
  viewport(app).evaluate((element, top) => {
    element.scrollTop = top * element.querySelector('.row').offsetHeight;
  }, top);

/** Notes the id of each thumbnail that is read. The first read of `failing` throws. */
const watchReads = (page, failing?) =>
  page.evaluateHandle((failing) => {
    const [ids, { get }] = [[], IDBObjectStore.prototype];
    IDBObjectStore.prototype.get = function (id) {
      const isFirst = !ids.includes(id);
      if (this.name === 'thumbnails') ids.push(id);
      if (isFirst && id === failing) throw new DOMException('Lost', 'UnknownError');
      return get.call(this, id);
    };
    return ids;
  }, failing);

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
  await expect(row(app, 0).locator('img')).toBeVisible();
});

test('rows that are drawn together each get their own cover, down and up @long', async ({
  app,
}) => {
  for (const top of [1, 2, 4, 7, 11, 30, 28, 25, 21, 0]) {
    await scrollTo(app, top);
    for (let index = top; index < top + 8; index++) {
      const [image, colour] = [row(app, index).locator('img'), COLOURS[index % 4]];
      await expect(row(app, index)).toBeInViewport();
      if (colour) await expect.poll(() => colourAt(image)).toBe(colour);
      else await expect(image).toHaveCount(0);
    }
  }
});

test('a scroll reads thumbnails before their rows exist, and only once', async ({ app, page }) => {
  const reads = await watchReads(page);
  await scrollTo(app, 6);
  await expect.poll(() => reads.jsonValue()).toContain(uuid(1020));
  await expect(row(app, 20)).toHaveCount(0);
  await scrollTo(app, 14);
  await expect.poll(() => colourAt(row(app, 20).locator('img'))).toBe('red');
  expect((await reads.jsonValue()).filter((id) => id === uuid(1020))).toHaveLength(1);
});

test('a jump reads only the thumbnails that it shows', async ({ app, page }) => {
  const reads = await watchReads(page);
  await scrollTo(app, 32);
  await expect.poll(() => colourAt(row(app, 36).locator('img'))).toBe('red');
  expect(await reads.jsonValue()).toHaveLength(await viewport(app).locator('img').count());
});

test('a thumbnail that could not be read ahead is read again for its row', async ({
  app,
  page,
}) => {
  const reads = await watchReads(page, uuid(1020));
  await scrollTo(app, 6);
  await expect.poll(() => reads.jsonValue()).toContain(uuid(1020));
  await scrollTo(app, 14);
  await expect.poll(() => colourAt(row(app, 20).locator('img'))).toBe('red');
});

test('Tab goes through a list book by book, while rows come and go', async ({ app, page }) => {
  await row(app, 0).focus();
  for (let index = 1; index < 30; index++) {
    await expect(row(app, index)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(app, index)).toBeFocused();
  }
});
