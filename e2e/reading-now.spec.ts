import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { book, collection, link, manyBooks, TIME, uuid } from './support/records';

const reading = (number, fields) => book(number, { readingStatus: 'reading', ...fields });
const LOANS = [{ id: uuid(900), direction: 'lent', person: 'Anna', since: TIME }];
const LIBRARY = {
  books: [reading(1, { title: 'Weir', pageCount: 480 }), ...manyBooks(40, 2)],
};
const rowOf = (app) => app.screen.getByRole('region', { name: 'Reading now' });

async function choose(app, opener, item) {
  await app.button(opener).click();
  await app.page.locator('ion-action-sheet').getByRole('button', { name: item }).click();
  await expect(app.page.locator('ion-action-sheet')).toHaveCount(0);
}

test('the row updates a book in two taps, scrolls away, and goes with its last book', async ({
  app,
  page,
}) => {
  await app.seed(LIBRARY);
  const update = rowOf(app).getByRole('button', { name: 'Update progress' });
  await update.click();
  await expect(app.field('Page')).toBeFocused();
  await page.keyboard.type('212');
  await app.button('Save').click();
  await expect(update).toContainText('Page 212 of 480');

  await app.button('Owned').click();
  await expect(rowOf(app)).toHaveCount(0);
  await app.button('All').click();
  await app.screen.locator('app-row-scroller').evaluate((list) => (list.scrollTop = 200));
  await expect(rowOf(app)).not.toBeInViewport();

  await update.click();
  await app.field('Page').fill('480');
  await page.keyboard.press('Enter');
  await app.button('Mark as read').click();
  await expect(rowOf(app)).toHaveCount(0);
});

test('the row is there with the first cover, and moves none', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.tops = new Set();
    const watch = () => {
      const cell = document.querySelector('.cell');
      if (cell) window.tops.add(cell.getBoundingClientRect().top);
      requestAnimationFrame(watch);
    };
    watch();
  });
  await app.seed(LIBRARY);
  // The second start shows the cached first screen.
  for (let start = 0; start < 2; start++) {
    await expect(app.text('41 books')).toBeVisible();
    await expect(rowOf(app)).toBeVisible();
    expect(await page.evaluate(() => window.tops.size)).toBe(1);
    if (start === 0) await page.reload();
  }
});

test('giving up many books empties an old import’s collection, and counts as neither', async ({
  app,
}) => {
  await app.seed({
    books: [book(1, { startedAt: TIME }), book(2), book(3)],
    collections: [collection(11, 'Nicht beendet')],
    bookCollections: [link(1, 11), link(2, 11)],
  });
  await app.button('Nicht beendet').click();
  await app.button('Select').click();
  await app.button('Select all').click();
  await choose(app, 'Mark as', 'Gave up');
  await app.answer('Delete');
  await expect(app.button('Nicht beendet')).toHaveCount(0);
  await app.button('Stop selecting').click();
  await expect(app.books.getByRole('img', { name: 'Gave up' })).toHaveCount(2);
  await app.button('Filters').click();
  for (const name of ['Unread 1', 'Read 0']) await expect(app.button(name)).toBeVisible();
  await app.button('Gave up 2').click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);

  await app.button('Show 2 books').click();
  const undo = app.page.getByRole('button', { name: 'Undo' });
  await undo.click();
  await expect(app.page.locator('.banner')).toContainText('2 books changed');
  await undo.click();
  await app.button('All').click();
  await app.button('Nicht beendet').click();
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);
});

test('the Finished sort stands a book that was read again under both years', async ({ app }) => {
  const earlierReadings = [{ startedAt: null, finishedAt: '2019-05' }];
  const read = (number, fields) => book(number, { readingStatus: 'read', ...fields });
  await app.seed({
    books: [read(1, { finishedAt: TIME, earlierReadings }), read(2, { finishedAt: '2019' })],
  });
  await app.field('Sort').selectOption('finished.desc');
  await expect(app.titles).toHaveText(['Book 1', 'Book 1', 'Book 2']);
  await expect(app.screen.locator('app-bookcase h2')).toHaveText(['2026 1 book', '2019 2 books']);
});

test('Surprise me draws among the books in view, and opens one', async ({ app, page }) => {
  await app.seed({ books: [book(1), book(2), book(3, { readingStatus: 'read' })] });
  await expect(app.titles).toHaveCount(3);
  await expect(app.button('More for these books')).toHaveCount(0);
  await app.button('Unread').click();
  await choose(app, 'More for these books', 'Surprise me');
  const drawn = page.getByRole('dialog').getByRole('heading', { level: 3 });
  await expect(drawn).toHaveText(/Book [12]/);
  const other = (await drawn.innerText()) === 'Book 1' ? 'Book 2' : 'Book 1';
  await app.button('Another one').click();
  await expect(drawn).toHaveText(other);
  await app.screen.getByRole('link', { name: 'Open book' }).click();
  await expect(app.heading(other)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('many books are lent at once, found by the name, and deleted only with a word', async ({
  app,
  page,
}) => {
  await app.seed({ books: manyBooks(3) });
  await app.button('Select').click();
  await app.button('Select all').click();
  await app.field('Book 3').uncheck();
  await app.button('Lend').click();
  await page.getByRole('dialog').locator('input[type=text]').fill('Anna');
  await page.getByRole('dialog').getByRole('button', { name: 'Lend', exact: true }).click();
  await expect(app.text('With Anna')).toHaveCount(2);
  await app.screen.getByRole('searchbox').fill('anna');
  await expect(app.titles).toHaveText(['Book 1', 'Book 2']);
  await app.button('Delete').click();
  await expect(app.dialog).toContainText('2 books are still on loan.');
  await app.answer('Delete');
  await expect(app.titles).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.text('With Anna')).toHaveCount(2);
});

test('a tablet keeps its smaller covers @long', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1100 });
  await app.seed(LIBRARY);
  const firstRow = app.screen.locator('.row').first().locator('.cell');
  await expect(firstRow).toHaveCount(4);
  await choose(app, 'More for these books', 'Smaller covers');
  await expect(firstRow).toHaveCount(5);
  await page.reload();
  await expect(firstRow).toHaveCount(5);
});

checkEverywhere(async (app, check) => {
  const marked = [reading(1, { progress: { percent: 40 } }), book(2, { loans: LOANS })];
  await app.seed({
    books: [...marked, book(3, { readingStatus: 'stopped' }), ...manyBooks(10, 4)],
  });
  await expect(app.text('13 Bücher')).toBeVisible();
  await check();
  await choose(app, 'Mehr zu diesen Büchern', 'Überrasch mich');
  await expect(app.button('Ein anderes')).toBeVisible();
  await check();
});
