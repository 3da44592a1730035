import { expect, test } from './support/app';
import { colourAt, paint, picture } from './support/images';
import { book, cover as storedCover, uuid } from './support/records';
import {
  crossrefReply,
  fakeSources,
  ISBN,
  never,
  openLibraryReply,
  SEA_GLASS,
} from './support/sources';
import { storedRows } from './support/storage';

const WITH_COVER = { key: '/books/OL1M', title: 'Tide', cover_i: 7, language: ['ger'] };
const card = (app, title) => app.screen.getByRole('button', { name: title });

function gate() {
  let open;
  return { opened: new Promise((resolve) => (open = resolve)), open };
}

test.beforeEach(({ app }) => app.page.goto('/add'));

test('check 3: an ISBN-10 is looked up as ISBN-13, and a card prefills the form', async ({
  app,
  page,
}) => {
  const requests = await fakeSources(page, { crossref: crossrefReply(SEA_GLASS, SEA_GLASS) });
  await app.lookUp('0-306-40615-2');
  await expect(card(app, 'Sea Glass')).toContainText('From Crossref');
  await card(app, 'Sea Glass').click();
  for (const [label, value] of Object.entries({
    Title: 'Sea Glass',
    ISBN,
    Publisher: 'Acme',
    Year: '2004',
  })) {
    await expect(app.field(label)).toHaveValue(value);
  }
  await expect(app.button('Remove Ana Ruiz')).toBeVisible();
  expect(requests.map((request) => request.url())).toEqual([
    expect.stringContaining(`isbn:${ISBN},`),
    expect.stringContaining(`isbn=${ISBN}&`),
  ]);
  for (const request of requests) expect(request.headers().referer ?? '').toBe('');
  await app.save();
  await app.back();
  await expect(app.titles).toHaveText(['Sea Glass']);
});

test('check 4: an invalid ISBN is refused without a request', async ({ app, page }) => {
  const requests = await fakeSources(page);
  await app.lookUp('9780306406158');
  await expect(app.field('ISBN')).toHaveAccessibleDescription(/Invalid ISBN/);
  await expect(app.field('ISBN')).toHaveAttribute('inputmode', 'numeric');
  expect(requests).toEqual([]);
});

async function expectManualKeepsIsbn(app) {
  await app.button('Manual').click();
  await expect(app.heading('New book')).toBeVisible();
  await expect(app.field('ISBN')).toHaveValue(ISBN);
}

test('check 11: a lookup ends after 10 s', async ({ app, page }) => {
  await page.clock.install();
  await fakeSources(page, { crossref: never });
  await app.lookUp(ISBN);
  await page.clock.fastForward(7000);
  await expect(app.text('Looking for editions')).toBeVisible();
  await page.clock.fastForward(3000);
  await expect(app.screen.getByRole('alert')).toContainText('Crossref did not answer in time');
  await expectManualKeepsIsbn(app);
});

for (const [message, replies] of Object.entries({
  'No match found; add it manually?': {},
  'Crossref is busy': { crossref: { status: 429 } },
  'Open Library is not available': { openLibrary: { status: 500 } },
  'Crossref sent a reply that could not be read': { crossref: { body: '<html>' } },
  'Open Library sent a reply that could not be read': { openLibrary: { json: { docs: 'none' } } },
})) {
  test(`no cards: ${message}`, async ({ app, page }) => {
    await fakeSources(page, replies);
    await app.lookUp(ISBN);
    await expect(app.screen.locator('app-lookup-results .callout')).toContainText(message);
    await expectManualKeepsIsbn(app);
  });
}

test('offline, a lookup says that it needs a connection', async ({ app }) => {
  await app.setOffline(true);
  await app.lookUp(ISBN);
  await expect(app.text('Lookup needs a connection')).toBeVisible();
  await app.setOffline(false);
  await expectManualKeepsIsbn(app);
});

test('cards show as they arrive, and stay when the other source fails', async ({ app, page }) => {
  const { opened, open } = gate();
  await fakeSources(page, { crossref: () => opened, openLibrary: openLibraryReply(WITH_COVER) });
  await app.lookUp(ISBN);
  await expect(card(app, 'Tide')).toContainText('From Open Library');
  open({ status: 503 });
  await expect(app.text('Crossref is not available')).toBeVisible();
  await expect(card(app, 'Tide')).toBeVisible();
});

test('a late reply to an earlier lookup is ignored @long', async ({ app, page }) => {
  const { opened, open } = gate();
  await fakeSources(page, {
    crossref: (url) => (url.includes(ISBN) ? opened : crossrefReply({ title: ['Second'] })),
  });
  await app.lookUp(ISBN);
  await app.lookUp('9791032305690');
  await expect(card(app, 'Second')).toBeVisible();
  open(crossrefReply(SEA_GLASS));
  await page.waitForTimeout(300);
  await expect(app.screen.locator('app-edition-card')).toHaveText([/Second/]);
});

test('a reply with 25 authors, a 400-character title and markup can be saved', async ({
  app,
  page,
}) => {
  const title = `<img src=x onerror=alert(1)>${'long '.repeat(75)}`;
  const author_name = Array.from({ length: 25 }, (_, index) => `Author ${index}`);
  await fakeSources(page, {
    openLibrary: { json: { docs: [{ author_name, editions: { docs: [{ title }] } }] } },
  });
  await app.lookUp(ISBN);
  await card(app, '<img src=x').click();
  await app.save();
  await expect(app.heading(`${title.slice(0, 299)}…`)).toBeVisible();
});

test('an edition without a cover does not inherit one @long', async ({ app, page }) => {
  const replies = { crossref: crossrefReply(SEA_GLASS), openLibrary: openLibraryReply(WITH_COVER) };
  await fakeSources(page, {
    ...replies,
    cover: { body: await paint(page) },
    details: { json: { number_of_pages: 212 } },
  });
  await app.lookUp(ISBN);
  await card(app, 'Tide').click();
  await expect(app.button('Main cover')).toBeVisible();
  await expect(app.field('Pages')).toHaveValue('212');
  await expect(app.field('Language')).toHaveValue('de');
  await app.button('Cancel').click();
  await card(app, 'Sea Glass').click();
  await expect(app.field('Pages')).toHaveValue('');
  await app.save();
  expect((await app.exportBackup()).covers).toEqual([]);
});

for (const [name, cover] of Object.entries({ fails: { status: 404 }, 'times out': never })) {
  test(`a cover that ${name} leaves the book saveable`, async ({ app, page }) => {
    await page.clock.install();
    await fakeSources(page, { openLibrary: openLibraryReply(WITH_COVER), cover });
    await app.lookUp(ISBN);
    await card(app, 'Tide').click();
    await expect(app.field('Title')).toBeVisible();
    // Once for each size of the picture.
    await page.clock.fastForward(10_000);
    await page.clock.fastForward(10_000);
    await expect(app.text('The cover could not be downloaded')).toBeInViewport();
    await app.save();
  });
}

test('a cover and details that arrive after Save still reach the book', async ({ app, page }) => {
  const { opened, open } = gate();
  const body = await paint(page);
  await fakeSources(page, {
    openLibrary: openLibraryReply(WITH_COVER),
    cover: () => opened.then(() => ({ body })),
    details: () => opened.then(() => ({ json: { number_of_pages: 212 } })),
  });
  await app.lookUp(ISBN);
  await card(app, 'Tide').click();
  await app.save();
  open();
  await expect(app.screen.getByText('212', { exact: true })).toBeVisible();
  await expect.poll(() => colourAt(app.screen.locator('img'))).toBe('red');
});

test('when nothing gets through, a lookup says that it needs a connection', async ({ app }) => {
  await app.lookUp(ISBN);
  await expect(app.text('Lookup needs a connection')).toBeVisible();
});

test('the number pad gets its X from a button', async ({ app, page }) => {
  const requests = await fakeSources(page);
  await app.field('ISBN').fill('074341926');
  await app.button('Type the final X').click();
  await expect(app.field('ISBN')).toBeFocused();
  await app.field('ISBN').press('Enter');
  await expect.poll(() => requests[0]?.url()).toContain('9780743419260');
});

test("without the large cover the card's is kept, and Edit fetches it later @long", async ({
  app,
  page,
}) => {
  const [small, large] = [await paint(page), await paint(page, { width: 600, height: 900 })];
  let largeReply = { status: 503 };
  await fakeSources(page, {
    openLibrary: openLibraryReply(WITH_COVER),
    cover: (url) => (url.includes('-L.jpg') ? largeReply : { body: small }),
  });
  await app.lookUp(ISBN);
  await card(app, 'Tide').click();
  await expect(app.button('Main cover')).toBeInViewport();
  await app.save();
  await expect(app.screen.locator('img')).toHaveJSProperty('naturalWidth', 60);
  largeReply = { body: large };
  await app.edit();
  await app.button('Fetch cover').click();
  await app.save();
  expect((await app.exportBackup()).covers).toMatchObject([{ width: 600 }]);
});

test.describe('while the cover and the details are on their way', () => {
  let open;

  test.beforeEach(async ({ app, page }) => {
    const replies = gate();
    open = replies.open;
    const details = { json: { number_of_pages: 212, description: 'Late' } };
    await fakeSources(page, {
      openLibrary: { json: { docs: [{ description: 'Early', editions: { docs: [WITH_COVER] } }] } },
      cover: () => replies.opened,
      details: () => replies.opened.then(() => details),
    });
    await app.lookUp(ISBN);
    await card(app, 'Tide').click();
  });

  test('a cover that fails names its book, and a cleared field stays empty', async ({
    app,
    page,
  }) => {
    await app.fill({ Description: '' });
    await app.save();
    await app.back();
    open({ status: 503 });
    await expect(page.getByRole('alert')).toContainText('“Tide” is saved, but its cover');
    await expect
      .poll(async () => (await storedRows(page)).books)
      .toMatchObject([{ pageCount: 212, description: null }]);
  });

  test('an edit is not taken for a conflict @long', async ({ app, page }) => {
    await app.save();
    await app.edit();
    await app.addPhoto(await paint(page, { colour: 'lime' }));
    await app.fill({ Pages: '99' });
    open({ body: await paint(page) });
    await expect
      .poll(() => storedRows(page))
      .toMatchObject({ covers: { length: 1 }, books: [{ pageCount: 212 }] });
    await app.save();
    await expect(app.screen.getByText('99', { exact: true })).toBeVisible();
    await expect.poll(() => colourAt(app.screen.locator('img'))).toBe('lime');
  });

  test('going back after Save finds Add book empty', async ({ app, page }) => {
    await app.save();
    await page.goBack();
    await expect(app.heading('Add book')).toBeVisible();
    await expect(app.field('ISBN')).toHaveValue('');
    await expect(card(app, 'Tide')).toHaveCount(0);
  });
});

test('"I bought it" saves the corrected form into the wish, with one fetched cover @long', async ({
  app,
  page,
}) => {
  await fakeSources(page, {
    openLibrary: openLibraryReply(WITH_COVER),
    cover: { body: await paint(page, { colour: 'lime' }) },
  });
  const wish = { title: 'Tide', authors: ['Mira Kel'], owned: false, wishlist: true };
  const covers = [{ ...storedCover(2, 1, await picture(page)), kind: 'fetched' }];
  await app.seed({ books: [book(1, { ...wish, mainCoverId: uuid(2) })], covers }, '/add');
  await app.lookUp(ISBN);
  await app.screen.locator('app-edition-card button').click();
  await expect(app.button('Main cover')).toBeVisible();
  await app.fill({ Title: 'The Tide' });
  await app.button('Save').click();
  await app.answer('I bought it');
  await expect(app.heading('The Tide')).toBeVisible();
  await expect.poll(() => colourAt(app.screen.locator('img'))).toBe('lime');
  expect(await app.exportBackup()).toMatchObject({
    books: [{ id: uuid(1), isbn13: ISBN, owned: true, wishlist: false }],
    covers: { length: 1 },
  });
});

test('a Fetch cover that fails lets the waiting Save through, and says so', async ({
  app,
  page,
}) => {
  const { opened, open } = gate();
  await fakeSources(page, { openLibrary: () => opened });
  await app.button('Manual').click();
  await expect(app.heading('New book')).toBeVisible();
  await app.fill({ Title: 'Tide', ISBN });
  await app.button('Fetch cover').click();
  await app.button('Save').click();
  await expect(app.text('Saving as soon as')).toBeVisible();
  open({ status: 503 });
  await expect(app.heading('Tide')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('“Tide” is saved. The cover could not be');
});

test('a second pick by title replaces the first, but for what the reader typed @long', async ({
  app,
  page,
}) => {
  const { opened, open } = gate();
  await fakeSources(page, {
    openLibrary: openLibraryReply(
      { ...WITH_COVER, publisher: ['Gull'], publish_date: ['1931'], isbn: [ISBN] },
      { title: 'Tide', publisher: ['Tern'], publish_date: ['2004'] },
    ),
    cover: { body: await paint(page) },
    details: () => opened,
  });
  const pick = async (publisher) => {
    await app.button('Find by title').click();
    await app.screen.getByRole('dialog').getByLabel('Title').fill('The Tide');
    await app.button('Find editions').click();
    await card(app, publisher).click();
    await expect(app.field('Publisher')).toHaveValue(publisher);
  };
  await pick('Gull');
  await expect(app.button('Main cover')).toBeVisible();
  await app.fill({ Year: '1999' });
  await pick('Tern');
  const lateReply = page.waitForResponse('**/books/OL1M*');
  open({ json: { number_of_pages: 212 } });
  await lateReply;
  await app.save();
  expect(await app.exportBackup()).toMatchObject({
    books: [
      { publisher: 'Tern', publishedYear: 1999, isbn13: null, language: null, pageCount: null },
    ],
    covers: [],
  });
});
