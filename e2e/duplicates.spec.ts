import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { book, TIME, uuid } from './support/records';

const weir = { authors: ['Mira Kel'], readingStatus: 'read' };
const books = [
  book(1, { ...weir, title: 'The Weir', rating: 3, notes: 'A gift', finishedAt: '2019' }),
  book(2, {
    ...weir,
    title: 'Weir, The',
    rating: 5,
    notes: 'Signed',
    pageCount: 212,
    finishedAt: '2024-05',
    quotes: [{ id: uuid(9), text: 'Water remembers.', addedAt: TIME }],
  }),
  book(3, { title: 'Reef' }),
];

test('two books become one with all that they held, and Undo parts them', async ({ app, page }) => {
  const merge = async () => {
    await app.button('Compare').click();
    await page.getByRole('radio', { name: 'Second entry: 5 of 5 stars' }).check();
    await app.button('Merge').click();
    await expect(app.heading('No duplicates found')).toBeVisible();
  };
  await app.seed({ books }, '/duplicates');
  await merge();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.text('1 book may be in your library twice.')).toBeVisible();

  await merge();
  expect((await app.exportBackup()).books).toMatchObject([
    {
      title: 'The Weir',
      rating: 5,
      notes: 'A gift\n\nSigned',
      pageCount: 212,
      finishedAt: '2024-05',
      earlierReadings: [{ finishedAt: '2019' }],
      quotes: [{ text: 'Water remembers.' }],
    },
    { title: 'Reef' },
  ]);
});

test('Keep both can be undone, and is remembered in a backup', async ({ app, page }) => {
  const keepBoth = async () => {
    await app.button('Compare').click();
    await app.button('Keep both').click();
    await expect(app.heading('No duplicates found')).toBeVisible();
  };
  await app.seed({ books }, '/duplicates');
  await keepBoth();
  await page.getByRole('button', { name: 'Undo' }).click();
  await keepBoth();

  const file = await app.exportBackup();
  expect(file.keptPairs).toMatchObject([{ bookIds: [uuid(1), uuid(2)] }]);
  await app.importBackup(file);
  await page.goto('/duplicates');
  await expect(app.heading('No duplicates found')).toBeVisible();
});

checkEverywhere(async (app, check) => {
  await app.seed({ books }, '/duplicates');
  await app.button('Vergleichen').waitFor();
  await check();
  await app.button('Vergleichen').click();
  await app.screen.getByRole('radio').first().waitFor();
  await check();
});
