import { expect, test } from './support/app';
import {
  austen,
  AUSTEN_SOURCES,
  EMMA,
  AUTHOR,
  DETAIL,
  ownTitles,
  searchesTo,
  works,
} from './support/authors';
import {
  docsReply,
  fakeSources,
  gutendexBook,
  gutendexReply,
  ISBN,
  never,
} from './support/sources';
import { fillStorage, storedRows } from './support/storage';

const ALL = ['Emma', 'Lady Susan', 'Persuasion'];
const NOTHING = 'No author information available';
const DAY = 24 * 60 * 60 * 1000;
const DOWN = { status: 503 };

const alert = (app) => app.screen.getByRole('alert');
const cacheRows = async (page) => (await storedRows(page)).cache ?? [];

async function visitOnce(app) {
  await fakeSources(app.page, AUSTEN_SOURCES);
  await app.seed(EMMA, AUTHOR);
  await expect(works(app)).toHaveText(ALL);
  await expect.poll(() => cacheRows(app.page)).toHaveLength(2);
}

const setClockAhead = (page, days) => page.clock.setSystemTime(Date.now() + days * DAY);

for (const [source, route, empty, others] of [
  ['Gutendex', 'gutendex', gutendexReply(), ['Emma', 'Persuasion']],
  ['Open Library', 'people', docsReply(), ['Emma', 'Lady Susan']],
]) {
  test(`${source} hanging hides nothing, and ends after ten seconds`, async ({ app, page }) => {
    await page.clock.install();
    await fakeSources(page, { ...AUSTEN_SOURCES, [route]: never });
    const books = Array.from({ length: 12 }, (_, at) => austen(at + 1, 'Emma'));
    await app.seed({ books }, AUTHOR);
    await expect(works(app)).toHaveText(others);
    await expect(app.text('1775 – 1817')).toBeVisible();
    await expect(app.text('Looking for works')).toBeVisible();
    await page.clock.fastForward(10_000);
    await expect(alert(app)).toContainText(`${source} did not answer in time`, { timeout: 3000 });
    await expect(alert(app)).toBeInViewport();
    await expect(app.text('Looking for works')).toBeHidden();
  });

  test(`${source} failing is named, not cached, and asked again alone`, async ({ app, page }) => {
    await fakeSources(page, { ...AUSTEN_SOURCES, [route]: DOWN });
    await app.seed(EMMA, AUTHOR);
    await expect(alert(app)).toContainText(`${source} is not available`);
    await expect(works(app)).toHaveText(others);
    await expect.poll(() => cacheRows(page)).toHaveLength(1);
    const requests = await fakeSources(page, AUSTEN_SOURCES);
    await app.button('Try again').click();
    await expect(works(app)).toHaveCount(3);
    await expect(works(app)).toContainText(others);
    await expect(alert(app)).toBeHidden();
    expect(searchesTo(requests, route === 'people' ? 'gutendex.com' : 'openlibrary.org')).toEqual(
      [],
    );
  });

  test(`${source} empty leaves the other's works`, async ({ app, page }) => {
    await fakeSources(page, { ...AUSTEN_SOURCES, [route]: empty });
    await app.seed(EMMA, AUTHOR);
    await expect(works(app)).toHaveText(others);
    await expect(app.screen.locator('app-inquiry-status > *')).toHaveCount(0);
  });

  test(`${source} malformed is an error, and not "nothing"`, async ({ app, page }) => {
    await fakeSources(page, { [route]: { json: { docs: 1, results: 1 } } });
    await app.seed(EMMA, AUTHOR);
    await expect(alert(app)).toContainText(`${source} sent a reply that could not be read`);
    await expect(app.text('Looking for works')).toBeHidden();
    await expect(app.text(NOTHING)).toBeHidden();
  });
}

test('a source whose calls add up is named before ten seconds', async ({ app, page }) => {
  await page.clock.install();
  let answer;
  const credits = new Promise((resolve) => (answer = resolve));
  await fakeSources(page, { openLibrary: () => credits, people: never });
  await app.seed({ books: [austen(1, 'Emma', { isbn13: ISBN })] }, AUTHOR);
  await expect.poll(() => cacheRows(page)).toHaveLength(1);
  await page.clock.fastForward(3000);
  const nextCall = page.waitForRequest(/authors\.json/);
  answer(docsReply());
  await nextCall;
  await page.clock.fastForward(5000);
  await expect(app.text('Open Library is slow to answer')).toBeInViewport({ timeout: 3000 });
});

test('both sources empty say so, beside the own books', async ({ app, page }) => {
  await fakeSources(page);
  await app.seed(EMMA, AUTHOR);
  await expect(app.text(NOTHING)).toBeVisible();
  await expect(ownTitles(app)).toHaveText(['Emma']);
});

test('a name typed without its accent is found by its surname', async ({ app, page }) => {
  const zola = gutendexBook(1, 'Nana', { authors: [{ name: 'Zola, Émile' }] });
  await fakeSources(page, {
    gutendex: (url) => gutendexReply(url.includes('emile') ? [] : [zola]),
  });
  await app.seed({ books: [austen(1, 'Germinal', { authors: ['Emile Zola'] })] }, AUTHOR);
  await expect(works(app)).toHaveText(['Nana']);
});

test('the cache is used at 6 days, and renewed at 8 @long', async ({ app, page }) => {
  await visitOnce(app);
  const gutendex = gutendexReply([gutendexBook(3, 'Sanditon'), gutendexBook(1, 'Emma')]);
  const requests = await fakeSources(page, { ...AUSTEN_SOURCES, gutendex });
  await setClockAhead(page, 6);
  await page.reload();
  await expect(works(app)).toHaveText(ALL);
  await expect(app.text('Looking for works')).toBeHidden();
  expect(requests.filter((request) => request.resourceType() !== 'image')).toEqual([]);
  await setClockAhead(page, 8);
  await page.reload();
  await expect(works(app)).toHaveText(['Sanditon', 'Emma', 'Persuasion']);
});

test('an older profile stands in when the sources fail, and offline @long', async ({
  app,
  page,
}) => {
  await visitOnce(app);
  await fakeSources(page, { gutendex: DOWN, people: DOWN });
  await setClockAhead(page, 8);
  await page.reload();
  await expect(alert(app)).toContainText(/Gutendex is not.+Open Library is not/);
  await expect(works(app)).toHaveText(ALL);
  await app.setOffline(true);
  await app.button('Try again').click();
  await expect(alert(app).locator('p')).toHaveText('Looking up works needs a connection.');
  await expect(works(app)).toHaveText(ALL);
  await expect(app.text('1775 – 1817')).toBeVisible();
});

test('offline with no cache shows the own books and the notice', async ({ app, page }) => {
  await fakeSources(page, AUSTEN_SOURCES);
  await app.seed(EMMA, DETAIL);
  await expect(app.button('Show works')).toBeVisible();
  await app.setOffline(true);
  await app.screen.getByRole('link', { name: 'Jane Austen' }).click();
  await expect(alert(app)).toContainText('needs a connection');
  await expect(ownTitles(app)).toHaveText(['Emma']);
  await expect(app.text(NOTHING)).toBeHidden();
  await app.setOffline(false);
  await app.button('Try again').click();
  await expect(works(app)).toHaveText(ALL);
});

test('Clear cache empties it @long', async ({ app, page }) => {
  await visitOnce(app);
  await page.goto('/settings');
  await app.button('Clear cache').click();
  await expect(app.text('Cache cleared.')).toBeVisible();
  expect(await cacheRows(page)).toEqual([]);
});

test('the cache drops its oldest rows past 400 @long', async ({ app, page }) => {
  await visitOnce(app);
  await page.evaluate(async () => {
    const request = indexedDB.open('book-library-device');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const rows = request.result.transaction('cache', 'readwrite').objectStore('cache');
    rows.clear();
    for (let at = 0; at < 400; at++) rows.put({ key: `old ${at}`, fetchedAt: at });
    await new Promise((resolve) => (rows.transaction.oncomplete = resolve));
  });
  await page.reload();
  const times = async () => (await cacheRows(page)).map(({ fetchedAt }) => fetchedAt);
  await expect.poll(async () => Math.min(...(await times()))).toBe(2);
  expect(await times()).toHaveLength(400);
});

test('works show even if the cache cannot be written', async ({ app, page }) => {
  await fakeSources(page, AUSTEN_SOURCES);
  await app.seed(EMMA, DETAIL);
  await fillStorage(page, 'cache');
  await app.button('Show works').click();
  await expect(works(app)).toHaveText(['Lady Susan', 'Persuasion']);
  await expect(alert(app)).toBeHidden();
});

test('requests to a host go a second apart, a lookup too, and leaving ends them @long', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const send = fetch;
    window.sent = [];
    window.fetch = (url, options) => {
      if (url.startsWith?.('https://openlibrary.org')) window.sent.push([url, performance.now()]);
      return send(url, options);
    };
  });
  const sent = () => page.evaluate(() => window.sent);
  await fakeSources(page, { ...AUSTEN_SOURCES, people: never });
  await app.seed({ books: [austen(1, 'Emma', { isbn13: ISBN })] });
  await app.books.click();
  await app.button('Show works').click();
  const cancelled = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('authors.json'),
  );
  await page.waitForRequest(/authors\.json/);
  await app.back();
  await cancelled;
  await app.screen.getByRole('link', { name: 'Add book' }).press('Enter');
  await app.lookUp('9791032305690');
  await expect.poll(sent).toHaveLength(3);
  const [first, second, third] = await sent();
  expect([first[0], third[0]]).toEqual([
    expect.stringContaining(ISBN),
    expect.stringContaining('9791032305690'),
  ]);
  expect(Math.min(second[1] - first[1], third[1] - second[1])).toBeGreaterThan(950);
});
