import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { book } from './support/records';

const read = (number, title, finishedAt, fields) =>
  book(number, { title, finishedAt, readingStatus: 'read', authors: ['Mira Kel'], ...fields });

const books = [
  read(1, 'Weir', '2026-03-10T12:00:00Z', {
    pageCount: 1200,
    rating: 4.5,
    language: 'de',
    earlierReadings: [{ startedAt: null, finishedAt: '2024-05' }],
  }),
  read(2, 'Tide', '2026-03', { format: 'audiobook', minutes: 570, pageCount: 300 }),
  read(3, 'Reef', '2026-01-01T04:30:00Z', { pageCount: 80 }),
  read(4, 'Salt', '2026', { authors: ['Jo Lind'] }),
  read(5, 'Ember', null, { pageCount: 50 }),
  book(6, { readingStatus: 'stopped', stoppedAt: '2026-02', pageCount: 700 }),
];

const totals = (app) => app.screen.locator('app-totals button');

test.use({ timezoneId: 'America/New_York' });
test.beforeEach(({ page }) => page.clock.setSystemTime(new Date('2026-07-02T16:00:00Z')));

test('each figure opens its books, and Back returns to the same place', async ({ app, page }) => {
  await app.seed({ books }, '/reading');
  await expect(totals(app)).toHaveText(['3 books', '1,200 pages', '9.5 hours heard']);

  const figures = {
    'March: 2 books, 1,200 pages, 9.5 hours': ['Tide', 'Weir'],
    '1 book was finished without a date': ['Ember'],
    '1 book has no page count': ['Salt'],
    'German: 1 book': ['Weir'],
  };
  for (const [name, titles] of Object.entries(figures)) {
    await app.button(name).click();
    await expect(app.titles).toHaveText(titles);
    await page.goBack();
    await expect(app.button(name)).toBeInViewport();
  }

  await app.button('Earlier year').click();
  await expect(app.button('December: 1 book, 80 pages')).toBeVisible();
  await app.field('Year').selectOption('All time');
  await expect(totals(app)).toHaveText(['6 books', '2,530 pages', '9.5 hours heard']);
  await expect(app.button('2024: 1 book, 1,200 pages')).toBeVisible();
});

test('a goal is checked, kept with its pace, and removed', async ({ app, page }) => {
  await app.seed({ books }, '/reading');
  await app.button('Set a goal').click();
  await app.fill({ Books: '0', Pages: '1,000' });
  await app.button('Save').click();
  await expect(app.text('Must be at least 1.')).toBeVisible();
  await app.fill({ Books: '15' });
  await page.keyboard.press('Enter');
  await expect(app.text('3 of 15 books')).toBeVisible();

  await page.reload();
  await expect(app.screen.locator('app-goal-progress .hint')).toHaveText([
    '12 to go: about 2 a month. At your pace, the year ends with about 6.',
    'Goal reached.',
  ]);
  await app.button('Change goal').click();
  await app.button('Remove goal').click();
  await expect(app.button('Set a goal')).toBeVisible();
});

test('Share shows the picture before it goes anywhere', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.seed({ books }, '/reading');
  await app.button('Share').click();
  await expect(page.getByAltText('2026: 3 books, 1,200 pages, 9.5 hours')).toBeVisible();
  expect(downloads).toEqual([]);

  await app.button('Save or send picture').click();
  await expect.poll(() => downloads[0]?.suggestedFilename()).toBe('reading-2026.png');
  const picture = await sharp(readFileSync(await downloads[0].path())).metadata();
  expect(picture).toMatchObject({ format: 'png', width: 1080, height: 1350 });
});

checkEverywhere(async (app, check) => {
  await app.seed({ books, goals: [{ year: 2026, books: 12 }] }, '/reading');
  await app.screen.locator('app-year-shelf').waitFor();
  await check();
  await app.button('Teilen').click();
  await app.screen.locator('dialog img').waitFor();
  await check();
});
