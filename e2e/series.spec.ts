import { checkEverywhere } from './support/access';
import { expect, test } from './support/app';
import { book, uuid } from './support/records';
import { fakeSources, ISBN } from './support/sources';

const volume = (id, number, fields = {}, name = 'The Tides') =>
  book(id, { authors: ['Ida Venn'], series: [{ name, number }], ...fields });
const books = [
  volume(1, '1', { readingStatus: 'read', format: 'audiobook' }),
  volume(2, '2'),
  volume(3, '4', {}, 'tides'),
  volume(4, '1', {}, 'Gezeiten'),
  volume(5, '1', { authors: ['Tom Roe'] }),
  book(6, { title: 'Ebb (Moons, #2)', authors: ['Ida Venn'] }),
];
const rows = (app) => app.screen.locator('app-name-list .open');
const cards = (app) => app.screen.locator('app-volume-card');
const link = (app, name) => app.screen.getByRole('link', { name });
const undo = (app) => app.page.getByRole('button', { name: 'Undo' }).click();

test('three taps show the missing volume, and one more wishes for it', async ({ app }) => {
  await app.seed({ books });
  await app.menu('Series');
  await expect(rows(app)).toHaveText([
    'Gezeiten Ida Venn 1 of 1',
    'The Tides Ida Venn 3 of 4 Missing: 3',
    'The Tides Tom Roe 1 of 1',
  ]);
  await app.button('Under way first').click();
  await expect(rows(app).first()).toContainText('3 of 4');
  await app.button('With gaps').click();
  await expect(rows(app)).toHaveCount(1);
  await rows(app).click();
  await expect(cards(app)).toHaveText([
    '1 Book 1 Owned Read',
    '2 Book 2 Owned',
    '3 Missing Add to wishlist',
    '4 Book 3 Owned',
  ]);
  await expect(app.screen.locator('dd')).toHaveText(['2 · Book 2', 'Volume 3']);
  await cards(app).nth(2).dblclick();
  await expect(cards(app).getByRole('link', { name: '3 The Tides #3 Wishlist' })).toBeFocused();
  await expect(cards(app)).toHaveCount(4);
  await undo(app);
  await expect(cards(app).nth(2)).toContainText('Missing');
});

test('a series is merged into its author’s own, and that is undone', async ({ app }) => {
  await app.seed({ books }, `/books/${uuid(4)}/series/0`);
  await app.button('Rename Gezeiten').click();
  await app.field('Name').fill('TIDES');
  await app.button('Save').click();
  await app.answer('Merge');
  await expect(app.heading('The Tides')).toBeVisible();
  await expect(cards(app)).toHaveCount(5);
  await undo(app);
  await expect(app.heading('Gezeiten')).toBeVisible();
  await expect(cards(app)).toHaveCount(1);
});

test('a book leads to its neighbours, and its author’s books stand by series', async ({ app }) => {
  await app.seed({ books }, `/books/${uuid(2)}`);
  await fakeSources(app.page);
  await expect(link(app, 'Before: 1 Book 1')).toBeVisible();
  await link(app, 'After: 4 Book 3').click();
  await expect(app.heading('Book 3')).toBeVisible();
  await link(app, 'Ida Venn').click();
  await expect(app.screen.locator('h3')).toHaveText(['Gezeiten', 'The Tides', 'Other books']);
  await expect(cards(app).locator('.number')).toHaveText(['1', '1', '2', '4']);
});

test('series are taken from titles after a preview, or never offered again', async ({ app }) => {
  await app.seed({ books }, '/series');
  await app.button('Preview').click();
  await expect(app.screen.locator('dialog li')).toHaveText(['Ebb Moons #2']);
  await app.button('Change 1 book').click();
  await expect(rows(app).nth(1)).toHaveText('Moons Ida Venn 1 of 2 Missing: 1');
  await undo(app);
  await app.button('Preview').click();
  await app.button('Keep titles').click();
  await expect(app.button('Preview')).toBeHidden();
  await app.page.reload();
  await expect(rows(app)).toHaveCount(3);
  await expect(app.button('Preview')).toBeHidden();
});

test('in a shop, the card names the volumes at home, and a gap’s wish is bought', async ({
  app,
}) => {
  const wish = volume(7, '3', { title: 'The Tides #3', owned: false, wishlist: true });
  await app.seed({ books: [...books, wish] }, '/add');
  const docs = [
    {
      author_name: ['Ida Venn'],
      series_name: ['Tides'],
      series_position: ['3'],
      editions: { docs: [{ title: 'Slack Water', isbn: [ISBN], format: ['E-book'] }] },
    },
  ];
  await fakeSources(app.page, { openLibrary: { json: { docs } } });
  await app.lookUp(ISBN);
  await expect(app.text('You have 1, 2 and 4 of this series.')).toBeVisible();
  await app.button('I bought it').click();
  await expect(app.screen.locator('app-own-book')).toHaveText(
    'You have this book: Slack Water E-book',
    { useInnerText: true },
  );
});

checkEverywhere(async (app, check) => {
  await app.seed({ books }, '/series');
  await expect(rows(app)).toHaveCount(3);
  await check();
  await rows(app).nth(1).click();
  await expect(cards(app)).toHaveCount(4);
  await check();
});
