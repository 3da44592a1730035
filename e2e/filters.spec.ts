import { expect, test } from './support/app';
import { book, collection, link } from './support/records';

const volume = (id, number, fields) =>
  book(id, { authors: ['Ana Ruiz'], series: [{ name: 'Tides', number }], ...fields });
const LIBRARY = {
  books: [
    volume(1, '12', { format: 'ebook', publishedYear: 1994, readingStatus: 'read' }),
    volume(2, '6', { format: 'audiobook', publishedYear: 2001, authors: ['Ruiz, Ana'] }),
    book(3, { authors: ['Ann Zorn'], publishedYear: 1999 }),
    book(4),
  ],
  collections: [collection(11, 'Sea'), collection(12, 'Gifts')],
  bookCollections: [link(1, 11), link(2, 11), link(2, 12), link(3, 12)],
};

test('the sheet combines and excludes collections, and its counts follow', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY);
  await app.button('Filters').click();
  await app.button('Sea 2').click();
  await app.button('Gifts 1').click();
  await expect(app.button('Show 1 book')).toBeVisible();
  await app.field('In any of these').check();
  await expect(app.button('Unread 2')).toBeVisible();
  await expect(app.button('or Gifts')).toBeAttached();
  await app.button('Without Sea').click();
  await page.keyboard.press('Escape');
  await expect(app.button('Filters')).toBeFocused();
  await expect(app.titles).toHaveText(['Book 3']);
  await app.button('Without Sea').click();
  await expect(app.titles).toHaveText(['Book 2', 'Book 3']);
});

test('an author, a series and a decade combine as chips, and stay out of the URL', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY);
  await app.button('Filters').click();
  const choices = { Author: 'Ana Ruiz 2', Series: 'Tides 2', Decade: '1990s 1' };
  for (const [fold, option] of Object.entries(choices)) {
    await app.screen.locator('summary', { hasText: fold }).click();
    await app.button(option).click();
  }
  await expect(app.screen.locator('summary', { hasText: 'Publisher' })).toHaveCount(0);
  await app.button('Unread 0').click();
  await expect(app.button('Tides 0')).toHaveAttribute('aria-pressed', 'true');
  await app.button('Read 1').click();
  await app.button('Show 1 book').click();
  await app.button('Read').click();
  await expect(app.titles).toHaveText(['Book 1']);
  await app.button('1990s').click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);
  await expect(app.button('Tides')).toHaveAttribute('aria-pressed', 'true');
  await expect(page).toHaveURL('/library');
});

test('the author sort has headings and keeps a series in order, with numbers and formats', async ({
  app,
}) => {
  await app.seed(LIBRARY);
  await app.field('Sort').selectOption({ label: 'Author, A to Z' });
  const expectShelf = async () => {
    await expect(app.screen.locator('app-bookcase :is(h2, .number)')).toHaveText([
      /R\s+2 books/,
      '#6',
      '#12',
      /Z\s+1 book/,
      /No author/,
    ]);
    await expect(app.books.nth(0).getByRole('img', { name: 'Audiobook' })).toBeVisible();
    await expect(app.books.nth(1).getByRole('img', { name: 'E-book' })).toBeVisible();
  };
  await expectShelf();
  await app.button('List view').click();
  await expectShelf();
});

test.describe('on a small phone, in German', () => {
  test.use({ locale: 'de', viewport: { width: 320, height: 568 } });

  test('"Read", the sort and an open collection are all on the screen', async ({ app }) => {
    await app.seed(LIBRARY);
    await app.button('Gifts').click();
    for (const tool of [app.button('Gelesen'), app.button('Gifts'), app.field('Sortieren')]) {
      await expect(tool).toBeInViewport({ ratio: 1 });
    }
  });
});
