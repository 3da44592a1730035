import { expect, test } from './support/app';
import { book, uuid } from './support/records';
import { storedRows } from './support/storage';

const DETAIL = `/books/${uuid(1)}`;
const THEN = { startedAt: '2019-07-01T12:00:00.000Z', finishedAt: '2019-07-24T12:00:00.000Z' };
const READ = { books: [book(1, { readingStatus: 'read', ...THEN })] };
const NOW = '2026-05-05T12:00:00.000Z';

const stored = (page) => expect.poll(async () => (await storedRows(page)).books[0]);

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test.describe('on Detail', () => {
  test.beforeEach(({ app }) => app.seed(READ, DETAIL));

  test('Unread asks before it erases the dates', async ({ app, page }) => {
    await app.field('Unread').click();
    await expect(app.dialog).toContainText('July 1, 2019 – July 24, 2019');
    await app.answer('Cancel');
    await expect(app.field('Read')).toBeChecked();
    await stored(page).toMatchObject(THEN);
    await app.field('Unread').click();
    await app.answer('Erase dates');
    await stored(page).toMatchObject({ startedAt: null, finishedAt: null });
  });

  test('a new reading keeps the old one, until Edit removes it', async ({ app, page }) => {
    await app.field('Reading').click();
    await app.answer('New reading');
    await app.field('Read').click();
    await expect(app.button('July 1, 2019 – July 24, 2019')).toBeVisible();
    await stored(page).toMatchObject({ readingStatus: 'read' });
    expect((await app.exportBackup()).books).toMatchObject([
      { startedAt: NOW, finishedAt: NOW, earlierReadings: [THEN] },
    ]);
    await page.goto(`${DETAIL}/edit`);
    await app.screen.getByRole('button', { name: 'Remove the reading of July 1' }).click();
    await app.save();
    await stored(page).toMatchObject({ finishedAt: NOW, earlierReadings: [] });
  });

  test('the same reading loses only its finish', async ({ app, page }) => {
    await app.field('Reading').click();
    await app.answer('Cancel');
    await expect(app.field('Read')).toBeChecked();
    await app.field('Reading').click();
    await app.answer('Same reading');
    await stored(page).toMatchObject({ ...THEN, finishedAt: null, earlierReadings: [] });
  });
});

test.describe('in the form', () => {
  test('a corrected status leaves the stored dates', async ({ app, page }) => {
    await app.seed(READ, `${DETAIL}/edit`);
    await app.field('Unread').check();
    await app.field('Reading').click();
    await app.answer('New reading');
    await expect(app.field('Started')).toHaveValue('2026-05-05');
    await app.field('Read').check();
    await app.save();
    await stored(page).toMatchObject({ ...THEN, earlierReadings: [] });
  });

  test('a new reading with typed dates stands beside the old one', async ({ app, page }) => {
    await app.seed(READ, `${DETAIL}/edit`);
    await app.field('Reading').click();
    await app.answer('New reading');
    await app.fill({ Started: '2026-03-01', Finished: '2026-02-01' });
    await app.field('Read').check();
    await expect(app.field('Finished')).toHaveAccessibleDescription(/before the day you started/);
    await app.fill({ Finished: '2026-04-01' });
    await app.save();
    await expect(app.text('Finished April 1, 2026')).toBeVisible();
    await stored(page).toMatchObject({ readingStatus: 'read', earlierReadings: [THEN] });
  });

  test('saving as Unread asks', async ({ app, page }) => {
    await app.seed(READ, `${DETAIL}/edit`);
    await app.field('Unread').check();
    await app.button('Save').click();
    await app.answer('Cancel');
    await stored(page).toMatchObject(THEN);
    await app.button('Save').click();
    await app.answer('Erase dates');
    await stored(page).toMatchObject({ readingStatus: 'unread', finishedAt: null });
  });

  test('Read corrected to Reading has no finish, and a typed date stays', async ({ app, page }) => {
    await page.goto('/books/new');
    await app.field('Read').check();
    await app.fill({ Title: 'New', Started: '2026-01-02' });
    await app.field('Reading').check();
    await expect(app.field('Finished')).toHaveValue('');
    await expect(app.field('Started')).toHaveValue('2026-01-02');
    await app.fill({ Finished: '2062-01-01' });
    await app.button('Save').click();
    await expect(app.field('Finished')).toHaveAccessibleDescription(/still to come/);
  });
});

test.describe('a book given up, with rough dates', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });
  const dates = { startedAt: '2019', finishedAt: null, stoppedAt: '2019-05' };
  const extras = { format: 'ebook', series: [{ name: 'Tides', number: '2' }] };
  const givenUp = { readingStatus: 'stopped', ...dates, progress: { page: 212 }, ...extras };

  test('shows as it is, outlasts an edit, and can be read anew', async ({ app, page }) => {
    await app.seed({ books: [book(1, givenUp)] }, DETAIL);
    const facts = ['Started in 2019', 'Gave up in May 2019'];
    await expect(app.screen.locator('.dates span')).toHaveText(facts);
    await expect(app.text('Gave up · At page 212')).toBeVisible();
    await app.edit();
    await expect(app.text('Gave up in May 2019')).toBeVisible();
    await app.field('Started').press('Tab');
    await expect(app.field('Started')).toHaveValue('2019');
    await app.fill({ Notes: 'Too slow' });
    await app.save();
    await stored(page).toMatchObject({ ...givenUp, notes: 'Too slow' });

    await app.field('Reading').click();
    await expect(app.dialog).toContainText('Gave up in May 2019');
    await app.answer('Start anew');
    await expect(app.button('2019 – May 2019 (gave up)')).toBeVisible();
    await stored(page).toMatchObject({ startedAt: NOW, earlierReadings: [dates], ...extras });
    await expect(app.screen.locator('.dates span')).toHaveText(['Started May 5, 2026']);
  });
});
