import { expect, test } from './support/app';
import { book, TIME, uuid } from './support/records';
import { ISBN } from './support/sources';
import { fillStorage, freeStorage } from './support/storage';

const DETAIL = `/books/${uuid(1)}`;

test('every field is saved, and shown as text', async ({ app, page }) => {
  await page.goto('/books/new');
  await app.fill({ Authors: 'García Márquez, Gabriel' });
  await app.field('Authors').press('Enter');
  await app.fill({
    Title: ' <b>Bold</b> ',
    Subtitle: 'Second',
    Authors: 'Not yet a chip',
    ISBN: '0-306-40615-2',
    Publisher: 'Acme',
    Year: '1967',
    Pages: '1,200',
    Description: 'About rain.',
    'Shelf location': 'Hall, top',
    Notes: '<img src=x>\n{{count}}',
  });
  await app.field('Language').selectOption({ label: 'Spanish' });
  await app.screen.locator('app-stars').click({ position: { x: 46 * 3.25, y: 20 } });
  await app.save();
  await expect(app.heading('<b>Bold</b>')).toBeVisible();
  await expect(app.text('<img src=x>')).toBeVisible();
  await expect(app.text('Hall, top')).toBeInViewport();
  expect((await app.exportBackup()).books).toMatchObject([
    {
      title: '<b>Bold</b>',
      subtitle: 'Second',
      authors: ['García Márquez, Gabriel', 'Not yet a chip'],
      isbn13: ISBN,
      publisher: 'Acme',
      publishedYear: 1967,
      pageCount: 1200,
      language: 'es',
      description: 'About rain.',
      rating: 3.5,
      notes: '<img src=x>\n{{count}}',
    },
  ]);
});

test('a bad field gets its message beside it, and keeps what was typed', async ({ app, page }) => {
  await page.goto('/books/new');
  const cases = [
    ['Title', '  ', /required/],
    ['Authors', 'a'.repeat(151), /150 characters/],
    ['Shelf location', 'a'.repeat(101), /100 characters/],
    ['Notes', 'a'.repeat(20_001), /20,000 characters/],
    ['New collection', 'a'.repeat(61), /60 characters/],
    ['ISBN', '9780306406158', /Invalid ISBN/],
    ['Year', 'soon', /whole number/],
  ];
  await app.fill(Object.fromEntries(cases));
  await app.button('Save').click();
  for (const [label, value, message] of cases) {
    await expect(app.field(label)).toHaveAccessibleDescription(message);
    await expect(app.field(label)).toHaveValue(value);
  }
  await expect(app.field('Title')).toBeFocused();
});

test('a 21st author is refused until one is removed', async ({ app }) => {
  await app.seed({ books: [book(1, { authors: [...'ABCDEFGHIJKLMNOPQRST'] })] }, `${DETAIL}/edit`);
  await app.fill({ Authors: 'U' });
  await app.button('Save').click();
  await expect(app.field('Authors')).toHaveAccessibleDescription(/20 authors/);
  await app.button('Remove A').click();
  await app.save();
  await expect(app.screen.locator('.authors a')).toHaveText([...'BCDEFGHIJKLMNOPQRSTU']);
});

test('a double tap on Save makes one book', async ({ app, page }) => {
  await page.goto('/books/new');
  await app.fill({ Title: 'Once' });
  await app.button('Save').dblclick();
  await expect(app.heading('Once')).toBeVisible();
  expect((await app.exportBackup()).books).toHaveLength(1);
});

test('a second copy of an ISBN is asked about, an edit of the first is not @long', async ({
  app,
  page,
}) => {
  await app.seed({ books: [book(1, { isbn13: ISBN })] }, `${DETAIL}/edit`);
  await app.save();
  await page.goto('/books/new');
  await app.fill({ Title: 'Again', ISBN: '0306406152' });
  await app.button('Save').click();
  await expect(app.dialog).toContainText('Already in library – add another copy?');
  await app.answer('Cancel');
  await app.button('Save').click();
  await app.answer('Add copy');
  await app.back();
  await expect(app.books).toHaveCount(2);
});

test('leaving with unsaved changes asks first, also by the back button', async ({ app, page }) => {
  await app.seed({ books: [book(1)] }, DETAIL);
  await app.edit();
  await app.fill({ Title: 'Changed' });
  await app.button('Cancel').click();
  await app.answer('Keep editing');
  await page.evaluate(() => history.back());
  await app.answer('Keep editing');
  await expect(page).toHaveURL(`${DETAIL}/edit`);
  await expect(app.field('Title')).toHaveValue('Changed');
  await page.evaluate(() => history.back());
  await app.answer('Discard');
  await expect(app.heading('Book 1')).toBeVisible();
  await app.edit();
  await expect(app.field('Title')).toHaveValue('Book 1');
  await app.button('Cancel').click();
  await expect(page).toHaveURL(DETAIL);
});

test('a full storage is reported, and the form is kept @long', async ({ app, page }) => {
  await page.goto('/books/new');
  await app.fill({ Title: 'Kept' });
  await fillStorage(page, 'books');
  await app.button('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('storage is full');
  await freeStorage(page);
  await app.save();
  expect((await app.exportBackup()).books).toMatchObject([{ title: 'Kept' }]);
});

test('a lost connection to the database is reported, and the next try works', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (tables, mode) {
      this.isLost ||= window.isLosing;
      if (this.isLost) throw new DOMException('Connection lost', 'UnknownError');
      return transaction.call(this, tables, mode);
    };
  });
  await page.goto('/books/new');
  await app.fill({ Title: 'Kept' });
  await page.evaluate(() => (window.isLosing = true));
  await app.button('Save').click();
  await expect(app.screen.getByRole('alert')).toContainText('connection to the database was lost');
  await page.evaluate(() => (window.isLosing = false));
  await app.save();
  await expect(app.heading('Kept')).toBeVisible();
});

test.describe('dates', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a book marked Read at 23:30 shows that day', async ({ app, page }) => {
    await page.clock.setFixedTime('2026-03-01T23:30:00-05:00');
    await app.seed({ books: [book(1)] }, DETAIL);
    await app.field('Read').check();
    await expect(app.text('Finished March 1, 2026')).toBeVisible();
    await app.edit();
    await expect(app.field('Finished')).toHaveValue('2026-03-01');
  });

  test('stay when notes are edited, and can be changed or cleared @long', async ({ app, page }) => {
    const dates = { startedAt: '2026-01-02T03:04:05.000Z', finishedAt: TIME };
    await app.seed({ books: [book(1, { readingStatus: 'read', ...dates })] }, `${DETAIL}/edit`);
    await app.fill({ Notes: 'Good' });
    await app.save();
    expect((await app.exportBackup()).books).toMatchObject([dates]);

    await page.goto(`${DETAIL}/edit`);
    await app.field('Finished').press('Backspace');
    await app.button('Save').click();
    await expect(app.field('Finished')).toHaveAccessibleDescription(/not a complete/);
    await app.fill({ Finished: '2019-07-24' });
    await expect(app.field('Finished')).toHaveAccessibleDescription(/before the day you started/);
    await app.button('Clear start date').click();
    await app.save();
    await expect(app.screen.locator('.dates')).toHaveText('Finished July 24, 2019');
  });
});

test('a tap on an author edits the name in its place', async ({ app }) => {
  await app.seed({ books: [book(1, { authors: ['Ana Riuz', 'Mira Kel'] })] }, `${DETAIL}/edit`);
  await app.button('Change Ana Riuz').click();
  await expect(app.field('Authors')).toHaveValue('Ana Riuz');
  await app.fill({ Authors: 'Ana Matute Ausejo' });
  await expect(app.text(/Sorted under “Ausejo”.*“Surname, Given”/)).toBeVisible();
  await app.save();
  expect((await app.exportBackup()).books[0].authors).toEqual(['Ana Matute Ausejo', 'Mira Kel']);
});

test('the middle of a star gives the whole star, and dragging follows', async ({ app, page }) => {
  await page.goto('/books/new');
  const stars = app.screen.locator('app-stars');
  const at = (star) => ({ position: { x: 46 * star, y: 20 } });
  await stars.click(at(3.5));
  await expect(app.field('Rating')).toHaveValue('4');
  await page.mouse.down();
  await stars.hover(at(1.2));
  await page.mouse.up();
  await expect(app.field('Rating')).toHaveValue('1.5');
});

test("the library's own languages come first", async ({ app }) => {
  await app.seed({ books: [book(1, { language: 'sv' })] }, '/books/new');
  const own = app.field('Language').locator('optgroup').first().locator('option');
  await expect(own).toHaveText(['English', 'Swedish']);
});

test('the key for an ISBN’s X shows only where one can follow', async ({ app, page }) => {
  await page.goto('/books/new');
  await app.fill({ ISBN: '978080442' });
  await expect(app.button('Type the final X')).toHaveCount(0);
  await app.fill({ ISBN: '080442957' });
  await app.button('Type the final X').click();
  await expect(app.field('ISBN')).toHaveValue('080442957X');
});

test('in a new form, Wishlist switches Owned off until the reader sets it', async ({
  app,
  page,
}) => {
  await page.goto('/books/new');
  await app.toggle('Wishlist').check();
  await expect(app.toggle('Owned')).not.toBeChecked();
  await app.toggle('Wishlist').uncheck();
  await expect(app.toggle('Owned')).toBeChecked();
  await app.toggle('Owned').uncheck();
  await app.toggle('Owned').check();
  await app.toggle('Wishlist').check();
  await expect(app.toggle('Owned')).toBeChecked();
});

test('Save knows a book without its ISBN, and a doubt or a further volume is no copy', async ({
  app,
}) => {
  const authors = ['Mira Kel'];
  const books = [
    book(1, { title: 'The Weir', authors }),
    book(2, { title: 'Ember', authors, owned: false, wishlist: true }),
  ];
  await app.seed({ books }, '/books/new');
  await app.fill({ Title: 'Weir, The', Authors: 'Mira Kel' });
  await app.button('Save').click();
  await expect(app.dialog).toContainText('You have this book: “The Weir”');
  await app.answer('Cancel');
  await app.fill({ Title: 'The Weir (Book 2)' });
  await app.button('Save and add next').click();

  await expect(app.field('Title')).toHaveValue('');
  const toast = app.page.locator('ion-toast .toast-wrapper', { hasText: 'is saved' });
  await expect(toast).toBeInViewport({ ratio: 1 });
  const { y, height } = await toast.boundingBox();
  expect(y + height).toBeLessThan((await app.screen.locator('footer').boundingBox()).y);

  await app.fill({ Title: 'Ember: Ash Gate', Authors: 'Mira Kel' });
  await app.button('Save').click();
  await expect(app.dialog).toContainText('This may be on your wishlist: “Ember”');
  await app.answer('Add as a new book');
  await app.back();
  await expect(app.books).toHaveCount(4);
});
