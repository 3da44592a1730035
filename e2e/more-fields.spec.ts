import { expectAccessible } from './support/access';
import { App, expect, test } from './support/app';
import { chooseList } from './support/lists';
import { book, uuid } from './support/records';
import { fakeSources, ISBN, openLibraryReply, docsReply } from './support/sources';
import { storedRows } from './support/storage';
import { phoneWithStore } from './support/store';

const DETAIL = `/books/${uuid(1)}`;
const IDA = { name: 'Ida Venn', role: 'translator' };
const TIDES = { name: 'Tides', number: '2' };
const toggleFold = (app) => app.text('Series, format and more').click();
const storedBooks = async (page) => (await storedRows(page)).books;
const fact = (app, label) => app.screen.locator('dl > div', { hasText: label }).locator('dd');

const work = (edition, fields) => ({ ...openLibraryReply(edition).json.docs[0], ...fields });
const IN_SERIES = work(
  { key: '/books/OL1M', title: 'Weir', publisher: ['Gull'], publish_date: ['1999'] },
  { series_name: ['Tides'], series_position: ['2'], first_publish_year: 1963 },
);
const DETAILS = { json: { physical_format: 'Paperback', contributors: [IDA] } };
const LOOKED_UP = { series: [TIDES], format: 'paperback', contributors: [IDA], originalYear: 1963 };

test('the folded fields are saved, shown, and cleared again', async ({ app, page }) => {
  await app.seed({ books: [book(1), book(2, { series: [{ name: 'Tides' }] })] }, DETAIL);
  await expect(app.screen.locator('dt')).toHaveText(['Added']);
  await app.edit();
  await expect(app.field('Series')).toBeHidden();
  await toggleFold(app);
  await app.fill({ Series: 'tid' });
  await expect(app.screen.locator('datalist option')).toHaveAttribute('value', 'Tides');
  await app.fill({ Series: 'Tides', Number: '2', Contributor: 'Bo Lund' });
  await app.button('Add another series').click();
  await expect(app.field('Series 2')).toBeFocused();
  await app.fill({
    'Series 2': 'Coast',
    'Audiobook length': '9 h 5 min',
    'First published': '-700',
  });
  await expect(app.field('Audiobook length')).toHaveValue('9:05');
  await app.field('Format').selectOption({ label: 'Audiobook' });
  await app.field('Role').selectOption({ label: 'Narrator' });
  await app.button('Add another contributor').click();
  await app.save();
  const facts = ['Audiobook', '9 hr 5 min', 'Bo Lund', '700 BC', /\d{4}/];
  await expect(app.screen.locator('dd')).toHaveText(facts);
  expect((await storedBooks(page))[0]).toMatchObject({
    series: [TIDES, { name: 'Coast' }],
    minutes: 545,
    contributors: [{ name: 'Bo Lund', role: 'narrator' }],
  });

  await app.edit();
  await app.button('Remove series 1').click();
  await expect(app.field('Series')).toHaveValue('Coast');
  await app.fill({ Series: '', Contributor: '', 'Audiobook length': '', 'First published': '' });
  await app.field('Format').selectOption({ label: 'Not set' });
  await app.save();
  await expect(app.screen.locator('dt')).toHaveText(['Added']);
  expect((await storedBooks(page))[0].series).toBeUndefined();
});

test(
  'bad input opens the fold, has its message, and outlives the app',
  { tag: '@long' },
  async ({ app, page }) => {
    const typed = {
      Number: 'soon',
      'Audiobook length': '9:75',
      Contributor: 'x'.repeat(151),
      'First published': 'old',
    };
    await phoneWithStore(page);
    await page.goto('/books/new');
    await toggleFold(app);
    await app.fill({ Title: 'Weir', ...typed });
    await app.screen.getByRole('button', { name: 'Take photo' }).click();
    await expect(app.heading('Unlock')).toBeVisible();
    const again = new App(await page.context().newPage());
    await page.close();
    await again.page.goto('/');
    for (const [label, text] of Object.entries(typed))
      await expect(again.field(label)).toHaveValue(text);

    await toggleFold(again);
    await again.button('Save').click();
    await expect(again.field('Series')).toBeFocused();
    for (const [label, message] of Object.entries({
      Series: 'A name is required.',
      Number: /like 3, 1.5 or 1-3/,
      'Audiobook length': /9:05/,
      Contributor: /at most 150/,
      'First published': /whole number/,
    }))
      await expect(again.field(label)).toHaveAccessibleDescription(message);
    await expectAccessible(again.page);
  },
);

test('two windows each keep their field, and one list is not overwritten unasked', async ({
  app,
  page,
}) => {
  await app.seed({ books: [book(1, { series: [TIDES] })] }, `${DETAIL}/edit`);
  await app.fill({ Number: '3' });
  const other = new App(await page.context().newPage());
  await other.page.goto(`${DETAIL}/edit`);
  await other.fill({ Number: '4', 'First published': '1963' });
  await other.save();
  await app.button('Save').click();
  await app.answer('Overwrite');
  await expect(fact(app, 'First published')).toHaveText('1963');
  expect((await storedBooks(page))[0].series).toEqual([{ name: 'Tides', number: '3' }]);
});

test('a second pick takes back what the first filled in, and the next form is blank', async ({
  app,
  page,
}) => {
  const other = work({ title: 'Weir', publisher: ['Tern'], format: ['Hardcover'] });
  await fakeSources(page, { openLibrary: docsReply([IN_SERIES, other]), details: DETAILS });
  const pick = async (publisher) => {
    await app.button('Find by title').click();
    await app.button('Find editions').click();
    await app.screen.locator('app-edition-card', { hasText: publisher }).click();
  };
  await page.goto('/books/new');
  await app.fill({ Title: 'Weir' });
  await pick('Gull');
  await expect(app.field('Contributor')).toHaveValue('Ida Venn');
  await app.fill({ Number: '3' });
  await pick('Tern');
  await expect(app.field('Contributor')).toHaveValue('');
  await app.button('Save and add next').click();
  await expect(app.field('Series')).toBeHidden();
  await expect(app.field('Series')).toHaveValue('');
  const [saved] = await storedBooks(page);
  expect(saved).toMatchObject({ series: [{ name: 'Tides', number: '3' }], format: 'hardcover' });
  expect([saved.contributors, saved.originalYear]).toEqual([undefined, undefined]);
});

test('a bought wish keeps its own, and gains those of the form', async ({ app, page }) => {
  const wish = { title: 'Weir', authors: ['Mira Kel'], owned: false, wishlist: true };
  await app.seed(
    { books: [book(1, { ...wish, series: [TIDES], format: 'hardcover' })] },
    '/books/new',
  );
  await toggleFold(app);
  await app.fill({ Title: 'Weir', Authors: 'Mira Kel', Contributor: 'Ida Venn' });
  await app.field('Format').selectOption({ label: 'Paperback' });
  await app.button('Save').click();
  await app.answer('I bought it');
  await expect(fact(app, 'Format')).toHaveText('Paperback');
  expect(await storedBooks(page)).toMatchObject([
    { owned: true, series: [TIDES], contributors: [IDA] },
  ]);
});

test('a list of scans gets them from its lookups', async ({ app, page }) => {
  await fakeSources(page, { openLibrary: docsReply([IN_SERIES]), details: DETAILS });
  await page.goto('/import');
  await chooseList(app, ISBN, 'scans.txt');
  await app.screen.getByRole('button', { name: /^Look up/ }).click();
  await app.button('Save 1 book').click();
  await expect.poll(() => storedBooks(page)).toMatchObject([LOOKED_UP]);
});

test('another format starts from the book, and the copies link to each other', async ({
  app,
  page,
}) => {
  const weir = { title: 'Weir', authors: ['Mira Kel'] };
  const own = { isbn13: ISBN, publisher: 'Gull', shelfLocation: 'Hall', series: [TIDES] };
  const doubt = book(2, { ...weir, title: 'Weir: Ash Gate' });
  await app.seed({ books: [book(1, { ...weir, ...own }), doubt] }, DETAIL);
  await app.button('Add another format').dblclick();
  await page.locator('ion-action-sheet').getByRole('button', { name: 'E-book' }).click();
  await expect(app.field('Series')).toHaveValue('Tides');
  await expect(app.field('ISBN')).toHaveValue('');
  await app.save();
  await expect(app.screen.locator('.shelf')).toHaveText(/Format\s*E-book/);
  const copies = app.screen.locator('app-other-copies a');
  await expect(copies).toHaveText([/Weir.*Gull · Hall/]);
  await copies.click();
  await expect(copies).toHaveText([/E-book/]);
});

test('publisher and year lead to their books', async ({ app }) => {
  const books = [
    book(1, { publisher: 'Gull', publishedYear: 1999 }),
    book(2, { publisher: 'gull', publishedYear: 2004 }),
    book(3, { publisher: 'Tern', publishedYear: 1991 }),
  ];
  await app.seed({ books }, DETAIL);
  await app.button('Gull').click();
  await expect(app.titles).toHaveText([/Book [12]/, /Book [12]/]);
  await app.page.goBack();
  await app.button('1999').click();
  await expect(app.titles).toHaveText([/Book [13]/, /Book [13]/]);
});
